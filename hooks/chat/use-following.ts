import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useWorkspace } from '@/context/session';
import { QUERIES } from '@/domain/sync/queries';
import { useQuery } from '@/hooks/use-query';
import { useTask } from '@/hooks/use-task';
import { followChat, muteChat } from '@/services/chat/chat';

/** Whoever has opened a chat gets its pushes, until they mute it. */
export function useFollowing(channel: string) {
  const workspace = useWorkspace();
  const muted = useQuery(QUERIES.followOf(workspace.userId, channel)).records[0]?.muted ?? false;
  // On a full disk this is tried again at the next visit.
  useEffect(() => void followChat(workspace, channel).catch(noop), [workspace, channel]);
  const { run: toggleMute } = useTask(() => muteChat(workspace, channel, !muted));
  return { muted, toggleMute };
}
