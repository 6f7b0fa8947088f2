import { BlurView } from 'expo-blur';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { floating, RADIUS, tint } from '@/constants/theme';
import { usePalette, useScheme } from '@/hooks/use-palette';

/** A frosted pill that floats over content. */
export function Capsule({ style, children, ...rest }: ViewProps) {
  const palette = usePalette();
  return (
    <View style={[styles.capsule, floating(palette), style]} {...rest}>
      <BlurView intensity={40} tint={useScheme()} style={styles.layer} />
      <View
        style={[styles.layer, { backgroundColor: tint(palette.card, 0.9), borderWidth: 1, borderColor: palette.line }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { flexDirection: 'row', borderRadius: RADIUS.round },
  layer: { position: 'absolute', inset: 0, borderRadius: RADIUS.round, overflow: 'hidden' },
});
