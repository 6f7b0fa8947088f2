import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Text } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { Colour } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { inkOf, styleFor } from './style-for';

/** An icon name from the server's lists, which this version may not know. */
export const knownIcon = (name: string | undefined, otherwise: IconName) =>
  name && Object.hasOwn(MaterialCommunityIcons.glyphMap, name) ? (name as IconName) : otherwise;

/** The font is loaded before the first screen, so a glyph needs none of the icon set's own wrappers. */
export function Icon({ name, size = 20, colour = 'ink' }: { name: IconName; size?: number; colour?: Colour }) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[glyphOf(size), inkOf(usePalette()[colour])]}>
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

const glyphOf = styleFor((fontSize: number) => ({
  fontSize,
  fontFamily: MaterialCommunityIcons.getFontFamily(),
  userSelect: 'none',
}));
