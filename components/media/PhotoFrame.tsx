import { View, type ViewProps } from 'react-native';
import { RADIUS, tint } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** The wide, rounded window that a page shows a photo in. */
export function PhotoFrame({ style, ...rest }: ViewProps) {
  const backgroundColor = tint(usePalette().muted);
  return (
    <View
      style={[{ aspectRatio: 7 / 4, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor }, style]}
      {...rest}
    />
  );
}
