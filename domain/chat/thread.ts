import { sortBy, uniqBy } from 'es-toolkit';
import { localTime, MINUTE } from '@/domain/local-time';
import type { ChatMessage } from '@/domain/records/chat';

/** After a pause this long, the same sender is named again. */
const PAUSE = 10 * MINUTE;

/** The same for a queued message and for every stored copy of it. */
export const identityOf = ({ senderId, key }: ChatMessage) => `${senderId}:${key}`;

/**
 * A chat as it is shown, newest first: what is still unsent, then the rest in the server's order.
 * A lost reply leaves several copies of a message, and the first to be stored stands for them all.
 */
export const threadOf = <Message extends ChatMessage & { sync?: string }>(messages: readonly Message[]) =>
  uniqBy(sortBy(messages, [({ sync }) => Number(Boolean(sync)), 'sentAt', 'id']), identityOf).reverse();

/** What a message begins: a day (its date), and a run from one sender. */
export function openingsOf({ senderId, sentAt }: ChatMessage, before: ChatMessage | undefined, timezone: string) {
  const { date } = localTime(sentAt, timezone);
  if (!before || date > localTime(before.sentAt, timezone).date) return { opensDay: date, opensRun: true };
  return { opensDay: null, opensRun: before.senderId !== senderId || sentAt - before.sentAt >= PAUSE };
}
