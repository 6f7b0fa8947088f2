import type { Kind, Records } from '@/domain/records';
import type { Stored } from '@/domain/records/fields';
import { Table } from './table';

/** Held whole on every phone. Small and urgent kinds come first. */
export const MIRRORED = [
  'inventory',
  'incidentTypes',
  'serviceTypes',
  'hazardTypes',
  'assessmentTemplates',
  'providers',
  'staff',
  'encampments',
  'incidents',
  'clients',
] as const;
export type MirroredKind = (typeof MIRRORED)[number];

/** Listened to while a screen shows them, and kept for reading offline. */
export const CACHED = [
  'reservations',
  'encounters',
  'notes',
  'assessments',
  'services',
  'needsReports',
  'campReports',
  'incidentLinks',
  'photos',
  'hazardReports',
  'messages',
  'chatFollows',
  'activities',
] as const satisfies Exclude<Kind, MirroredKind>[];

/** Everything that screens read. */
export type Store = { [K in Kind]: Table<Records[K]> };

export const createTables = () =>
  Object.fromEntries([...MIRRORED, ...CACHED].map((kind) => [kind, new Table()])) as unknown as Store;

/** For code that treats every kind alike. */
export const tableOf = (store: Store, kind: Kind) => store[kind] as unknown as Table<Stored>;
