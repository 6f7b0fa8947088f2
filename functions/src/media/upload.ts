import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { allowance } from '@/domain/allowance';
import { HOUR } from '@/domain/local-time';
import { CHUNK_BYTES, requirePhotoSize } from '@/domain/media/photos';
import { Refusal } from '@/domain/refusal';
import { stamped } from '@/functions/src/platform/databases';
import { renditionsOf, requirePhotoFormat } from './renditions';
import { chunksOf, manifestOf, partialOf, recordOf, writeMedia } from './store';

const FEWEST_BYTES = 8 * 1024;
/** For each user, on each instance. */
const mayBegin = allowance(2_000, HOUR);
const LOST_A_RACE: unknown[] = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

export interface Part {
  key: string;
  ownerId: string;
  bytes: Buffer;
  /** Where these bytes begin in the file. */
  offset: number;
  /** Of the whole file. */
  length: number;
}

/** Joins the last part to those before it. Null if they have gone meanwhile. */
async function finish(db: Firestore, { key, ownerId, bytes, offset, length }: Part, hasParts: boolean) {
  const partial = partialOf(db, key);
  const parts = hasParts ? (await chunksOf(partial).orderBy('offset').get()).docs : [];
  const start = Buffer.concat(parts.map((part) => part.get('bytes') as Buffer)).subarray(0, offset);
  if (start.length < offset) return null;
  const dropParts = () =>
    hasParts && parts.reduce((batch, { ref }) => batch.delete(ref), db.batch().delete(partial)).commit();
  const renditions = await renditionsOf(Buffer.concat([start, bytes])).catch(async (error: unknown) => {
    if (error instanceof Refusal) await dropParts();
    throw error;
  });
  await writeMedia(db, key, ownerId, renditions);
  await dropParts();
  return length;
}

async function accept(db: Firestore, part: Part) {
  const { key, ownerId, bytes, offset, length } = part;
  const ref = partialOf(db, key);
  const claims = await db.getAll(ref, manifestOf(db, key), recordOf(db, key), {
    fieldMask: ['ownerId', 'received', 'length'],
  });
  const [partial, ...finished] = claims;
  if (claims.some((claim) => claim.exists && claim.get('ownerId') !== ownerId))
    throw new Refusal('not-allowed', 'This photo belongs to a colleague.');
  // A record without bytes is a removed photo, which a late repeat must not bring back.
  if (finished.some(({ exists }) => exists)) return length;

  const { received, length: announced } = (partial?.data() ?? { received: 0, length }) as {
    received: number;
    length: number;
  };
  if (announced !== length) throw new Refusal('invalid', 'This is not the file that the upload began with.');
  const end = offset + bytes.length;
  if (offset > received || end <= received) return received;
  if (end === length) return finish(db, part, received > 0);

  const batch = db.batch();
  const progress = stamped({ ownerId, length, received: end });
  if (partial?.updateTime) batch.update(ref, progress, { lastUpdateTime: partial.updateTime });
  else batch.create(ref, progress);
  await batch
    .set(chunksOf(ref).doc(String(received)), { offset: received, bytes: bytes.subarray(received - offset) })
    .commit();
  return end;
}

/** Takes a part of a file, in any order and however often. Answers how many bytes are held, which is where to go on. */
export async function receivePart(db: Firestore, part: Part): Promise<number> {
  const { bytes, offset, length } = part;
  const end = offset + bytes.length;
  requirePhotoSize(Math.max(length, end));
  if (offset === 0) requirePhotoFormat(bytes);
  if (offset === 0 && !mayBegin(part.ownerId, performance.now()))
    throw new Refusal('too-many', 'Too many photos in one hour. Retry later.');
  if (end > length) throw new Refusal('invalid', 'This part runs past the end of the file.');
  if (end < length && (bytes.length < FEWEST_BYTES || bytes.length > CHUNK_BYTES))
    throw new Refusal(
      'invalid',
      `Every part but the last must be ${FEWEST_BYTES / 1024} to ${CHUNK_BYTES / 1024} KiB.`,
    );

  // A stalled try can arrive beside its repeat. The loser looks again at what the winner left.
  for (let tries = 0; tries < 5; tries++) {
    const received = await accept(db, part).catch((error: { code?: unknown }) => {
      if (LOST_A_RACE.includes(error.code)) return null;
      throw error;
    });
    if (received !== null) return received;
  }
  throw new Error('An upload kept changing while a part was being added');
}
