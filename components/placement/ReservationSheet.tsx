import { Button } from '@/components/ui/Button';
import { ListState } from '@/components/ui/ListState';
import { Sheet } from '@/components/ui/Sheet';
import { clientName } from '@/domain/records/people';
import { byId } from '@/domain/sync/queries';
import { useGo } from '@/hooks/use-go';
import { useQuery } from '@/hooks/use-query';
import { useRecord } from '@/hooks/use-records';
import { NeedBadges } from './NeedBadges';
import { ReservationCard } from './ReservationCard';

/** Every action on one request or stay. It closes once one is done. */
export function ReservationSheet({ reservationId, onClose }: { reservationId: string; onClose(): void }) {
  const go = useGo();
  const source = useQuery(byId('reservations', reservationId));
  const [reservation] = source.records;
  const client = useRecord('clients', reservation?.clientId);
  const item = useRecord('inventory', reservation?.inventoryId);

  function openProfile(id: string) {
    onClose();
    go.to('Client', { id, tab: 'placements' });
  }

  return (
    <Sheet title={client ? clientName(client) : 'Placement'} onClose={onClose}>
      {client && <NeedBadges needs={client.needs} />}
      {reservation && item ? (
        <ReservationCard reservation={reservation} item={item} onLeave={onClose} />
      ) : (
        <ListState source={source} empty={{ icon: 'bed', tone: 'muted', title: 'This is no longer on record' }} />
      )}
      {client && <Button label="Open profile" icon="account" variant="plain" onPress={() => openProfile(client.id)} />}
    </Sheet>
  );
}
