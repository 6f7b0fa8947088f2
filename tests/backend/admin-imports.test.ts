import { randomUUID } from 'node:crypto';
import { auth } from '@/admin/staff/accounts';
import settings from '@/dev/emulator.settings.json';
import { PASSWORD } from '@/dev/logins';
import { signingKeyOf } from '@/functions/src/hazards/signing-key';
import { environmentList } from '@/functions/src/platform/databases';
import { admin } from '@/tests/support/admin';
import { closePhones, openPhone } from '@/tests/support/phone';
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
import { resetLinksFor } from '@/tests/support/reset-links';
import { clearScratch, fileOf } from '@/tests/support/tables';
import { until } from '@/tests/support/until';

Object.assign(process.env, { ROOFWARD_SETTINGS: 'dev/emulator.settings.json', ROOFWARD_ENVIRONMENT: TEST_REGION.id });

const importing = (kind, ...lines) => admin(`import-${kind}`, fileOf(lines.join('\n')), '--json');
const importWithYes = (kind, ...lines) => admin(`import-${kind}`, fileOf(lines.join('\n')), '--yes');
const beds = async () =>
  Object.fromEntries((await allStored('inventory')).map(({ name, capacity }) => [name, capacity]));
const newEmail = () => `${randomUUID()}@harbour.test`;

afterEach(closePhones);
afterAll(() => Promise.all([unlistRegion(), clearScratch()]));

test('an environment is created with its starter types, and updated in part', async () => {
  await Promise.all([emptyDatabase(TEST_REGION.id), unlistRegion()]);
  const listed = async () => (await environmentList().doc(TEST_REGION.id).get()).data();
  const details = [
    '--name',
    'Maine',
    '--timezone',
    'america/new_york',
    '--centre',
    '44.3, -69.8',
    '--support',
    'help@harbour.test',
    '--level',
    'state',
  ];
  const create = (id, ...more) => admin('create-environment', id, ...details, ...more);
  const update = (...more) => admin('update-environment', TEST_REGION.id, ...more);

  expect((await create('undeployed')).err).toMatch('First add "undeployed"');
  expect((await create(TEST_REGION.id, '--dry-run')).code).toBe(0);
  expect(await listed()).toBeUndefined();
  expect((await create(TEST_REGION.id)).err).toMatch(/^About to change project demo-roofward/);
  expect((await create(TEST_REGION.id)).err).toMatch('exists already');
  for (const kind of ['incidentTypes', 'serviceTypes', 'hazardTypes'])
    expect((await allStored(kind)).length).toBeGreaterThan(5);

  await update('--ios-link', 'https://store.harbour.test/ios');
  await update(
    '--min-version',
    '1.2.0',
    '--latest-version',
    '1.10.0',
    '--android-link',
    'https://store.harbour.test/android',
  );
  for (const wrong of [
    ['--min-version', '2.0.0'],
    ['--latest-version', '2'],
    ['--timezone', 'EST'],
    ['--centre', '91,0'],
    ['--ios-link', 'store'],
  ]) {
    expect((await update(...wrong)).code).toBe(1);
  }
  expect(await listed()).toMatchObject({
    name: 'Maine',
    level: 'state',
    apiBase: TEST_REGION.id,
    timezone: 'America/New_York',
    defaultCenter: { lat: 44.3, lng: -69.8 },
    minVersion: '1.2.0',
    latestVersion: '1.10.0',
    storeLinks: { ios: expect.stringMatching(/ios$/), android: expect.stringMatching(/android$/) },
  });
});

