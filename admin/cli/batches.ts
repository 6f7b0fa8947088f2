import { chunk } from 'es-toolkit';
import type { DocumentReference, Firestore, Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { Kind, Records } from '@/domain/records';
import { readRecord } from '@/domain/sync/wire';
import { inSteps } from './progress';

const BATCH_SIZE = 500;

/** For more writes than one commit should hold. Use it only for work that a second run can finish. */
export const inBatches = (
  doing: string,
  db: Firestore,
  documents: { ref: DocumentReference }[],
  write: (batch: WriteBatch, ref: DocumentReference) => WriteBatch,
) =>
  inSteps(doing, chunk(documents, BATCH_SIZE), (some) =>
    some.reduce((batch, { ref }) => write(batch, ref), db.batch()).commit(),
  );

/** Streams a query, so that only the plain records stay in memory and not the SDK's far larger snapshots. */
export async function readAll<K extends Kind>(kind: K, query: Query, keep = (_: Records[K]) => true) {
  const records: Records[K][] = [];
  for await (const doc of query.stream() as AsyncIterable<unknown>) {
    const record = readRecord(kind, doc as QueryDocumentSnapshot);
    if (keep(record)) records.push(record);
  }
  return records;
}
