import type { ReactNode } from 'react';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  /** Quiet words at the end of the label's line, such as "Optional" or a counter. */
  aside?: string;
}

/** A control with its name above, and its hint or error below. */
export function Labelled({ label, hint, error, aside, children }: LabelledProps & { children: ReactNode }) {
  return (
    <Stack style={{ gap: 6 }}>
      <Inline style={{ justifyContent: 'space-between' }}>
        <Text variant="strong">{label}</Text>
        {aside ? <Text variant="secondary">{aside}</Text> : null}
      </Inline>
      {children}
      {error ? (
        <Text role="alert" variant="label" colour="bad">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="secondary">{hint}</Text>
      ) : null}
    </Stack>
  );
}
