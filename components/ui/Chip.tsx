import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { edgeOf, fillOf } from './style-for';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected?: boolean;
  onPress(): void;
  icon?: IconName;
  tone?: Tone;
  /** `radio` for one of several, `button` for a shortcut that holds no state. */
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({ label, selected = false, onPress, icon, tone = 'primary', role = 'checkbox' }: Props) {
  const palette = usePalette();
  const paint = [fillOf(palette[selected ? tone : 'card']), edgeOf(palette[selected ? tone : 'line'])];
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <Inline style={[styles.chip, paint]}>
        {(selected || icon) && (
          <Icon name={selected ? 'check' : (icon ?? 'check')} size={16} colour={selected ? 'onPrimary' : tone} />
        )}
        <Text variant="label" colour={selected ? 'onPrimary' : 'ink'}>
          {label}
        </Text>
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.sheet, maxWidth: '100%' },
  chip: {
    minHeight: 42,
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
});
