import { sortBy, uniqBy } from 'es-toolkit';
import { localTime, MINUTE } from './local-time';
import type { ChatMessage } from './records/chat';

/** After a pause this long, the same sender is named again. */
const PAUSE = 10 * MINUTE;

export interface ThreadLine<Message> {
  /** The same for a queued message and for every stored copy of it. */
  id: string;
  message: Message;
  /** The date, on the first message of each day. */
  opensDay: string | null;
  /** The first of a run from one sender. */
  opensRun: boolean;
}

export const identityOf = ({ senderId, key }: Pick<ChatMessage, 'senderId' | 'key'>) => `${senderId}:${key}`;

/**
 * A chat as it is shown, newest first: in the server's order, with what is still unsent after it.
 * A lost reply leaves several copies of a message, and the first to be stored stands for them all.
 */
export function threadOf<Message extends ChatMessage & { sync?: string }>(
  messages: readonly Message[],
  timezone: string,
): ThreadLine<Message>[] {
  const ordered = uniqBy(sortBy(messages, [({ sync }) => Number(Boolean(sync)), 'sentAt', 'id']), identityOf);
  let day = '';
  return ordered
    .map((message, index) => {
      const before = ordered[index - 1];
      const { date } = localTime(message.sentAt, timezone);
      const opensDay = date > day ? date : null;
      day = opensDay ?? day;
      const goesOn = !opensDay && before?.senderId === message.senderId && message.sentAt - before.sentAt < PAUSE;
      return { id: identityOf(message), message, opensDay, opensRun: !goesOn };
    })
    .reverse();
}
