import { login, LOGINS } from '@/dev/logins';
import { storeLogin } from '@/dev/sample/store';
import { DAY } from '@/domain/local-time';
import { renditionsOf } from '@/functions/src/media/renditions';
import { readMedia, writeMedia } from '@/functions/src/media/store';
import { httpAs } from '@/tests/support/media-function';
import { grainyPhoto, markedPhoto } from '@/tests/support/photos';
import { addCamp, HERE } from '@/tests/support/records';
import { db, freshRegion, TEAM, TEST_REGION, unlistRegion } from '@/tests/support/region';

const SHUT_OUT = {
  inactive: { ...login('ina', 'Ina', TEST_REGION.id, 'coordinator'), active: false },
  signedOutByOperator: { ...login('lou', 'Lou', TEST_REGION.id, 'coordinator'), signedOutAt: Date.now() + DAY },
};
const { worker: owner, colleague, coordinator } = TEAM;
const ACCOUNTS = {
  signedOut: null,
  otherEnvironment: LOGINS.stateCoordinator,
  ...SHUT_OUT,
  colleague,
  owner,
  coordinator,
};
const NON_MEMBERS = {
  signedOut: 'signed-out',
  otherEnvironment: 'not-member',
  inactive: 'not-member',
  signedOutByOperator: 'not-member',
};
const MEMBERS = { colleague: 'done', owner: 'done', coordinator: 'done' };
const callers = {};
let file, renditions;

async function answersTo(request) {
  const answers = {};
  for (const name in callers) answers[name] = (await request(callers[name], name)).reason ?? 'done';
  return answers;
}

// `owner` has one photo for each caller to try.
beforeAll(async () => {
  file = await markedPhoto();
  renditions = await renditionsOf(file);
  await freshRegion((region) => {
    addCamp(region, 'bridge');
    const photo = { parentKind: 'encampments', parentId: 'bridge', caption: '', removed: false };
    for (const key of ['kept', ...Object.keys(ACCOUNTS)]) region.create('photos', key, photo, owner.id, Date.now());
    const hazard = {
      ...HERE,
      encampmentId: 'bridge',
      incidentId: null,
      type: 'Waste',
      description: '',
      photoKey: null,
    };
    region.create('hazardReports', 'waste', { ...hazard, providerIds: ['gone'] }, owner.id, Date.now());
  });
  await Promise.all(Object.values(SHUT_OUT).map(storeLogin));
  for (const key of ['kept', ...Object.keys(ACCOUNTS)]) await writeMedia(db, key, owner.id, renditions);
  for (const name in ACCOUNTS) callers[name] = await httpAs(ACCOUNTS[name]);
});
afterAll(unlistRegion);

test.each(['thumbnail', 'preview', 'whole'])('only members can read a photo’s %s', async (size) => {
  expect(await answersTo((caller) => caller.get('kept', size))).toEqual({ ...NON_MEMBERS, ...MEMBERS });
});

test('only members can upload', async () => {
  expect(await answersTo((caller, name) => caller.put(`new-${name}`, file))).toEqual({ ...NON_MEMBERS, ...MEMBERS });
});

test('nobody can write to another’s key, whether it is finished or half sent', async () => {
  const other = await grainyPhoto(300, 300);
  const ownerAlone = { ...NON_MEMBERS, colleague: 'not-allowed', owner: 'done', coordinator: 'not-allowed' };
  expect(await answersTo((caller) => caller.put('kept', other))).toEqual(ownerAlone);
  expect(renditions.whole.equals(await readMedia(db, 'kept'))).toBe(true);

  await callers.owner.put('half', other, 0, 10_000);
  expect(await answersTo((caller) => caller.put('half', other, 10_000, 20_000))).toEqual(ownerAlone);
});

test('only its author or a coordinator can remove a photo', async () => {
  const answers = await answersTo((caller, name) => caller.remove(name));
  expect(answers).toEqual({ ...NON_MEMBERS, ...MEMBERS, colleague: 'not-allowed' });
  for (const name in answers)
    expect([name, await readMedia(db, name).then(Boolean)]).toEqual([name, answers[name] !== 'done']);
});

test('only its author or a coordinator can send a hazard again', async () => {
  const answers = await answersTo((caller) => caller.call('retryHazard', { reportId: 'waste' }));
  expect(answers).toEqual({ ...NON_MEMBERS, ...MEMBERS, colleague: 'not-allowed' });
});
