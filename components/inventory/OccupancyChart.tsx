import { meanBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACE, tint } from '@/constants/theme';
import { numeral } from '@/domain/format';
import { pastNights } from '@/domain/inventory/capacity-changes';
import { addDays } from '@/domain/local-time';
import type { InventoryItem } from '@/domain/records/shelter';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';

// A bar is too narrow for a count of three digits.
const LARGEST_LABEL = 99;

export function OccupancyChart({ item, tonight }: { item: InventoryItem; tonight: string }) {
  const { primary, line } = usePalette();
  const format = useFormat();
  const nights = pastNights(item, tonight);
  const most = Math.max(...nights.map(({ stays }) => stays));
  const average = meanBy(nights, ({ stays }) => stays).toLocaleString('en', { maximumFractionDigits: 1 });
  const top = Math.max(1, most, item.capacity);
  const spoken = nights.map(({ night, stays }) => `${format.fullDate(night)}: ${stays}`).join(', ');
  return (
    <Card gap="small">
      <Stack gap="none">
        <Text variant="strong">{most === 0 ? 'Nobody was placed here' : `${average} a night on average`}</Text>
        <Text variant="secondary">
          Busiest night {numeral(most)} · usual capacity {numeral(item.capacity)}
        </Text>
      </Stack>
      <Inline accessible role="img" aria-label={`People placed each night. ${spoken}`} gap="none">
        {nights.map(({ night, stays }) => (
          <Stack key={night} fill gap="hair">
            {most <= LARGEST_LABEL && (
              <Text variant="badge" centred allowFontScaling={false}>
                {stays}
              </Text>
            )}
            <View style={[styles.track, { backgroundColor: tint(line, 0.6) }]}>
              <View style={{ height: `${(stays / top) * 100}%`, backgroundColor: primary }} />
            </View>
            <Text variant="badge" colour="muted" centred allowFontScaling={false}>
              {format.weekday(night)[0]}
            </Text>
          </Stack>
        ))}
      </Inline>
      <Inline aria-hidden style={{ justifyContent: 'space-between' }}>
        <Text variant="secondary">{format.date(addDays(tonight, -nights.length))}</Text>
        <Text variant="secondary">{format.date(addDays(tonight, -1))}</Text>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 84, marginHorizontal: 2, borderRadius: SPACE.hair, overflow: 'hidden', justifyContent: 'flex-end' },
});
