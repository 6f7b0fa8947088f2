import { daily } from '@/dev/sample/shelters';
import { addDays } from '@/domain/local-time';
import { dateOf } from '@/tests/support/week';
import { openDesk } from './desk';

const EVENING = 'Mon 19:00';
const change = (from, to, delta, inventoryId = 'home') => ({
  inventoryId,
  change: { from: dateOf(from), to: dateOf(to), delta },
});
const editing = (fields, rev = 0) => ({ inventoryId: 'home', rev, fields });

test('capacity changes add up and lapse, and the morning after an overflow is not over', () => {
  const { act, assign, units } = openDesk();
  act(EVENING, 'addCapacityChange', change('Mon', 'Mon', 3));
  act(EVENING, 'addCapacityChange', change('Mon', 'Tue', -1));
  for (const id of 'abcd') assign(EVENING, id);
  expect(units('Tue 02:00')).toMatchObject({ capacity: 4, free: 0, over: 0 });
  expect(units('Tue 09:00')).toMatchObject({ capacity: 1, free: 0, over: 0 });
  expect(units('Wed 12:00').free).toBe(2);
});

test('lowering capacity evicts nobody', () => {
  const { act, assign, read, units } = openDesk();
  const stays = [assign(EVENING, 'a'), assign(EVENING, 'b')];
  act(EVENING, 'saveInventory', editing({ capacity: 1 }));
  expect(units(EVENING)).toMatchObject({ free: 0, over: 1 });
  expect(stays.map((stay) => read(stay).state)).toEqual(['confirmed', 'confirmed']);
});

test('after midnight, the night under way is not yet past', () => {
  const { act, refusal, units } = openDesk();
  act('Tue 02:00', 'addCapacityChange', change('Mon', 'Mon', 15));
  expect(units('Tue 02:00').free).toBe(17);
  expect(refusal(() => act('Tue 06:00', 'addCapacityChange', change('Mon', 'Mon', 15))).message).toMatch(
    'That night has passed',
  );
});

test('a move checks every night, and a refused one keeps the old bed', () => {
  const { act, assign, read, refusal, units } = openDesk();
  const stay = assign(EVENING, 'a');
  const move = () => act('Tue 19:00', 'moveReservation', { ...stay, inventoryId: 'other' });
  act(EVENING, 'setLastNight', { ...stay, endDate: dateOf('Fri') });
  act(EVENING, 'addCapacityChange', change('Thu', 'Thu', -2, 'other'));
  expect(refusal(move)).toMatchObject({ reason: 'no-space', fullNight: dateOf('Thu') });

  act(EVENING, 'removeCapacityChange', change('Thu', 'Thu', -2, 'other'));
  expect(move()).toMatchObject({ inventoryId: 'other', startDate: dateOf('Tue'), endDate: dateOf('Fri') });
  expect([read(stay).releaseReason, units('Tue 19:00').free]).toEqual(['moved', 2]);
});

test('the last night can be from tonight to 180 nights on', () => {
  const { act, assign, refusal } = openDesk();
  const stay = assign(EVENING, 'a');
  const endIn = (days) => () => act(EVENING, 'setLastNight', { ...stay, endDate: addDays(dateOf('Mon'), days) });
  expect([refusal(endIn(-1)).reason, refusal(endIn(180)).reason]).toEqual(['invalid', 'invalid']);
  expect([endIn(179)().endDate, endIn(0)().endDate]).toEqual([addDays(dateOf('Mon'), 179), dateOf('Mon')]);
});

test('a new check-out neither ends a stay at once nor revives a lapsed one', () => {
  const { act, assign, read, refusal } = openDesk();
  const stay = assign(EVENING, 'a');
  expect(refusal(() => act('Tue 09:00', 'saveInventory', editing({ checkOut: '08:00' }))).message).toMatch(
    'would end someone’s stay',
  );
  act('Tue 11:30', 'saveInventory', editing({ checkOut: '14:00' }));
  expect(read(stay).state).toBe('expired');
});

test('a rival edit makes an edit stale, and a placement does not', () => {
  const { act, assign, refusal } = openDesk();
  assign(EVENING, 'a');
  act(EVENING, 'saveInventory', editing({ capacity: 5 }));
  expect(refusal(() => act(EVENING, 'saveInventory', editing({ capacity: 6 }))).reason).toBe('stale');
});

