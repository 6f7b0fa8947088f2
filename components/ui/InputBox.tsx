import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { LARGEST_TEXT, RADIUS, SPACE, TYPE, type Colour, type Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { Input } from './Input';
import { Inline } from './Layout';

export const boxStyle = (palette: Palette, border: Colour) =>
  ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    minHeight: 52,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette[border],
    backgroundColor: palette.card,
  }) as const;

export interface InputBoxProps extends ComponentProps<typeof Input> {
  icon?: IconName;
  /** A button at the end of the box. */
  trailing?: ReactNode;
  border?: Colour;
}

export function InputBox({ icon, trailing, border = 'muted', onFocus, onBlur, style, ...input }: InputBoxProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const edge = focused && border !== 'bad' ? 'primary' : border;
  return (
    <Inline style={[boxStyle(palette, edge), focused && { boxShadow: `0 0 0 1px ${palette[edge]}` }]}>
      {icon && <Icon name={icon} colour="muted" />}
      <Input
        maxFontSizeMultiplier={LARGEST_TEXT}
        placeholderTextColor={palette.muted}
        cursorColor={palette.primary}
        autoComplete="off"
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.lines, { color: palette.ink }, style]}
        // iOS lifts a multiline input above the keyboard only if it cannot scroll itself.
        scrollEnabled={input.multiline ? StyleSheet.flatten(style)?.maxHeight !== undefined : undefined}
        {...input}
      />
      {trailing}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // The box shows focus, so the browser's own ring is turned off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingLeft: 0,
    paddingRight: 14,
    fontSize: TYPE.body.fontSize + 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { minHeight: 104, paddingVertical: SPACE.medium, textAlignVertical: 'top' },
});
