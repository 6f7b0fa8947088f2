import { chunk, pick } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { PASSWORD, type Login } from '@/dev/logins';
import type { Stored } from '@/domain/records/fields';
import type { Environment } from '@/domain/records/organisation';
import { toWire } from '@/domain/sync/wire';
import { adminApp, databaseOf, environmentList, stamped } from '@/functions/src/platform/databases';

/** A document that gives its own `updatedAt` keeps it, so that data can look its age. */
export async function storeDocuments(
  environmentId: string,
  documents: Iterable<[path: string, content: object | null]>,
) {
  const db = databaseOf(environmentId);
  for (const part of chunk([...documents], 500)) {
    const batch = db.batch();
    for (const [path, content] of part)
      if (content) batch.set(db.doc(path), { ...stamped(content), ...toWire(pick(content as Stored, ['updatedAt'])) });
    await batch.commit();
  }
}

export const storeEnvironment = (environment: Environment) =>
  environmentList().doc(environment.id).set(stamped(environment));

export async function storeLogin({ email, ...user }: Login) {
  const { id, displayName, environmentId } = user;
  const auth = getAuth(adminApp());
  await auth.deleteUsers([id]);
  await auth.createUser({ uid: id, email, password: PASSWORD, displayName });
  await storeDocuments(environmentId, [
    [`users/${id}`, { active: true, ...user }],
    [`staff/${id}`, { displayName }],
  ]);
}
