import { useState } from 'react';
import { useWorkspace } from '@/context/session';
import { subjectOfChannel } from '@/domain/records/chat';
import { useTask } from '@/hooks/use-task';
import { sendMessage } from '@/services/chat/chat';

/** The message being written. It survives leaving the chat and restarting the app. */
export function useComposer(channel: string, onSent: () => void) {
  const workspace = useWorkspace();
  const { drafts } = workspace;
  const key = `chat/${subjectOfChannel(channel)?.id}`;
  const draft = () => drafts.get<string>(key) ?? '';
  const [text, setText] = useState(draft);
  const [tried, setTried] = useState('');

  function type(typed: string) {
    setText(typed);
    if (typed) drafts.set(key, typed);
    else drafts.remove(key);
  }

  const { run, error } = useTask(
    async () => {
      const sent = draft();
      if (!sent) return;
      setTried(sent);
      await sendMessage(workspace, channel, sent);
      // What was typed during the save begins the next message.
      type(draft().startsWith(sent) ? draft().slice(sent.length) : draft());
      onSent();
    },
    { inline: true },
  );

  return { text, type, send: run, error: text === tried ? error : undefined };
}
