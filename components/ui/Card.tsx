import type { ComponentProps } from 'react';
import { RADIUS, resting } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Stack } from './Layout';

export function Card({ style, ...rest }: ComponentProps<typeof Stack>) {
  const palette = usePalette();
  return (
    <Stack
      style={[{ backgroundColor: palette.card, borderRadius: RADIUS.card, padding: 14 }, resting(palette), style]}
      {...rest}
    />
  );
}
