import { ReservationRow } from '@/components/placement/ReservationRow';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { KIND_LOOKS } from '@/constants/icons';
import { ARRIVAL_LOOKS } from '@/constants/placement';
import type { RosterLine } from '@/domain/inventory/roster';
import { expectedWords } from '@/domain/placement/stay-words';
import { useReading } from '@/hooks/placement/use-reading';
import { useReservationActions } from '@/hooks/placement/use-reservation-actions';

type Props = RosterLine & { withShelter?: boolean; moved: boolean; onOpen(reservationId: string): void };

function DueRow({ id, name, reservation, item, arrival, withShelter, moved, onOpen }: Props) {
  const reading = useReading();
  const { markArrived, busy, refusal } = useReservationActions(reservation, item);
  const { label, tone } = ARRIVAL_LOOKS[arrival];
  return (
    <Row
      icon={KIND_LOOKS.clients.icon}
      tone={KIND_LOOKS.clients.tone}
      stripe={tone}
      title={name}
      detail={withShelter ? item.name : undefined}
      onPress={() => onOpen(id)}
      action={
        <IconButton
          variant="outlined"
          icon="account-check"
          label={`Mark ${name} arrived`}
          disabled={moved || Boolean(busy)}
          onPress={markArrived}
        />
      }
    >
      <Inline wrap style={{ rowGap: 2 }}>
        <Badge label={label} tone={tone} />
        {!item.reservable && <Badge label="Shelter retired" tone="muted" />}
        <Text variant="secondary">Due {expectedWords(reservation, item, reading)}</Text>
      </Inline>
      {refusal && (
        <Text role="alert" variant="label" colour="bad">
          {refusal.message}
        </Text>
      )}
    </Row>
  );
}

export const RosterRow = (props: Props) =>
  props.arrival === 'arrived' ? (
    <ReservationRow reservation={props.reservation} lead="client" onPress={() => props.onOpen(props.id)} />
  ) : (
    <DueRow {...props} />
  );
