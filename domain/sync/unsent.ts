import { coordinates } from '@/domain/format';
import type { Fields, RecordKey } from '@/domain/records';
import type { Position } from '@/domain/records/fields';
import type { Assessment } from '@/domain/records/people';
import type { Entry } from './changes';
import { referencesOf } from './references';

/** The fields that people fill in, in reading order. A record's only text needs no label. */
const LABELS = {
  firstName: 'First name',
  alias: 'Alias',
  birthYear: 'Birth year',
  name: 'Name',
  type: 'Type',
  serviceType: 'Service',
  quantity: 'Quantity',
  date: 'Date',
  description: 'Description',
  notes: 'Notes',
  note: '',
  body: '',
  text: '',
  caption: '',
};

/** What the user entered, as text to read and copy. `record` supplies what an edit leaves out. */
export function wordsOf(fields: Fields, record?: object) {
  const whole = { ...record, ...fields } as Partial<Assessment> & Position;
  const answers = (fields.answers ?? {}) as Assessment['answers'];
  const lines = [
    ...Object.entries(LABELS).map(([name, label]) => [label, fields[name]]),
    ...(whole.questions ?? []).map(({ id, text }) => [text, answers[id]]),
    ['Position', ('lat' in fields || 'lng' in fields) && 'lat' in whole && 'lng' in whole ? coordinates(whole) : ''],
  ];
  return lines
    .filter(([, value]) => (value ?? '') !== '')
    .map(([label, value]) => (label ? `${String(label).replace(/[^?:]$/, '$&:')} ${value}` : value))
    .join('\n');
}

/** The record that an entry is about: a note's client, a message's incident. */
export const subjectOf = ({ activity, fields, kind, recordId }: Entry): RecordKey =>
  activity?.subject ?? referencesOf(fields)[0] ?? { kind, id: recordId };

/**
 * What else changes if an entry is given up. `lost` cannot be sent without it. `freed` are hazard reports, which can
 * still go out without their photo.
 */
export function dependantsOf(entry: Entry, entries: readonly Entry[]) {
  const others = entry.baseRev === 0 ? entries.filter(({ id }) => id !== entry.id) : [];
  const freed = others.filter(({ fields }) => fields.photoKey === entry.recordId);
  const gone = new Set([entry.recordId]);
  const needsGone = ({ recordId, fields }: Entry) =>
    gone.has(recordId) || referencesOf(fields).some(({ id }) => gone.has(id));
  const candidates = others.filter((other) => !freed.includes(other));
  for (const other of candidates) if (other.baseRev === 0 && needsGone(other)) gone.add(other.recordId);
  return { lost: candidates.filter(needsGone), freed };
}

/** Waiting entries that no connection will send, because something they depend on has failed. */
export function heldUpIn(entries: readonly Entry[]) {
  const behind = (failed: Entry) => [
    ...Object.values(dependantsOf(failed, entries)).flat(),
    ...entries.filter(({ recordId, order }) => recordId === failed.recordId && order > failed.order),
  ];
  const held = entries.filter(({ state }) => state === 'failed').flatMap(behind);
  return new Set(held.filter(({ state }) => state === 'waiting'));
}
