import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, tint, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { fillOf } from './style-for';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone | 'onHeader';
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps) {
  return (
    <Inline gap="hair" style={[styles.badge, fillOf(tint(usePalette()[tone]))]}>
      {icon && <Icon name={icon} size={14} colour={tone} />}
      <Text variant="badge" colour={tone}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.card, paddingHorizontal: 10, paddingVertical: 5, maxWidth: '100%' },
});
