import { serverTimestamp } from 'firebase/firestore/lite';
import { OWNED } from '@/domain/records';
import { clientNamed, HERE } from '@/tests/support/records';
import { HOME } from './callers';

export const THEN = new Date('2027-01-02');
let serial = 0;
export const freshId = () => `id${serial++}`;

const place = { ...HERE, name: 'East Ramp', description: '' };
export const QUESTIONS = [{ id: 'q', text: 'Nights outside?', kind: 'number' }];

/** For each kind that members write: a valid record, and a valid edit if it can have one. */
export const VALID = {
  clients: [() => clientNamed('Rosa'), { alias: 'Sparrow' }],
  encounters: [
    (id) => ({ ...HERE, clientId: 'known', at: THEN, note: '', chatChannel: `encounters_${id}` }),
    { note: 'Cold' },
  ],
  notes: [() => ({ clientId: 'known', body: 'Seen' }), { body: 'Seen twice' }],
  assessments: [
    () => ({
      clientId: 'known',
      templateId: 't',
      title: 'Intake',
      questions: QUESTIONS,
      answers: {},
      state: 'draft',
      completedAt: null,
    }),
    { answers: { q: 0 }, state: 'completed', completedAt: THEN },
  ],
  services: [
    () => ({ clientId: 'known', serviceType: 'Meal', quantity: 1, date: '2027-01-02', notes: '' }),
    { quantity: 2 },
  ],
  needsReports: [() => ({ clientId: 'known', needs: ['pet'], at: THEN })],
  encampments: [() => place, { name: 'West Ramp' }],
  campReports: [() => ({ encampmentId: 'known', status: 'cleared', at: THEN })],
  incidents: [(id) => ({ ...place, typeId: 'fire', chatChannel: `incidents_${id}` }), { description: 'Out now' }],
  incidentLinks: [() => ({ incidentId: 'known', targetKind: 'clients', targetId: 'known', linked: true, at: THEN })],
  photos: [() => ({ parentKind: 'encampments', parentId: 'known', caption: '', removed: false }), { removed: true }],
  hazardReports: [
    () => ({
      ...HERE,
      encampmentId: 'known',
      incidentId: null,
      type: 'Needles',
      description: '',
      photoKey: null,
      providerIds: ['city'],
    }),
  ],
};

export const activityFor = (userId, targetKind, targetId) => ({
  userId,
  verb: 'saved',
  targetKind,
  targetId,
  subjectKind: 'clients',
  subjectId: 'known',
  at: THEN,
  updatedAt: serverTimestamp(),
});

const recordOf = (kind, id, userId) => ({
  ...VALID[kind][0](id),
  environmentId: HOME,
  ownerId: userId,
  [OWNED[kind].author]: userId,
  createdAt: THEN,
  rev: 1,
});

function batch(how, kind, id, caller, fields, { activity = {}, actionId = freshId() }) {
  const record = [how, `${kind}/${id}`, { actionId, updatedAt: serverTimestamp(), ...fields }];
  return activity
    ? [record, ['set', `activities/${actionId}`, { ...activityFor(caller, kind, id), ...activity }]]
    : [record];
}

/** A create as the outbox sends it, but for what `fields` and `activity` change. A null `activity` sends none. */
export const creating = (kind, caller, fields = {}, { id = freshId(), given = {}, ...options } = {}) => ({
  collection: kind,
  caller,
  given: { ...(kind === 'photos' && { [`media/${id}`]: { ownerId: caller } }), ...given },
  writes: batch('set', kind, id, caller, { ...recordOf(kind, id, caller), ...fields }, options),
});

export const editing = (
  kind,
  caller,
  fields = {},
  { id = freshId(), owner = caller, stored = {}, ...options } = {},
) => ({
  collection: kind,
  caller,
  given: { [`${kind}/${id}`]: { ...recordOf(kind, id, owner), ...stored } },
  writes: batch('update', kind, id, caller, { ...VALID[kind][1], rev: 2, ...fields }, options),
});

export const messageFrom = (senderId, channel = 'incidents_known') => ({
  channel,
  senderId,
  key: freshId(),
  text: 'On my way',
  sentAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
});

export const followBy = (userId, channel = 'incidents_known') => ({
  userId,
  channel,
  muted: true,
  updatedAt: serverTimestamp(),
});
