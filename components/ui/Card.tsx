import type { ComponentProps } from 'react';
import { RADIUS, resting, type Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Stack } from './Layout';
import { styleFor } from './style-for';

export function Card({ style, ...rest }: ComponentProps<typeof Stack>) {
  return <Stack style={[cardIn(usePalette()), style]} {...rest} />;
}

const cardIn = styleFor((palette: Palette) => ({
  ...resting(palette),
  backgroundColor: palette.card,
  borderRadius: RADIUS.card,
  padding: 14,
}));
