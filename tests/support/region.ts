import { retry } from 'es-toolkit';
import { setServerClock } from '@/dev/adapters/server-clock';
import { aimAtEmulators, LOOPBACK, PORTS } from '@/dev/local';
import { login } from '@/dev/logins';
import { PROJECT_ID } from '@/dev/project';
import { TEST_REGION } from '@/dev/sample/environments';
import type { MemoryRegion } from '@/dev/sample/memory-region';
import { bareRegion } from '@/dev/sample/river-county';
import { storeDocuments, storeEnvironment, storeLogin } from '@/dev/sample/store';
import { readRecord } from '@/domain/sync/wire';
import { databaseOf, environmentList } from '@/functions/src/platform/databases';
import { until } from './until';

aimAtEmulators();

export { TEST_REGION };

export const TEAM = {
  worker: login('wren', 'Wren Adler', TEST_REGION.id, 'worker'),
  colleague: login('kofi', 'Kofi Mensah', TEST_REGION.id, 'worker'),
  coordinator: login('cleo', 'Cleo Marsh', TEST_REGION.id, 'coordinator'),
};

/** The test region through the Admin SDK. */
export const db = databaseOf(TEST_REGION.id);

export const stored = async (kind, id) => readRecord(kind, await db.doc(`${kind}/${id}`).get());
export const allStored = async (path) =>
  (await db.collection(path).get()).docs.map((doc) => readRecord(path.split('/').at(-1), doc));

export async function emptyDatabase(id: string, tries = 100) {
  const url = `http://${LOOPBACK}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/${id}/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  // The emulator fails while a trigger holds a lock, and once for each listener whose phone has gone.
  if (!response.ok && tries > 1) return emptyDatabase(id, tries - 1);
  if (!response.ok) throw new Error(await response.text());
}

/** Resolves once the triggers of every write so far have run. A call would overtake them: they queue in Firestore. */
export async function triggersDone() {
  // The emulator fails a write that it tries to report to a listener that has only just gone.
  const rollCall = await retry(() => db.collection('rollCalls').add({}), 10);
  await until(async () => !(await rollCall.get()).exists, 120_000);
}

/** Empties the test region and gives it TEAM, the starter lists and whatever `fill` adds. Sample data is left alone. */
export async function freshRegion(fill: (region: MemoryRegion) => unknown = () => {}, environment = {}) {
  // Tests reuse ids, so the last one's triggers would act on this one's records.
  await triggersDone();
  setServerClock(null);
  const region = bareRegion({ ...TEST_REGION, ...environment });
  await Promise.all([fill(region), emptyDatabase(TEST_REGION.id)]);
  await Promise.all([
    storeEnvironment(region.environment),
    ...Object.values(TEAM).map(storeLogin),
    storeDocuments(TEST_REGION.id, region.documents),
  ]);
  await triggersDone();
  return region;
}

/** Leaves a running `npm start` as it was found. */
export async function unlistRegion() {
  setServerClock(null);
  const listed = await environmentList().listDocuments();
  await Promise.all(listed.filter(({ id }) => /^(test|bench)-/.test(id)).map((entry) => entry.delete()));
}
