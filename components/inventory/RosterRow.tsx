import { StyleSheet } from 'react-native';
import { ReservationRow } from '@/components/placement/ReservationRow';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { KIND_LOOKS } from '@/constants/icons';
import { ARRIVAL_LOOKS } from '@/constants/placement';
import { SPACE } from '@/constants/theme';
import type { RosterLine } from '@/domain/inventory/roster';
import { expectedWords } from '@/domain/stay-words';
import { useReading } from '@/hooks/placement/use-reading';
import { useReservationActions } from '@/hooks/placement/use-reservation-actions';

type Props = RosterLine & { withShelter?: boolean; onOpen(reservationId: string): void };

function DueRow({ id, name, reservation, item, arrival, withShelter, onOpen }: Props) {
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
        <Button
          variant="outlined"
          label={busy ? '' : 'Mark\narrived'}
          aria-label={`Mark arrived: ${name}`}
          busy={Boolean(busy)}
          onPress={markArrived}
          style={styles.mark}
        />
      }
    >
      <Text variant="secondary">
        <Text variant="label" colour={tone}>
          {label}
        </Text>
        {` · ${arrival === 'overdue' ? 'due ' : ''}${expectedWords(reservation, item, reading)}`}
      </Text>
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

const styles = StyleSheet.create({
  mark: { minWidth: 68, gap: 0, paddingVertical: 2, paddingHorizontal: SPACE.small },
});
