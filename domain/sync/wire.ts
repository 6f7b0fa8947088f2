import { isPlainObject, mapValues } from 'es-toolkit';
import type { Fields, Kind, Records } from '@/domain/records';
import { DEFAULTS } from '@/domain/records/defaults';
import { DEFAULT_CHECK_OUT } from '@/domain/records/shelter';

// Each Firestore SDK has a Timestamp class of its own, so they are known by shape.
const isTimestamp = (value: object): value is { toMillis(): number } =>
  'toMillis' in value && typeof value.toMillis === 'function';

/** Firestore data with its timestamps as milliseconds. */
export function fromWire<T = Fields>(data: Fields): T {
  return mapValues(data, (value) => {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
    return isTimestamp(value) ? Math.floor(value.toMillis()) : fromWire(value as Fields);
  }) as T;
}

export const isTime = (name: string, value: unknown): value is number =>
  typeof value === 'number' && (name === 'at' || name.endsWith('At'));

/** The reverse of `fromWire`. Only `lastSeen` nests a time. */
export function toWire(data: object): Fields {
  return mapValues(data as Fields, (value, name) => {
    if (name === 'lastSeen' && isPlainObject(value)) return toWire(value);
    return isTime(name, value) ? new Date(value) : value;
  });
}

/** A whole record from its id and whichever fields are stored. */
export function toRecord<K extends Kind>(kind: K, id: string, fields: object): Records[K] {
  // Spreading would give each record a shape of its own, which slows every pass over a table.
  const record = Object.assign({}, (DEFAULTS as Partial<Record<Kind, object>>)[kind], fields, { id }) as Fields;
  if (kind === 'inventory') record.checkOut ??= DEFAULT_CHECK_OUT[record.kind === 'other' ? 'other' : 'shelter_bed'];
  return record as unknown as Records[K];
}

/** A record from a document snapshot of any Firestore SDK. */
export const readRecord = <K extends Kind>(kind: K, snapshot: { id: string; data(): Fields | undefined }) =>
  toRecord(kind, snapshot.id, fromWire(snapshot.data() ?? {}));
