import { doc, getDoc } from 'firebase/firestore/lite';
import type { Environment, User } from '@/domain/records/organisation';
import { fromWire } from '@/domain/sync/wire';
import type { Backend } from '@/services/backend';
import { codeOf } from '@/services/failures';

/** Who is signed in on this phone, and where. It is saved, so the app opens with no connection. */
export interface Account {
  email: string;
  user: User;
  environment: Environment;
}

/** `barred` is a member who was disabled or signed out by an operator; `stranger` was never one. */
export async function readMembership(
  backend: Backend,
  { apiBase }: Environment,
  id: string,
): Promise<User | 'barred' | 'stranger'> {
  try {
    const data = (await getDoc(doc(backend.direct(apiBase), 'users', id))).data();
    return data ? { ...fromWire<User>(data), id } : 'stranger';
  } catch (error) {
    // A Wi-Fi sign-in page can also answer 403, so a public read must show that it was Firestore that said no.
    if (codeOf(error) !== 'permission-denied') throw error;
    await readEnvironment(backend, apiBase);
    return 'barred';
  }
}

export async function readEnvironment(backend: Backend, id: string): Promise<Environment | null> {
  const data = (await getDoc(doc(backend.direct('(default)'), 'environments', id))).data();
  return data ? { ...fromWire<Environment>(data), id } : null;
}
