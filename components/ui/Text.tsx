import { Text as NativeText, type TextProps } from 'react-native';
import { LARGEST_TEXT, TYPE, type Colour } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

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
      style={[TYPE[variant], { color, flexShrink: 1 }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
