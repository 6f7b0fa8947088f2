import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  label: string;
  icon: IconName;
  busy?: boolean;
  onPress(): unknown;
}

/** A quiet action at the foot of the header card. */
export function StripButton({ label, icon, busy, onPress }: Props) {
  const { onHeader } = usePalette();
  return (
    <Touchable aria-label={label} aria-busy={busy} disabled={busy} onPress={onPress} style={styles.button}>
      {busy ? <ActivityIndicator aria-hidden color={onHeader} /> : <Icon name={icon} size={18} colour="onHeader" />}
      <Text variant="label" colour="onHeader">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small, paddingHorizontal: SPACE.gutter },
});
