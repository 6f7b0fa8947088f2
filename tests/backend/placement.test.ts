import { randomUUID } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import { setServerClock } from '@/dev/adapters/server-clock';
import { sampleEnvironment } from '@/dev/sample/environments';
import { storeDocuments, storeEnvironment } from '@/dev/sample/store';
import { DAY } from '@/domain/local-time';
import { perform } from '@/functions/src/placement/perform';
import { databaseOf } from '@/functions/src/platform/databases';
import { sweep } from '@/functions/src/sweep';
import { addClient } from '@/tests/support/records';
import {
  allStored,
  db,
  emptyDatabase,
  freshRegion,
  stored,
  TEAM,
  TEST_REGION,
  unlistRegion,
} from '@/tests/support/region';
import { at, dateOf } from '@/tests/support/week';

const { worker, coordinator } = TEAM;

// The Functions emulator takes one call at a time, so races are run on the functions' own code in this process.
const act = (by, action, input, run = perform) =>
  run(TEST_REGION, { uid: by.id, auth_time: 0 }, action, { actionId: randomUUID(), companionIds: [], ...input }).then(
    ({ state }) => state,
    (error) => error.reason ?? Promise.reject(error),
  );

/** A second copy of the functions, as when Cloud Functions starts another instance. Callers in it queue apart. */
function anotherInstance() {
  const shared = ['@/functions/src/platform/databases', 'firebase-admin/firestore'].map((name) => [
    name,
    require(name),
  ]);
  let run;
  jest.isolateModules(() => {
    for (const [name, exported] of shared) jest.doMock(name, () => exported);
    run = require('@/functions/src/placement/perform').perform;
  });
  return run;
}

function fill(region) {
  for (const id of ['home', 'other']) region.put('inventory', id, { name: id, capacity: 10 });
  for (const index of range(30)) addClient(region, `c${index}`);
}

beforeEach(async () => {
  await freshRegion(fill);
  setServerClock(at('Mon 19:00'));
});
afterAll(unlistRegion);

test.each([
  [9, 2],
  [0, 30],
])('with %i of 10 beds taken, %i Assigns at once fill the shelter exactly', async (taken, callers) => {
  const instances = [perform, anotherInstance(), anotherInstance()];
  const assign = (index) =>
    act(coordinator, 'assignReservation', { clientId: `c${index}`, inventoryId: 'home' }, instances[index % 3]);
  for (const index of range(taken)) await assign(index);
  const answers = await Promise.all(range(taken, taken + callers).map(assign));
  expect(countBy(answers, String)).toEqual({ confirmed: 10 - taken, 'no-space': taken + callers - 10 });
  expect((await stored('inventory', 'home')).endsOn).toEqual({ [dateOf('Mon')]: 10 });
  expect(await allStored('reservations')).toHaveLength(10);
});

test('one client assigned to two shelters at once gets one reservation', async () => {
  const answers = await Promise.all(
    ['home', 'other'].map((inventoryId) => act(coordinator, 'assignReservation', { clientId: 'c0', inventoryId })),
  );
  expect(answers.sort()).toEqual(['already-open', 'confirmed']);
  expect(await allStored('reservations')).toHaveLength(1);
});

test('of Approve and Cancel at once one wins, and the lock and the count agree with it', async () => {
  const reservationId = randomUUID();
  await act(worker, 'requestReservation', { actionId: reservationId, clientId: 'c0', inventoryId: 'home' });
  const answers = await Promise.all([
    act(coordinator, 'approveReservation', { reservationId }),
    act(worker, 'cancelReservation', { reservationId }),
  ]);
  const { state } = await stored('reservations', reservationId);
  const held = state === 'confirmed';
  expect(answers.sort()).toEqual([state, 'wrong-state']);
  expect((await db.doc('openReservations/c0').get()).exists).toBe(held);
  expect((await stored('inventory', 'home')).endsOn).toEqual(held ? { [dateOf('Mon')]: 1 } : {});
});

test('one action sent twice at once succeeds twice, with one reservation and one Activity', async () => {
  const input = { actionId: randomUUID(), clientId: 'c0', inventoryId: 'home' };
  expect(
    await Promise.all([perform, anotherInstance()].map((run) => act(coordinator, 'assignReservation', input, run))),
  ).toEqual(['confirmed', 'confirmed']);
  expect(await allStored('reservations')).toHaveLength(1);
  expect((await allStored('activities')).filter(({ userId }) => userId === coordinator.id)).toMatchObject([
    { verb: 'assigned placement' },
  ]);
});

test('once a repeat is refused, the stalled first try cannot land after all', async () => {
  const input = { actionId: randomUUID(), clientId: 'c0', inventoryId: 'home' };
  await db.doc('inventory/home').update({ capacity: 0 });
  expect(await act(coordinator, 'assignReservation', { ...input, repeat: true })).toBe('no-space');
  await db.doc('inventory/home').update({ capacity: 1 });
  expect(await act(coordinator, 'assignReservation', input)).toBe('too-late');
  expect(await allStored('reservations')).toEqual([]);
});

test('a request and a shelter turning confidential cannot both succeed', async () => {
  await Promise.all([
    act(worker, 'requestReservation', { clientId: 'c0', inventoryId: 'home' }, anotherInstance()),
    act(coordinator, 'saveInventory', { inventoryId: 'home', rev: 0, fields: { confidential: true } }),
  ]);
  expect(await allStored('reservations')).toHaveLength((await stored('inventory', 'home')).confidential ? 0 : 1);
});

test('two sweeps expire an overdue stay in each of two environments once', async () => {
  const second = sampleEnvironment('test-second', 'Second');
  const { documents } = await freshRegion((region) => {
    fill(region);
    region.act(
      coordinator,
      new Date(Date.now() - 3 * DAY),
      'assignReservation',
      { clientId: 'c0', inventoryId: 'home' },
      'overdue',
    );
  });
  await emptyDatabase(second.id);
  await Promise.all([storeEnvironment(second), storeDocuments(second.id, documents)]);
  const read = (path) =>
    Promise.all([db, databaseOf(second.id)].map(async (each) => (await each.doc(path).get()).data()));

  await sweep.run({});
  const expired = await read('reservations/overdue');
  await sweep.run({});
  expect(expired.map(({ state }) => state)).toEqual(['expired', 'expired']);
  expect(await read('reservations/overdue')).toEqual(expired);
  expect((await read('inventory/home')).map(({ endsOn }) => endsOn)).toEqual([{}, {}]);
});
