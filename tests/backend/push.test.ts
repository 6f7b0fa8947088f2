import { randomUUID } from 'node:crypto';
import { pushSender } from '@/adapters/push-sender';
import { LOGINS } from '@/dev/logins';
import { threadOf } from '@/domain/chat/thread';
import { DAY } from '@/domain/local-time';
import { QUERIES } from '@/domain/sync/queries';
import { announce } from '@/functions/src/push/announce';
import { followChat, muteChat, sendMessage } from '@/services/chat/chat';
import { keepRegistered } from '@/services/push/registration';
import { clearPushes, pushesSent, tokenOf } from '@/tests/support/chat';
import { closePhones, openPhone } from '@/tests/support/phone';
import { addClient, addIncident, HERE } from '@/tests/support/records';
import { allStored, db, freshRegion, TEAM, TEST_REGION, triggersDone, unlistRegion } from '@/tests/support/region';
import { until } from '@/tests/support/until';

const { worker, colleague, coordinator } = TEAM;
const FLOOD = 'incidents_flood';

const register = ({ workspace }, token) => keepRegistered(workspace, { register: async () => token });
const act = ({ workspace }, name, input) => workspace.server.call(name, { actionId: randomUUID(), ...input });
const shownOn = ({ workspace }) => threadOf(workspace.store.messages.all()).map(({ text }) => text);

async function say(phone, text, channel = FLOOD) {
  await sendMessage(phone.workspace, channel, text);
  await phone.sent();
}

/** The pushes since the last call. */
async function takePushes() {
  await triggersDone();
  const pushes = await pushesSent();
  await clearPushes();
  return pushes;
}
const takeRecipients = async () => (await takePushes()).map(({ userId }) => userId);

beforeEach(async () => {
  await freshRegion((region) => {
    for (const id of ['rosa', 'lee']) addClient(region, id);
    addIncident(region, 'flood', { name: 'Rosa’s tent flooded' });
    region.put('inventory', 'harbor', { name: 'Harbor House', capacity: 5 });
    const met = { ...HERE, clientId: 'rosa', at: Date.now(), note: '', chatChannel: 'encounters_met' };
    region.create('encounters', 'met', met, worker.id, met.at);
  });
  for (const { id } of Object.values(TEAM)) await db.doc(`users/${id}`).update({ pushToken: `ios:${id}` });
  await clearPushes();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await closePhones();
});
afterAll(unlistRegion);

test('a message reaches the creator and those who opened the chat, but not its sender, the muted or the disabled', async () => {
  const [wren, kofi, cleo] = await Promise.all([worker, colleague, coordinator].map((login) => openPhone(login)));
  await followChat(kofi.workspace, FLOOD);
  await say(kofi, 'Rosa needs a dry tent');
  expect(await takePushes()).toEqual([
    {
      environmentId: TEST_REGION.id,
      userId: 'wren',
      token: 'ios:wren',
      channel: FLOOD,
      title: 'New message',
      body: 'Kofi Mensah wrote in an incident chat.',
    },
  ]);
  await say(cleo, 'On my way');
  await say(cleo, 'Encounter chats push nothing', 'encounters_met');
  expect(await takeRecipients()).toEqual(['kofi', 'wren']);

  await muteChat(wren.workspace, FLOOD, true);
  await wren.sent();
  const tablet = await openPhone(worker);
  await followChat(tablet.workspace, FLOOD);
  await tablet.sent();
  await say(cleo, 'Opening it on another device does not unmute it');
  expect(await takeRecipients()).toEqual(['kofi']);

  await muteChat(wren.workspace, FLOOD, false);
  await wren.sent();
  await db.doc('users/kofi').update({ active: false });
  await say(cleo, 'Here now');
  expect(await takeRecipients()).toEqual(['wren']);
});

test('three replies to one chat message are lost: one message shown, one push', async () => {
  const [wren, kofi] = await Promise.all([openPhone(worker), openPhone(colleague)]);
  const realFetch = fetch;
  let toLose = 3;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const reply = await realFetch(url, options);
    if (String(url).includes(':commit') && toLose-- > 0) throw new TypeError('Network request failed');
    return reply;
  });
  await say(kofi, 'Only once');
  expect(await allStored(`channels/${FLOOD}/messages`)).toHaveLength(4);
  expect(await takeRecipients()).toEqual(['wren']);
  for (const phone of [wren, kofi]) {
    phone.workspace.watch(QUERIES.messagesIn(FLOOD));
    await until(() => phone.workspace.store.messages.all().length === 4);
    expect(shownOn(phone)).toEqual(['Only once']);
  }
});

