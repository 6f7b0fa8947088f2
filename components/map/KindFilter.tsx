import { xor } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Capsule } from '@/components/ui/Capsule';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { KIND_LOOKS } from '@/constants/icons';
import { RADIUS, SPACE, tint } from '@/constants/theme';
import { PIN_KINDS, type PinKind } from '@/domain/map/pin-tree';
import { usePalette } from '@/hooks/use-palette';
import { lightHaptic } from '@/services/haptics';

export function KindFilter({ value, onChange }: { value: readonly PinKind[]; onChange(value: PinKind[]): void }) {
  const palette = usePalette();
  return (
    <Capsule role="group" aria-label="Show on the map" style={styles.capsule}>
      {PIN_KINDS.map((kind) => {
        const { label, icon, tone } = KIND_LOOKS[kind];
        const on = value.includes(kind);
        return (
          <Touchable
            key={kind}
            role="checkbox"
            aria-label={`${label}s`}
            aria-checked={on}
            style={styles.target}
            onPress={() => {
              lightHaptic();
              onChange(xor(value, [kind]));
            }}
          >
            <Inline gap="hair" style={[styles.pill, on && { backgroundColor: tint(palette[tone]) }]}>
              <Icon name={on ? icon : 'eye-off-outline'} size={16} colour={on ? tone : 'muted'} />
              <Text
                variant="label"
                colour={on ? tone : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {label}s
              </Text>
            </Inline>
          </Touchable>
        );
      })}
    </Capsule>
  );
}

const styles = StyleSheet.create({
  capsule: { gap: SPACE.hair, paddingHorizontal: 6, paddingVertical: 2 },
  target: { flexGrow: 1, flexShrink: 1, borderRadius: RADIUS.round },
  pill: { minHeight: 40, justifyContent: 'center', paddingHorizontal: SPACE.hair, borderRadius: RADIUS.round },
});
