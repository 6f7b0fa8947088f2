import { counted } from '@/domain/format';
import { DAY } from '@/domain/local-time';
import type { InventoryItem, Reservation } from '@/domain/records/shelter';
import { partyKey, stateNow } from '@/domain/stays';
import { RELEASE_WORDS, unitOf, untilWords, type Reading } from './stay-words';

/** An older answer is history, and can be read on the client's profile. */
export const ANSWER_LIFETIME = 14 * DAY;

/** What one user has been told on one phone. */
export interface Told {
  /** When this phone started to keep track. */
  since: number;
  /** When each answer was dismissed, by reservation. */
  seen: Record<string, number>;
}

/** Colleagues' answers to this user's requests, one per party, and moves and releases of their stays. Oldest first. */
export function unseenAnswers(reservations: readonly Reservation[], userId: string, { since, seen }: Told, now: Date) {
  /** The worker may be walking someone to that very bed. */
  function lostBed({ id, requestedBy, releasedBy, closedAt, arrivedAt }: Reservation) {
    if (requestedBy !== userId || !releasedBy || releasedBy === userId || arrivedAt || !closedAt) return false;
    return closedAt > (seen[id] ?? since) && +now - closedAt < DAY;
  }
  function isNews(answer: Reservation) {
    const { id, wasRequested, movedFromId, requestedBy, decidedBy, decidedAt, state, arrivedAt } = answer;
    if (!(wasRequested || movedFromId) || requestedBy !== userId || !decidedAt || decidedBy === userId) return false;
    if (id !== partyKey(answer) || id in seen || +now - decidedAt > ANSWER_LIFETIME) return false;
    // A new phone cannot know what an old one showed, so it repeats only what may still need acting on.
    const pressing = +now - decidedAt < DAY && (state === 'declined' || (state === 'confirmed' && !arrivedAt));
    return decidedAt >= since || pressing;
  }
  return reservations
    .filter((one) => isNews(one) || lostBed(one))
    .sort((a, b) => Number(a.decidedAt) - Number(b.decidedAt));
}

/** An approval is told as it stands now, so nobody walks to a bed that has since gone. */
export function describeAnswer(answer: Reservation, name: string, item: InventoryItem, reading: Reading) {
  const { partyIds, declineReason, releaseReason, askedInventoryId, movedFromId } = answer;
  const who = partyIds.length > 1 ? `${name} and ${counted(partyIds.length - 1, 'other')}` : name;
  const state = stateNow(answer, item.checkOut, reading.now, reading.timezone);
  if (state === 'declined') {
    return { state, title: `Declined for ${who}`, detail: [item.name, declineReason].filter(Boolean).join(': ') };
  }
  if (answer.releasedBy && releaseReason) {
    const detail = `${item.name}: ${RELEASE_WORDS[releaseReason]}`;
    return { state, title: `${name}’s ${unitOf(item)} was released`, detail };
  }
  const title = movedFromId
    ? `${who} ${partyIds.length > 1 ? 'were' : 'was'} moved`
    : `${askedInventoryId ? 'Approved elsewhere' : 'Approved'} for ${who}`;
  if (state === 'confirmed') {
    return { state, title, detail: `${item.name}, ${untilWords(answer.endDate, item, reading.format)}` };
  }
  const since = state === 'expired' ? 'ended' : releaseReason === 'moved' ? 'been moved' : 'been released';
  return { state, title: `Update on ${who}`, detail: `The stay at ${item.name} has since ${since}.` };
}
