import { range, uniq } from 'es-toolkit';
import { availability, firstFullNight } from '@/domain/inventory/capacity';
import type { InventoryItem, Reservation } from '@/domain/records/shelter';
import { isOpenState } from '@/domain/stays';
import { toRecord } from '@/domain/sync/wire';
import { NO_SPACE, type Parsed } from './actions';
import { changeItem, close, isLapsed, itemOf, post, refuse, tonightAt } from './bookkeeping';
import type { Ledger } from './ledger';

/** Who is acting, and the id that makes the action safe to repeat. */
export interface Act {
  actionId: string;
  userId: string;
  canAssign: boolean;
  /** An action that first arrives after this is refused, so a request stalled for hours places nobody. */
  sendBy?: number;
}

export function admittingItem(ledger: Ledger, id: string): InventoryItem {
  const item = itemOf(ledger, id);
  if (item.confidential) refuse('confidential', 'This shelter takes referrals by phone only');
  if (!item.reservable) refuse('not-reservable', `${item.name} is not taking reservations`);
  return item;
}

export function requireUnits(ledger: Ledger, inventoryId: string, needed: number) {
  const { free } = availability(itemOf(ledger, inventoryId), ledger.now, ledger.timezone);
  if (free < needed) refuse('no-space', NO_SPACE, { free, needed });
}

export function requireNights(ledger: Ledger, item: InventoryItem, heldUntil: string, endDate: string) {
  const fullNight = firstFullNight(item, { endDate: heldUntil }, endDate, ledger.now, ledger.timezone);
  if (fullNight) refuse('no-space', NO_SPACE, { fullNight });
}

/** Refuses anyone with an open reservation. A lapsed stay is expired instead. */
function requireUnplaced(ledger: Ledger, clientIds: string[]) {
  const locks = clientIds.flatMap((id) => {
    const client = ledger.get('clients', id);
    if (!client || client.deleted) refuse('not-found', 'That client is not on record');
    return ledger.get('openReservations', id) ?? [];
  });
  ledger.need(locks.flatMap((lock) => [`reservations/${lock.reservationId}`, `inventory/${lock.inventoryId}`]));
  for (const { reservationId } of locks) {
    const open = ledger.get('reservations', reservationId);
    if (!open || !isOpenState(open.state)) continue;
    if (!isLapsed(ledger, open)) {
      const { clientId, inventoryId, state } = open;
      const has = state === 'requested' ? 'Already has a request for' : 'Already has a place at';
      refuse('already-open', `${has} ${itemOf(ledger, inventoryId).name}`, {
        reservationId,
        inventoryId,
        clientId,
        state,
      });
    }
    close(ledger, [open], { state: 'expired' });
  }
}

export const decidedBy = (ledger: Ledger, { userId }: Act) => ({ decidedBy: userId, decidedAt: +ledger.now });

export const forTonight = (ledger: Ledger, item: InventoryItem) => {
  const night = tonightAt(ledger, item);
  return { inventoryId: item.id, startDate: night, endDate: night };
};

export function openReservation(ledger: Ledger, id: string, fields: Partial<Reservation>) {
  const stamps = { environmentId: ledger.environment.id, createdAt: +ledger.now };
  return post(ledger, null, toRecord('reservations', id, { ...fields, ...stamps }));
}

/** The id of the reservation at `index` among those that one action creates. */
export function getReservationId({ actionId }: Act, index: number) {
  return index === 0 ? actionId : `${actionId}-${index}`;
}

/** The `partyIds` of those reservations. Empty when `partySize` is 1. */
export function getPartyIds(act: Act, partySize: number) {
  return partySize > 1 ? range(partySize).map((index) => getReservationId(act, index)) : [];
}

/** Assign or Request: one reservation for each person, all or none. Returns the first one's id. */
export function place(ledger: Ledger, input: Parsed<'assignReservation'>, act: Act, state: 'confirmed' | 'requested') {
  const clientIds = uniq([input.clientId, ...input.companionIds]);
  const item = admittingItem(ledger, input.inventoryId);
  requireUnplaced(ledger, clientIds);
  if (state === 'confirmed') requireUnits(ledger, item.id, clientIds.length);
  // Only what is written is guarded, and a request must not slip in as a shelter turns confidential.
  else changeItem(ledger, itemOf(ledger, item.id), {});

  const shared = {
    ...forTonight(ledger, item),
    ...(state === 'confirmed' ? decidedBy(ledger, act) : { wasRequested: true }),
    state,
    requestedBy: act.userId,
    partyIds: getPartyIds(act, clientIds.length),
  };
  clientIds.forEach((clientId, index) =>
    openReservation(ledger, getReservationId(act, index), { ...shared, clientId }),
  );
  return getReservationId(act, 0);
}
