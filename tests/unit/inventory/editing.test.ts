import { daily } from '@/dev/sample/shelters';
import { formatFor } from '@/domain/format';
import { changeProblems, describeChange, previewChange, standingChanges } from '@/domain/inventory/capacity-changes';
import { changedFields, compareEdits, draftOf, itemForm } from '@/domain/inventory/editing';
import { describeAges, describeField } from '@/domain/inventory/facts';
import { describeWeekday, everyDay, OVERNIGHT, periodAfter, spansWithin, withDay } from '@/domain/inventory/week';
import { anItem } from '@/tests/support/inventory';
import { at, dateOf, ZONE } from '@/tests/support/week';
import { openDesk } from '@/tests/unit/placement/desk';

const format = formatFor({ timezone: ZONE, clock24: true }, at('Mon 19:00'));
const opened = draftOf(anItem('Harbor'));

describe('the editor', () => {
  const problems = (typed) =>
    Object.fromEntries(
      itemForm.safeParse({ ...opened, ...typed }).error.issues.map(({ path, message }) => [path[0], message]),
    );

  test('names every problem in one try', () => {
    const hours = [...daily('17:00', '09:00', [6]), ...daily('08:00', '12:00', [0])];
    expect(problems({ name: '  ', capacity: '2.5', phone: 'ask Jo', minAge: 30, maxAge: 24, hours })).toEqual({
      name: 'Enter a name',
      capacity: 'Enter a whole number',
      phone: 'Enter a number to call',
      minAge: 'The youngest age is above the oldest',
      hours: 'Saturday 17:00–09:00 overlaps Sunday 08:00–12:00',
    });
    expect(problems({ capacity: -1 })).toEqual({ capacity: 'Capacity cannot be negative' });
  });

  test('sends only what changed, and stores emptied text as not known', () => {
    const saved = itemForm.parse({ ...opened, name: ' Harbor ', address: ' ', phone: '', pets: false });
    expect(changedFields({ ...opened, phone: '211' }, saved)).toEqual({ phone: null, pets: false });
  });

  test('never sends where a confidential shelter is', () => {
    const typed = { ...opened, address: '1 Secret Street', position: { lat: 1, lng: 2 }, confidential: true };
    expect(itemForm.parse(typed)).toMatchObject({ address: null, position: null });
  });

  test('takes a colleague’s changes unless they contradict what was typed', () => {
    const mine = { ...opened, capacity: 12, pets: true, phone: '211' };
    const theirs = { ...opened, capacity: 30, pets: true, name: 'Haven' };
    expect(compareEdits(opened, mine, theirs)).toEqual({ adopted: ['name'], clashing: ['capacity'] });
  });
});

test('an unknown fact is neither yes nor no', () => {
  const pets = [true, false, null].map((pets) => describeField({ ...opened, pets }, 'pets', format.clock));
  expect(pets).toEqual(['Yes', 'No', 'Not known']);
  const ages = [
    [null, null],
    [18, null],
    [null, 24],
    [0, 17],
  ].map(([minAge, maxAge]) => describeAges({ minAge, maxAge }));
  expect(ages).toEqual(['Not known', '18 and over', 'Up to 24', '0–17']);
});

describe('the week', () => {
  const closedOnSunday = withDay(everyDay([OVERNIGHT]), 0, []);

  test('copying to all days and closing one', () => {
    expect(closedOnSunday).toEqual(daily('17:00', '07:00', [1, 2, 3, 4, 5, 6]));
    expect([0, 1].map((weekday) => describeWeekday(closedOnSunday, weekday))).toEqual(['Closed', '17:00–07:00']);
  });

  test('the chart draws a night’s tail on the day after', () => {
    const [tail, evening] = [
      { start: 0, end: 420 },
      { start: 1020, end: 1440 },
    ];
    expect([0, 1, 2].map((weekday) => spansWithin(closedOnSunday, weekday))).toEqual([
      [tail],
      [evening],
      [tail, evening],
    ]);
  });

  test('a period added late in the day wraps past midnight', () => {
    expect(periodAfter({ open: '18:00', close: '22:30' })).toEqual({ open: '23:30', close: '00:30' });
  });
});

describe('capacity changes', () => {
  const tonight = dateOf('Mon');
  const change = (delta, from, to = from) => ({ delta, from: dateOf(from), to: dateOf(to) });

  test.each([
    [change(15, 'Mon'), '15 more tonight'],
    [change(-10, 'Sun', 'Fri'), '10 fewer until Friday'],
    [change(5, 'Wed'), '5 more on Wednesday'],
    [{ ...change(5, 'Sat'), to: '2027-01-11' }, '5 more from Saturday to 11 Jan'],
  ])('%j reads "%s"', (given, words) => expect(describeChange(given, tonight, format)).toBe(words));

  test.each([
    [change(-10, 'Mon'), {}],
    [change(0, 'Mon'), { delta: 'Enter how many more or fewer' }],
    [change(-11, 'Mon'), { delta: 'Only 10 beds can be closed' }],
    [change(100_001, 'Mon'), { delta: 'Add at most 100,000 beds' }],
    [change(5, 'Sun', 'Mon'), { from: 'That night has passed. Choose tonight or later' }],
    [change(5, 'Wed', 'Tue'), { to: 'The last night is before the first' }],
  ])('%j has the problems %j', (given, found) =>
    expect(changeProblems(anItem('Harbor'), given, tonight)).toEqual(found),
  );

  test.each([
    ['Mon 19:30', change(-1, 'Mon')],
    ['Tue 01:30', change(15, 'Mon')],
    ['Tue 09:00', change(3, 'Tue')],
  ])('at %s the preview of %j is what the server then gives', (when, given) => {
    const desk = openDesk();
    for (const client of 'ab') desk.assign('Mon 19:00', client);
    const preview = previewChange(desk.region.get('inventory', 'home'), given, at(when), ZONE);
    desk.act(when, 'addCapacityChange', { inventoryId: 'home', change: given });
    expect(preview).toEqual(desk.units(when));
  });

  test('a change lapses by itself', () => {
    const capacityChanges = [change(1, 'Wed'), change(2, 'Sun'), change(3, 'Sun', 'Mon')];
    expect(standingChanges({ capacityChanges }, tonight).map(({ delta }) => delta)).toEqual([3, 1]);
  });
});
