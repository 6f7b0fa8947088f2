import { inspect } from 'node:util';
import { LIMITS } from '@/domain/limits';
import { NEEDS } from '@/domain/records/people';
import type { Attempt } from './attempts';
import { activityFor, creating, editing, followBy, freshId, messageFrom, QUESTIONS, THEN } from './saves';

/** What a member in good standing can and cannot put in their own documents. */
export const WHAT: Attempt[] = [];

const brief = (value) => inspect(value, { breakLength: Infinity, maxStringLength: 12, maxArrayLength: 2, depth: 1 });
const add = (name, allowed, request) => WHAT.push({ caller: 'owner', ...request, name, allowed });
const each = (field, ...values) => values.map((value) => ({ [field]: value }));
const many = (count, value) => Array(count).fill(value);

// The app's own limits, so that the form and the rules cannot drift apart.
const { name, description, caption } = LIMITS;
const LENGTHS = {
  clients: { firstName: name, alias: name, description },
  encounters: { note: description },
  notes: { body: LIMITS.note },
  assessments: { title: caption, templateId: 128 },
  services: { serviceType: name, notes: description },
  encampments: { name, description },
  incidents: { name, description, typeId: 128 },
  photos: { caption },
  hazardReports: { type: name, description },
};
for (const [kind, lengths] of Object.entries(LENGTHS)) {
  for (const [field, most] of Object.entries(lengths)) {
    add(`${field} of ${most} emoji`, true, creating(kind, 'owner', { [field]: '🔥'.repeat(most) }));
    for (const fields of each(field, 'x'.repeat(most + 1), ['x'], undefined))
      add(`create with ${brief(fields)}`, false, creating(kind, 'owner', fields));
  }
}

const gone = (field) => each(field, 'missing', 'erased');
const POSITIONS = [...each('lat', 90.1, -90.1, '44'), ...each('lng', 180.1, -180.1), { accuracy: -1 }];
const completed = { state: 'completed', completedAt: THEN, answers: { q: 0 } };
const BAD_CREATES = {
  clients: [
    { firstName: ' ', alias: ' ' },
    ...each('birthYear', 1899, new Date().getFullYear() + 3, 1980.5),
    ...[{ createdBy: 'colleague' }, { environmentId: 'rules-away' }, { createdAt: 1 }, { updatedAt: THEN }, { rev: 2 }],
    ...[{ photoKeys: [] }, { lastSeen: null }, { needs: [] }, { completedAssessmentIds: ['x'] }, { deleted: true }],
  ],
  encounters: [...gone('clientId'), ...POSITIONS, { at: 1 }, { chatChannel: 'incidents_known' }],
  notes: [...gone('clientId'), { body: ' \n' }],
  assessments: [
    ...gone('clientId'),
    ...each('questions', [], 'x', many(LIMITS.questions + 1, QUESTIONS[0])),
    ...[{ answers: { q: 1, extra: 2 } }, { state: 'lost' }, { completedAt: THEN }],
    ...[{ state: 'lost' }, { completedAt: null }, ...each('answers', {}, { q: '' }, { q: null })].map((flaw) => ({
      ...completed,
      ...flaw,
    })),
  ],
  services: [...gone('clientId'), ...each('quantity', 0, 1.5, LIMITS.quantity + 1), { date: '2/1/27' }],
  needsReports: [...gone('clientId'), ...each('needs', ['yacht'], many(NEEDS.length + 1, 'pet')), { at: 1 }],
  encampments: [...POSITIONS, { name: '   ' }, { status: 'cleared' }, { mediaKeys: [] }],
  campReports: [...gone('encampmentId'), { status: 'razed' }, { at: 1 }],
  incidents: [
    ...POSITIONS,
    { typeId: '' },
    { chatChannel: 'incidents_known' },
    { clientIds: [] },
    { encampmentId: 'known' },
  ],
  incidentLinks: [...gone('incidentId'), ...gone('targetId'), { targetKind: 'notes' }, { linked: 1 }, { at: 1 }],
  photos: [...gone('parentId'), { parentKind: 'notes' }, { removed: 0 }],
  hazardReports: [
    ...gone('encampmentId'),
    ...gone('incidentId'),
    ...POSITIONS,
    { photoKey: 'missing' },
    { status: 'sent' },
    ...each('providerIds', [], many(LIMITS.providersPerHazard + 1, 'city')),
  ],
};
for (const [kind, flaws] of Object.entries(BAD_CREATES))
  for (const fields of flaws) add(`create with ${brief(fields)}`, false, creating(kind, 'owner', fields));
