import { Children, type ReactNode } from 'react';
import { Inline, Stack } from '@/components/ui/Layout';

/** Two fields side by side, level at the top whatever is written under them. */
export const Pair = ({ children }: { children: ReactNode }) => (
  <Inline style={{ alignItems: 'flex-start' }}>
    {Children.map(children, (field) => (
      <Stack fill>{field}</Stack>
    ))}
  </Inline>
);
