import { omitBy } from 'es-toolkit';
import { pastOccupancy } from '@/domain/inventory/capacity';
import type { InventoryItem, Reservation } from '@/domain/records/shelter';
import { Refusal } from '@/domain/refusal';
import { bookingNight, hasLapsed, isOpenState } from '@/domain/stays';
import type { RefusalReason } from './actions';
import type { Ledger } from './ledger';

export function refuse(reason: RefusalReason, message: string, facts?: Record<string, unknown>): never {
  throw new Refusal(reason, message, facts);
}

export const itemOf = (ledger: Ledger, id: string) =>
  ledger.get('inventory', id) ?? refuse('not-found', 'That shelter is no longer listed');

export const reservationOf = (ledger: Ledger, id: string) =>
  ledger.get('reservations', id) ?? refuse('not-found', 'That reservation no longer exists');

export const tonightAt = (ledger: Ledger, item: InventoryItem) =>
  bookingNight(item.checkOut, ledger.now, ledger.timezone);

export const isLapsed = (ledger: Ledger, { state, endDate, inventoryId }: Reservation) =>
  state === 'confirmed' && hasLapsed(endDate, itemOf(ledger, inventoryId).checkOut, ledger.now, ledger.timezone);

/** Past nights are written down before any change, while `endsOn` still describes them. */
export function changeItem(ledger: Ledger, item: InventoryItem, changes: Partial<InventoryItem>) {
  const occupancy = pastOccupancy(item, tonightAt(ledger, item));
  const [oldest = ''] = Object.keys(occupancy);
  const capacityChanges = (changes.capacityChanges ?? item.capacityChanges).filter(({ to }) => to >= oldest);
  return ledger.set('inventory', item.id, { ...item, ...changes, occupancy, capacityChanges });
}

function count(ledger: Ledger, { inventoryId, endDate }: Reservation, step: 1 | -1) {
  const item = itemOf(ledger, inventoryId);
  const endsOn = { ...item.endsOn, [endDate]: (item.endsOn[endDate] ?? 0) + step };
  changeItem(ledger, item, { endsOn: omitBy(endsOn, (stays) => stays <= 0) as InventoryItem['endsOn'] });
}

const heldUntil = (reservation: Reservation | null) => reservation?.state === 'confirmed' && reservation.endDate;

/** The only way a reservation is written, so `endsOn` and the client's lock always follow it. */
export function post(ledger: Ledger, before: Reservation | null, after: Reservation): Reservation {
  if (heldUntil(before) !== heldUntil(after)) {
    if (before && heldUntil(before)) count(ledger, before, -1);
    if (heldUntil(after)) count(ledger, after, 1);
  }
  const { id, clientId, inventoryId } = after;
  if (!before) {
    ledger.set('openReservations', clientId, { reservationId: id, inventoryId });
  } else if (!isOpenState(after.state) && ledger.get('openReservations', clientId)?.reservationId === id) {
    ledger.set('openReservations', clientId, null);
  }
  return ledger.set('reservations', id, after);
}

export const amend = (ledger: Ledger, reservation: Reservation, changes: Partial<Reservation>) =>
  post(ledger, reservation, { ...reservation, ...changes });

export function close(ledger: Ledger, reservations: Reservation[], changes: Partial<Reservation>) {
  ledger.need(reservations.map(({ clientId }) => `openReservations/${clientId}`));
  return reservations.map((reservation) => amend(ledger, reservation, { ...changes, closedAt: +ledger.now }));
}
