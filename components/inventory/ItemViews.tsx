import { useState, type ReactNode } from 'react';
import { ReservationSheet } from '@/components/placement/ReservationSheet';
import { Stack } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import type { Availability } from '@/domain/inventory/capacity';
import type { RosterLine } from '@/domain/inventory/roster';
import type { InventoryItem } from '@/domain/records/shelter';
import { QUERIES } from '@/domain/sync/queries';
import { useRoster } from '@/hooks/inventory/use-stays';
import { useOpenRequests } from '@/hooks/use-open-requests';
import { CapacityPanel } from './CapacityPanel';
import { ItemFacts } from './ItemFacts';
import { RosterRow } from './RosterRow';
import { NO_MATCH, RosterSearch } from './RosterSearch';
import { WaitingPanel } from './WaitingPanel';

const NOBODY = {
  icon: 'bed-empty',
  title: 'Nobody is placed here tonight',
  message: 'To place someone, open their profile and tap Place client.',
} as const;

/** The roster can be hundreds long, so everything else about an item stands beside it and not beneath it. */
export function ItemViews({
  item,
  availability,
  summary,
}: {
  item: InventoryItem;
  availability: Availability;
  summary: ReactNode;
}) {
  const roster = useRoster(QUERIES.rosterOf(item.id));
  const requests = useOpenRequests();
  const [view, setView] = useState<'tonight' | 'waiting' | 'capacity' | 'details'>('tonight');
  const [openId, setOpenId] = useState<string | null>(null);
  const waiting = requests.records.filter(({ inventoryId }) => inventoryId === item.id);
  const onRoster = view === 'tonight';
  const isRosterPartial = roster.source.status !== 'live' && roster.total < availability.taken;
  const rosterCountLabel = isRosterPartial
    ? `${roster.total} of ${availability.taken} on this phone`
    : `${roster.total} placed`;

  const panel = (
    <Stack>
      {view === 'waiting' && <WaitingPanel waiting={waiting} source={requests} onOpen={setOpenId} />}
      {view === 'capacity' && <CapacityPanel item={item} tonight={availability.night} />}
      {view === 'details' && <ItemFacts item={item} />}
    </Stack>
  );
  const header = (
    <>
      {summary}
      <Segments<typeof view>
        value={view}
        onChange={setView}
        options={[
          { value: 'tonight', label: 'Tonight' },
          { value: 'waiting', label: waiting.length > 0 ? `Waiting (${waiting.length})` : 'Waiting' },
          { value: 'capacity', label: 'Capacity' },
          { value: 'details', label: 'Details' },
        ]}
      />
      {onRoster && <Section title="Roster" aside={roster.total > 0 ? rosterCountLabel : undefined} />}
      {onRoster && <RosterSearch roster={roster} />}
    </>
  );

  return (
    <>
      <List<RosterLine | { id: string }>
        header={header}
        items={onRoster ? roster.lines : [{ id: view }]}
        cards={!onRoster}
        source={roster.source}
        empty={roster.total > 0 ? NO_MATCH : NOBODY}
        renderItem={(line) =>
          'arrival' in line ? <RosterRow key={line.id} {...line} moved={roster.moved} onOpen={setOpenId} /> : panel
        }
      />
      {openId && <ReservationSheet reservationId={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}
