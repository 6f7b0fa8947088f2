import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { LARGEST_TEXT, TYPE, type Colour } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { inkOf, styleFor } from './style-for';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  colour?: Colour;
  centred?: boolean;
}

export function Text({ variant = 'body', colour, centred, style, ...rest }: Props) {
  const color = usePalette()[colour ?? (variant === 'secondary' ? 'muted' : 'ink')];
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT}
      style={[typeOf(variant), inkOf(color), centred && styles.centred, style]}
      {...rest}
    />
  );
}

const typeOf = styleFor((variant: keyof typeof TYPE) => ({ ...TYPE[variant], flexShrink: 1 }));
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
