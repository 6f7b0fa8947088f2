import { isUndefined, omitBy } from 'es-toolkit';
import { collection, doc, getDoc, getDocs, limit, query, where, writeBatch } from 'firebase/firestore/lite';
import { storeDocuments } from '@/dev/sample/store';
import { emptyDatabase } from '@/tests/support/region';
import { databaseAs, HOME, USERS } from './callers';

/** One request, as data: the tests and the weakening run share them. */
export interface Attempt {
  collection: string;
  name: string;
  allowed: boolean;
  caller: string;
  database?: string;
  /** Documents that must exist first, by path. */
  given?: Record<string, object>;
  get?: string;
  list?: [path: string, field?: string, value?: string];
  /** One batch. A field set to undefined is left out. */
  writes?: ['set' | 'update' | 'delete', string, object?][];
}

const COMMON = {
  ...Object.fromEntries(Object.entries(USERS).map(([id, user]) => [`users/${id}`, user])),
  ...Object.fromEntries(
    ['clients', 'encampments', 'incidents', 'encounters', 'notes'].flatMap((kind) => [
      [`${kind}/known`, {}],
      [`${kind}/erased`, { deleted: true }],
    ]),
  ),
};

export async function prepare(attempts: Attempt[]) {
  await emptyDatabase(HOME);
  await storeDocuments('rules-away', [['users/outsider', { ...USERS.coordinator, environmentId: 'rules-away' }]]);
  await storeDocuments(HOME, [COMMON, ...attempts.map(({ given }) => given ?? {})].flatMap(Object.entries));
}

function send({ caller, database, get, list, writes }: Attempt) {
  const db = databaseAs(caller, database);
  if (get) return getDoc(doc(db, get));
  if (list)
    return getDocs(query(collection(db, list[0]), ...(list[1] ? [where(list[1], '==', list[2])] : []), limit(1)));
  const batch = writeBatch(db);
  for (const [how, path, fields = {}] of writes) batch[how](doc(db, path), omitBy(fields, isUndefined));
  return batch.commit();
}

export const isAllowed = (attempt: Attempt) =>
  send(attempt).then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
