import type { ReactNode } from 'react';
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { SIZE, tint } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | `on${'' | 'Long'}Press${string}`
> {
  onPress(): unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a thumb-sized target that shows it was pressed. */
export function Touchable({ onPress, role = 'button', style, children, ...rest }: TouchableProps) {
  const pressed = tint(usePalette().ink);
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={() => void onPress()}
      style={[styles.target, style]}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center' },
});
