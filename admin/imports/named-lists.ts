import type { Firestore } from 'firebase-admin/firestore';
import { columns, refuse } from '@/admin/cli/output';
import { openEnvironment, type TargetOptions } from '@/admin/cli/target';
import { quoted } from '@/admin/table/cells';
import type { Fields } from '@/domain/records';
import { stamped } from '@/functions/src/platform/databases';
import { fateOf, idFrom } from './matching';

/** The lists whose entries are known by a name, and the field that holds it. */
const NAME_FIELDS = { providers: 'name', assessmentTemplates: 'title' };
type List = keyof typeof NAME_FIELDS;

async function entriesOf(db: Firestore, list: List) {
  const { docs } = await db.collection(list).get();
  const entries = docs.flatMap((doc) => (doc.get('deleted') ? [] : { doc, name: String(doc.get(NAME_FIELDS[list])) }));
  return new Map(entries.map((entry) => [idFrom(entry.name), entry]));
}

/** Adds or updates each item in one commit. A namesake that is already stored keeps its id. */
export async function storeByName(db: Firestore, list: List, items: Fields[]) {
  const entries = await entriesOf(db, list);
  const batch = db.batch();
  const fates = items.map((item) => {
    const id = idFrom(String(item[NAME_FIELDS[list]]));
    const stored = entries.get(id)?.doc;
    const fate = fateOf(stored?.data(), item);
    if (fate !== 'unchanged') batch.set(stored?.ref ?? db.collection(list).doc(id), stamped(item));
    return fate;
  });
  await batch.commit();
  return fates;
}

/** Leaves a tombstone, which is how a phone that was away learns of it. */
export const removeFrom = (list: List) => async (wanted: string, options: TargetOptions) => {
  const entries = await entriesOf((await openEnvironment(options)).db, list);
  const listed = columns([...entries.values()].map(({ name }) => [name]).sort());
  const { doc, name } =
    entries.get(idFrom(wanted)) ?? refuse(`${quoted(wanted)} is not listed.${listed && ` These are:\n${listed}`}`);
  if (!options.dryRun) await doc.ref.set(stamped({ deleted: true }));
  return { data: { id: doc.id, name }, text: `${name}: removed.` };
};
