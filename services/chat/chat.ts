import { followId, messageFields, type ChatFollow } from '@/domain/records/chat';
import { parseOrRefuse } from '@/domain/sync/changes';
import { newId } from '@/services/ids';
import type { Workspace } from '@/services/workspace';

/** Resolves once the message is safe on the phone. */
export async function sendMessage({ outbox, store, clock, userId }: Workspace, channel: string, typed: string) {
  const { text } = parseOrRefuse(messageFields, { text: typed });
  const key = newId();
  // This time stands only until the server gives its own. However slow the phone's clock, it is the chat's latest.
  const sentAt = store.messages
    .all()
    .reduce((time, other) => (other.channel === channel ? Math.max(time, other.sentAt + 1) : time), clock.now());
  const fields = { channel, senderId: userId, key, text, sentAt };
  await outbox.save({ kind: 'messages', recordId: key, baseRev: 0, fields });
}

const saveFollow = ({ outbox, userId }: Workspace, channel: string, choice?: Pick<ChatFollow, 'muted'>) =>
  outbox.save({
    kind: 'chatFollows',
    recordId: followId(userId, channel),
    baseRev: 0,
    fields: { userId, channel, ...choice },
  });

/** Asks for a chat's pushes. It says nothing of muting, which may have been chosen on another phone. */
export async function followChat(workspace: Workspace, channel: string) {
  await workspace.loaded;
  if (!workspace.store.chatFollows.get(followId(workspace.userId, channel))) await saveFollow(workspace, channel);
}

export const muteChat = (workspace: Workspace, channel: string, muted: boolean) =>
  saveFollow(workspace, channel, { muted });
