import { planExtension } from '@/domain/inventory/capacity';
import { LIMITS } from '@/domain/limits';
import { daysBetween, laterOf } from '@/domain/local-time';
import type { Reservation } from '@/domain/records/shelter';
import { NO_SPACE, type ActionName, type Parsed } from './actions';
import {
  admittingItem,
  decidedBy,
  forTonight,
  getPartyIds,
  getReservationId,
  openReservation,
  place,
  requireNights,
  requireUnits,
  type Act,
} from './admission';
import { amend, close, isLapsed, itemOf, refuse, reservationOf, tonightAt } from './bookkeeping';
import type { Ledger } from './ledger';

/** What an action did: the words for its Activity, and the record it did it to. */
export type Outcome = { verb: string; alreadyHeld?: boolean } & ({ reservationId: string } | { inventoryId: string });
export type Rules<N extends ActionName> = { [Name in N]: (ledger: Ledger, input: Parsed<Name>, act: Act) => Outcome };

const ALREADY = {
  requested: 'This request has not been approved yet',
  confirmed: 'This request was already approved',
  declined: 'This request was already declined',
  cancelled: 'This reservation was already cancelled',
  expired: 'This stay has already ended',
};

function inState(ledger: Ledger, id: string, state: 'requested' | 'confirmed') {
  const found = reservationOf(ledger, id);
  if (found.state !== state) refuse('wrong-state', ALREADY[found.state], { state: found.state });
  const party = found.partyIds.map((other) => `reservations/${other}`);
  ledger.need([`inventory/${found.inventoryId}`, `openReservations/${found.clientId}`, ...party]);
  return found;
}

function liveStay(ledger: Ledger, id: string) {
  const stay = inState(ledger, id, 'confirmed');
  return isLapsed(ledger, stay) ? refuse('wrong-state', ALREADY.expired, { state: 'expired' }) : stay;
}

/** Extending a lapsed stay counts as a new admission, so its item must still be reservable. */
function getExtendableStay(ledger: Ledger, id: string) {
  const stay = inState(ledger, id, 'confirmed');
  if (isLapsed(ledger, stay)) admittingItem(ledger, stay.inventoryId);
  return stay;
}

/** This reservation and those made with it that still stand as it does. */
function partyOf(ledger: Ledger, reservation: Reservation) {
  if (reservation.partyIds.length === 0) return [reservation];
  const party = reservation.partyIds.flatMap((id) => ledger.get('reservations', id) ?? []);
  return party.filter((other) => other.state === reservation.state && !isLapsed(ledger, other));
}

/** `stay` first, then the other live stays of its party if `wholeParty` is true. */
function getStaysInScope(ledger: Ledger, stay: Reservation, wholeParty: boolean) {
  const companions = wholeParty ? partyOf(ledger, stay).filter(({ id }) => id !== stay.id) : [];
  return [stay, ...companions];
}

