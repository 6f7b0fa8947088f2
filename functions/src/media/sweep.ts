import { chunk } from 'es-toolkit';
import { FieldValue, type DocumentReference, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { serverNow } from '@/adapters/server-clock';
import { DAY } from '@/domain/local-time';
import { deleteWithChunks, recordOf } from './store';

const AT_ONCE = 20;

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
  // The record is read in the transaction, so one that arrives at this very moment keeps its bytes.
  await forStale('media', 'unclaimedAt', async (transaction, manifest) => {
    const record = await transaction.get(recordOf(db, manifest.id));
    if (record.get('removed') === false) transaction.update(manifest, { unclaimedAt: FieldValue.delete() });
    else await deleteWithChunks(transaction, manifest);
  });
}
