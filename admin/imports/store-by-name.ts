import type { Firestore } from 'firebase-admin/firestore';
import { stamped } from '@/functions/src/platform/databases';
import { fateOf, idFrom } from './matching';

/** Adds or updates each item in one commit. A namesake that is already stored keeps its id. */
export async function storeByName<Name extends string>(
  db: Firestore,
  kind: string,
  nameField: Name,
  items: Record<Name, string>[],
) {
  const { docs } = await db.collection(kind).get();
  const stored = new Map(docs.map((doc) => [idFrom(String(doc.get(nameField))), doc]));
  const batch = db.batch();
  const fates = items.map((item) => {
    const id = idFrom(item[nameField]);
    const fate = fateOf(stored.get(id)?.data(), item);
    if (fate !== 'unchanged') batch.set(stored.get(id)?.ref ?? db.collection(kind).doc(id), stamped(item));
    return fate;
  });
  await batch.commit();
  return fates;
}