export const RESERVATION_RULES: Rules<Exclude<ActionName, 'saveInventory' | `${string}CapacityChange`>> = {
  assignReservation: (ledger, input, act) => ({
    verb: 'assigned placement',
    reservationId: place(ledger, input, act, 'confirmed'),
  }),

  requestReservation: (ledger, input, act) => ({
    verb: 'requested placement',
    reservationId: place(ledger, input, act, 'requested'),
  }),

  approveReservation(ledger, { reservationId, inventoryId }, act) {
    const request = inState(ledger, reservationId, 'requested');
    const party = partyOf(ledger, request);
    const item = admittingItem(ledger, inventoryId ?? request.inventoryId);
    requireUnits(ledger, item.id, party.length);
    const askedInventoryId = item.id === request.inventoryId ? null : request.inventoryId;
    const approval = { ...forTonight(ledger, item), ...decidedBy(ledger, act), askedInventoryId };
    for (const member of party) amend(ledger, member, { ...approval, state: 'confirmed' });
    return { verb: 'approved request', reservationId };
  },

  declineReservation(ledger, { reservationId, reason }, act) {
    const party = partyOf(ledger, inState(ledger, reservationId, 'requested'));
    close(ledger, party, { ...decidedBy(ledger, act), state: 'declined', declineReason: reason });
    return { verb: 'declined request', reservationId };
  },

  cancelReservation(ledger, { reservationId }, { userId }) {
    const request = inState(ledger, reservationId, 'requested');
    if (request.requestedBy !== userId) refuse('not-allowed', 'Only the person who made this request can cancel it');
    close(ledger, partyOf(ledger, request), { state: 'cancelled' });
    return { verb: 'cancelled request', reservationId };
  },

  extendReservation(ledger, { reservationId }) {
    const stay = getExtendableStay(ledger, reservationId);
    const { outcome, endDate } = planExtension(itemOf(ledger, stay.inventoryId), stay, ledger.now, ledger.timezone);
    if (outcome === 'no-space') refuse('no-space', NO_SPACE, { endDate });
    amend(ledger, stay, { endDate });
    return { verb: 'extended reservation', reservationId, alreadyHeld: outcome === 'already-held' };
  },

  releaseReservation(ledger, { reservationId, reason, wholeParty }, { userId, canAssign }) {
    const stay = liveStay(ledger, reservationId);
    if (!canAssign && stay.requestedBy !== userId) {
      refuse('not-allowed', 'Only a coordinator or the person who asked for this bed can release it');
    }
    const stays = getStaysInScope(ledger, stay, wholeParty);
    close(ledger, stays, { state: 'cancelled', releaseReason: reason, releasedBy: userId });
    return { verb: 'released bed', reservationId };
  },

  markArrival(ledger, { reservationId, arrived }) {
    const stay = liveStay(ledger, reservationId);
    amend(ledger, stay, { arrivedAt: arrived ? (stay.arrivedAt ?? +ledger.now) : null });
    return { verb: arrived ? 'marked arrival' : 'undid arrival', reservationId };
  },

  moveReservation(ledger, { reservationId, inventoryId, wholeParty }, act) {
    const stay = liveStay(ledger, reservationId);
    const item = admittingItem(ledger, inventoryId);
    if (item.id === stay.inventoryId) refuse('invalid', `This stay is already at ${item.name}`);
    const tonight = forTonight(ledger, item);
    const stays = getStaysInScope(ledger, stay, wholeParty);
    const partyIds = getPartyIds(act, stays.length);
    requireUnits(ledger, item.id, stays.length);
    close(ledger, stays, { state: 'cancelled', releaseReason: 'moved' });
    stays.forEach(({ id: movedFromId, clientId, requestedBy, endDate: previousEndDate }, index) => {
      const endDate = laterOf(tonight.endDate, previousEndDate);
      requireNights(ledger, itemOf(ledger, item.id), tonight.endDate, endDate);
      const moved = { ...tonight, ...decidedBy(ledger, act), clientId, requestedBy, endDate, movedFromId, partyIds };
      openReservation(ledger, getReservationId(act, index), { ...moved, state: 'confirmed' });
    });
    return { verb: 'moved client', reservationId: act.actionId };
  },

  setLastNight(ledger, { reservationId, endDate, wholeParty }) {
    const stay = getExtendableStay(ledger, reservationId);
    const item = itemOf(ledger, stay.inventoryId);
    const nights = daysBetween(laterOf(tonightAt(ledger, item), stay.startDate), endDate) + 1;
    if (nights < 1) refuse('invalid', 'That night has passed. Choose tonight or later');
    if (nights > LIMITS.stayNights)
      refuse('invalid', `A bed can be held for at most ${LIMITS.stayNights} nights ahead`);
    for (const member of getStaysInScope(ledger, stay, wholeParty)) {
      // `amend` changes the item's counts, so the item is read again for each member.
      requireNights(ledger, itemOf(ledger, item.id), member.endDate, endDate);
      amend(ledger, member, { endDate });
    }
    return { verb: 'set last night', reservationId };
  },
};
