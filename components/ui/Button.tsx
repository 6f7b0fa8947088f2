import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { edgeOf, fillOf } from './style-for';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  tone = 'primary',
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const paint = usePalette()[tone];
  const ink = variant === 'filled' ? 'onPrimary' : tone;
  const spinner = usePalette()[ink];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        variant === 'filled' && fillOf(paint),
        variant === 'outlined' && [styles.outlined, edgeOf(paint)],
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={spinner} /> : icon && <Icon name={icon} colour={ink} />}
      <Text variant="strong" colour={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side at equal widths. They stack when their words no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Inline wrap>{Children.map(children, (button) => button && <View style={styles.share}>{button}</View>)}</Inline>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.control,
  },
  outlined: { borderWidth: 1 },
  disabled: { opacity: 0.45 },
  share: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
