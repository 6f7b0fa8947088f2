import { mapValues } from 'es-toolkit';
import { doc, getDoc, serverTimestamp, writeBatch } from 'firebase/firestore/lite';
import type { Owned } from '@/domain/records/fields';
import { Refusal } from '@/domain/refusal';
import { activityOf, fieldsWritten, type Entry } from '@/domain/sync/changes';
import { referencesOf } from '@/domain/sync/references';
import { isTime, readRecord, toWire } from '@/domain/sync/wire';
import { codeOf } from '@/services/failures';
import type { Workspace } from '@/services/workspace';
import type { Courier } from './courier';

const FINAL: unknown[] = ['permission-denied', 'not-found', 'invalid-argument'];

export const isFinal = (error: unknown) => FINAL.includes(codeOf(error));

export const stamped = (fields: object) => ({ ...toWire(fields), updatedAt: serverTimestamp() });

async function notInTheFuture({ clock }: Workspace, entry: Entry): Promise<Entry> {
  const at = await clock.notAhead(entry.at);
  const fields = mapValues(entry.fields, (value, name) => (isTime(name, value) ? Math.min(value, at) : value));
  return { ...entry, at, fields };
}

function write(workspace: Workspace, entry: Entry) {
  const db = workspace.server.direct;
  const record = doc(db, entry.kind, entry.recordId);
  const fields = stamped(fieldsWritten(entry, workspace));
  const batch = writeBatch(db).set(doc(db, 'activities', entry.id), stamped({ ...activityOf(entry, workspace) }));
  return (entry.baseRev === 0 ? batch.set(record, fields) : batch.update(record, fields)).commit();
}

/** A repeat, a conflict and a refusal all answer `permission-denied`. Returns only if it was a repeat. */
async function tellApart({ server, connection, replica, userId }: Workspace, entry: Entry) {
  const read = (kind: string, id: string) => connection.attempt(getDoc(doc(server.direct, kind, id)));
  // The Activity is read last: a stalled earlier try could land between the two reads.
  const stored = await read(entry.kind, entry.recordId);
  if ((await read('activities', entry.id)).exists()) return;

  if (stored.exists()) {
    const record = readRecord(entry.kind, stored) as Owned;
    replica.receive(entry.kind, [record]);
    if (record.deleted) throw new Refusal('not-found', 'This record has been erased.');
    if (record.ownerId !== userId) throw new Refusal('not-allowed', 'This record now belongs to a colleague.');
    if (record.rev !== entry.baseRev)
      throw new Refusal('conflict', 'This was changed on another device, and that version was kept.');
  }
  for (const { kind, id } of referencesOf(entry.fields)) {
    const parent = await read(kind, id);
    if (!parent.exists() || parent.get('deleted'))
      throw new Refusal('not-found', 'The record that this belongs to no longer exists.');
  }
  throw new Refusal('invalid', 'The server did not accept this.');
}

export const recordCourier: Courier = {
  lane: 'records',
  async send(workspace, entry) {
    const dated = await notInTheFuture(workspace, entry);
    try {
      await workspace.connection.attempt(write(workspace, dated));
    } catch (error) {
      if (!isFinal(error)) throw error;
      await tellApart(workspace, entry);
    }
  },
};
