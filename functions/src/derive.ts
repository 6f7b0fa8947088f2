import { isEqual, pickBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { Fields, Kind } from '@/domain/records';
import { CONTRIBUTION_KINDS, derivationOf } from '@/domain/sync/derive';
import { readRecord } from '@/domain/sync/wire';
import { stamped } from './platform/databases';
import { onWritten } from './platform/triggers';

/** Reads the contribution afresh instead of trusting the event, which may be an old one. */
const applyContribution = (db: Firestore, kind: Kind, id: string) =>
  db.runTransaction(async (transaction) => {
    const contribution = await transaction.get(db.collection(kind).doc(id));
    const derivation = contribution.exists && derivationOf(kind, readRecord(kind, contribution));
    if (!derivation) return;
    const stored = await transaction.get(db.collection(derivation.kind).doc(derivation.id));
    const parent = readRecord(derivation.kind, stored);
    if (!stored.exists || parent.deleted) return;
    const before: Fields = { ...parent };
    const changes = pickBy(derivation.patch(parent) as Fields, (value, name) => !isEqual(value, before[name]));
    if (Object.keys(changes).length > 0) transaction.update(stored.ref, stamped(changes));
  });

export const derive = Object.fromEntries(
  CONTRIBUTION_KINDS.map((kind) => [
    kind,
    onWritten(`${kind}/{id}`, ({ db, after }) => applyContribution(db, kind, after.id)),
  ]),
);
