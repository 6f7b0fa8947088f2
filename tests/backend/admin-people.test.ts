import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { LOOPBACK, PORTS } from '@/dev/local';
import { PROJECT_ID, REGION } from '@/dev/project';
import { localTime } from '@/domain/local-time';
import { edit } from '@/domain/sync/changes';
import { writeMedia } from '@/functions/src/media/store';
import { admin } from '@/tests/support/admin';
import { closePhones, openPhone } from '@/tests/support/phone';
import { addClient, addIncident, HERE } from '@/tests/support/records';
import { allStored, db, freshRegion, stored, TEAM, TEST_REGION, unlistRegion } from '@/tests/support/region';
import { clearScratch, scratchPath } from '@/tests/support/tables';
import { until } from '@/tests/support/until';

Object.assign(process.env, { ROOFWARD_SETTINGS: 'dev/emulator.settings.json', ROOFWARD_ENVIRONMENT: TEST_REGION.id });

const { worker, colleague, coordinator } = TEAM;
const PORTRAIT = Buffer.from('the bytes of a portrait');

beforeEach(async () => {
  await freshRegion((region) => {
    const at = Date.now();
    const create = (kind, id, fields) => region.create(kind, id, fields, worker.id, at);
    addIncident(region, 'flood');
    for (const clientId of ['rosa', 'omar']) {
      const channel = `encounters_met-${clientId}`;
      addClient(region, clientId);
      create('encounters', `met-${clientId}`, { ...HERE, clientId, at, note: '', chatChannel: channel });
      create('notes', `on-${clientId}`, { clientId, body: `A note on ${clientId}` });
      create('services', `for-${clientId}`, {
        clientId,
        serviceType: 'Meal',
        quantity: 2,
        date: localTime(at, TEST_REGION.timezone).date,
        notes: '',
      });
      create('needsReports', `of-${clientId}`, { clientId, needs: ['pet'], at });
      create('assessments', `with-${clientId}`, {
        clientId,
        templateId: 't',
        title: 'Intake',
        questions: [{ id: 'q1', text: 'Safe?', kind: 'text' }],
        answers: {},
        state: 'draft',
        completedAt: null,
      });
      create('incidentLinks', `to-${clientId}`, {
        incidentId: 'flood',
        targetKind: 'clients',
        targetId: clientId,
        linked: true,
        at,
      });
      create('photos', `face-${clientId}`, { parentKind: 'clients', parentId: clientId, caption: '', removed: false });
      region.documents.set(`channels/${channel}/messages/first`, {
        channel,
        senderId: colleague.id,
        text: 'On my way',
        sentAt: at,
      });
    }
    region.put('inventory', 'quay', { name: 'Quay House', capacity: 2 });
    region.act(coordinator, new Date(at), 'assignReservation', {
      clientId: 'rosa',
      companionIds: ['omar'],
      inventoryId: 'quay',
    });
  });
  await writeMedia(db, 'face-rosa', worker.id, { thumbnail: PORTRAIT, preview: PORTRAIT, whole: PORTRAIT });
});
afterEach(closePhones);
afterAll(() => Promise.all([unlistRegion(), clearScratch()]));

/** What the rules, a callable and the media function answer to the token that this phone holds now. */
async function tokenOf({ session: { backend } }) {
  const headers = {
    Authorization: `Bearer ${await backend.auth.currentUser.getIdToken()}`,
    'Content-Type': 'application/json',
  };
  const functions = `http://${LOOPBACK}:${PORTS.functions}/${PROJECT_ID}/${REGION}`;
  const requests = [
    [
      `http://${LOOPBACK}:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/${TEST_REGION.id}/documents/clients/rosa`,
    ],
    [
      `${functions}/getServerTime`,
      { method: 'POST', body: JSON.stringify({ data: { environmentId: TEST_REGION.id } }) },
    ],
    [`${functions}/media/${TEST_REGION.id}/face-rosa`],
  ];
  return () => Promise.all(requests.map(async ([url, options]) => (await fetch(url, { headers, ...options })).status));
}

test.each(['disable', 'sign-out'])('%s refuses the very next request, and the phone wipes itself', async (command) => {
  const phone = await openPhone(worker);
  await phone.synced();
  await phone.workspace.replica.save();
  await db.doc('users/wren').update({ pushToken: 'ios:token' });
  const answers = await tokenOf(phone);
  const replicaFiles = () => phone.device.keys().filter((key) => key.includes('replica'));

  await admin(command, worker.email, '--dry-run');
  expect(await answers()).toEqual([200, 200, 200]);
  expect(replicaFiles()).not.toEqual([]);

  await phone.setSignal('cut');
  await admin(command, worker.email.toUpperCase());
  expect((await answers()).filter((status) => status !== 401 && status !== 403)).toEqual([]);
  expect((await stored('users', 'wren')).pushToken).toBeNull();
  await phone.setSignal('good');
  await until(() => phone.session.state.getState().barred && replicaFiles().length === 0);

  if (command === 'disable') {
    await expect(openPhone(worker)).rejects.toThrow('disabled');
    await admin('enable', worker.email);
  }
  // A sign-in is timed to the second, so the first try can fall within the sign-out's own.
  await until(() => openPhone(worker).catch(() => null));
  expect(await answers()).not.toContain(200);
});

