import { mapValues } from 'es-toolkit';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { refuse } from '@/admin/cli/output';
import type { Target } from '@/admin/cli/target';
import type { Kind } from '@/domain/records';
import { channelOf } from '@/domain/records/chat';
import { id as recordId } from '@/domain/records/fields';
import { parseOrRefuse } from '@/domain/sync/changes';
import { readRecord } from '@/domain/sync/wire';

/** It may be a tombstone. */
export async function readClient({ db, environment }: Target, id: string) {
  const doc = await db.collection('clients').doc(parseOrRefuse(recordId, id)).get();
  return doc.exists ? readRecord('clients', doc) : refuse(`${environment.name} has no client ${id}. See find-client.`);
}

/** Every document about one client. Export and erasure share this list, so what one shows the other removes. */
export async function holdingsOf(db: Firestore, clientId: string) {
  const find = async (kind: Kind, field = 'clientId', id = clientId) =>
    (await db.collection(kind).where(field, '==', id).get()).docs;
  const under = async (parents: { id: string }[], read: (id: string) => Promise<QueryDocumentSnapshot[]>) =>
    (await Promise.all(parents.map(({ id }) => read(id)))).flat();

  const [
    encounters,
    notes,
    assessments,
    services,
    needsReports,
    reservations,
    photos,
    incidentLinks,
    activities,
    incidents,
  ] = await Promise.all([
    find('encounters'),
    find('notes'),
    find('assessments'),
    find('services'),
    find('needsReports'),
    find('reservations'),
    find('photos', 'parentId'),
    find('incidentLinks', 'targetId'),
    find('activities', 'subjectId'),
    db.collection('incidents').where('clientIds', 'array-contains', clientId).get(),
  ]);
  const [messages, chatFollows, linkings] = await Promise.all([
    under(
      encounters,
      async (id) => (await db.collection(`channels/${channelOf('encounters', id)}/messages`).get()).docs,
    ),
    under(encounters, (id) => find('chatFollows', 'channel', channelOf('encounters', id))),
    under(incidentLinks, (id) => find('activities', 'targetId', id)),
  ]);
  return {
    /** Nothing else is found through these. */
    leaves: {
      notes,
      assessments,
      services,
      needsReports,
      messages,
      chatFollows,
      activities: [...activities, ...linkings],
    },
    /** Chats, photos' bytes and some Activities are found only through these. */
    branches: { encounters, photos, incidentLinks },
    reservations,
    /** They concern others too, so erasure takes out only the link. */
    incidents: incidents.docs,
  };
}

export type Holdings = Awaited<ReturnType<typeof holdingsOf>>;

export const byKind = ({ leaves, branches, ...shared }: Holdings) => ({ ...branches, ...leaves, ...shared });

export const countsOf = (holdings: Holdings) => mapValues(byKind(holdings), ({ length }) => length);
