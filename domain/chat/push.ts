import { difference, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { ChatFollow } from '@/domain/records/chat';
import { id } from '@/domain/records/fields';
import type { Reservation } from '@/domain/records/shelter';

/** The Android notification channel that every push uses. */
export const ANDROID_CHANNEL = 'team';

/** A push's channel is what a tap opens: an incident's chat, the request queue, or a client's placements. */
export const REQUESTS_CHANNEL = 'requests';
export const placementsChannel = (clientId: string) => `placements_${clientId}`;
export const clientOfChannel = (channel: string) => /^placements_(.+)$/.exec(channel)?.[1];

/** All the data that a push carries. It names its reader, since a phone can change hands. */
export const pushAddress = z.object({ environmentId: id, userId: id, channel: z.string().regex(/^[\w-]{1,200}$/) });
export type PushAddress = z.infer<typeof pushAddress>;

/** These pass through Apple or Google and show on a locked phone, so they never name a client or quote anyone. */
export interface PushWords {
  title: string;
  body: string;
}

export interface Recipient {
  userId: string;
  /** The platform, a colon, and the token that it gave. */
  token: string;
}

export interface PushMessage extends PushWords {
  environmentId: string;
  recipients: Recipient[];
}

/** An incident's creator and everyone who has opened its chat, unless they muted it. */
export const audienceOf = (creatorId: string, follows: Pick<ChatFollow, 'userId' | 'muted'>[]) =>
  difference(
    uniq([creatorId, ...follows.map(({ userId }) => userId)]),
    follows.filter(({ muted }) => muted).map(({ userId }) => userId),
  );

// An incident's name is free text, and may well hold a client's.
export const messageWords = (sender: string): PushWords => ({
  title: 'New message',
  body: `${sender} wrote in an incident chat.`,
});

export type PlacementNews = 'requested' | 'approved' | 'declined';

/** Only a new request and its answer are worth a push. */
export function newsOf(before: Reservation['state'] | undefined, after: Reservation['state'] | undefined) {
  if (before === undefined) return after === 'requested' ? after : null;
  if (before !== 'requested') return null;
  return after === 'confirmed' ? 'approved' : after === 'declined' ? after : null;
}

export function placementWords(news: PlacementNews, actor: string, people: number): PushWords {
  if (news !== 'requested') return { title: `Request ${news}`, body: `${actor} ${news} your placement request.` };
  return {
    title: 'New placement request',
    body: `${actor} asked to place ${people > 1 ? `${people} people` : 'a client'}.`,
  };
}
