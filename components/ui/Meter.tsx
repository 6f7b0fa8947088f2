import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** A thin bar filled from 0 to 1. It only pictures a figure that is written beside it. */
export function Meter({ share, tone = 'primary' }: { share: number; tone?: Tone }) {
  const palette = usePalette();
  const bar = { height: 5, borderRadius: 3 };
  return (
    <View aria-hidden style={[bar, { backgroundColor: palette.line }]}>
      <View style={[bar, { backgroundColor: palette[tone], width: `${clamp(share || 0, 0, 1) * 100}%` }]} />
    </View>
  );
}
