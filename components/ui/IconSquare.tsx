import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE, tint, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { fillOf, styleFor } from './style-for';

export function IconSquare({
  icon,
  tone = 'primary',
  size = SIZE.iconSquare,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <View style={[squareOf(size), fillOf(tint(usePalette()[tone]))]}>
      <Icon name={icon} size={Math.round(size * 0.52)} colour={tone} />
    </View>
  );
}

const squareOf = styleFor((size: number) => ({
  width: size,
  height: size,
  borderRadius: (RADIUS.control * size) / SIZE.iconSquare,
  alignItems: 'center',
  justifyContent: 'center',
}));
