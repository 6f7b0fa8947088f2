import { getApps, initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { MINUTE } from '@/domain/local-time';
import type { Environment } from '@/domain/records/organisation';
import { Refusal } from '@/domain/refusal';
import { fromWire, toWire } from '@/domain/sync/wire';

// firebase-functions keeps an app of its own under another name.
export const adminApp = () => getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp();

/** Each environment is a named database with the environment's id. */
export const databaseOf = (environmentId: string) => getFirestore(adminApp(), environmentId);

/** The public list, in the `(default)` database. */
export const environmentList = () => getFirestore(adminApp()).collection('environments');

/** Fields as they are stored. Replicas find a change by its `updatedAt`, so every write goes through this. */
export function stamped(record: object) {
  const { id: _, ...fields } = toWire(record);
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

const known = new Map<string, { environment: Environment; readAt: number }>();

export async function environmentOf(id: string): Promise<Environment> {
  const cached = known.get(id);
  if (cached && Date.now() - cached.readAt < MINUTE) return cached.environment;
  const data = (await environmentList().doc(id).get()).data();
  if (!data) throw new Refusal('not-member', 'That environment does not exist');
  const environment = { ...fromWire<Environment>(data), id };
  known.set(id, { environment, readAt: Date.now() });
  return environment;
}
