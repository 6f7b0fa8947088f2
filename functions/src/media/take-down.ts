import type { Firestore } from 'firebase-admin/firestore';
import { serverNow } from '@/adapters/server-clock';
import { mayRemovePhoto } from '@/domain/media/photos';
import type { User } from '@/domain/records/organisation';
import { Refusal } from '@/domain/refusal';
import { activityOf, edit } from '@/domain/sync/changes';
import { readRecord } from '@/domain/sync/wire';
import { stamped } from '@/functions/src/platform/databases';
import { deleteWithChunks, manifestOf, partialOf, recordOf } from './store';

/** Marks a photo removed and deletes its bytes, for its owner or a coordinator. Harmless to repeat. */
export const takeDown = (db: Firestore, key: string, user: User) =>
  db.runTransaction(async (transaction) => {
    const holders = [manifestOf(db, key), partialOf(db, key)];
    const claims = await transaction.getAll(recordOf(db, key), ...holders);
    const claim = claims.find(({ exists }) => exists);
    if (!claim || claim.get('deleted')) return;
    if (!mayRemovePhoto(user, claim.get('ownerId') as string))
      throw new Refusal('not-allowed', 'Only the person who added a photo, or a coordinator, can remove it.');

    await deleteWithChunks(transaction, ...holders);
    if (claim.get('removed') !== false) return;
    const activity = db.collection('activities').doc();
    const change = edit('photos', readRecord('photos', claim), { removed: true });
    const entry = { ...change, id: activity.id, order: 0, at: +serverNow(), state: 'waiting' } as const;
    transaction.update(claim.ref, stamped(change.fields));
    transaction.create(activity, stamped({ ...activityOf(entry, { ...user, userId: user.id }) }));
  });
