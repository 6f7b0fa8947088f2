import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { mapValues, omit, sortBy } from 'es-toolkit';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { refuse, tally } from '@/admin/cli/output';
import { inSteps } from '@/admin/cli/progress';
import { readEnvironment, type TargetOptions } from '@/admin/cli/target';
import type { Fields } from '@/domain/records';
import { clientName } from '@/domain/records/people';
import { fromWire, toWire } from '@/domain/sync/wire';
import { readMedia } from '@/functions/src/media/store';
import { byKind, countsOf, holdingsOf, readClient } from './holdings';

// These point at other clients.
const NOT_THEIRS = ['clientIds', 'linkTimes', 'partyIds'];

const shown = (docs: QueryDocumentSnapshot[]) =>
  sortBy(
    docs.map((doc): Fields => ({ id: doc.id, ...omit(fromWire(doc.data()), NOT_THEIRS) })),
    [({ createdAt, sentAt, at }) => createdAt ?? sentAt ?? at],
  ).map(toWire);

/** Names for the staff and shelters that the records give by id. */
async function namesIn(db: Firestore, records: Fields[], kind: string, field: string) {
  const mentioned = new Set(records.flatMap(Object.values));
  const { docs } = await db.collection(kind).select(field).get();
  return Object.fromEntries(docs.filter(({ id }) => mentioned.has(id)).map((doc) => [doc.id, String(doc.get(field))]));
}

export async function exportClient(id: string, { out, ...options }: TargetOptions & { out: string }) {
  if (existsSync(out)) refuse(`${out} exists already. Name a new folder.`);
  const target = await readEnvironment(options);
  const { db, environment } = target;
  const client = await readClient(target, id);
  if (client.deleted) refuse('That client has been erased.');
  const holdings = await holdingsOf(db, id);

  if (!options.dryRun) {
    const records = mapValues(byKind(holdings), shown);
    const all = [{ ...client }, ...Object.values(records).flat()];
    const [staff, shelters] = await Promise.all([
      namesIn(db, all, 'staff', 'displayName'),
      namesIn(db, all, 'inventory', 'name'),
    ]);
    const save = (name: string, content: string | Buffer) => writeFile(path.join(out, name), content, { mode: 0o600 });
    await mkdir(out, { recursive: true, mode: 0o700 });
    await inSteps('Saving photos', holdings.branches.photos, async (photo) => {
      const jpeg = await readMedia(db, photo.id);
      if (jpeg) await save(`${encodeURIComponent(photo.id)}.jpg`, jpeg);
    });
    const content = {
      environment: environment.name,
      exportedAt: new Date(),
      client: toWire(client),
      ...records,
      staff,
      shelters,
    };
    await save('client.json', JSON.stringify(content, null, 2));
  }
  const counts = countsOf(holdings);
  return { data: { id, folder: out, counts }, text: tally(`${clientName(client)}, to ${out}`, counts) };
}
