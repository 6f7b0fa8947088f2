import { daily } from '@/dev/sample/shelters';
import { sweepItem } from '@/domain/placement/inventory-rules';
import { at, dateOf } from '@/tests/support/week';
import { colleague, openDesk } from './desk';

const OVERNIGHT = { hours: daily('17:00', '07:00') };
const NO_SPACE = { reason: 'no-space', message: 'No space available' };

describe('a date is a night', () => {
  test.each([
    ['Mon 19:00', 'Mon'],
    ['Tue 01:30', 'Mon'],
    ['Tue 09:00', 'Tue'],
  ])('Assign at %s is for %s night', (when, night) => {
    const { assign, read } = openDesk();
    expect(read(assign(when, 'a'))).toMatchObject({
      state: 'confirmed',
      startDate: dateOf(night),
      endDate: dateOf(night),
    });
  });

  test('a bed stays taken through midnight, until check-out', () => {
    const { assign, units } = openDesk();
    for (const id of 'ab') assign('Mon 19:00', id);
    expect(['Tue 00:01', 'Tue 01:30', 'Tue 09:00', 'Tue 11:00'].map((when) => units(when).free)).toEqual([0, 0, 0, 2]);
  });

  test('other kinds turn over at midnight', () => {
    const { assign, units } = openDesk({ kind: 'other' });
    assign('Mon 19:00', 'a');
    expect(['Mon 23:59', 'Tue 00:00'].map((when) => units(when).free)).toEqual([1, 2]);
  });

  test('placing a client again expires their lapsed stay, with no sweep', () => {
    const { assign, read, region } = openDesk();
    const old = assign('Mon 19:00', 'a');
    assign('Tue 11:00', 'a', { inventoryId: 'other' });
    expect([read(old).state, region.get('inventory', 'home').endsOn]).toEqual(['expired', {}]);
  });

  test('the sweep expires lapsed stays once, repairs a wrong count, and keeps the night’s occupancy', () => {
    const { assign, region } = openDesk();
    const sweep = () => region.commit(at('Tue 12:00'), (ledger) => sweepItem(ledger, 'home'));
    assign('Mon 19:00', 'a');
    assign('Tue 09:00', 'b');
    expect([sweep().expired, sweep()]).toEqual([1, { expired: 0, repair: null }]);
    region.put('inventory', 'home', { endsOn: { [dateOf('Fri')]: 2 } });
    expect(sweep().repair.counted).toEqual({ [dateOf('Tue')]: 1 });
    expect(region.get('inventory', 'home').occupancy[dateOf('Mon')]).toBe(1);
  });
});

describe('Extend, for a stay that ends on Monday', () => {
  const extend = (desk, stay, when) => desk.act(when, 'extendReservation', stay, colleague);

  test.each([
    ['Mon 14:00', 'Mon', true, {}],
    ['Mon 22:00', 'Tue', false, {}],
    ['Mon 22:00', 'Tue', false, { capacity: 1 }],
    ['Tue 06:30', 'Tue', false, { ...OVERNIGHT, capacity: 1 }],
    ['Tue 09:00', 'Wed', false, OVERNIGHT],
    ['Tue 14:00', 'Tue', false, { capacity: 1 }],
  ])('at %s it ends on %s', (when, night, alreadyHeld, home) => {
    const desk = openDesk(home);
    expect(extend(desk, desk.assign('Mon 12:00', 'a'), when)).toMatchObject({ endDate: dateOf(night), alreadyHeld });
  });

  test('it is refused within hours when tonight has no free unit, and the bed is kept', () => {
    const desk = openDesk({ capacity: 1 });
    const stay = desk.assign('Mon 12:00', 'a');
    expect(desk.refusal(() => extend(desk, stay, 'Mon 14:00'))).toEqual({ ...NO_SPACE, endDate: dateOf('Mon') });
  });

  test.each(['Mon 22:00', 'Tue 07:00'])('at %s it is refused when Tuesday has no free unit', (when) => {
    const desk = openDesk({ capacityChanges: [{ from: dateOf('Tue'), to: dateOf('Tue'), delta: -2 }] });
    const stay = desk.assign('Mon 12:00', 'a');
    expect(desk.refusal(() => extend(desk, stay, when))).toMatchObject(NO_SPACE);
  });

  test('a lapsed stay cannot take back a bed that was given away', () => {
    const desk = openDesk({ capacity: 1 });
    const stay = desk.assign('Mon 12:00', 'a');
    desk.assign('Tue 12:00', 'b');
    expect(desk.refusal(() => extend(desk, stay, 'Tue 22:00'))).toMatchObject(NO_SPACE);
  });

  test('it never shortens a stay', () => {
    const desk = openDesk();
    const stay = desk.assign('Mon 12:00', 'a');
    desk.act('Mon 12:00', 'setLastNight', { ...stay, endDate: dateOf('Fri') });
    expect(extend(desk, stay, 'Mon 22:00').endDate).toBe(dateOf('Fri'));
  });
});
