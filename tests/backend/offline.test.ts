import { range } from 'es-toolkit';
import { disableNetwork } from 'firebase/firestore';
import { WORDING } from '@/constants/wording';
import { HOUR } from '@/domain/local-time';
import { channelOf } from '@/domain/records/chat';
import { creation, edit } from '@/domain/sync/changes';
import { closePhones, openPhone } from '@/tests/support/phone';
import { addClient, clientNamed, HERE } from '@/tests/support/records';
import { allStored, db, freshRegion, stored, TEAM, unlistRegion } from '@/tests/support/region';
import { until } from '@/tests/support/until';

const note = (id, body = 'Seen at the depot', clientId = 'rosa') => creation('notes', id, { clientId, body });
const rename = ({ workspace }, id, firstName) =>
  workspace.outbox.save(edit('clients', workspace.store.clients.get(id), { firstName }));
const ids = async (kind) => (await allStored(kind)).map(({ id }) => id);

let phone;
beforeEach(async () => {
  await freshRegion((region) => addClient(region, 'rosa'));
  phone = await openPhone(TEAM.worker);
  await phone.synced();
});
afterEach(closePhones);
afterAll(unlistRegion);

test('a client saved offline is listed through a restart, and reaches the server and a colleague once', async () => {
  const colleague = await openPhone(TEAM.colleague);
  phone.setSignal('cut');
  await phone.workspace.outbox.save(creation('clients', 'lee', clientNamed('Lee')));
  await phone.restart();
  expect(phone.workspace.store.clients.get('lee')).toMatchObject({ firstName: 'Lee', sync: 'pending' });

  phone.setSignal('good');
  await phone.sent();
  expect(phone.workspace.store.clients.get('lee').sync).toBeUndefined();
  expect(await ids('clients')).toEqual(['lee', 'rosa']);
  expect(await until(() => colleague.workspace.store.clients.get('lee'))).toMatchObject({ firstName: 'Lee' });
});

test('a connection that hangs counts as offline, and the work goes out when it clears', async () => {
  phone.setSignal('stalled');
  await phone.workspace.outbox.save(note('one'));
  await until(() => !phone.workspace.connection.isOnline());
  phone.setSignal('good');
  await phone.sent();
  expect(await ids('notes')).toEqual(['one']);
});

test('a lost reply to a create, then a rename, gives one client with the new name and no conflict', async () => {
  phone.setSignal('deaf');
  await phone.workspace.outbox.save(creation('clients', 'lee', clientNamed('Lee')));
  await until(async () => (await db.doc('clients/lee').get()).exists);
  await rename(phone, 'lee', 'Leigh');
  phone.setSignal('good');
  await phone.sent();
  expect(phone.workspace.outbox.all()).toEqual([]);
  expect(await stored('clients', 'lee')).toMatchObject({ firstName: 'Leigh', rev: 2 });
});

test('a clock put forward while offline dates nothing in the future', async () => {
  const realNow = Date.now;
  phone.setSignal('cut');
  const wrongClock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 9 * HOUR);
  await phone.workspace.outbox.save(note('one'));
  phone.setSignal('good');
  await phone.sent().finally(() => wrongClock.mockRestore());
  expect((await stored('notes', 'one')).createdAt).toBeLessThanOrEqual(Date.now());
});

test('what a phone guessed about a shared field gives way to the server’s version', async () => {
  const { outbox, store, clock } = phone.workspace;
  phone.setSignal('cut');
  await outbox.save(creation('needsReports', 'needs', { clientId: 'rosa', needs: ['pet'], at: Date.now() }));
  await outbox.markDelivered(outbox.all()[0].id);
  expect(store.clients.saved.get('rosa').needs).toEqual(['pet']);
  await phone.setSignal('good');
  await until(() => clock.adjust().then(() => store.clients.saved.get('rosa').needs.length === 0));
  expect(store.clients.saved.get('rosa')).toEqual(await stored('clients', 'rosa'));
});

test('listeners that have gone silent are started again, though requests still get through', async () => {
  await disableNetwork(phone.workspace.server.live);
  await db.doc('inventory/late').set({ name: 'Late', capacity: 3, updatedAt: new Date() });
  expect(await until(() => phone.workspace.store.inventory.get('late'))).toMatchObject({ capacity: 3 });
});

test('500 notes of 5,000 characters are all kept through a restart', async () => {
  phone.setSignal('cut');
  for (const index of range(500)) await phone.workspace.outbox.save(note(`n${index}`, 'é'.repeat(5_000)));
  await phone.restart();
  expect(phone.workspace.outbox.all().map(({ recordId, fields }) => [recordId, fields.body.length])).toEqual(
    range(500).map((index) => [`n${index}`, 5_000]),
  );
});

test('a full disk refuses the save in words, and keeps no half of it', async () => {
  phone.device.full = true;
  await expect(phone.workspace.outbox.save(note('one'), note('two'))).rejects.toThrow(WORDING.storageFull);
  expect(phone.workspace.store.notes.all()).toEqual([]);
});

test('a refused entry is kept with its reason, and does not hold up the next', async () => {
  await phone.workspace.outbox.save(note('orphan', 'Keep me', 'nobody'), note('fine'));
  await phone.sent();
  expect(await ids('notes')).toEqual(['fine']);
  expect(phone.workspace.outbox.all()).toMatchObject([
    { state: 'failed', fields: { body: 'Keep me' }, reason: expect.stringContaining('no longer exists') },
  ]);
});

