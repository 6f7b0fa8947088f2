import type { Fields, Kind, Records } from '@/domain/records';

/** A question that both Firestore and the phone's own store can answer. */
export interface Query<K extends Kind = Kind> {
  kind: K;
  /** Fields that must equal these values. */
  where: Partial<Records[K]>;
  /** Sorts by this field, latest first, and loads a page at a time. It needs a composite index. */
  newest?: string;
}

const all = <K extends Kind>(kind: K, where: Partial<Records[K]>): Query<K> => ({ kind, where });
const paged = <K extends Kind>(kind: K, where: Partial<Records[K]>, newest: keyof Records[K] & string): Query<K> => ({
  kind,
  where,
  newest,
});

export const PAGE_SIZE = 30;

/** Every query that the app listens to. A test holds firestore.indexes.json to this list. */
export const QUERIES = {
  openRequests: () => all('reservations', { state: 'requested' }),
  dueToArrive: () => all('reservations', { state: 'confirmed', arrivedAt: null }),
  staysAskedBy: (requestedBy: string) => all('reservations', { requestedBy, state: 'confirmed' }),
  latestAskedBy: (requestedBy: string) => paged('reservations', { requestedBy }, 'updatedAt'),
  rosterOf: (inventoryId: string) => all('reservations', { inventoryId, state: 'confirmed' }),
  placementsOf: (clientId: string) => paged('reservations', { clientId }, 'createdAt'),
  notesOf: (clientId: string) => paged('notes', { clientId }, 'createdAt'),
  encountersOf: (clientId: string) => paged('encounters', { clientId }, 'at'),
  encounterWithChat: (chatChannel: string) => all('encounters', { chatChannel }),
  servicesOf: (clientId: string) => paged('services', { clientId }, 'date'),
  assessmentsOf: (clientId: string) => all('assessments', { clientId }),
  reportsOnCamp: (encampmentId: string) => paged('campReports', { encampmentId }, 'at'),
  photosOf: (parentId: string) => all('photos', { parentId, removed: false }),
  hazardsAtCamp: (encampmentId: string) => all('hazardReports', { encampmentId }),
  hazardsAtIncident: (incidentId: string) => all('hazardReports', { incidentId }),
  messagesIn: (channel: string) => paged('messages', { channel }, 'sentAt'),
  followOf: (userId: string, channel: string) => all('chatFollows', { userId, channel }),
  activitiesOf: (userId: string) => paged('activities', { userId }, 'at'),
};

export const byId = <K extends Kind>(kind: K, id: string) => all(kind, { id } as Partial<Records[K]>);

/** Identifies a query regardless of its page size: "notes/clientId/rosa". */
export function getQueryKey({ kind, where }: Query) {
  return [kind, ...Object.entries(where).flat()].join('/');
}

/** The records that a query matches, in its order. */
export function answer<T extends { id: string }>({ where, newest }: Query, records: readonly T[]): T[] {
  const conditions = Object.entries(where);
  const matches = records.filter((record) => conditions.every(([field, value]) => (record as Fields)[field] === value));
  if (!newest) return matches;
  const valueOf = (record: T) => (record as Fields)[newest] as string | number;
  return matches.sort((a, b) => ((valueOf(a) === valueOf(b) ? a.id < b.id : valueOf(a) < valueOf(b)) ? 1 : -1));
}
