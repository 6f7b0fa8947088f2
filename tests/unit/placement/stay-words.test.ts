import { daily } from '@/dev/sample/shelters';
import { formatFor } from '@/domain/format';
import { dialLink } from '@/domain/inventory/dial';
import { DAY, HOUR } from '@/domain/local-time';
import { describeAnswer, unseenAnswers } from '@/domain/placement/answers';
import { describeReservation, previewExtension, untilWords } from '@/domain/placement/stay-words';
import { toRecord } from '@/domain/sync/wire';

const MONDAY = '2030-01-07';
const item = toRecord('inventory', 'harbor', { name: 'Harbor House', capacity: 2, hours: daily('08:00', '20:00') });
const stay = (fields = {}, id = 'one') =>
  toRecord('reservations', id, { state: 'confirmed', startDate: MONDAY, endDate: MONDAY, ...fields });

function reading(moment) {
  const now = new Date(`2030-01-${moment}Z`);
  return { now, timezone: 'UTC', format: formatFor({ timezone: 'UTC', clock24: true }, now) };
}

test.each([
  [MONDAY, '11:00', '07T19:00', 'until Tue 11:00'],
  [MONDAY, '11:00', '08T01:30', 'until 11:00 today'],
  ['2030-01-13', '11:00', '07T19:00', 'until Mon 14 Jan 11:00'],
  [MONDAY, '00:00', '07T19:00', 'until the end of today'],
])('a stay to %s with check-out %s reads, at %s, "%s"', (endDate, checkOut, moment, words) => {
  expect(untilWords(endDate, { checkOut }, reading(moment).format)).toBe(words);
});

test.each([
  [{}, '07T19:00', 'Tonight, until Tue 11:00'],
  [{ startDate: '2030-01-05' }, '08T11:00', '5 Jan – 7 Jan · 3 nights'],
  [{ state: 'cancelled', releaseReason: 'no-show', closedAt: +reading('08T07:00').now }, '09T11:00', '8 Jan · No-show'],
  [{ state: 'requested', createdAt: +reading('07T18:26').now }, '07T19:00', 'Waiting 34 min'],
])('%j at %s reads "%s"', (fields, moment, words) => {
  expect(describeReservation(stay(fields), item, reading(moment))).toBe(words);
});

test('Extend says beforehand what it will do', () => {
  const preview = (moment, endsOn) => previewExtension(stay(), { ...item, endsOn }, reading(moment));
  expect(preview('07T14:00', { [MONDAY]: 1 })).toBe('Extend adds nothing yet: tonight is already held.');
  expect(preview('07T22:00', { [MONDAY]: 2 })).toBe('Extend holds the bed until Wed 11:00.');
  expect(preview('07T14:00', { [MONDAY]: 2 })).toBe('There is no free bed to extend into just now.');
});

describe('answers', () => {
  const { now } = reading('07T19:00');
  const answered = { wasRequested: true, requestedBy: 'wren', decidedBy: 'cleo', decidedAt: +now - HOUR };
  const unseen = (cases, told) =>
    unseenAnswers(
      Object.entries(cases).map(([id, fields]) => stay({ ...answered, ...fields }, id)),
      'wren',
      told,
      now,
    ).map(({ id }) => id);

  test('are told once for each party, and only to the one who asked', () => {
    const cases = {
      first: { partyIds: ['first', 'second'] },
      second: { partyIds: ['first', 'second'] },
      seen: {},
      own: { decidedBy: 'wren' },
      theirs: { requestedBy: 'kofi' },
      open: { state: 'requested', decidedAt: null },
      declined: { state: 'declined', decidedAt: +now - 3 * DAY },
    };
    expect(unseen(cases, { since: 0, seen: { seen: 1 } })).toEqual(['declined', 'first']);
  });

  test('on a new phone, are only those that may still need acting on', () => {
    const cases = { due: {}, arrived: { arrivedAt: 1 }, old: { state: 'declined', decidedAt: +now - 3 * DAY } };
    expect(unseen(cases, { since: +now, seen: {} })).toEqual(['due']);
  });

  test('include a bed that a colleague released before its client arrived, even after the approval was seen', () => {
    const gone = { state: 'cancelled', releaseReason: 'no-show', releasedBy: 'cleo', closedAt: +now - 1 };
    const cases = { gone, read: gone, own: { ...gone, releasedBy: 'wren' }, slept: { ...gone, arrivedAt: 1 } };
    expect(unseen(cases, { since: 0, seen: { gone: 1, read: +now, own: 1, slept: 1 } })).toEqual(['gone']);
    expect(describeAnswer(stay(gone), 'Rosa', item, reading('07T19:00'))).toMatchObject({
      title: 'Rosa’s bed was released',
      detail: 'Harbor House: No-show',
    });
  });

  test('never promise a bed that has since gone', () => {
    const { detail } = describeAnswer(stay(answered), 'Rosa', item, reading('08T12:00'));
    expect(detail).toBe('The stay at Harbor House has since ended.');
  });
});

test.each([
  ['(202) 555-0110', 'tel:2025550110'],
  ['+44 (0)20 7946 0110', 'tel:+442079460110'],
  ['202.555.0110 ext. 12', 'tel:2025550110,12'],
  ['202-555-0110 x5', 'tel:2025550110,5'],
  ['Desk 202-555-0110 / nights 202-555-0111', 'tel:2025550110'],
  ['24 hours: 202-555-0110', 'tel:2025550110'],
  ['202-555-0110 (24 hours)', 'tel:2025550110'],
  ['1-800-555-SAFE', 'tel:18005557233'],
  ['211', 'tel:211'],
  ['Ask at the door', null],
  [null, null],
])('the phone number %j dials %j', (phone, link) => expect(dialLink(phone)).toBe(link));
