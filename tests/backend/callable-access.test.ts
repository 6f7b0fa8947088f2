import { randomUUID } from 'node:crypto';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { setServerClock } from '@/dev/adapters/server-clock';
import { openEmulatedBackend } from '@/dev/emulated-backend';
import { LOOPBACK, PORTS } from '@/dev/local';
import { login, LOGINS, PASSWORD } from '@/dev/logins';
import { storeLogin } from '@/dev/sample/store';
import { DAY } from '@/domain/local-time';
import { ACTIONS } from '@/domain/placement/actions';
import { addClient } from '@/tests/support/records';
import { freshRegion, TEAM, TEST_REGION, unlistRegion } from '@/tests/support/region';
import { at, dateOf } from '@/tests/support/week';

const NOW = at('Mon 19:00');
const coordinatorBut = (id, flaw) => ({ ...login(id, id, TEST_REGION.id, 'coordinator'), ...flaw });
const FLAWED = {
  inactive: coordinatorBut('inactive', { active: false }),
  lostPhone: coordinatorBut('lost-phone', { signedOutAt: Date.now() + DAY }),
  titleOnly: coordinatorBut('title-only', { canAssign: false }),
};
const CALLERS = {
  signedOut: null,
  outsider: LOGINS.stateCoordinator,
  transferred: LOGINS.coordinator,
  ...FLAWED,
  ...TEAM,
};
const BARRED = {
  signedOut: 'signed-out',
  outsider: 'not-member',
  transferred: 'not-member',
  inactive: 'not-member',
  lostPhone: 'not-member',
};

// `worker` made every reservation here. `titleOnly` has the coordinator's role without `canAssign`.
const EVERYONE = ['titleOnly', 'worker', 'colleague', 'coordinator'];
const ALLOWED = {
  ...Object.fromEntries(Object.keys(ACTIONS).map((name) => [name, ['coordinator']])),
  getServerTime: EVERYONE,
  requestReservation: EVERYONE,
  extendReservation: EVERYONE,
  markArrival: EVERYONE,
  cancelReservation: ['worker'],
  releaseReservation: ['worker', 'coordinator'],
};
const change = { from: dateOf('Tue'), to: dateOf('Tue'), delta: 1 };
const backends = {};

/** Each call has a client, a shelter and a reservation of its own, all under one id. */
function addSubject(region, name, id) {
  addClient(region, id);
  region.put('inventory', id, { name: id, capacity: 5, capacityChanges: [change] });
  if (/^(assign|request)/.test(name)) return;
  region.act(TEAM.worker, NOW, 'requestReservation', { clientId: id, inventoryId: 'first' }, id);
  if (!/^(approve|decline|cancel)/.test(name))
    region.act(TEAM.coordinator, NOW, 'approveReservation', { reservationId: id });
}

const call = (caller, name, input) =>
  httpsCallable(backends[caller].functions, name)({ environmentId: TEST_REGION.id, actionId: randomUUID(), ...input });

beforeAll(async () => {
  await freshRegion((region) => {
    region.put('inventory', 'first', { name: 'First', capacity: 500 });
    region.documents.set(`users/${LOGINS.coordinator.id}`, { ...LOGINS.coordinator, active: true });
    addClient(region, 'rosa');
    for (const name in ALLOWED) for (const caller in CALLERS) addSubject(region, name, `${name}-${caller}`);
  });
  await Promise.all(Object.values(FLAWED).map(storeLogin));
  setServerClock(NOW);
  for (const [caller, account] of Object.entries(CALLERS)) {
    backends[caller] = openEmulatedBackend(LOOPBACK, PORTS, inMemoryPersistence, caller);
    if (account) await signInWithEmailAndPassword(backends[caller].auth, account.email, PASSWORD);
  }
});
afterAll(unlistRegion);

test.each(Object.entries(ALLOWED))('%s is open to %j alone', async (name, allowed) => {
  for (const caller in CALLERS) {
    const id = `${name}-${caller}`;
    const input = {
      clientId: id,
      inventoryId: id,
      reservationId: id,
      change,
      endDate: dateOf('Wed'),
      rev: 0,
      fields: { capacity: 6 },
    };
    const answer = await call(caller, name, input).then(
      () => 'done',
      ({ details }) => details.reason,
    );
    expect([caller, answer]).toEqual([caller, BARRED[caller] ?? (allowed.includes(caller) ? 'done' : 'not-allowed')]);
  }
});

test.each([
  [{ actionId: 'not-a-uuid' }, 'invalid'],
  [{ clientId: 'users/wren' }, 'invalid'],
  [{ clientId: 'nobody' }, 'not-found'],
  [{ inventoryId: 'nowhere' }, 'not-found'],
  [{ environmentId: 'elsewhere' }, 'not-member'],
])('Assign with %j is refused as %s', async (flaw, reason) => {
  await expect(
    call('coordinator', 'assignReservation', { clientId: 'rosa', inventoryId: 'first', ...flaw }),
  ).rejects.toMatchObject({ details: { reason } });
});

test('a caller cannot choose the time, the dates or the state', async () => {
  const wishes = { now: +at('Fri 19:00'), endDate: dateOf('Fri'), state: 'confirmed', canAssign: true };
  const { data } = await call('worker', 'requestReservation', { clientId: 'rosa', inventoryId: 'first', ...wishes });
  expect(data).toMatchObject({ state: 'requested', endDate: dateOf('Mon') });
});