for (const kind in BAD_CREATES) {
  add('create in a colleague’s name', false, creating(kind, 'owner', { ownerId: 'colleague' }));
  add('create with no Activity', false, creating(kind, 'owner', {}, { activity: null }));
}
add('every need at once', true, creating('needsReports', 'owner', { needs: NEEDS }));

for (const fields of [
  { ownerId: 'colleague' },
  { createdBy: 'colleague' },
  { photoKeys: ['x'] },
  { deleted: true },
  ...each('rev', 1, 3),
]) {
  add(`edit with ${brief(fields)}`, false, editing('clients', 'owner', fields));
}
add('edit once completed', false, editing('assessments', 'owner', { answers: { q: 9 } }, { stored: completed }));
add('bring back once removed', false, editing('photos', 'owner', { removed: false }, { stored: { removed: true } }));
add(
  'claim a colleague’s upload',
  false,
  creating('photos', 'owner', {}, { id: 'theirs', given: { 'media/theirs': { ownerId: 'colleague' } } }),
);

for (const [parentKind, itsOwn] of [
  ['hazardReports', true],
  ['hazardReports', false],
  ['clients', true],
]) {
  const id = freshId();
  const given = { [`photos/${id}`]: { parentKind, parentId: itsOwn ? id : 'another' } };
  add(
    `attach a photo of ${itsOwn ? 'this' : 'another'} id in ${parentKind}`,
    itsOwn && parentKind !== 'clients',
    creating('hazardReports', 'owner', { photoKey: id }, { id, given }),
  );
}

const withActivity = (activity, options = {}) => ({
  ...creating('notes', 'owner', {}, { activity, ...options }),
  collection: 'activities',
});
for (const activity of [
  null,
  { userId: 'colleague' },
  { result: {} },
  { verb: '' },
  { subjectKind: 'inventory' },
  { subjectId: '' },
  { at: 1 },
  { updatedAt: THEN },
]) {
  add(`a save whose Activity has ${brief(activity)}`, false, withActivity(activity));
}
add(
  'a save that reuses an Activity',
  false,
  withActivity(null, {
    id: 'again',
    actionId: 'used',
    given: { 'activities/used': { targetKind: 'notes', targetId: 'again' } },
  }),
);
add('an Activity with no save', false, {
  collection: 'activities',
  given: { 'notes/idle': { actionId: 'old' } },
  writes: [['set', 'activities/new', activityFor('owner', 'notes', 'idle')]],
});
for (const [kind, id] of [
  ['clients', 'first'],
  ['notes', 'second'],
]) {
  const stowaway = creating(kind, 'owner', {}, { id, actionId: 'shared', activity: null }).writes;
  add(`${kind}/${id} on another record’s Activity`, false, {
    collection: 'activities',
    writes: [...withActivity({}, { id: 'first', actionId: 'shared' }).writes, ...stowaway],
  });
}

const write = (how, path, base, fields, allowed = false) =>
  add(`${path} with ${brief(fields)}`, allowed, {
    collection: path.split('/')[0],
    writes: [[how, path, { ...base, ...fields }]],
  });

for (const fields of [
  { role: 'coordinator' },
  { canAssign: true },
  { environmentId: 'rules-away' },
  { signedOutAt: null },
  { plan: 'paid' },
  ...each('pushToken', 7, 'x'.repeat(1001)),
]) {
  write('update', 'users/owner', {}, fields);
}
write('update', 'users/owner', {}, { pushToken: null }, true);

const say = (fields, allowed = false, channel = 'incidents_known') =>
  write('set', `channels/${channel}/messages/${freshId()}`, messageFrom('owner', channel), fields, allowed);
const follow = (fields, channel = 'incidents_known', id = `owner_${channel}`) =>
  write('set', `chatFollows/${id}`, followBy('owner', channel), fields);
say({ text: '🔥'.repeat(LIMITS.message) }, true);
for (const fields of [
  { senderId: 'colleague' },
  { pinned: true },
  { channel: 'encounters_known' },
  { key: 'a/b' },
  { sentAt: THEN },
  { updatedAt: THEN },
  ...each('text', ' ', 'x'.repeat(LIMITS.message + 1)),
])
  say(fields);
for (const fields of [{ pinned: true }, { muted: 1 }, { updatedAt: THEN }]) follow(fields);
follow({}, 'incidents_known', 'colleague_incidents_known');
for (const channel of ['clients_known', 'incidents_missing', 'encounters_erased']) {
  say({}, false, channel);
  follow({}, channel);
}
