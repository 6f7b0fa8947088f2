import type { ViewStyle } from 'react-native';
import type { IconName } from '@/constants/icons';
import { floating, RADIUS, type Colour } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = { plain: 'ink', outlined: 'primary', filled: 'onPrimary', floating: 'primary', lamp: 'onLamp' } as const;

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read aloud, since there are no words to see. */
  label: string;
  variant?: keyof typeof INKS;
  colour?: Colour;
}

export function IconButton({ icon, label, variant = 'plain', colour, style, ...rest }: Props) {
  const palette = usePalette();
  const raised = { ...floating(palette), width: 54, height: 54 };
  const shapes: Record<typeof variant, ViewStyle> = {
    plain: {},
    outlined: { borderWidth: 1, borderColor: palette.line, borderRadius: RADIUS.control },
    filled: { backgroundColor: palette.primary },
    floating: { ...raised, backgroundColor: palette.card },
    lamp: { ...raised, backgroundColor: palette.lamp },
  };
  return (
    <Touchable
      aria-label={label}
      style={[
        { alignItems: 'center', borderRadius: RADIUS.round },
        shapes[variant],
        rest.disabled && { opacity: 0.45 },
        style,
      ]}
      {...rest}
    >
      <Icon
        name={icon}
        size={variant === 'outlined' ? 20 : variant === 'lamp' ? 28 : 24}
        colour={colour ?? INKS[variant]}
      />
    </Touchable>
  );
}
