import { useState, type ReactNode } from 'react';
import { List } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { shortName, type Client } from '@/domain/records/people';
import { usePlacements } from '@/hooks/placement/use-placements';
import { ReservationCard } from './ReservationCard';
import { ReservationRow } from './ReservationRow';
import { ReservationSheet } from './ReservationSheet';
import { UnconfirmedNotice } from './UnconfirmedNotice';

/** A client's current placement and earlier ones, beneath the profile's own header. */
export function PlacementsTab({ client, header }: { client: Client; header: ReactNode }) {
  const { source, current, open, earlier } = usePlacements(client.id);
  const [openedId, setOpenedId] = useState<string | null>(null);
  return (
    <>
      <List
        items={earlier}
        source={source}
        onEndReached={source.loadMore}
        sectionOf={() => ({ title: 'Earlier', aside: `${earlier.length}${source.hasMore ? '+' : ''}` })}
        renderItem={(past) => <ReservationRow reservation={past} lead="shelter" onPress={() => setOpenedId(past.id)} />}
        empty={
          current
            ? { icon: 'history', tone: 'muted', title: 'No earlier placements' }
            : { icon: 'bed', title: 'No placements yet', message: `Find ${shortName(client)} a bed for tonight.` }
        }
        header={
          <>
            {header}
            {!current && <UnconfirmedNotice clientId={client.id} />}
            {current && <Section title={open ? 'Current' : 'Just ended'} />}
            {current && <ReservationCard {...current} />}
            {current && earlier.length === 0 && <Section title="Earlier" />}
          </>
        }
      />
      {openedId && <ReservationSheet reservationId={openedId} onClose={() => setOpenedId(null)} />}
    </>
  );
}
