import { z } from 'zod';
import { LIMITS } from '@/domain/limits';
import { requiredText, type Stored } from './fields';

export type ChatKind = 'incidents' | 'encounters';

export const channelOf = (kind: ChatKind, id: string) => `${kind}_${id}`;

export function subjectOfChannel(channel: string): { kind: ChatKind; id: string } | null {
  const [, kind, id] = /^(incidents|encounters)_(.+)$/.exec(channel) ?? [];
  return id ? { kind: kind as ChatKind, id } : null;
}

export const messageFields = z.object({ text: requiredText(LIMITS.message, 'Write a message first') });

export interface ChatMessage extends Stored, z.infer<typeof messageFields> {
  channel: string;
  senderId: string;
  /** Made on the device. `addDoc` makes a new id on each try, so this is what tells repeats apart. */
  key: string;
  sentAt: number;
}

/** That a member has opened a chat, and whether they muted it. */
export interface ChatFollow extends Stored {
  userId: string;
  channel: string;
  muted: boolean;
}

export const followId = (userId: string, channel: string) => `${userId}_${channel}`;
