import { useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { QUERIES } from '@/domain/sync/queries';
import { Composer } from './Composer';
import { Thread } from './Thread';

interface Props {
  channel: string;
  title: string;
  subtitle: string;
  actions: ReactNode;
}

export function Conversation({ channel, ...heading }: Props) {
  const thread = useRef<FlatList>(null);
  const showNewest = () => thread.current?.scrollToOffset({ offset: 0, animated: false });
  return (
    <Screen
      {...heading}
      scrolls={false}
      query={QUERIES.messagesIn(channel)}
      footer={<Composer key={channel} channel={channel} onSent={showNewest} />}
    >
      <Thread ref={thread} channel={channel} />
    </Screen>
  );
}