describe('in a region with one bed taken', () => {
  beforeEach(() =>
    freshRegion((region) => {
      addClient(region, 'rosa');
      region.put('inventory', 'quay', { name: 'Quay House', capacity: 5, phone: '555 0100', pets: true });
      region.act(TEAM.coordinator, new Date(), 'assignReservation', { clientId: 'rosa', inventoryId: 'quay' });
    }),
  );

  test('the timezone cannot change', async () => {
    expect((await admin('update-environment', TEST_REGION.id, '--timezone', 'Asia/Tokyo')).err).toMatch('hold a bed');
  });

  test('inventory: a second import updates what it supplies, never duplicates, and reaches phones', async () => {
    const phone = await openPhone(TEAM.worker);
    const { endsOn } = await stored('inventory', 'quay');
    const list = ['Name,Beds,Phone,Pets', 'Quay House,8,,unknown', 'Mill Lane,20,555 0101,no'];

    expect((await importing('inventory', ...list)).json).toMatchObject({ added: 1, updated: 1 });
    expect((await importing('inventory', ...list)).json).toMatchObject({ added: 0, unchanged: 2 });
    expect(await stored('inventory', 'quay')).toMatchObject({
      capacity: 8,
      phone: '555 0100',
      pets: null,
      endsOn,
      rev: 1,
    });
    await until(() => phone.workspace.store.inventory.saved.size === 2);

    const mill = (await allStored('inventory')).find(({ id }) => id !== 'quay');
    await db.doc(`inventory/${mill.id}`).update({ name: 'The Mill' });
    await importing('inventory', 'Name,Provider,Beds', 'MILL  LANE,Mission,21');
    expect(await beds()).toEqual({ 'Quay House': 8, 'The Mill': 21 });
  });

  test('inventory: namesakes keep their own beds from one import to the next', async () => {
    const header = 'Name,Provider,Beds';
    await importing('inventory', header, 'Vouchers,Dawn,2');
    expect((await importing('inventory', header, 'Vouchers,Lifeline,5')).out).toMatch('under another organisation');
    await importing('inventory', header, 'Vouchers,Lifeline,5', 'Vouchers,Dawn,3');
    await importing('inventory', header, 'Vouchers,Lifeline,6');
    expect(await beds()).toEqual({ 'Quay House': 5, Vouchers: 3, 'Vouchers (Lifeline)': 6 });
  });

  test('inventory: a shelter that becomes confidential loses its address, from its name too', async () => {
    const list = (mark) => ['Name,Beds,Address,DV', 'Church,8,1 Elm St,', `Church,9,2 Oak St,${mark}`];
    await importing('inventory', ...list(''));
    await importing('inventory', ...list('yes'));
    expect(await beds()).toEqual({ 'Quay House': 5, 'Church (1 Elm St)': 8, Church: 9 });
    expect(JSON.stringify(await allStored('inventory'))).not.toMatch('Oak');
  });

  test.each([
    ['a bad row', 'Quay House,lots,', /“lots” is not a number/],
    ['a row that the rules of placement refuse', 'Quay House,5,yes', /Clients are on record/],
  ])('inventory: %s stops the whole import', async (_, line, message) => {
    const { code, json } = await importing('inventory', 'Name,Beds,Confidential', 'Mill Lane,20,', line);
    expect({ code, ...json }).toMatchObject({
      code: 1,
      problems: [{ row: 3, message: expect.stringMatching(message) }],
    });
    expect(await beds()).toEqual({ 'Quay House': 5 });
  });

  describe('inventory: reimporting a shelter that has an address and a position', () => {
    const HEADER = 'Name,Beds,Address';
    beforeEach(() =>
      importing('inventory', `${HEADER},Latitude,Longitude,Provider`, 'Blair,85,6 Elm Street,44,-123,Dawn'),
    );

    test('a respelled address matches under another provider, and the changed fields are printed', async () => {
      const { err } = await importing('inventory', `${HEADER},Provider`, 'Blair,20,6 Elm St NE,Lifeline');
      expect(err).toMatch(/Blair +address, capacity 85 → 20/);
    });

    test('a different address is refused without --yes', async () => {
      const { json } = await importing('inventory', HEADER, 'Blair,20,900 Oak Road');
      expect(json.problems).toEqual([{ row: 2, message: expect.stringMatching('is listed at 6 Elm Street') }]);
    });

    test('a different address with --yes clears the old position', async () => {
      await importWithYes('inventory', HEADER, 'Blair,20,900 Oak Road');
      expect(await allStored('inventory')).toContainEqual(
        expect.objectContaining({ address: '900 Oak Road', position: null }),
      );
    });
  });

  test('inventory: a new shelter with the phone number of an omitted one is refused without --yes', async () => {
    await importing('inventory', 'Name,Beds,Address,Phone', 'Pier Hall,48,3 Pier St,(541) 555-0142');
    const { json } = await importing('inventory', 'Name,Beds,Address,Phone', 'Beacon,48,9 Elm St,+1 541 555 0142');
    expect(json.problems).toEqual([{ row: 2, message: expect.stringMatching('leaves out “Pier Hall”') }]);
  });

  test('inventory: the count of items without a position is printed', async () => {
    const { err } = await importing('inventory', 'Name,Beds,Latitude,Longitude', 'Annex,6,44,-123', 'Pier Hall,48,,');
    expect(err).toMatch('no directions, for 1 item.');
  });

  describe('inventory: reimporting a retired shelter', () => {
    beforeEach(() => db.doc('inventory/quay').update({ reservable: false, address: '1 Quay St' }));

    test('status Active does not make it reservable', async () => {
      const { err } = await importing('inventory', 'Name,Beds,Status', 'Quay House,5,Active');
      expect(err).toMatch('Still retired: “Quay House”');
      expect(await stored('inventory', 'quay')).toMatchObject({ reservable: false });
    });

    test('confidential clears its address', async () => {
      await importing('inventory', 'Name,Beds,Confidential', 'Quay House,5,yes');
      expect(await stored('inventory', 'quay')).toMatchObject({ confidential: false, address: null });
    });
  });

  describe('staff: a file that reverts set-role', () => {
    const { id, email } = TEAM.coordinator;
    const lines = ['Name,Email,Role', `Cleo Marsh,${email},coordinator`];
    beforeEach(() => admin('set-role', email, 'worker'));

    test('is refused without --yes', async () => {
      expect((await importing('staff', ...lines)).out).toMatch('would become a coordinator who assigns beds');
      expect((await stored('users', id)).canAssign).toBe(false);
    });

    test('is applied with --yes', async () => {
      await importWithYes('staff', ...lines);
      expect((await stored('users', id)).canAssign).toBe(true);
    });
  });

  test('staff: a newcomer gets one password email, and an import never lets a disabled worker back in', async () => {
    const email = newEmail();
    await admin('disable', TEAM.worker.email);
    const list = ['Name,Email,Role', `Ana Ruiz,${email},coordinator`, `Wren Adler-Fox,${TEAM.worker.email},`];
    expect((await importing('staff', ...list)).json).toMatchObject({ added: 1, updated: 1 });
    expect((await importing('staff', ...list)).json).toMatchObject({ unchanged: 2 });

    const { uid } = await auth().getUserByEmail(email);
    expect(await stored('users', uid)).toMatchObject({
      role: 'coordinator',
      canAssign: true,
      active: true,
      environmentId: TEST_REGION.id,
    });
    expect(await stored('staff', 'wren')).toEqual({
      id: 'wren',
      displayName: 'Wren Adler-Fox',
      updatedAt: expect.any(Number),
    });
    expect(await stored('users', 'wren')).toMatchObject({ active: false, role: 'worker' });
    expect(await resetLinksFor(email)).toHaveLength(1);
  });

  test('staff: whoever registered an address beforehand gains nothing by its import', async () => {
    const email = newEmail();
    await auth().createUser({ email, password: PASSWORD });
    await importing('staff', 'Name,Email', `Ana Ruiz,${email}`);
    await expect(openPhone({ email, environmentId: TEST_REGION.id })).rejects.toThrow('Wrong email or password');
    expect(await resetLinksFor(email)).toHaveLength(1);
  });

  test('staff: someone disabled everywhere else arrives disabled, and the import says so', async () => {
    const email = newEmail();
    const { uid } = await auth().createUser({ email, disabled: true });
    expect((await importing('staff', 'Name,Email', `Ana Ruiz,${email}`)).err).toMatch('stays disabled. Use enable');
    expect(await stored('users', uid)).toMatchObject({ active: false });
  });

  test.each([
    ['at one address', 'Pier Hall,48,3 Pier St', ['Ruiz Centre,52,3 N pier street']],
    ['by a word', 'Pier Hall,48,', ['Pier Hall Shelter,52,']],
    ['in a list with no addresses', 'Pier Hall,48,', ['Ruiz Centre,52,', 'Annex,6,', 'Quay House,5,']],
  ])('a shelter renamed %s does not have its beds offered twice', async (_, old, renamed) => {
    const listing = (...rows) => importing('inventory', 'Name,Beds,Address', ...rows);
    await listing(old, 'Annex,6,');
    expect((await listing(...renamed)).json.problems).toEqual([
      { row: 2, message: expect.stringMatching('leaves out “Pier Hall”') },
    ]);
    expect((await listing(old, ...renamed)).json).toMatchObject({ added: 1, problems: [] });
    expect((await listing('Youth House,6,9 Elm St')).err).toMatch(/not in this file.*Pier Hall/);
  });

  test('each webhook gets a key of its own, and none is the secret', async () => {
    await importing(
      'providers',
      'Name,Contact',
      'Parks,https://a.test/parks',
      'Roads,https://a.test/roads',
      'Fire,duty@a.test',
    );
    const { webhookSecret } = settings;
    const { keys } = (await admin('webhook-keys', '--json')).json;
    expect(keys).toContainEqual({ name: 'Parks', key: signingKeyOf(webhookSecret, 'https://a.test/parks') });
    expect(new Set([webhookSecret, ...keys.map(({ key }) => key)]).size).toBe(3);
  });

  test.each([
    ['provider', 'providers', ['Name,Email', 'Parks,parks@harbour.test']],
    ['template', 'assessmentTemplates', ['Template,Question', 'Parks,Which one?']],
  ])('a removed %s leaves a phone that was away, and can be imported again', async (noun, kind, list) => {
    await importing(`${noun}s`, ...list);
    const phone = await openPhone(TEAM.colleague);
    const { saved } = phone.workspace.store[kind];
    await until(() => saved.size === 1);
    await phone.setSignal('cut');

    expect(await admin(`remove-${noun}`, 'Roads')).toMatchObject({ code: 1, err: expect.stringMatching(/ Parks$/) });
    await admin(`remove-${noun}`, 'parks', '--dry-run');
    expect(await admin(`remove-${noun}`, 'parks')).toMatchObject({ code: 0, out: 'Parks: removed.' });
    await phone.setSignal('good');
    await until(() => saved.size === 0);

    expect((await importing(`${noun}s`, ...list)).json).toMatchObject({ added: 1 });
    await until(() => saved.size === 1);
  });

  test('providers and templates are matched by name', async () => {
    await importing('providers', 'Name,Email', 'Parks,old@harbour.test');
    await importing('providers', 'Name,Email', 'PARKS,new@harbour.test');
    expect(await allStored('providers')).toMatchObject([
      { contactChannel: 'mailto:new@harbour.test', updatedAt: expect.any(Number) },
    ]);

    const list = ['Template,Question,Options', 'Intake,Safe?,Yes|No'];
    await importing('templates', ...list, ',Notes,');
    expect((await importing('templates', ...list)).json).toMatchObject({ updated: 1 });
    expect((await importing('templates', ...list)).json).toMatchObject({ unchanged: 1 });
    expect(await allStored('assessmentTemplates')).toMatchObject([{ title: 'Intake', questions: [{ text: 'Safe?' }] }]);
  });
});