test('a phone whose clock is days out cannot reorder a chat, on its own screen or another’s', async () => {
  const [wren, kofi] = await Promise.all([openPhone(worker), openPhone(colleague)]);
  for (const { workspace } of [wren, kofi]) workspace.watch(QUERIES.messagesIn(FLOOD));
  wren.workspace.clock.now = () => Date.now() + 3 * DAY;
  kofi.workspace.clock.now = () => Date.now() - 3 * DAY;
  await say(wren, 'First');
  await say(kofi, 'Second');
  for (const phone of [wren, kofi]) {
    await until(() => phone.workspace.store.messages.all().filter(({ updatedAt }) => updatedAt > 0).length === 2);
    expect(shownOn(phone)).toEqual(['Second', 'First']);
  }
});

test('a request goes to coordinators and its answer to the requester: once a party, and never to whoever acted', async () => {
  const [wren, cleo] = await Promise.all([openPhone(worker), openPhone(coordinator)]);
  const rosa = { clientId: 'rosa', inventoryId: 'harbor' };
  const party = await act(wren, 'requestReservation', { ...rosa, companionIds: ['lee'] });
  expect(await takePushes()).toMatchObject([
    { userId: 'cleo', channel: 'requests', body: 'Wren Adler asked to place 2 people.' },
  ]);
  await act(cleo, 'declineReservation', { reservationId: party.reservationId, reason: 'Rosa is barred' });
  expect(await takePushes()).toMatchObject([{ userId: 'wren', body: 'Cleo Marsh declined your placement request.' }]);

  const { reservationId } = await act(wren, 'requestReservation', rosa);
  expect(await takeRecipients()).toEqual(['cleo']);
  await act(cleo, 'approveReservation', { reservationId });
  await act(cleo, 'markArrival', { reservationId });
  expect(await takePushes()).toMatchObject([{ userId: 'wren', channel: 'placements_rosa', title: 'Request approved' }]);

  const own = await act(cleo, 'requestReservation', { ...rosa, clientId: 'lee' });
  await act(cleo, 'approveReservation', { reservationId: own.reservationId });
  expect(await takePushes()).toEqual([]);
});

test('a push that the relay could not take goes out when the trigger runs again, and only then', async () => {
  const send = jest.spyOn(pushSender, 'send').mockRejectedValueOnce(new Error('Relay down'));
  send.mockImplementation(async (_, { recipients }) => {
    await db.doc('users/cleo').update({ pushToken: 'ios:reinstalled' });
    return recipients;
  });
  const event = { db, environmentId: TEST_REGION.id, after: await db.doc('users/wren').get() };
  const run = () =>
    announce(event, {
      claim: `channels/${FLOOD}/pushClaims/one`,
      channel: FLOOD,
      actorId: 'wren',
      audience: ['kofi', 'cleo'],
      words: () => ({}),
    });
  await expect(run()).rejects.toThrow('Relay down');
  await Promise.all([run(), run()]);
  expect(send).toHaveBeenCalledTimes(2);
  // Both tokens came back dead, but one had been replaced by then.
  expect([await tokenOf(colleague), await tokenOf(coordinator)]).toEqual([null, 'ios:reinstalled']);
});

describe('a phone’s token', () => {
  let phone;
  const held = (login, token) => until(async () => (await tokenOf(login)) === token);
  beforeEach(async () => {
    phone = await openPhone(worker);
    register(phone, 'ios:shared');
    await held(worker, 'ios:shared');
  });

  test('is cleared at log out, unless the user has since registered another phone', async () => {
    const tablet = await openPhone(worker);
    register(tablet, 'ios:tablet');
    await until(() => phone.workspace.account.getState().user.pushToken === 'ios:tablet');
    await phone.session.logOut();
    expect(await tokenOf(worker)).toBe('ios:tablet');
    await tablet.session.logOut();
    await held(worker, null);
  });

  test.each([colleague, LOGINS.stateWorker])(
    'leaves a user who logged out offline when $id signs in to $environmentId',
    async (next) => {
      await phone.setSignal('cut');
      await phone.session.logOut();
      expect(await tokenOf(worker)).toBe('ios:shared');
      await phone.setSignal('good');
      await phone.signIn(next);
      register(phone, 'ios:shared');
      await held(worker, null);
      await say(await openPhone(coordinator), 'For Wren');
      expect(await takePushes()).toEqual([]);
      await phone.workspace.connection.check();
      expect(phone.workspace.account.getState().user.pushToken).toBe('ios:shared');
      await phone.session.logOut();
    },
  );

  test('gets nothing once an operator has signed its user out', async () => {
    await db.doc('users/wren').update({ signedOutAt: new Date() });
    await say(await openPhone(coordinator), 'For Wren');
    expect(await takePushes()).toEqual([]);
  });
});
