import { daily } from '@/dev/sample/shelters';
import { arrivalState, expectedBy } from '@/domain/placement/arrival';
import { intakeAt } from '@/domain/placement/intake';

const ZONE = 'America/Los_Angeles';
const DATES = { Mon: '2030-01-07', Tue: '2030-01-08' };
const at = (moment) => new Date(`${DATES[moment.slice(0, 3)]}T${moment.slice(4)}-08:00`);
const door = (hours, lastIntake = null) => ({ hours, lastIntake, checkOut: '11:00' });
const confirmed = (moment) => ({ createdAt: 0, decidedAt: +at(moment), arrivedAt: null });
const NIGHTS = daily('17:00', '07:00');

test.each([
  [door(NIGHTS, '22:00'), 'Mon 12:00', 'possible'],
  [door(NIGHTS, '22:00'), 'Mon 21:59', 'possible'],
  [door(NIGHTS, '22:00'), 'Mon 22:00', 'ended'],
  [door(NIGHTS, '22:00'), 'Tue 01:30', 'ended'],
  [door(NIGHTS, '01:00'), 'Tue 00:30', 'possible'],
  [door(NIGHTS, '06:30'), 'Mon 23:00', 'possible'],
  [door(NIGHTS), 'Tue 03:00', 'possible'],
  [door(daily('08:00', '20:00')), 'Mon 22:00', 'closed'],
  [door(daily('08:00', '20:00'), '10:00'), 'Mon 11:00', 'ended'],
  [door(daily('00:00', '06:00')), 'Mon 23:00', 'possible'],
  [door(daily('17:00', '07:00', [3])), 'Mon 19:00', 'closed'],
  [door(null), 'Tue 03:00', 'possible'],
  [door(null, '20:00'), 'Mon 21:00', 'ended'],
])('intake, case %#', (item, moment, state) => expect(intakeAt(item, at(moment), ZONE).state).toBe(state));

test.each([
  ['the last intake', door(NIGHTS, '22:00'), 'Mon 19:05', 'Mon', '22:00'],
  ['a last intake after midnight', door(NIGHTS, '01:00'), 'Mon 19:05', 'Tue', '01:00'],
  ['three hours on, with no last intake', door(NIGHTS), 'Mon 22:30', 'Tue', '01:30'],
  ['three hours after the door opens', door(NIGHTS), 'Mon 10:00', 'Mon', '20:00'],
  ['the evening, when placed as last night ends', door(NIGHTS), 'Mon 06:30', 'Mon', '20:00'],
  ['three hours on, when placed after the last intake', door(NIGHTS, '22:00'), 'Tue 01:00', 'Tue', '04:00'],
])('someone is expected by %s', (_, item, moment, day, time) => {
  expect(expectedBy(confirmed(moment), item, ZONE)).toEqual({ date: DATES[day], time });
});

test('on the way turns overdue after the expected time, until the arrival is marked', () => {
  const stateAt = (moment, arrivedAt = null) =>
    arrivalState({ ...confirmed('Mon 19:00'), arrivedAt }, door(NIGHTS, '22:00'), at(moment), ZONE);
  expect(['Mon 22:00', 'Mon 22:01', 'Tue 08:00'].map((moment) => stateAt(moment))).toEqual([
    'on-the-way',
    'overdue',
    'overdue',
  ]);
  expect(stateAt('Tue 08:00', +at('Mon 23:00'))).toBe('arrived');
});
