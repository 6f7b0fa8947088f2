import { Badge } from '@/components/ui/Badge';
import { Stack } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { freeTone, ITEM_LOOKS } from '@/constants/placement';
import { describeToday, hoursState } from '@/domain/hours';
import { availability } from '@/domain/inventory/capacity';
import { spaceWords } from '@/domain/inventory/overview';
import type { InventoryItem } from '@/domain/records/shelter';
import { useReading } from '@/hooks/placement/use-reading';
import { useGo } from '@/hooks/use-go';

export function InventoryRow({ item }: { item: InventoryItem }) {
  const go = useGo();
  const { now, timezone, format } = useReading();
  const row = {
    title: item.name,
    icon: item.confidential ? 'shield-lock-outline' : ITEM_LOOKS[item.kind].icon,
    detail: describeToday(item.hours, now, timezone, format.clock),
    onPress: () => go.to('InventoryItem', { id: item.id }),
  } as const;
  if (!item.reservable) return <Row {...row} stripe="muted" trailing={<Badge tone="muted" label="Retired" />} />;
  if (item.confidential) return <Row {...row} stripe="primary" trailing={<Badge label="By phone" />} />;

  const space = availability(item, now, timezone);
  const [figure, caption] = spaceWords(space);
  const shut = hoursState(item.hours, now, timezone).state.startsWith('closed');
  const tone = shut && space.free > 0 ? 'muted' : freeTone(space);
  return (
    <Row
      {...row}
      stripe={tone}
      trailing={
        <Stack gap="none" style={{ alignItems: 'flex-end', minWidth: 58 }}>
          <Text variant="sheet" colour={tone}>
            {figure}
          </Text>
          <Text variant="secondary" colour={space.over > 0 ? 'bad' : 'muted'}>
            {caption}
          </Text>
        </Stack>
      }
    >
      <Stack style={{ marginTop: 3 }}>
        <Meter share={space.taken / space.capacity} tone={tone} />
      </Stack>
    </Row>
  );
}
