import type { User } from '@/domain/records/organisation';
import { Refusal } from '@/domain/refusal';
import { fromWire } from '@/domain/sync/wire';
import { databaseOf } from './databases';

/** The parts of a verified ID token that matter here. */
export interface Credentials {
  uid: string;
  auth_time: number;
}

/** Read on every request, so that disabling a worker takes effect at once. firestore.rules asks the same. */
export async function requireMember(environmentId: string, { uid, auth_time }: Credentials): Promise<User> {
  const user = fromWire<User>((await databaseOf(environmentId).doc(`users/${uid}`).get()).data() ?? {});
  const belongs = user.active === true && user.environmentId === environmentId;
  const signedInSince = !user.signedOutAt || auth_time * 1000 > user.signedOutAt;
  if (!belongs || !signedInSince) throw new Refusal('not-member', 'This account has no access to this environment');
  return { ...user, id: uid };
}
