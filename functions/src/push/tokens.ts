import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Recipient } from '@/domain/chat/push';
import type { User } from '@/domain/records/organisation';
import { fromWire } from '@/domain/sync/wire';
import { databaseOf } from '@/functions/src/platform/databases';
import { DEPLOYED_ENVIRONMENTS } from '@/functions/src/platform/deployment';
import type { Written } from '@/functions/src/platform/triggers';

/** Those who are active members and have a phone registered. */
export async function recipientsAmong(db: Firestore, userIds: string[]): Promise<Recipient[]> {
  if (userIds.length === 0) return [];
  const users = await db.getAll(...userIds.map((id) => db.doc(`users/${id}`)));
  return users
    .filter((user) => user.get('active') === true && user.get('pushToken'))
    .map((user) => ({ userId: user.id, token: user.get('pushToken') }));
}

/** Leaves alone a newer token that has taken this one's place. */
export const dropToken = (user: DocumentReference, token: string) =>
  user.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(user)).get('pushToken') === token) transaction.update(user, { pushToken: null });
  });

/** A phone that was logged out offline, or by an operator, could not clear its own token. */
export async function tidyTokens({ db, before, after }: Written) {
  const was = fromWire<Partial<User>>(before.data() ?? {});
  const { pushToken, active, signedOutAt } = fromWire<Partial<User>>(after.data() ?? {});
  const registeredAt = after.updateTime;
  if (!pushToken || !registeredAt) return;
  if (pushToken === was.pushToken) {
    const isShutOut = !active || (signedOutAt && signedOutAt !== was.signedOutAt);
    if (isShutOut) await dropToken(db.doc(`users/${after.id}`), pushToken);
    return;
  }
  const holdersIn = (id: string) => databaseOf(id).collection('users').where('pushToken', '==', pushToken).get();
  const holders = (await Promise.all(DEPLOYED_ENVIRONMENTS.map(holdersIn))).flatMap(({ docs }) => docs);
  // This event may be a late one, and must not take the token from someone who signed in since.
  const earlier = holders.filter(({ updateTime }) => updateTime < registeredAt);
  await Promise.all(earlier.map(({ ref }) => dropToken(ref, pushToken)));
}
