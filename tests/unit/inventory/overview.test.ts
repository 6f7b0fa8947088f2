import { daily } from '@/dev/sample/shelters';
import {
  bedsFree,
  describeSpace,
  filterItems,
  greeting,
  inListOrder,
  NO_FILTERS,
  searchItems,
} from '@/domain/inventory/overview';
import { endingFirst, liveStays, rosterOf, searchRoster } from '@/domain/inventory/roster';
import { anItem } from '@/tests/support/inventory';
import { at, dateOf, ZONE } from '@/tests/support/week';
import { openDesk } from '@/tests/unit/placement/desk';

const ITEMS = inListOrder([
  anItem('Lockers', { kind: 'other', hours: daily('09:00', '16:00') }),
  anItem('St Brigid’s', { hours: daily('17:00', '07:00'), endsOn: { [dateOf('Mon')]: 10 }, address: '5 Railway St' }),
  anItem('Refuge', { confidential: true, hours: daily('00:00', '00:00') }),
  anItem('Armoury', { reservable: false }),
  anItem('Ángel House', { endsOn: { [dateOf('Fri')]: 3 } }),
]);
const names = (items) => items.map(({ name }) => name);

test.each([
  [{}, 'Mon 19:00', ['Ángel House', 'Refuge', 'St Brigid’s', 'Lockers']],
  [{ openNow: true }, 'Tue 02:00', ['Refuge', 'St Brigid’s']],
  [{ hasSpace: true }, 'Tue 10:59', ['Ángel House', 'Lockers']],
  [{ hasSpace: true, kind: 'shelter_bed' }, 'Tue 11:00', ['Ángel House', 'St Brigid’s']],
  [{ hasSpace: true, openNow: true }, 'Mon 19:00', []],
  [{ kind: 'other' }, 'Mon 19:00', ['Lockers']],
  [{ retired: true }, 'Mon 19:00', ['Armoury']],
])('filters %j at %s', (filters, when, listed) => {
  expect(names(filterItems(ITEMS, { ...NO_FILTERS, ...filters }, at(when), ZONE))).toEqual(listed);
});

test.each([
  ['angel', ['Ángel House']],
  [' BRIGIDS  st ', ['St Brigid’s']],
  ['railway', ['St Brigid’s']],
  ['null', []],
])('search for "%s"', (typed, found) => expect(names(searchItems(ITEMS, typed))).toEqual(found));

test('beds free leaves out lockers, refuges and retired items, and turns over at check-out', () => {
  expect(bedsFree(ITEMS, at('Tue 10:59'), ZONE)).toBe(7);
  expect(bedsFree(ITEMS, at('Tue 11:00'), ZONE)).toBe(17);
});

test('space in words', () => {
  expect(describeSpace({ free: 18, capacity: 1200, over: 0 })).toBe('18 of 1,200 free');
  expect(describeSpace({ free: 0, capacity: 5, over: 3 })).toBe('0 free, 3 over');
});

test.each([
  ['02:00', 'evening'],
  ['05:00', 'morning'],
  ['12:00', 'afternoon'],
  ['17:00', 'evening'],
])('at %s it is %s', (time, part) => expect(greeting(at(`Mon ${time}`), ZONE)).toBe(`Good ${part}`));

describe('stays', () => {
  const desk = openDesk({ capacity: 4, lastIntake: '19:30' });
  const [a, b] = ['a', 'b', 'c'].map((client) => desk.assign('Mon 18:00', client));
  desk.assign('Mon 19:45', 'd');
  desk.act('Mon 19:00', 'markArrival', a);
  desk.act('Mon 19:00', 'setLastNight', { ...a, endDate: dateOf('Fri') });
  desk.act('Mon 19:00', 'setLastNight', { ...b, endDate: dateOf('Tue') });
  const staysAt = (when) => liveStays(desk.region.all('reservations'), desk.region.all('inventory'), at(when), ZONE);

  test('a stay drops out at check-out with no sweep, and the rest end soonest first', () => {
    expect(staysAt('Tue 10:59')).toHaveLength(4);
    expect(endingFirst(staysAt('Tue 11:00')).map(({ reservation }) => reservation.clientId)).toEqual(['b', 'a']);
  });

  test('the roster puts the overdue first, then goes by name', () => {
    const roster = rosterOf(staysAt('Mon 20:00'), ['Abe', 'Zoe', 'Émile', 'Bo'], at('Mon 20:00'), ZONE);
    expect(roster.map(({ name, arrival }) => `${name} ${arrival}`)).toEqual([
      'Émile overdue',
      'Zoe overdue',
      'Bo on-the-way',
      'Abe arrived',
    ]);
    expect(names(searchRoster(roster, 'emi'))).toEqual(['Émile']);
  });
});
