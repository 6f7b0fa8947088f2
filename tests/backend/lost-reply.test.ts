import { disableNetwork } from 'firebase/firestore';
import { setServerClock } from '@/dev/adapters/server-clock';
import { HOUR } from '@/domain/local-time';
import { Refusal } from '@/domain/refusal';
import { creation } from '@/domain/sync/changes';
import { attemptsOf } from '@/services/placement/attempts';
import { performAction } from '@/services/placement/perform';
import { closePhones, openPhone } from '@/tests/support/phone';
import { addClient, clientNamed } from '@/tests/support/records';
import { allStored, freshRegion, stored, TEAM, unlistRegion } from '@/tests/support/region';
import { until } from '@/tests/support/until';

const ROSA = { clientId: 'rosa', inventoryId: 'harbor' };

let phone;
const assign = (input = {}) => performAction(phone.workspace, 'assignReservation', { ...ROSA, ...input });
const attempts = () => attemptsOf(phone.workspace).all.getState();
const lateOutcome = () => until(() => attempts()[0]?.outcome);
const placed = async () => (await allStored('reservations')).map(({ clientId }) => clientId).sort();
const assignments = async () => (await allStored('activities')).filter(({ verb }) => verb === 'assigned placement');

/** The server does the work, and the signal dies before its reply. */
async function loseTheReply(action, happened) {
  await phone.setSignal('deaf');
  const told = action().catch((error) => error);
  await until(happened);
  await phone.setSignal('cut');
  return told;
}

beforeEach(async () => {
  await freshRegion((region) => {
    addClient(region, 'rosa');
    region.put('inventory', 'harbor', { name: 'Harbor House', capacity: 3 });
  });
  phone = await openPhone(TEAM.coordinator);
  await phone.synced();
});
afterEach(closePhones);
afterAll(unlistRegion);

test('offline, an action is refused without being queued', async () => {
  await phone.setSignal('cut');
  await expect(assign()).rejects.toMatchObject({ reason: 'offline', message: 'Connect to continue' });
  expect(attempts()).toEqual([]);
});

test('the result is in the store when the action resolves, with no listener to bring it', async () => {
  await disableNetwork(phone.workspace.server.live);
  const { reservationId: id } = await assign();
  const { createdAt: _created, decidedAt: _decided, updatedAt: _updated, ...facts } = await stored('reservations', id);
  expect(phone.workspace.store.reservations.get(id)).toMatchObject(facts);

  await performAction(phone.workspace, 'releaseReservation', { reservationId: id, reason: 'no-show' });
  expect(phone.workspace.store.reservations.get(id)).toMatchObject({ state: 'cancelled', releaseReason: 'no-show' });
  expect(attempts()).toEqual([]);
});

test('a client and a companion who are still queued are sent first', async () => {
  await phone.workspace.outbox.save(...['lee', 'sky'].map((id) => creation('clients', id, clientNamed(id))));
  expect(phone.workspace.outbox.all()).toHaveLength(2);
  await expect(assign({ clientId: 'lee', companionIds: ['sky'] })).resolves.toMatchObject({ state: 'confirmed' });
  expect(await placed()).toEqual(['lee', 'sky']);
});

test('a client whom the server refused is named as the obstacle', async () => {
  const { outbox, connection } = phone.workspace;
  await phone.setSignal('cut');
  await outbox.save(creation('clients', 'lee', clientNamed('Lee')));
  await outbox.markRefused(outbox.all()[0].id, new Refusal('invalid', 'No'));
  await phone.setSignal('good');
  await until(connection.isOnline);
  await expect(assign({ clientId: 'lee' })).rejects.toMatchObject({ reason: 'unsent' });
});

test('a lost reply is not called a failure, and its success is learnt hours and a restart later', async () => {
  const told = await loseTheReply(assign, async () => (await placed()).length > 0);
  expect(told).toMatchObject({ reason: 'unconfirmed' });

  await phone.restart();
  setServerClock(new Date(Date.now() + 3 * HOUR));
  await phone.setSignal('good');
  expect(await lateOutcome()).toMatchObject({ result: { state: 'confirmed' } });
  expect(await placed()).toEqual(['rosa']);
  expect(await assignments()).toHaveLength(1);

  await phone.restart();
  await lateOutcome();
  await attemptsOf(phone.workspace).forget(attempts()[0].id);
  expect(await phone.workspace.unsent.vault.values('attempts/')).toEqual([]);
});

test('an action that never arrived places nobody hours later, and says so', async () => {
  await phone.setSignal('stalled');
  await expect(assign()).rejects.toMatchObject({ reason: 'unconfirmed' });

  setServerClock(new Date(Date.now() + 3 * HOUR));
  await phone.setSignal('good');
  expect(await lateOutcome()).toMatchObject({ refusal: { reason: 'too-late' } });
  expect(await placed()).toEqual([]);
});

test('an action that never arrived goes through if the signal is back within minutes', async () => {
  await phone.setSignal('stalled');
  await expect(assign()).rejects.toMatchObject({ reason: 'unconfirmed' });
  await phone.setSignal('good');
  expect(await lateOutcome()).toMatchObject({ result: { state: 'confirmed' } });
  expect(await placed()).toEqual(['rosa']);
});

test('the same change, tapped again before its answer, is made once', async () => {
  const change = { from: '2099-01-01', to: '2099-01-01', delta: 15 };
  const open = () => performAction(phone.workspace, 'addCapacityChange', { inventoryId: 'harbor', change });
  await Promise.all([open(), open()]);
  expect((await stored('inventory', 'harbor')).capacityChanges).toEqual([change]);
});

test('a phone whose clock has slipped can still place someone', async () => {
  await phone.workspace.clock.adjust();
  setServerClock(new Date(Date.now() + 3 * HOUR));
  await expect(assign()).resolves.toMatchObject({ state: 'confirmed' });
  expect(await assignments()).toHaveLength(1);
});
