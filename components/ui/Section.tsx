import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Inline } from './Layout';
import { Text } from './Text';

/** A section's heading. `aside` is a count or a few quiet words, and `action` a control. */
export function Section({ title, aside, action }: { title: string; aside?: string | number; action?: ReactNode }) {
  return (
    <Inline style={!action && { marginTop: SPACE.small }}>
      <View style={{ width: 3, height: 18, borderRadius: 2, backgroundColor: usePalette().lamp }} />
      <Text role="heading" variant="section" style={{ flexGrow: 1 }}>
        {title}
      </Text>
      {aside !== undefined && (
        <Text variant="label" colour="muted" style={{ textAlign: 'right' }}>
          {aside}
        </Text>
      )}
      {action}
    </Inline>
  );
}
