import { Children, type ReactNode } from 'react';
import { Inline, Stack } from './Layout';

const NARROWEST = 140;

/** Two fields side by side, or one above the other on a small phone. */
export const Pair = ({ children }: { children: ReactNode }) => (
  <Inline wrap style={{ alignItems: 'flex-start' }}>
    {Children.map(children, (field) => (
      <Stack style={{ flexGrow: 1, flexBasis: NARROWEST }}>{field}</Stack>
    ))}
  </Inline>
);
