import { Inline } from '@/components/ui/Layout';
import { Tile } from '@/components/ui/Tile';
import { bedsFree } from '@/domain/inventory/overview';
import { QUERIES } from '@/domain/sync/queries';
import { useStays } from '@/hooks/inventory/use-stays';
import { useGo } from '@/hooks/use-go';
import { useMirror, type Source } from '@/hooks/use-mirror';
import { useNow } from '@/hooks/use-now';
import { useOpenRequests } from '@/hooks/use-open-requests';
import { useRecords } from '@/hooks/use-records';

/** A count that has not come yet must not read as none. */
const figureOf = (count: number, { status }: Source) => (count === 0 && status !== 'live' ? '–' : count);

export function Tiles({ onBedsFree }: { onBedsFree(): void }) {
  const go = useGo();
  const { now, timezone } = useNow();
  const items = useRecords('inventory');
  const inventory = useMirror('inventory');
  const open = useOpenRequests();
  const due = useStays(QUERIES.dueToArrive());
  const free = items.length > 0 ? bedsFree(items, now, timezone) : figureOf(0, inventory);
  return (
    <Inline>
      <Tile label="Beds free" figure={free} tone={free === 0 ? 'bad' : 'good'} onPress={onBedsFree} />
      <Tile
        label="Requests"
        figure={figureOf(open.requests.length, open)}
        tone="waiting"
        onPress={() => go.to('Requests')}
      />
      <Tile
        label="Due to arrive"
        figure={figureOf(due.stays.length, due.source)}
        tone="primary"
        onPress={() => go.to('Arrivals')}
      />
    </Inline>
  );
}
