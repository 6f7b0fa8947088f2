import { daily } from '@/dev/sample/shelters';
import { describeState, describeToday, findOverlap, isOpen } from '@/domain/hours';
import { addDays } from '@/domain/local-time';
import { bookingNight, extensionTarget, hasLapsed } from '@/domain/stays';
import { at, dateOf, ZONE } from '@/tests/support/week';

const DAYTIME = daily('08:00', '20:00');
const SPLIT = [...daily('08:00', '12:00'), ...daily('17:00', '21:00')];
const MONDAY_NIGHT = daily('17:00', '07:00', [1]);

test.each([
  ['Mon 07:59', false, 'Opens 08:00', DAYTIME],
  ['Mon 08:00', true, 'Open until 20:00', DAYTIME],
  ['Mon 20:00', false, 'Closed now', DAYTIME],
  ['Mon 12:00', false, 'Opens 17:00', SPLIT],
  ['Tue 02:00', true, 'Open until 07:00', MONDAY_NIGHT],
  ['Tue 07:00', false, 'Closed today', MONDAY_NIGHT],
  ['Sun 03:00', true, 'Open until 07:00', daily('17:00', '07:00', [6])],
  ['Sat 23:59', true, 'Open 24 hours', daily('00:00', '00:00')],
  ['Sun 00:00', true, 'Open 24 hours', daily('00:00', '00:00')],
  ['Tue 08:59', true, 'Open until 09:00', daily('09:00', '09:00', [1])],
  ['Mon 12:00', false, 'Closed today', []],
  ['Mon 12:00', false, 'Hours not listed', null],
])('at %s open is %s: "%s"', (when, open, words, hours) => {
  expect([isOpen(hours, at(when), ZONE), describeState(hours, at(when), ZONE)]).toEqual([open, words]);
});

test('a listing gives the state now and all of today’s hours', () => {
  expect(describeToday(SPLIT, at('Mon 12:00'), ZONE)).toBe('Opens 17:00 · 08:00–12:00, 17:00–21:00');
});

test('one instant is read in the environment’s timezone', () => {
  expect([ZONE, 'Asia/Kathmandu'].map((zone) => isOpen(DAYTIME, at('Mon 10:00'), zone))).toEqual([true, false]);
});

test('rows overlap if they share a minute, round the end of the week too', () => {
  expect(findOverlap([...daily('08:00', '12:00'), ...daily('12:00', '08:00')])).toBeNull();
  expect(findOverlap([...daily('22:00', '09:00', [6]), ...daily('08:00', '12:00', [0])])).toHaveLength(2);
});

test.each([
  ['11:00', 'Tue 05:59', 'Mon'],
  ['11:00', 'Tue 06:00', 'Tue'],
  ['05:00', 'Tue 05:00', 'Tue'],
  ['00:00', 'Tue 00:00', 'Tue'],
])('with check-out at %s, the booking night at %s is %s', (checkOut, when, night) => {
  expect(bookingNight(checkOut, at(when), ZONE)).toBe(dateOf(night));
});

test('unknown hours extend to tomorrow', () => {
  expect(extensionTarget(null, at('Mon 12:00'), ZONE)).toBe(dateOf('Tue'));
});

test.each([
  ['2027-03-13', '-08:00', '-07:00'],
  ['2027-11-06', '-07:00', '-08:00'],
])('the night of %s, when the clocks change, is one night', (night, before, after) => {
  const morning = addDays(night, 1);
  expect(extensionTarget(DAYTIME, new Date(`${night}T23:30${before}`), ZONE)).toBe(morning);
  expect(extensionTarget(DAYTIME, new Date(`${morning}T00:30${before}`), ZONE)).toBe(addDays(morning, 1));
  expect(
    ['10:59', '11:00'].map((time) => hasLapsed(night, '11:00', new Date(`${morning}T${time}${after}`), ZONE)),
  ).toEqual([false, true]);
});
