import { at, dateOf } from '@/tests/support/week';
import { colleague, coordinator, openDesk, worker } from './desk';

const EVENING = 'Mon 19:00';

test('a request holds no unit, can wait for a full shelter, and gets its dates on approval', () => {
  const { act, assign, request, units } = openDesk({ capacity: 1 });
  const waiting = request(EVENING, 'a');
  expect(units(EVENING).free).toBe(1);
  assign(EVENING, 'b');
  request(EVENING, 'c');
  expect(act('Wed 19:00', 'approveReservation', waiting)).toMatchObject({
    state: 'confirmed',
    startDate: dateOf('Wed'),
    endDate: dateOf('Wed'),
  });
});

test('of two approvals for one bed, the second stays requested', () => {
  const { act, read, refusal, request } = openDesk({ capacity: 1 });
  const [first, second] = [request(EVENING, 'a'), request(EVENING, 'b')];
  act(EVENING, 'approveReservation', first);
  expect(refusal(() => act(EVENING, 'approveReservation', second)).reason).toBe('no-space');
  act(EVENING, 'approveReservation', { ...second, inventoryId: 'other' });
  expect(read(second)).toMatchObject({ state: 'confirmed', inventoryId: 'other', askedInventoryId: 'home' });
});

test('a client has one open reservation, and the refusal names it', () => {
  const { act, assign, read, refusal, request } = openDesk();
  const open = request(EVENING, 'a');
  expect(refusal(() => assign(EVENING, 'a', { inventoryId: 'other' }))).toMatchObject({
    ...open,
    reason: 'already-open',
    message: 'Already has a request for Home',
  });
  act(EVENING, 'declineReservation', { ...open, reason: 'No pets' });
  expect(read(open)).toMatchObject({ state: 'declined', declineReason: 'No pets' });
  expect(read(assign(EVENING, 'a')).state).toBe('confirmed');
});

test('after a request is placed elsewhere, the refusal names the shelter that has the bed', () => {
  const { act, assign, refusal, request } = openDesk();
  act(EVENING, 'approveReservation', { ...request(EVENING, 'a'), inventoryId: 'other' });
  expect(refusal(() => assign(EVENING, 'a'))).toMatchObject({
    message: 'Already has a place at Other',
    inventoryId: 'other',
  });
});

test.each([
  ['not-reservable', { reservable: false }],
  ['confidential', { confidential: true }],
])('%s refuses both Assign and Request', (reason, home) => {
  const { assign, refusal, request } = openDesk(home);
  expect([assign, request].map((place) => refusal(() => place(EVENING, 'a')).reason)).toEqual([reason, reason]);
});

test('being closed now refuses nobody', () => {
  const { assign, read } = openDesk({ hours: [] });
  expect(read(assign(EVENING, 'a')).state).toBe('confirmed');
});

test('only the requester cancels, and only they or a coordinator release', () => {
  const { act, refusal, request } = openDesk();
  const [cancelled, released] = [request(EVENING, 'a'), request(EVENING, 'b')];
  for (const other of [colleague, coordinator])
    expect(refusal(() => act(EVENING, 'cancelReservation', cancelled, other)).reason).toBe('not-allowed');
  expect(act(EVENING, 'cancelReservation', cancelled, worker).state).toBe('cancelled');

  act(EVENING, 'approveReservation', released);
  expect(refusal(() => act(EVENING, 'cancelReservation', released, worker)).reason).toBe('wrong-state');
  expect(refusal(() => act(EVENING, 'releaseReservation', released, colleague)).reason).toBe('not-allowed');
  expect(act(EVENING, 'releaseReservation', released, worker).state).toBe('cancelled');
});

test('a repeated action id gives the first result and writes nothing; nobody else can use it', () => {
  const { region, refusal } = openDesk();
  const assign = (when, by) =>
    region.act(by, at(when), 'assignReservation', { clientId: 'a', inventoryId: 'home' }, 'once');
  const first = assign(EVENING, coordinator);
  const documents = [...region.documents];
  expect(assign('Wed 19:00', coordinator)).toEqual(first);
  expect([...region.documents]).toEqual(documents);
  expect(refusal(() => assign(EVENING, { id: 'another', canAssign: true })).reason).toBe('invalid');
});

describe('people placed together', () => {
  const family = { companionIds: ['b', 'c'] };

  test('get a bed each or none', () => {
    const { act, assign, refusal, request, units } = openDesk({}, { capacity: 3 });
    expect(refusal(() => assign(EVENING, 'a', family))).toMatchObject({ reason: 'no-space', free: 2, needed: 3 });
    const waiting = request(EVENING, 'a', family);
    expect(refusal(() => act(EVENING, 'approveReservation', waiting)).reason).toBe('no-space');
    act(EVENING, 'approveReservation', { ...waiting, inventoryId: 'other' });
    expect(units(EVENING, 'other').taken).toBe(3);
  });

  test('are all refused if one is already placed', () => {
    const { assign, refusal, request } = openDesk();
    assign(EVENING, 'c');
    expect(refusal(() => request(EVENING, 'a', family))).toMatchObject({ reason: 'already-open', clientId: 'c' });
  });
});
