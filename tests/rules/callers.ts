import { memoize } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { LOOPBACK, PORTS } from '@/dev/local';
import { PROJECT_ID } from '@/dev/project';

/** A named database, as every environment is. Only in `(default)` can the emulator's rules be swapped as it runs. */
export const HOME = process.argv[1].endsWith('weaken.ts') ? '(default)' : 'rules-home';
const SIGNED_IN_AT = Date.parse('2027-01-01');

const member = { active: true, environmentId: HOME, role: 'worker', canAssign: false, displayName: 'Someone' };

/** Each caller's `users` document in HOME. `outsider` has theirs in another environment, and `signedOut` no token. */
export const USERS = {
  owner: { ...member, signedOutAt: SIGNED_IN_AT - 1 },
  colleague: member,
  coordinator: { ...member, role: 'coordinator', canAssign: true },
  inactive: { ...member, active: false },
  lostPhone: { ...member, signedOutAt: SIGNED_IN_AT + 1 },
  transferred: { ...member, environmentId: 'rules-away' },
};
export const MEMBERS = ['owner', 'colleague', 'coordinator'];
export const CALLERS = [...Object.keys(USERS), 'outsider', 'signedOut'];

setLogLevel('silent');

const open = memoize((key: string) => {
  const [caller, databaseId] = key.split('/');
  const db = getFirestore(initializeApp({ projectId: PROJECT_ID }, key), databaseId);
  const mockUserToken = { sub: caller, auth_time: SIGNED_IN_AT / 1000 };
  connectFirestoreEmulator(db, LOOPBACK, PORTS.firestore, caller === 'signedOut' ? {} : { mockUserToken });
  return db;
});

export const databaseAs = (caller: string, databaseId = HOME) => open(`${caller}/${databaseId}`);
