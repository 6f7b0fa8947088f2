import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { IconName } from '@/constants/icons';
import type { Colour } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** An icon name from the server's lists, which this version may not know. */
export const knownIcon = (name: string | undefined, otherwise: IconName) =>
  name && name in MaterialCommunityIcons.glyphMap ? (name as IconName) : otherwise;

export function Icon({ name, size = 20, colour = 'ink' }: { name: IconName; size?: number; colour?: Colour }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}