test('a role changes what a worker may do, and list-staff shows it', async () => {
  await admin('set-role', worker.email, 'coordinator');
  await admin('set-role', coordinator.email, 'coordinator', '--no-assign');
  expect((await admin('list-staff', '--json')).json.staff).toMatchObject([
    { email: coordinator.email, canAssign: false },
    { email: colleague.email, role: 'worker' },
    { email: worker.email, role: 'coordinator', canAssign: true },
  ]);
  expect((await admin('set-role', 'nobody@harbour.test', 'worker')).err).toMatch('is not in Test Region');
  expect((await admin('list-staff', '-e', 'nowhere')).err).toMatch('There is no environment “nowhere”');
});

test('hand-over lets the colleague edit, and keeps who wrote each record', async () => {
  const count = async (...more) =>
    (await admin('hand-over', worker.email, colleague.email, '--json', ...more)).json.counts;
  expect(await count('--dry-run')).toMatchObject({ clients: 2, notes: 2, incidents: 1, photos: 2 });
  expect(await count()).toMatchObject({ clients: 2 });
  expect(await count()).toEqual({});

  const phone = await openPhone(colleague);
  await phone.workspace.outbox.save(edit('notes', await stored('notes', 'on-rosa'), { body: 'Taken over' }));
  await phone.sent();
  expect(await stored('notes', 'on-rosa')).toMatchObject({
    body: 'Taken over',
    ownerId: colleague.id,
    authorId: worker.id,
  });

  await admin('disable', worker.email);
  expect((await admin('hand-over', colleague.email, worker.email)).err).toMatch('is disabled');
});

test('export-client saves everything about one client, and nothing about another', async () => {
  const [{ id }] = (await admin('find-client', 'RÓS', '--json')).json.clients;
  const folder = scratchPath();
  await admin('export-client', id, '--out', folder);
  const text = readFileSync(`${folder}/client.json`, 'utf8');

  expect(JSON.parse(text)).toMatchObject({
    client: { firstName: 'Rosa', createdAt: expect.stringMatching(/Z$/) },
    ...Object.fromEntries(
      ['encounters', 'services', 'needsReports', 'assessments', 'reservations', 'incidents', 'photos'].map((kind) => [
        kind,
        [{}],
      ]),
    ),
    notes: [{ body: 'A note on rosa' }],
    messages: [{ text: 'On my way' }],
    staff: { wren: worker.displayName },
    shelters: { quay: 'Quay House' },
  });
  expect(text).not.toMatch(/omar/i);
  expect(readFileSync(`${folder}/face-rosa.jpg`)).toEqual(PORTRAIT);
  expect(statSync(folder).mode & 0o077).toBe(0);
  expect((await admin('export-client', id, '--out', folder)).err).toMatch('exists already');
});

async function everything(parent = db) {
  const refs = (
    await Promise.all((await parent.listCollections()).map((collection) => collection.listDocuments()))
  ).flat();
  const below = refs.map(async (ref) => [
    `${ref.path} ${JSON.stringify((await ref.get()).data())}`,
    ...(await everything(ref)),
  ]);
  return (await Promise.all(below)).flat();
}

test('erase-client leaves a tombstone alone, frees the bed, and purges a phone that was away', async () => {
  const mentioning = async (name) => (await everything()).filter((line) => line.toLowerCase().includes(name));
  const phone = await openPhone(colleague);
  await phone.synced();
  phone.workspace.replica.receive('notes', await allStored('notes'));
  await phone.setSignal('cut');
  const omar = (await mentioning('omar')).length;

  expect(await admin('erase-client', 'rosa')).toMatchObject({ code: 1, out: expect.stringMatching('Add --yes') });
  await admin('erase-client', 'rosa', '--yes', '--dry-run');
  expect((await stored('clients', 'rosa')).firstName).toBe('Rosa');
  expect((await admin('erase-client', 'rosa', '--yes')).code).toBe(0);

  expect(await mentioning('rosa')).toEqual([expect.stringMatching(/^clients\/rosa /)]);
  expect(Object.keys((await db.doc('clients/rosa').get()).data()).sort()).toEqual(['deleted', 'updatedAt']);
  expect(await mentioning('omar')).toHaveLength(omar);
  expect(await allStored('reservations')).toMatchObject([{ clientId: 'omar', state: 'confirmed', partyIds: [] }]);
  expect(Object.values((await stored('inventory', 'quay')).endsOn)).toEqual([1]);

  await phone.setSignal('good');
  const { clients, notes } = phone.workspace.store;
  await until(() => !clients.saved.has('rosa'));
  expect([...notes.saved.keys()]).toEqual(['on-omar']);

  await db.doc('notes/late').set({ clientId: 'rosa', body: 'Left by a run that was cut short' });
  await admin('erase-client', 'rosa', '--yes');
  expect(await mentioning('rosa')).toHaveLength(1);
  expect((await admin('erase-client', randomUUID(), '--yes')).err).toMatch('has no client');
});

test('the report counts the month, and names no person or position', async () => {
  const [{ createdAt, startDate }] = await allStored('reservations');
  const month = localTime(createdAt, TEST_REGION.timezone).date.slice(0, 7);
  const { out } = await admin('report', month);
  expect(out.split('\n')).toEqual(
    expect.arrayContaining(
      ['People contacted,,2', 'Service quantity,Meal,4', 'Direct assignments,,2'].map((line) => `${month},${line}`),
    ),
  );
  expect(out).not.toMatch(/rosa|omar|wren|\d\.\d/i);

  const file = scratchPath('.csv');
  await admin('report', startDate.slice(0, 7), '--out', file);
  expect(readFileSync(file, 'utf8')).toMatch('Bed-nights,Quay House,2');
  expect((await admin('report', '01/2027')).err).toMatch('not a month');
});
