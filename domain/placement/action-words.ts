import { shortName, type Client } from '@/domain/records/people';
import type { InventoryItem, ReservationState } from '@/domain/records/shelter';
import type { ActionName } from './actions';

const DOING: Record<ActionName, (who: string, where: string) => string> = {
  assignReservation: (who, where) => `Assigning ${who} to ${where}`,
  requestReservation: (who, where) => `Requesting ${where} for ${who}`,
  approveReservation: (who, where) => `Approving ${who} for ${where}`,
  declineReservation: (who) => `Declining the request for ${who}`,
  cancelReservation: (who) => `Cancelling the request for ${who}`,
  extendReservation: (who, where) => `Extending ${who}’s stay at ${where}`,
  releaseReservation: (who, where) => `Releasing ${who}’s place at ${where}`,
  markArrival: (who, where) => `Updating ${who}’s arrival at ${where}`,
  moveReservation: (who, where) => `Moving ${who} to ${where}`,
  setLastNight: (who, where) => `Setting ${who}’s last night at ${where}`,
  saveInventory: (_, where) => `Saving ${where}`,
  addCapacityChange: (_, where) => `Changing the capacity of ${where}`,
  removeCapacityChange: (_, where) => `Removing a capacity change at ${where}`,
};

/** The start of a sentence: "Assigning Rosa to Harbor House". */
export const describeAction = (name: ActionName, client: Client | undefined, item: InventoryItem | undefined) =>
  DOING[name](client ? shortName(client) : 'a client', item?.name ?? 'a shelter');

const STATE_CHANGE_TEXT = {
  requested: 'been sent',
  confirmed: 'been approved',
  declined: 'been declined',
  cancelled: 'been cancelled',
  moved: 'been moved',
  expired: 'ended',
};

export function describeStateChange(previousState: ReservationState, currentState: ReservationState | 'moved') {
  return `The ${previousState === 'requested' ? 'request' : 'stay'} has ${STATE_CHANGE_TEXT[currentState]}`;
}

/** `resultState` is the reservation's state in the action's result, and `currentState` its live state if known. */
export function describeLateResult(action: string, resultState?: ReservationState, currentState = resultState) {
  if (currentState === 'requested')
    return { state: currentState, title: 'The request was sent', detail: `${action} worked. Nothing is held yet.` };
  if (!resultState || !currentState || currentState === resultState)
    return { state: 'confirmed' as const, title: 'That went through', detail: `${action} worked.` };
  const title = describeStateChange(resultState, currentState);
  return { state: currentState, title, detail: `${action} went through before that.` };
}

/** "Rosa", "June and Earl", "Fatima and 3 others". */
export function partyName(party: readonly Client[]) {
  const [first = 'A client', ...others] = party.map(shortName);
  return others.length === 0 ? first : `${first} and ${others.length === 1 ? others[0] : `${others.length} others`}`;
}
