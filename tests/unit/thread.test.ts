import { openingsOf, threadOf } from '@/domain/chat/thread';
import { HOUR, MINUTE } from '@/domain/local-time';

const NOON = Date.parse('2027-01-05T12:00-08:00');
const message = (key, after, more = {}) => ({ id: key, key, senderId: 'wren', sentAt: NOON + after, ...more });
const oldestFirst = (...messages) =>
  threadOf(messages)
    .map((shown, index, thread) => ({ message: shown, ...openingsOf(shown, thread[index + 1], 'America/Los_Angeles') }))
    .reverse();

test('of several copies of a message, the first stored is shown, even while the phone still thinks it unsent', () => {
  const lines = oldestFirst(
    message('a', -HOUR, { sync: 'failed' }),
    message('a', 3, { id: 'second copy' }),
    message('b', 2),
    message('a', 1, { id: 'first copy' }),
  );
  expect(lines.map((line) => line.message.id)).toEqual(['first copy', 'b']);
});

test('one sender cannot hide another’s message by using its key', () => {
  expect(oldestFirst(message('a', 1), message('a', 2, { senderId: 'kofi' }))).toHaveLength(2);
});

test('an unsent message comes last and opens no earlier day, however slow the clock that stamped it', () => {
  const lines = oldestFirst(message('queued', -48 * HOUR, { sync: 'pending' }), message('stored', 0));
  expect(lines.map((line) => [line.message.key, line.opensDay])).toEqual([
    ['stored', '2027-01-05'],
    ['queued', null],
  ]);
});

test('days turn over in the environment’s timezone, and a run ends at a new day, sender or long pause', () => {
  const lines = oldestFirst(
    message('a', 0),
    message('b', MINUTE),
    message('c', 2 * MINUTE, { senderId: 'kofi' }),
    message('d', 12 * HOUR - 1, { senderId: 'kofi' }),
    message('e', 12 * HOUR, { senderId: 'kofi' }),
  );
  expect(lines.map(({ opensDay }) => opensDay)).toEqual(['2027-01-05', null, null, null, '2027-01-06']);
  expect(lines.map(({ opensRun }) => opensRun)).toEqual([true, false, true, true, true]);
});
