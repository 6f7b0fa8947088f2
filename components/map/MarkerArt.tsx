import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, tint } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { MapMarker } from './surface';

type Art = Pick<MapMarker, 'shape' | 'count' | 'tone' | 'icon' | 'chosen'>;

export const artOf = ({ shape, count, tone, icon, chosen }: Art): Art => ({ shape, count, tone, icon, chosen });

/** The side of the square that a marker is drawn in. A teardrop's tip touches the middle of its bottom edge. */
export const boxOf = ({ chosen, shape }: Art) => (chosen ? 64 : shape ? 52 : SIZE.touch);

const square = (side: number) => ({ width: side, height: side });
const brief = (count: number) => (count < 1000 ? count : `${Math.floor(count / 1000)}k`);

export function MarkerArt({ shape, count = 0, tone = 'primary', icon = 'circle-medium', chosen }: Art) {
  const palette = usePalette();
  const paint = palette[shape === 'dot' ? 'location' : tone];
  const box = boxOf({ chosen, shape });
  const side = shape === 'dot' ? 20 : shape === 'cluster' ? 40 : Math.round(box / Math.SQRT2);
  const body = {
    ...square(side),
    borderRadius: side / 2,
    borderBottomRightRadius: shape ? side / 2 : 2,
    backgroundColor: paint,
    borderColor: shape === 'dot' ? palette.onHeader : palette.card,
    boxShadow: `1px 1px 3px ${tint(palette.shadow, 0.3)}`,
  };
  const halo = (chosen || shape) && { backgroundColor: tint(paint, 0.2) };
  return (
    <View aria-hidden collapsable={false} style={[styles.box, square(box)]}>
      <View style={[styles.halo, halo]} />
      <View style={[styles.body, body, !shape && styles.teardrop]} />
      {shape === 'cluster' && (
        <Text variant="label" colour="onPrimary" allowFontScaling={false}>
          {brief(count)}
        </Text>
      )}
      {!shape && <Icon name={icon} size={Math.round(side / 2)} colour="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, borderRadius: RADIUS.round },
  body: { position: 'absolute', borderWidth: 2 },
  teardrop: { transform: [{ rotate: '45deg' }] },
});
