import { chunk } from 'es-toolkit';
import { FieldValue, type DocumentReference, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { serverNow } from '@/adapters/server-clock';
import { DAY } from '@/domain/local-time';
import { id } from '@/domain/records/fields';
import { readRecord } from '@/domain/sync/wire';
import { stamped } from '@/functions/src/platform/databases';
import { deleteWithChunks, recordOf } from './store';

const AT_ONCE = 20;
/** A hazard's photo arrives first, and the phone may lose its signal before the report follows. */
const WAIT_FOR_REPORT = 30 * DAY;

/** Records are read in the transaction, so one that arrives at this very moment keeps its bytes. */
async function claimOrClear(transaction: Transaction, manifest: DocumentReference) {
  const db = manifest.firestore;
  const record = await transaction.get(recordOf(db, manifest.id));
  if (record.get('removed') !== false) return deleteWithChunks(transaction, manifest);

  const { parentKind, parentId, updatedAt } = readRecord('photos', record);
  // The rules have checked every other parent. One that is no id at all must not stop the sweep.
  const hasParent =
    parentKind !== 'hazardReports' ||
    (id.safeParse(parentId).success && (await transaction.get(db.collection(parentKind).doc(parentId))).exists);
  if (hasParent) return transaction.update(manifest, { unclaimedAt: FieldValue.delete() });
  if (+serverNow() - updatedAt < WAIT_FOR_REPORT) return;
  await deleteWithChunks(transaction, manifest);
  transaction.update(record.ref, stamped({ removed: true }));
}

/** Clears uploads that stopped a day ago, midway or before their record. A phone that comes back later starts again. */
export async function sweepMedia(db: Firestore) {
  const cutoff = new Date(+serverNow() - DAY);

  async function forStale(
    kind: string,
    field: string,
    work: (t: Transaction, ref: DocumentReference) => Promise<unknown>,
  ) {
    const { docs } = await db.collection(kind).where(field, '<', cutoff).select().get();
    for (const some of chunk(docs, AT_ONCE))
      await Promise.all(some.map(({ ref }) => db.runTransaction((transaction) => work(transaction, ref))));
  }

  await forStale('uploads', 'updatedAt', deleteWithChunks);
  await forStale('media', 'unclaimedAt', claimOrClear);
}
