import { hazardChanges } from '@/domain/hazards/form';
import { photoChanges } from '@/domain/media/staged-photos';
import { creation, edit } from '@/domain/sync/changes';
import { QUERIES } from '@/domain/sync/queries';
import { readMedia } from '@/functions/src/media/store';
import { keepPhotosTidy } from '@/services/media/housekeeping';
import { uploadOf } from '@/services/media/photo-courier';
import { picturesOf } from '@/services/media/pictures';
import { removePhoto } from '@/services/media/removal';
import { stagePhoto, unstage } from '@/services/media/staging';
import { giveUp } from '@/services/sync/give-up';
import { closePhones, openPhone } from '@/tests/support/phone';
import { grainyPhoto, markedPhoto } from '@/tests/support/photos';
import { addCamp, addClient, HERE } from '@/tests/support/records';
import { allStored, db, freshRegion, stored, TEAM, triggersDone, unlistRegion } from '@/tests/support/region';
import { until } from '@/tests/support/until';

let phone;
const filesOf = (key, { device } = phone) => device.keys().filter((path) => path.includes(key));

async function addPhoto(key, { parent = ['encampments', 'bridge'], jpeg = markedPhoto() } = {}) {
  const staged = await stagePhoto(phone.workspace, await jpeg, { key });
  await phone.workspace.outbox.save(...photoChanges([staged], ...parent));
}

async function reportHazard(encampmentId) {
  const photos = [await stagePhoto(phone.workspace, await markedPhoto(), { key: `at-${encampmentId}` })];
  const report = { type: 'Waste', description: '', providerIds: ['unlisted'], position: HERE, photos };
  await phone.workspace.outbox.save(
    ...hazardChanges(`from-${encampmentId}`, report, { encampmentId, incidentId: null }),
  );
}

beforeEach(async () => {
  await freshRegion((region) => [addCamp(region, 'bridge', { by: 'kofi' }), addClient(region, 'rosa')]);
  phone = await openPhone(TEAM.worker);
  await phone.synced();
});
afterEach(closePhones);
afterAll(unlistRegion);

test('a photo on a queued camp shows through a restart, arrives with its caption, and still opens offline', async () => {
  await phone.setSignal('cut');
  await phone.workspace.outbox.save(creation('encampments', 'yard', { ...HERE, name: 'Yard', description: '' }));
  await addPhoto('tents', { parent: ['encampments', 'yard'] });
  await phone.restart();
  const { outbox, store } = phone.workspace;
  expect(store.encampments.get('yard').mediaKeys).toEqual(['tents']);
  await outbox.save(edit('photos', store.photos.get('tents'), { caption: 'By the fence' }));

  await phone.setSignal('good');
  await phone.sent();
  await until(async () => (await stored('encampments', 'yard')).mediaKeys.includes('tents'));
  expect(await stored('photos', 'tents')).toMatchObject({ caption: 'By the fence', createdBy: 'wren' });
  expect(filesOf('tents')).toEqual([expect.stringMatching(/^cache/)]);

  await phone.setSignal('cut');
  await phone.restart();
  expect(await picturesOf(phone.workspace).load('tents', 'preview')).toMatch(/^data:image\/jpeg/);
});

test('an upload cut midway goes on from there after a restart', async () => {
  const cut = new Promise((done) =>
    uploadOf(phone.workspace).subscribe(({ share }) => share > 0 && done(phone.kill())),
  );
  await addPhoto('tents', { jpeg: grainyPhoto(2048, 1536) });
  await cut;
  expect((await db.doc('uploads/tents').get()).get('received')).toBeGreaterThan(0);
  expect(await allStored('photos')).toEqual([]);

  await phone.launch();
  await phone.sent();
  expect(await allStored('photos')).toMatchObject([{ id: 'tents' }]);
  expect(await allStored('uploads')).toEqual([]);
});

test('a photo whose file is gone fails alone: the notes around it arrive', async () => {
  const note = (id) => phone.workspace.outbox.save(creation('notes', id, { clientId: 'rosa', body: id }));
  await phone.setSignal('cut');
  await note('first');
  await addPhoto('tents');
  await note('second');
  await unstage(phone.workspace, 'tents');
  await phone.setSignal('good');
  await phone.sent();
  expect(await allStored('notes')).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  expect(phone.workspace.outbox.all()).toMatchObject([
    { state: 'failed', reason: 'This photo is no longer on the phone.' },
  ]);

  await removePhoto(phone.workspace, 'tents');
  expect(phone.workspace.outbox.all()).toEqual([]);
});