test('an earlier encounter that syncs late is kept, and does not move last seen back', async () => {
  const met = (id, at) =>
    creation('encounters', id, { ...HERE, clientId: 'rosa', at, note: '', chatChannel: channelOf('encounters', id) });
  const later = Date.now() - HOUR;
  const needs = creation('needsReports', 'needs', { clientId: 'rosa', needs: ['pet'], at: later });
  await phone.workspace.outbox.save(met('later', later), met('earlier', later - 2 * HOUR), needs);
  await until(async () => (await stored('clients', 'rosa')).needs.length > 0);
  expect(await ids('encounters')).toEqual(['earlier', 'later']);
  expect(await stored('clients', 'rosa')).toMatchObject({ lastSeen: { at: later }, rev: 1 });
});

test('when one user edits on two devices, the server keeps its version and the loser keeps their text', async () => {
  const tablet = await openPhone(TEAM.worker);
  await tablet.synced();
  phone.setSignal('cut');
  await rename(phone, 'rosa', 'Rosalind');
  await rename(phone, 'rosa', 'Rosalinda');
  await rename(tablet, 'rosa', 'Rose');
  await tablet.sent();

  phone.setSignal('good');
  await phone.sent();
  const { outbox, store } = phone.workspace;
  expect(store.clients.get('rosa').firstName).toBe('Rose');
  expect(outbox.all()).toMatchObject(
    ['Rosalind', 'Rosalinda'].map((firstName) => ({ state: 'conflict', fields: { firstName } })),
  );

  await outbox.retry(outbox.all()[1].id);
  await phone.sent();
  expect((await stored('clients', 'rosa')).firstName).toBe('Rosalinda');
});

test('an edit begun on top of one that then conflicts is a conflict too', async () => {
  const { outbox, store } = phone.workspace;
  await phone.setSignal('stalled');
  await rename(phone, 'rosa', 'Rosalind');
  const opened = store.clients.get('rosa');
  await db.doc('clients/rosa').update({ firstName: 'Rose', rev: 2, updatedAt: new Date() });
  phone.setSignal('good');
  await phone.sent();

  await outbox.save(edit('clients', opened, { firstName: 'Rosalinda' }));
  await phone.sent();
  expect(outbox.all().map(({ state }) => state)).toEqual(['conflict', 'conflict']);
  expect((await stored('clients', 'rosa')).firstName).toBe('Rose');
});

test('a restart brings only what changed, and a tombstone takes the history with it', async () => {
  await phone.workspace.outbox.save(note('one'));
  await phone.sent();
  await phone.workspace.replica.save();
  phone.kill();
  await db.doc('clients/rosa').set({ deleted: true, updatedAt: new Date() });

  phone.setSignal('cut');
  await phone.launch();
  expect(phone.workspace.store.notes.all()).toHaveLength(1);
  phone.setSignal('good');
  await until(() => !phone.workspace.store.clients.get('rosa'));
  expect(phone.workspace.store.notes.all()).toEqual([]);
});

describe('accounts', () => {
  test('a launch that cannot read the profile stays signed in, with its records and queue', async () => {
    await phone.workspace.replica.save();
    phone.setSignal('stalled');
    await phone.workspace.outbox.save(note('one'));
    await phone.restart();
    await until(() => !phone.workspace.connection.isOnline());
    expect(phone.workspace.store.clients.get('rosa')).toBeDefined();
    expect(phone.workspace.outbox.all()).toHaveLength(1);
  });

  test('logging out offline holds after a restart', async () => {
    phone.setSignal('cut');
    await phone.session.logOut();
    await phone.restart();
    expect(phone.workspace).toBeNull();
  });

  test('the next user gets nothing of the last one’s, whose queue waits for their return', async () => {
    await phone.workspace.replica.save();
    phone.setSignal('cut');
    await phone.workspace.outbox.save(note('private'));
    phone.workspace.drafts.set('note/rosa', { body: 'Half a thought' });
    await phone.session.logOut();
    expect(phone.device.keys().filter((key) => key.startsWith('cache'))).toEqual([]);

    await phone.setSignal('good');
    await phone.signIn(TEAM.colleague);
    await phone.synced();
    expect([phone.workspace.outbox.all(), phone.workspace.store.notes.all(), await ids('notes')]).toEqual([[], [], []]);
    expect(phone.workspace.drafts.get('note/rosa')).toBeUndefined();

    await phone.session.logOut();
    await phone.signIn(TEAM.worker);
    await phone.sent();
    expect(await stored('notes', 'private')).toMatchObject({ authorId: TEAM.worker.id });
    expect(phone.workspace.drafts.get('note/rosa')).toEqual({ body: 'Half a thought' });
  });

  test('a worker who is disabled is signed out, and their copy of the records is wiped', async () => {
    await phone.workspace.replica.save();
    await db.doc(`users/${TEAM.worker.id}`).update({ active: false });
    await until(() => !phone.device.keys().some((key) => key.startsWith('cache')));
    expect(phone.session.state.getState()).toMatchObject({ workspace: null, barred: true });
  });
});
