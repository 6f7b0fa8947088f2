import { GrpcStatus } from 'firebase-admin/firestore';
import { pushSender } from '@/adapters/push-sender';
import type { PushWords } from '@/domain/chat/push';
import { DAY, HOUR } from '@/domain/local-time';
import type { Written } from '@/functions/src/platform/triggers';
import { dropToken, recipientsAmong } from './tokens';

/** A failed push is tried again for this long. After that it is no longer news. */
const FRESH_FOR = HOUR;
const CLAIM_KEPT_FOR = 30 * DAY;

interface Announcement {
  /** A document path. Of all the events that name it, one pushes. */
  claim: string;
  channel: string;
  /** Who did it. They get no push. */
  actorId: string;
  audience: string[];
  words(actorName: string): PushWords;
}

export const claimPath = (channel: string, key: string) => `channels/${channel}/pushClaims/${key}`;

export async function announce({ db, environmentId, after }: Written, announcement: Announcement) {
  const { claim, channel, actorId, audience, words } = announcement;
  if (Date.now() - (after.updateTime?.toMillis() ?? 0) > FRESH_FOR) return;
  const [recipients, actor] = await Promise.all([
    recipientsAmong(
      db,
      audience.filter((id) => id !== actorId),
    ),
    db.doc(`staff/${actorId}`).get(),
  ]);
  if (recipients.length === 0) return;

  try {
    await db.doc(claim).create({ expiresAt: new Date(Date.now() + CLAIM_KEPT_FOR) });
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS) return;
    throw error;
  }
  const message = { ...words(actor.get('displayName') ?? 'A colleague'), environmentId, recipients };
  const dead = await pushSender.send(channel, message).catch(async (error: unknown) => {
    // The trigger runs again, and must find the claim free.
    await db.doc(claim).delete();
    throw error;
  });
  await Promise.all(dead.map(({ userId, token }) => dropToken(db.doc(`users/${userId}`), token)));
}
