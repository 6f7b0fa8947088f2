import { countBy, delay, keyBy, range, sortBy } from 'es-toolkit';
import sharp from 'sharp';
import { setServerClock } from '@/dev/adapters/server-clock';
import { threadOf } from '@/domain/chat/thread';
import { isOpenState } from '@/domain/stays';
import { answer, QUERIES } from '@/domain/sync/queries';
import { attemptsOf } from '@/services/placement/attempts';
import { MIRRORED } from '@/services/sync/store';
import { hangUpAbandoned } from '@/tests/support/link';
import { closePhones, openPhone } from '@/tests/support/phone';
import { seeded } from '@/tests/support/random';
import { addCamp, addClient, addIncident } from '@/tests/support/records';
import { allStored, db, freshRegion, TEAM, unlistRegion } from '@/tests/support/region';
import { until } from '@/tests/support/until';
import { CHANNEL, SHELTERS, workOf } from './work';

const OPERATIONS = 400;
const SEEDS = range(Number(process.env.BAD_NETWORK_NIGHTS ?? 1));
const PATIENCE = 240_000;
const { worker, colleague, coordinator } = TEAM;

afterEach(closePhones);
afterAll(unlistRegion);

/** Retries an assertion while triggers and listeners catch up. */
async function eventually(assertion) {
  const holds = () =>
    assertion().then(
      () => true,
      () => delay(1_000),
    );
  await until(holds, PATIENCE / 2).catch(assertion);
}

function fill(region) {
  for (const [id, capacity] of Object.entries(SHELTERS)) region.put('inventory', id, { name: id, capacity });
  for (const { id } of Object.values(TEAM)) addClient(region, `${id}-first`, { by: id });
  addCamp(region, 'ramp');
  addIncident(region, 'flood');
}

async function expectReplicasToAgree(phones) {
  const byId = (records) => sortBy(records, ['id']);
  for (const kind of [...MIRRORED, 'notes', 'encounters', 'photos', 'messages']) {
    const onServer = byId(await allStored(kind === 'messages' ? `channels/${CHANNEL}/messages` : kind));
    for (const { workspace } of phones) expect(byId([...workspace.store[kind].saved.values()])).toEqual(onServer);
  }
  const requests = (reservations) => byId(answer(QUERIES.openRequests(), reservations));
  const open = requests(await allStored('reservations'));
  for (const { workspace } of phones) expect(requests(workspace.store.reservations.all())).toEqual(open);
}

async function expectEachSaveOnce(phones, { saved, edits }) {
  const stuck = phones.flatMap(({ workspace }) => workspace.outbox.all());
  const failed = new Set(
    stuck.map(({ recordId, fields, baseRev, id }) => (baseRev > 0 ? id : (fields.text ?? recordId))),
  );
  for (const {
    workspace: { store },
  } of phones) {
    const shown = countBy(
      [
        ...['clients', 'encampments', 'notes', 'encounters'].flatMap((kind) => store[kind].all().map(({ id }) => id)),
        ...store.encampments.all().flatMap(({ mediaKeys }) => mediaKeys),
        ...threadOf(store.messages.all()).map(({ text }) => text),
      ],
      String,
    );
    expect(saved.filter(({ mark }) => shown[mark] !== 1 && !failed.has(mark))).toEqual([]);
  }
  const activities = keyBy(await allStored('activities'), ({ id }) => id);
  expect(edits.filter(({ id }) => id in activities === failed.has(id))).toEqual([]);
}

test.each(SEEDS)(
  `bad network: ${OPERATIONS} operations on five phones lose, double and overbook nothing (seed %i)`,
  async (seed) => {
    await freshRegion(fill);
    // The coming evening in the region: no stay lapses during the run.
    setServerClock(new Date(new Date().setUTCHours(27, 0)));
    const chance = seeded(seed);
    const jpeg = await sharp({
      create: { width: 320, height: 240, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 60 } },
    })
      .jpeg()
      .toBuffer();
    const { log, doSomething } = workOf(chance, new Uint8Array(jpeg));
    const phones = await Promise.all(
      [worker, worker, colleague, coordinator, coordinator].map((login) => openPhone(login)),
    );
    for (const phone of phones) await phone.synced().then(() => phone.workspace.replica.save());

    const fullest = { small: 0, large: 0 };
    const stopCounting = db
      .collection('reservations')
      .where('state', '==', 'confirmed')
      .onSnapshot(({ docs }) => {
        for (const [id, stays] of Object.entries(countBy(docs, (stay) => stay.get('inventoryId'))))
          fullest[id] = Math.max(fullest[id], stays);
      });

    const mishaps = [];
    for (const index of range(OPERATIONS)) {
      const phone = chance.pick(phones);
      await doSomething(phone.workspace, `op${index}`);
      await delay(chance.below(80));
      if (index % 20 === 0) await hangUpAbandoned();
      if (chance.next() > 0.15) continue;
      mishaps.push(chance.pick(['cut', 'stalled', 'deaf', 'deaf', 'restart', 'good', 'good', 'good', 'good', 'good']));
      await (mishaps.at(-1) === 'restart' ? phone.restart() : phone.setSignal(mishaps.at(-1)));
    }

    for (const phone of phones) await phone.setSignal('good');
    for (const phone of phones) {
      const attempts = attemptsOf(phone.workspace).all;
      await phone.sent(PATIENCE);
      for (const kind of ['notes', 'encounters', 'photos']) phone.workspace.watch({ kind, where: {} });
      phone.workspace.watch(QUERIES.messagesIn(CHANNEL), OPERATIONS);
      await until(() => attempts.getState().every(({ outcome }) => outcome), PATIENCE);
    }
    await eventually(() => expectEachSaveOnce(phones, log));
    await eventually(() => expectReplicasToAgree(phones));
    stopCounting();

    const reservations = await allStored('reservations');
    const placed = reservations.flatMap(({ state, clientId }) => (isOpenState(state) ? clientId : []));
    expect(new Set(placed).size).toBe(placed.length);
    expect(reservations.map(({ id }) => id)).toEqual(
      expect.arrayContaining(log.actions.flatMap(({ result }) => result?.reservationId ?? [])),
    );
    expect(log.actions.filter(({ outcome }) => outcome === 'fault')).toEqual([]);
    for (const { id, capacity, endsOn } of await allStored('inventory')) {
      expect(fullest[id]).toBeLessThanOrEqual(capacity);
      expect(endsOn).toEqual(countBy(answer(QUERIES.rosterOf(id), reservations), ({ endDate }) => endDate));
    }

    const totals = {
      saved: { ...countBy(log.saved, ({ kind }) => kind), edits: log.edits.length },
      shownAsUnsent: countBy(
        phones.flatMap(({ workspace }) => workspace.outbox.all()),
        ({ kind, state }) => `${kind} ${state}`,
      ),
      placements: countBy(log.actions, ({ outcome }) => outcome),
      mishaps: countBy(mishaps, String),
      fullest,
    };
    process.stderr.write(`${JSON.stringify(totals)}\n`);
  },
  2 * PATIENCE,
);
