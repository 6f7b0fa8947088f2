import { range } from 'es-toolkit';
import { FieldValue, type DocumentReference, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { CHUNK_BYTES, type PhotoSize } from '@/domain/media/photos';
import type { Renditions } from './renditions';

/** `media/{key}` is the manifest, with the thumbnail. Its `chunks` hold the preview and, numbered, the whole photo. */
export const manifestOf = (db: Firestore, key: string) => db.collection('media').doc(key);

/** `uploads/{key}` and its `chunks` hold the parts of a file that is still arriving. */
export const partialOf = (db: Firestore, key: string) => db.collection('uploads').doc(key);

export const recordOf = (db: Firestore, key: string) => db.collection('photos').doc(key);

export const chunksOf = (parent: DocumentReference) => parent.collection('chunks');

/** One commit, so a manifest never lacks its chunks. It fails if the key is taken. */
export function writeMedia(db: Firestore, key: string, ownerId: string, { thumbnail, preview, whole }: Renditions) {
  const manifest = manifestOf(db, key);
  const starts = range(0, whole.length, CHUNK_BYTES);
  const batch = db.batch().set(chunksOf(manifest).doc('preview'), { bytes: preview });
  for (const [index, start] of starts.entries())
    batch.set(chunksOf(manifest).doc(String(index)), { bytes: whole.subarray(start, start + CHUNK_BYTES) });
  // The sweep clears `unclaimedAt` once it has seen the photo's record.
  const unclaimedAt = FieldValue.serverTimestamp();
  return batch
    .create(manifest, { ownerId, size: whole.length, chunks: starts.length, thumbnail, unclaimedAt })
    .commit();
}

/** A stored JPEG, or null if there is none. */
export async function readMedia(db: Firestore, key: string, size: PhotoSize = 'whole'): Promise<Buffer | null> {
  const manifest = manifestOf(db, key);
  const field = async <T>(from: DocumentReference, name: string) => ((await from.get()).get(name) ?? null) as T | null;
  if (size === 'thumbnail') return field(manifest, 'thumbnail');
  if (size === 'preview') return field(chunksOf(manifest).doc('preview'), 'bytes');
  const count = await field<number>(manifest, 'chunks');
  if (!count) return null;
  const chunks = await db.getAll(...range(count).map((index) => chunksOf(manifest).doc(String(index))));
  return chunks.every(({ exists }) => exists)
    ? Buffer.concat(chunks.map((chunk) => chunk.get('bytes') as Buffer))
    : null;
}

/** Deletes manifests or partial uploads together with their chunks, so that no bytes are left where nothing finds them. */
export async function deleteWithChunks(transaction: Transaction, ...parents: DocumentReference[]) {
  const found = await Promise.all(parents.map((parent) => transaction.get(chunksOf(parent).select())));
  for (const { ref } of found.flatMap(({ docs }) => docs)) transaction.delete(ref);
  for (const parent of parents) transaction.delete(parent);
}

/** Deletes every byte held under a key. Harmless to repeat. */
export const removeMedia = (db: Firestore, key: string) =>
  db.runTransaction((transaction) => deleteWithChunks(transaction, manifestOf(db, key), partialOf(db, key)));
