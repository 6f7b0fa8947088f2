import { chunk } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { PASSWORD, type Login } from '@/dev/logins';
import type { Environment } from '@/domain/records/organisation';
import { adminApp, databaseOf, environmentList, stamped } from '@/functions/src/platform/databases';

export async function storeDocuments(environmentId: string, documents: Iterable<[path: string, content: object | null]>) {
  const db = databaseOf(environmentId);
  for (const part of chunk([...documents], 500)) {
    const batch = db.batch();
    for (const [path, content] of part) if (content) batch.set(db.doc(path), stamped(content));
    await batch.commit();
  }
}

export const storeEnvironment = (environment: Environment) => environmentList().doc(environment.id).set(stamped(environment));

export async function storeLogin({ email, ...user }: Login) {
  const { id, displayName, environmentId } = user;
  await getAuth(adminApp()).createUser({ uid: id, email, password: PASSWORD, displayName });
  await storeDocuments(environmentId, [
    [`users/${id}`, { active: true, ...user }],
    [`staff/${id}`, { displayName }],
  ]);
}
