import { delay } from 'es-toolkit';
import { GrpcStatus, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import { serverNow } from '@/adapters/server-clock';
import { Ledger, Unread, type Search } from '@/domain/placement/ledger';
import type { Kind } from '@/domain/records';
import { readRecord } from '@/domain/sync/wire';
import { databaseOf, stamped } from '@/functions/src/platform/databases';

const LOST_RACE: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
  GrpcStatus.NOT_FOUND,
];
const MAX_RACES = 30;

type Snapshots = Map<string, DocumentSnapshot>;

async function read(db: Firestore, paths: Set<string>, searches: Set<Search>) {
  const documents = paths.size > 0 ? await db.getAll(...[...paths].map((path) => db.doc(path))) : [];
  const snapshots: Snapshots = new Map(documents.map((snapshot) => [snapshot.ref.path, snapshot]));
  // Searches come second: a stay that changes meanwhile also changes its item, and so fails the commit.
  const results = [...searches].map(async (search) => {
    const [which, inventoryId] = search.split('/');
    const atItem = db.collection('reservations').where('inventoryId', '==', inventoryId);
    const { docs } = await (which === 'any' ? atItem.limit(1) : atItem.where('state', '==', which)).get();
    for (const snapshot of docs) snapshots.set(snapshot.ref.path, snapshot);
    return [search, docs.map(({ id }) => id)] as const;
  });
  return { found: new Map(await Promise.all(results)), snapshots };
}

const contentOf = (snapshot: DocumentSnapshot) =>
  snapshot.exists ? readRecord(snapshot.ref.parent.id as Kind, snapshot) : null;

async function write(db: Firestore, { writes }: Ledger, snapshots: Snapshots) {
  if (writes.size === 0) return;
  const batch = db.batch();
  for (const [path, content] of writes) {
    const lastUpdateTime = snapshots.get(path)?.updateTime;
    if (content && lastUpdateTime) batch.update(db.doc(path), stamped(content), { lastUpdateTime });
    else if (content) batch.create(db.doc(path), stamped(content));
    else if (lastUpdateTime) batch.delete(db.doc(path), { lastUpdateTime });
  }
  await batch.commit();
}

/**
 * The one path by which reservations and inventory change: read, decide, and write on condition that nothing
 * written has moved since. It takes no locks, so a crowd after the last bed does not time out.
 * `decision` runs again whenever it needs more documents or loses a race.
 */
export async function commit<T>(
  environment: Ledger['environment'],
  decision: (ledger: Ledger) => T | Promise<T>,
  firstPaths: string[] = [],
): Promise<T> {
  const db = databaseOf(environment.id);
  const paths = new Set(firstPaths);
  const searches = new Set<Search>();
  for (let races = 0; ;) {
    const { snapshots, found } = await read(db, paths, searches);
    const documents = new Map([...snapshots].map(([path, snapshot]) => [path, contentOf(snapshot)]));
    const ledger = new Ledger(environment, serverNow(), documents, found);
    try {
      const result = await decision(ledger);
      await write(db, ledger, snapshots);
      return result;
    } catch (error) {
      if (error instanceof Unread) {
        for (const path of error.paths) paths.add(path);
        for (const search of error.searches) searches.add(search);
      } else if (LOST_RACE.includes((error as { code?: unknown }).code) && ++races < MAX_RACES) {
        await delay(Math.random() * Math.min(500, 10 * 2 ** races));
      } else {
        throw error;
      }
    }
  }
}
