import { isEqual, pickBy } from 'es-toolkit';
import { z } from 'zod';
import {
  OWNED,
  type Fields,
  type FieldsOf,
  type Kind,
  type OwnedKind,
  type RecordKey,
  type Records,
} from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import { referencesOf } from './references';

/** One create or edit, as a form hands it to the outbox. */
export interface Change {
  kind: Kind;
  recordId: string;
  /** All of a new record's fields, or only those that an edit changed. */
  fields: Fields;
  /** The revision that was edited; 0 for a new record. */
  baseRev: number;
  /** The change that made that revision. If it was this phone's and has lost a conflict, so has this one. */
  after?: string;
  /** Chat writes none. */
  activity?: { verb: string; subject: RecordKey };
}

/** A change that the server does not have yet. Its id is also the id of its Activity. */
export interface Entry extends Change {
  id: string;
  order: number;
  at: number;
  state: 'waiting' | 'failed' | 'conflict';
  /** Why it failed, in words fit to show. */
  reason?: string;
}

const made = (verb: string, noun: string) => (_: unknown, isNew: boolean) => `${isNew ? verb : 'edited'} ${noun}`;

const VERBS: { [K in OwnedKind]: (fields: FieldsOf<K>, isNew: boolean) => string } = {
  clients: made('created', 'client'),
  encounters: made('logged', 'encounter'),
  notes: made('added', 'case note'),
  services: made('logged', 'service'),
  encampments: made('created', 'encampment'),
  incidents: made('created', 'incident'),
  hazardReports: made('reported', 'hazard'),
  needsReports: made('noted', 'needs'),
  assessments: ({ state }, isNew) => `${state === 'completed' ? state : isNew ? 'started' : 'continued'} assessment`,
  campReports: ({ status }) => `reported encampment ${status}`,
  incidentLinks: ({ linked, targetKind }) => `${linked ? 'linked' : 'unlinked'} ${targetKind.slice(0, -1)}`,
  photos: (photo, isNew) => (photo.removed ? 'removed photo' : made('added', 'photo')(photo, isNew)),
};

export function parseOrRefuse<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Refusal('invalid', issue?.message ?? 'That is not valid', { field: z.core.toDotPath(issue?.path ?? []) });
}

function changeTo<K extends OwnedKind>(kind: K, id: string, input: object, baseRev: number): Change {
  const fields = parseOrRefuse(OWNED[kind].fields, input) as FieldsOf<K> & Fields;
  const [parent] = kind === 'incidents' || kind === 'hazardReports' ? [] : referencesOf(fields);
  const activity = { verb: VERBS[kind](fields, baseRev === 0), subject: parent ?? { kind, id } };
  return { kind, recordId: id, fields, baseRev, activity };
}

export const creation = <K extends OwnedKind>(kind: K, id: string, fields: FieldsOf<K>) =>
  changeTo(kind, id, fields, 0);

/** `record` is the version that the user saw, so a rival edit since then becomes a conflict. */
export function edit<K extends OwnedKind>(kind: K, record: Records[K], fields: Partial<FieldsOf<K>>): Change {
  const change = changeTo(kind, record.id, { ...record, ...fields }, record.rev);
  const before: Fields = { ...record };
  return {
    ...change,
    after: record.actionId,
    fields: pickBy(change.fields, (value, name) => !isEqual(value, before[name])),
  };
}

/** Sets an edit against the revision before, so that the server keeps its version and the user is asked. */
export const asConflict = (change: Change): Change =>
  change.baseRev > 1 ? { ...change, baseRev: change.baseRev - 1 } : change;

export const isOwned = (kind: Kind): kind is OwnedKind => kind in OWNED;

export interface Author {
  userId: string;
  environmentId: string;
}

/** The fields that an entry writes. The server and the phone's own store both get exactly these. */
export function fieldsWritten(entry: Entry, author: Author): Fields {
  const { id, kind, fields, baseRev, at } = entry;
  if (!isOwned(kind)) return fields;
  const { userId, environmentId } = author;
  const origin = { environmentId, ownerId: userId, [OWNED[kind].author]: userId, createdAt: at };
  return { ...fields, ...(baseRev === 0 && origin), rev: baseRev + 1, actionId: id };
}

export function activityOf({ activity, kind, recordId, at }: Entry, { userId }: Author) {
  if (!activity) return null;
  const { verb, subject } = activity;
  return { userId, verb, targetKind: kind, targetId: recordId, subjectKind: subject.kind, subjectId: subject.id, at };
}