test.each([
  [{ capacity: -1 }, 'Capacity cannot be negative'],
  [{ name: '  ' }, 'Enter a name'],
  [
    { hours: [...daily('08:00', '13:00', [1]), ...daily('12:00', '18:00', [1])] },
    'Monday 08:00–13:00 overlaps Monday 12:00–18:00',
  ],
  [{ minAge: 30, maxAge: 24 }, 'The youngest age is above the oldest'],
])('%j is refused in words', (fields, message) => {
  expect(() => openDesk().act(EVENING, 'saveInventory', editing(fields))).toThrow(message);
});

test('a confidential shelter keeps no address, and one with clients on record cannot become one', () => {
  const { act, assign, refusal, region } = openDesk({ address: '1 Main Street', position: { lat: 1, lng: 2 } });
  act(EVENING, 'saveInventory', editing({ confidential: true }));
  expect(region.get('inventory', 'home')).toMatchObject({ address: null, position: null });
  assign(EVENING, 'a', { inventoryId: 'other' });
  expect(
    refusal(() => act(EVENING, 'saveInventory', { ...editing({ confidential: true }), inventoryId: 'other' })).reason,
  ).toBe('invalid');
});

describe('moveReservation with wholeParty', () => {
  function assignCouple() {
    const desk = openDesk();
    const stay = desk.assign(EVENING, 'a', { companionIds: ['b'] });
    const moveParty = () => desk.act(EVENING, 'moveReservation', { ...stay, inventoryId: 'other', wholeParty: true });
    return { ...desk, stay, moveParty };
  }

  test('transfers one unit for each member', () => {
    const { moveParty, units } = assignCouple();
    moveParty();
    expect(units(EVENING).free).toBe(2);
    expect(units(EVENING, 'other').free).toBe(0);
  });

  test('links the new reservations through partyIds', () => {
    const { moveParty, read } = assignCouple();
    const { partyIds } = read(moveParty());
    expect(partyIds.map((reservationId) => read({ reservationId }).clientId)).toEqual(['a', 'b']);
  });

  test('is refused if a later night has capacity for only one member', () => {
    const { act, moveParty, read, refusal, stay } = assignCouple();
    for (const reservationId of read(stay).partyIds)
      act(EVENING, 'setLastNight', { reservationId, endDate: dateOf('Tue') });
    act(EVENING, 'addCapacityChange', change('Tue', 'Tue', -1, 'other'));
    expect(refusal(moveParty)).toMatchObject({ reason: 'no-space', fullNight: dateOf('Tue') });
  });
});

describe.each(['extendReservation', 'setLastNight'])('%s at a retired shelter', (action) => {
  function assignAndRetire() {
    const desk = openDesk();
    const input = { ...desk.assign(EVENING, 'a'), endDate: dateOf('Tue') };
    desk.act(EVENING, 'saveInventory', editing({ reservable: false }));
    return { ...desk, input };
  }

  test('succeeds before check-out', () => {
    const { act, input } = assignAndRetire();
    expect(act('Tue 09:00', action, input).endDate).toBe(dateOf('Tue'));
  });

  test('is refused after check-out', () => {
    const { act, input, refusal } = assignAndRetire();
    expect(refusal(() => act('Tue 11:05', action, input)).reason).toBe('not-reservable');
  });
});

describe('setLastNight with wholeParty', () => {
  const input = { endDate: dateOf('Wed'), wholeParty: true };

  test('sets endDate on each member', () => {
    const { act, assign, read } = openDesk();
    const stay = assign(EVENING, 'a', { companionIds: ['b'] });
    act(EVENING, 'setLastNight', { ...stay, ...input });
    const endDates = read(stay).partyIds.map((reservationId) => read({ reservationId }).endDate);
    expect(endDates).toEqual([input.endDate, input.endDate]);
  });

  test('is refused if an added night has capacity for only one member', () => {
    const { act, assign, refusal } = openDesk();
    const stay = assign(EVENING, 'a', { companionIds: ['b'] });
    act(EVENING, 'addCapacityChange', change('Wed', 'Wed', -1));
    expect(refusal(() => act(EVENING, 'setLastNight', { ...stay, ...input }))).toMatchObject({
      fullNight: dateOf('Wed'),
    });
  });
});
