import { upperFirst } from 'es-toolkit';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { KIND_LOOKS, type Look } from '@/constants/icons';
import { ARRIVAL_LOOKS, getStateLook, ITEM_LOOKS, STALE_LOOK, STATE_LOOKS } from '@/constants/placement';
import { arrivalState } from '@/domain/placement/arrival';
import { describeReservation, expectedWords, untilWords, type Reading } from '@/domain/placement/stay-words';
import { clientName } from '@/domain/records/people';
import type { InventoryItem, Reservation } from '@/domain/records/shelter';
import { isStale, stateNow } from '@/domain/stays';
import { useReading } from '@/hooks/placement/use-reading';
import { useRecord } from '@/hooks/use-records';

function summarise(reservation: Reservation, item: InventoryItem, reading: Reading): [Look, string] {
  const { now, timezone, format } = reading;
  const state = stateNow(reservation, item.checkOut, now, timezone);
  if (state !== 'confirmed') {
    const look = isStale(reservation, now) ? STALE_LOOK : getStateLook(state, reservation.releaseReason);
    return [look, describeReservation(reservation, item, reading)];
  }
  const arrival = arrivalState(reservation, item, now, timezone);
  return [
    ARRIVAL_LOOKS[arrival],
    arrival === 'overdue'
      ? `Expected ${expectedWords(reservation, item, reading)}`
      : upperFirst(untilWords(reservation.endDate, item, format)),
  ];
}

interface Props {
  reservation: Reservation;
  /** Whose name is the title. */
  lead: 'client' | 'shelter';
  onPress(): void;
}

export function ReservationRow({ reservation, lead, onPress }: Props) {
  const reading = useReading();
  const client = useRecord('clients', reservation.clientId);
  const item = useRecord('inventory', reservation.inventoryId);
  const [{ label, tone }, words] = item
    ? summarise(reservation, item, reading)
    : [STATE_LOOKS[reservation.state], reading.format.date(reservation.startDate)];
  const subject =
    lead === 'client'
      ? {
          title: client ? clientName(client) : 'A client',
          icon: KIND_LOOKS.clients.icon,
          tone: KIND_LOOKS.clients.tone,
        }
      : { title: item?.name ?? 'A shelter', icon: ITEM_LOOKS[item?.kind ?? 'shelter_bed'].icon, tone };
  return (
    <Row {...subject} detail={words} stripe={tone} trailing={<Badge label={label} tone={tone} />} onPress={onPress} />
  );
}