test('a photo removed just as its last byte arrives does not appear for the team', async () => {
  const removed = new Promise((done) =>
    uploadOf(phone.workspace).subscribe(({ share }) => share === 1 && done(removePhoto(phone.workspace, 'tents'))),
  );
  await addPhoto('tents');
  await removed;
  await phone.sent();
  await until(async () => !(await readMedia(db, 'tents')));
  expect(await stored('photos', 'tents')).toMatchObject({ removed: true });
  expect(filesOf('tents')).toEqual([]);
});

test('a coordinator’s removal takes the bytes from server and phones, and the author’s own removal then agrees', async () => {
  await addPhoto('tents');
  await phone.sent();
  await phone.setSignal('cut');
  await removePhoto(phone.workspace, 'tents');

  const coordinator = await openPhone(TEAM.coordinator);
  coordinator.workspace.watch(QUERIES.photosOf('bridge'));
  await until(() => coordinator.workspace.store.photos.get('tents'));
  await picturesOf(coordinator.workspace).load('tents', 'thumbnail');
  await until(() => filesOf('tents', coordinator).length === 1);
  await removePhoto(coordinator.workspace, 'tents');
  expect((await db.collectionGroup('chunks').get()).size).toBe(0);
  expect(await allStored('activities')).toContainEqual(
    expect.objectContaining({ userId: 'cleo', verb: 'removed photo', subjectId: 'bridge' }),
  );

  await phone.setSignal('good');
  await phone.sent();
  await Promise.all([triggersDone(), until(() => filesOf('tents', coordinator).length === 0)]);
  expect((await stored('encampments', 'bridge')).mediaKeys).toEqual([]);
  expect([phone.workspace.outbox.all(), filesOf('tents')]).toEqual([[], []]);
});

test('discarding a hazard report withdraws the photo that went ahead of it, and sending one keeps it', async () => {
  // The server refuses the report from a camp that it does not know, so that one stays queued.
  for (const encampmentId of ['unknown', 'bridge']) await reportHazard(encampmentId);
  await phone.sent();
  await phone.setSignal('cut');
  await phone.workspace.replica.save();
  await phone.restart();
  const { outbox } = phone.workspace;
  await giveUp(outbox, outbox.all()[0]);

  await phone.setSignal('good');
  await phone.sent();
  await until(async () => !(await readMedia(db, 'at-unknown')));
  expect(await allStored('photos')).toMatchObject([
    { id: 'at-bridge', removed: false },
    { id: 'at-unknown', removed: true },
  ]);
  expect(filesOf('at-unknown')).toEqual([]);
});

test.each(['is still queued', 'has gone ahead'])(
  'a queued report does not name a removed photo that %s',
  async (when) => {
    const { outbox } = phone.workspace;
    const goesAhead = when === 'has gone ahead';
    // Until the server knows the camp, it refuses the report.
    if (!goesAhead) await phone.setSignal('cut');
    await reportHazard('yard');
    if (goesAhead) await phone.sent().then(() => phone.setSignal('cut'));
    await outbox.save(creation('encampments', 'yard', { ...HERE, name: 'Yard', description: '' }));
    await removePhoto(phone.workspace, 'at-yard');

    await phone.setSignal('good');
    await phone.sent();
    expect(outbox.all()).toEqual([]);
    expect(await allStored('hazardReports')).toMatchObject([{ id: 'from-yard', photoKey: null }]);
    expect(await allStored('photos')).toMatchObject(goesAhead ? [{ removed: true }] : []);
  },
);

test('erasing a client takes their portrait off the phone', async () => {
  await addPhoto('portrait', { parent: ['clients', 'rosa'] });
  await phone.sent();
  expect(filesOf('portrait')).not.toEqual([]);
  phone.workspace.replica.receive('clients', [{ id: 'rosa', deleted: true, updatedAt: Date.now() }]);
  await until(() => filesOf('portrait').length === 0);
});

test('a launch deletes staged photos that no draft or entry uses', async () => {
  await phone.setSignal('cut');
  await addPhoto('queued');
  for (const key of ['drafted', 'abandoned']) await stagePhoto(phone.workspace, await markedPhoto(), { key });
  phone.workspace.drafts.set('client', { photos: [{ key: 'drafted' }] });
  await phone.restart();
  await keepPhotosTidy(phone.workspace);
  expect(['queued', 'drafted', 'abandoned'].map((key) => filesOf(key).length)).toEqual([1, 1, 0]);
});
