import { countBy } from 'es-toolkit';
import { useState } from 'react';
import { RosterRow } from '@/components/inventory/RosterRow';
import { NO_MATCH, RosterSearch } from '@/components/inventory/RosterSearch';
import { ReservationSheet } from '@/components/placement/ReservationSheet';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { dotted } from '@/domain/format';
import type { RosterLine } from '@/domain/inventory/roster';
import { QUERIES } from '@/domain/sync/queries';
import { useRoster } from '@/hooks/inventory/use-stays';

const NOBODY = {
  icon: 'door-open',
  tone: 'good',
  title: 'Nobody is due to arrive',
  message: 'People are listed here from the moment that they have a place until they get there.',
} as const;

const titleOf = ({ arrival, item }: RosterLine) => (arrival === 'overdue' ? 'Overdue' : item.name);

export function ArrivalsScreen() {
  const roster = useRoster(QUERIES.dueToArrive());
  const [openId, setOpenId] = useState<string | null>(null);
  const { overdue, 'on-the-way': coming } = countBy(roster.lines, ({ arrival }) => arrival);
  const counts = countBy(roster.lines, titleOf);
  return (
    <Screen
      title="Due to arrive"
      subtitle={dotted(overdue > 0 && `${overdue} overdue`, coming > 0 && `${coming} on the way`)}
      scrolls={false}
      query={QUERIES.dueToArrive()}
    >
      <List
        header={<RosterSearch roster={roster} />}
        items={roster.lines}
        source={roster.source}
        empty={roster.total > 0 ? NO_MATCH : NOBODY}
        sectionOf={(line) => ({ title: titleOf(line), aside: counts[titleOf(line)] })}
        renderItem={(line) => (
          <RosterRow
            key={line.id}
            {...line}
            moved={roster.moved}
            withShelter={line.arrival === 'overdue'}
            onOpen={setOpenId}
          />
        )}
      />
      {openId && <ReservationSheet reservationId={openId} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
