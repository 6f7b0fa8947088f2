import {
  audienceOf,
  messageWords,
  newsOf,
  placementsChannel,
  placementWords,
  REQUESTS_CHANNEL,
} from '@/domain/chat/push';
import { identityOf } from '@/domain/chat/thread';
import { subjectOfChannel } from '@/domain/records/chat';
import { partyKey } from '@/domain/stays';
import { readRecord } from '@/domain/sync/wire';
import type { Written } from '@/functions/src/platform/triggers';
import { announce, claimPath } from './announce';

export async function announceMessage(event: Written) {
  const { db, before, after } = event;
  if (before.exists || !after.exists) return;
  const message = readRecord('messages', after);
  const { channel, senderId } = message;
  const subject = subjectOfChannel(channel);
  if (subject?.kind !== 'incidents') return;
  const [incident, follows] = await Promise.all([
    db.doc(`incidents/${subject.id}`).get(),
    db.collection('chatFollows').where('channel', '==', channel).get(),
  ]);
  if (!incident.exists || incident.get('deleted')) return;
  await announce(event, {
    claim: claimPath(channel, identityOf(message)),
    channel,
    actorId: senderId,
    audience: audienceOf(
      incident.get('createdBy'),
      follows.docs.map((follow) => readRecord('chatFollows', follow)),
    ),
    words: messageWords,
  });
}

export async function announcePlacement(event: Written) {
  const { db, before, after } = event;
  const news = newsOf(before.data()?.state, after.data()?.state);
  if (!news) return;
  const { id, state, clientId, partyIds, requestedBy, decidedBy } = readRecord('reservations', after);
  // A late event must not say "approved" of a bed that has since been released.
  if ((await db.doc(`reservations/${id}`).get()).get('state') !== state) return;

  const shared = {
    // People placed together have a reservation each, and one claim between them.
    claim: claimPath(REQUESTS_CHANNEL, `${partyKey({ id, partyIds })}:${news}`),
    words: (actor: string) => placementWords(news, actor, partyIds.length),
  };
  if (news === 'requested') {
    const { docs } = await db.collection('users').where('canAssign', '==', true).select().get();
    const audience = docs.map((user) => user.id);
    await announce(event, { ...shared, channel: REQUESTS_CHANNEL, actorId: requestedBy, audience });
  } else if (decidedBy) {
    const channel = placementsChannel(clientId);
    await announce(event, { ...shared, channel, actorId: decidedBy, audience: [requestedBy] });
  }
}
