import { randomUUID } from 'node:crypto';
import { httpsCallable } from 'firebase/functions';
import { createRouter } from '@/adapters/router';
import { login, LOGINS } from '@/dev/logins';
import { storeLogin } from '@/dev/sample/store';
import { spot } from '@/dev/sample/town';
import { traceOf } from '@/domain/launch/crashes';
import { reportCrashes } from '@/functions/src/crashes';
import { createCrashReporter } from '@/services/crashes/reporter';
import { closePhones, openPhone } from '@/tests/support/phone';
import { db, freshRegion, TEAM, TEST_REGION, unlistRegion } from '@/tests/support/region';
import { GROVE } from '@/tests/support/routes';
import { until } from '@/tests/support/until';

jest.mock('firebase-functions/logger', () => ({
  ...jest.requireActual('firebase-functions/logger'),
  write: jest.fn(),
}));

const APP = { version: '1.2.3', platform: 'android' };
const TRIP = { from: spot(0, 0), to: GROVE, mode: 'walk' };
const REPORT = { ...traceOf(null), ...APP, frames: [[1, 77]], source: 'screen', at: 1 };

beforeAll(() => freshRegion());
afterEach(closePhones);
afterAll(unlistRegion);

const outcome = (phone, name, input) =>
  httpsCallable(
    phone.session.backend.functions,
    name,
  )({ ...input, environmentId: TEST_REGION.id }).then(
    () => 'answered',
    (error) => error.details?.reason ?? error.code,
  );

// The server counts crash reports by user, for longer than a test lasts.
async function newcomer() {
  const account = login(randomUUID(), 'New Comer', TEST_REGION.id, 'worker');
  await storeLogin(account);
  return openPhone(account);
}

test.each([
  ['findRoute', TRIP],
  ['reportCrashes', { reports: [REPORT] }],
])('%s answers only an active member of the environment', async (name, input) => {
  expect(await outcome(await openPhone(null), name, input)).toBe('signed-out');
  expect(await outcome(await openPhone(LOGINS.stateCoordinator), name, input)).toBe('not-member');
  const member = await newcomer();
  expect(await outcome(member, name, input)).toBe('answered');
  // Otherwise the app would notice and sign itself out.
  await member.workspace.close();
  await db.doc(`users/${member.workspace.userId}`).update({ active: false });
  expect(await outcome(member, name, input)).toBe('not-member');
});

test('bad input is refused', async () => {
  const phone = await openPhone(TEAM.worker);
  for (const [name, input] of [
    ['findRoute', { ...TRIP, to: { lat: 91, lng: 0 } }],
    ['findRoute', { ...TRIP, mode: 'fly' }],
    ['reportCrashes', { reports: Array(11).fill(REPORT) }],
    ['reportCrashes', { reports: [{ ...REPORT, frames: Array(41).fill([1, 1]) }] }],
    ['reportCrashes', { reports: [{ ...REPORT, type: 'Rosa' }] }],
  ]) {
    expect(await outcome(phone, name, input)).toBe('invalid');
  }
});

test('the router gives streets in town, and outside the street data the bearing, distance and reason', async () => {
  const router = createRouter((await openPhone(TEAM.coordinator)).workspace);
  expect((await router.plan(TRIP)).steps.at(-1).instruction).toBe('Turn right onto Chandler Avenue');
  expect(await router.plan({ ...TRIP, from: spot(6_000, 0), to: spot(7_500, 0) })).toEqual({
    why: 'outside-streets',
    bearing: expect.closeTo(80, 0),
    metres: expect.closeTo(1_500, -1),
  });
});

test('a crash is logged with its fixed fields only', async () => {
  const data = { environmentId: TEST_REGION.id, reports: [{ ...REPORT, message: 'Rosa', note: 'Rosa' }] };
  await reportCrashes.run({ data, auth: { uid: TEAM.worker.id, token: {} } });
  const message = 'App crash: Other\n    at bundle:1:77';
  const facts = { ...APP, source: 'screen', type: 'Other', at: 1, components: '', environmentId: TEST_REGION.id };
  expect(require('firebase-functions/logger').write.mock.calls).toEqual([[{ ...facts, severity: 'ERROR', message }]]);
});

test('a user can send twenty batches of crashes in an hour', async () => {
  const call = () =>
    reportCrashes.run({
      data: { environmentId: TEST_REGION.id, reports: [REPORT] },
      auth: { uid: TEAM.colleague.id, token: {} },
    });
  await Promise.all(Array.from({ length: 20 }, call));
  await expect(call()).rejects.toMatchObject({ details: { reason: 'too-many' } });
});

test('crashes wait offline through a restart, without repeats and ten at most, and are then sent', async () => {
  const phone = await newcomer();
  const waiting = () => phone.device.vault.get('crashes');
  await phone.setSignal('cut');
  const report = createCrashReporter(phone.session, APP);
  for (let count = 0; count < 100; count++) {
    await report(
      'uncaught',
      Object.assign(new Error('Rosa'), { stack: `Error: Rosa\n at a:1:${Math.floor(count / 3)}` }),
    );
  }

  await phone.restart();
  const kept = await waiting();
  expect(kept.map(({ frames }) => frames[0][1])).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
  expect(JSON.stringify(kept)).not.toContain('Rosa');

  const call = jest.spyOn(phone.workspace.server, 'call');
  createCrashReporter(phone.session, APP);
  await phone.setSignal('good');
  await until(async () => (await waiting()).length === 0);
  const sending = call.mock.calls.findLastIndex(([name]) => name === 'reportCrashes');
  expect(await call.mock.results[sending].value).toEqual({ logged: 10 });
});
