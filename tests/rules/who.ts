import { OWNED } from '@/domain/records';
import { CACHED, MIRRORED } from '@/services/sync/store';
import type { Attempt } from './attempts';
import { CALLERS, MEMBERS, USERS } from './callers';
import { creating, editing, followBy, freshId, messageFrom, VALID } from './saves';

const MESSAGES = 'channels/incidents_known/messages';
const PRIVATE = ['activities', 'chatFollows'];
const READ_ONLY = [...MIRRORED, ...CACHED].filter(
  (kind) => !(kind in OWNED) && ![...PRIVATE, 'messages'].includes(kind),
);
const SERVER_ONLY = [
  'openReservations',
  'media',
  'media/key/chunks',
  'channels',
  'channels/incidents_known/pushClaims',
  'unheardOf',
];

/** Every collection against one caller, for each of read, create, update and delete. */
function attemptsBy(caller: string): Attempt[] {
  const isMember = MEMBERS.includes(caller);
  // Someone who is barred is tried on documents of their own, so that only their standing can refuse them.
  const owner = isMember ? 'owner' : caller;
  const isOwner = caller === 'owner';
  const attempts = [];
  const add = (collection, name, allowed, request) =>
    attempts.push({ collection, caller, ...request, allowed, name: `${caller}: ${name}` });

  function addPlain(collection, { read = false, database = undefined } = {}) {
    const path = `${collection}/${freshId()}`;
    const fields = { ownerId: owner, userId: owner, senderId: owner };
    add(collection, 'get', read, { database, given: { [path]: fields }, get: path });
    add(collection, 'list', read, {
      database,
      list: PRIVATE.includes(collection) ? [collection, 'userId', owner] : [collection],
    });
    add(collection, 'bare create', false, { database, writes: [['set', `${collection}/${freshId()}`, fields]] });
    add(collection, 'bare update', false, { database, writes: [['set', path, { ...fields, name: 'Changed' }]] });
    add(collection, 'delete', false, { database, writes: [['delete', path]] });
  }

  for (const collection of [...Object.keys(OWNED), ...READ_ONLY, MESSAGES]) addPlain(collection, { read: isMember });
  for (const collection of PRIVATE) addPlain(collection, { read: isOwner });
  for (const collection of SERVER_ONLY) addPlain(collection);
  addPlain('environments', { read: true, database: '(default)' });
  for (const collection of ['environments', 'clients']) addPlain(collection, { database: 'rules-elsewhere' });

  for (const kind in OWNED) {
    add(kind, 'create', isMember, creating(kind, caller));
    add(kind, 'update', isOwner && VALID[kind].length > 1, editing(kind, caller, {}, { owner }));
  }

  add('activities', 'get a missing one', isMember, { get: 'activities/missing' });
  add(MESSAGES, 'create', isMember, { writes: [['set', `${MESSAGES}/${freshId()}`, messageFrom(caller)]] });
  add('chatFollows', 'create', isMember, {
    writes: [['set', `chatFollows/${caller}_incidents_known`, followBy(caller)]],
  });
  const follow = `chatFollows/${owner}_encounters_known`;
  add('chatFollows', 'update', isOwner, {
    given: { [follow]: { userId: owner } },
    writes: [['update', follow, followBy(owner, 'encounters_known')]],
  });

  add('users', 'get their own', isMember || caller === 'outsider', { get: `users/${caller}` });
  add('users', 'get the owner’s', isOwner, { get: 'users/owner' });
  add('users', 'list', false, { list: ['users'] });
  add('users', 'make themselves a coordinator', false, {
    writes: [['set', `users/${caller}`, { ...USERS.coordinator, displayName: 'Boss' }]],
  });
  add('users', 'set a push token', isOwner, { writes: [['update', `users/${owner}`, { pushToken: `ios:${caller}` }]] });
  add('users', 'delete', false, { writes: [['delete', `users/${owner}`]] });
  return attempts;
}

export const WHO = CALLERS.flatMap(attemptsBy);
