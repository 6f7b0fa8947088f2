import { sortBy } from 'es-toolkit';
import { ReservationRow } from '@/components/placement/ReservationRow';
import { ListState } from '@/components/ui/ListState';
import { Section } from '@/components/ui/Section';
import { ShortList } from '@/components/ui/ShortList';
import type { Reservation } from '@/domain/records/shelter';
import type { Source } from '@/hooks/use-mirror';

interface Props {
  waiting: Reservation[];
  source: Source;
  onOpen(reservationId: string): void;
}

export const WaitingPanel = ({ waiting, source, onOpen }: Props) => (
  <>
    <Section title="Requests" aside={waiting.length > 1 ? 'Longest wait first' : undefined} />
    {waiting.length > 0 ? (
      <ShortList
        first={10}
        items={sortBy(waiting, ['createdAt', 'id'])}
        renderItem={(request) => (
          <ReservationRow key={request.id} reservation={request} lead="client" onPress={() => onOpen(request.id)} />
        )}
      />
    ) : (
      <ListState
        source={source}
        empty={{
          icon: 'clock-check-outline',
          title: 'Nobody is waiting',
          message: 'New requests appear here at once.',
        }}
      />
    )}
  </>
);
