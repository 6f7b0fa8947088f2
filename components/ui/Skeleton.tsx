import { View, type DimensionValue } from 'react-native';
import { RADIUS, SIZE, SPACE, tint } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Inline, Stack } from './Layout';
import { Rows } from './Rows';

const WIDTHS = ['62%', '48%', '70%', '54%'] as const;

/** The outline of rows that are on their way. */
export function Skeleton() {
  const backgroundColor = tint(usePalette().muted);
  const block = (width: DimensionValue, height: number) => (
    <View style={{ width, height, backgroundColor, borderRadius: RADIUS.control }} />
  );
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Rows>
        {WIDTHS.map((width) => (
          <Inline key={width} gap="medium" style={{ padding: SPACE.medium, paddingLeft: SPACE.large }}>
            {block(SIZE.iconSquare, SIZE.iconSquare)}
            <Stack fill gap="small">
              {block(width, 13)}
              {block('36%', 10)}
            </Stack>
          </Inline>
        ))}
      </Rows>
    </View>
  );
}
