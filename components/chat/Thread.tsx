import type { Ref } from 'react';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Inline } from '@/components/ui/Layout';
import { ListState } from '@/components/ui/ListState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { identityOf, openingsOf, threadOf } from '@/domain/chat/thread';
import type { ChatMessage } from '@/domain/records/chat';
import { QUERIES } from '@/domain/sync/queries';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { usePalette } from '@/hooks/use-palette';
import { useQuery } from '@/hooks/use-query';
import { Bubble } from './Bubble';

const EMPTY = {
  icon: 'message-text-outline',
  title: 'No messages yet',
  message: 'Write the first one below. Everyone on your team can read this chat.',
} as const;

const EMPTY_OFFLINE = {
  ...EMPTY,
  title: 'No messages on this phone',
  message: 'You can write now. It goes out when you are back online.',
} as const;

// A new message moves the list only for someone who is already at its end.
const HOLD_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

function DayDivider({ date }: { date: string }) {
  const format = useFormat();
  const rule = <View style={[styles.rule, { backgroundColor: usePalette().line }]} />;
  return (
    <Inline gap="medium" style={styles.divider}>
      {rule}
      <Text role="heading" variant="badge" colour="muted">
        {format.day(date)}
      </Text>
      {rule}
    </Inline>
  );
}

function Line({ message, before }: { message: ChatMessage; before?: ChatMessage }) {
  const { opensDay, opensRun } = openingsOf(message, before, useNow().timezone);
  return (
    <View>
      {opensDay && <DayDivider date={opensDay} />}
      <Bubble message={message} opensRun={opensRun} />
    </View>
  );
}

export function Thread({ channel, ref }: { channel: string; ref: Ref<FlatList> }) {
  const { muted } = usePalette();
  const source = useQuery(QUERIES.messagesIn(channel));
  const messages = threadOf(source.records);
  if (messages.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {source.status === 'offline' ? <EmptyState {...EMPTY_OFFLINE} /> : <ListState source={source} empty={EMPTY} />}
      </ScrollView>
    );
  }
  return (
    <>
      {source.status === 'failed' && (
        <View style={styles.content}>
          <Notice title="New messages may be missing" detail="Tap to retry." onPress={source.retry} />
        </View>
      )}
      {/* Inverted, so that it opens on the newest message and older pages move nothing. FlashList cannot invert. */}
      <FlatList
        ref={ref}
        inverted
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={messages}
        keyExtractor={identityOf}
        renderItem={({ item, index }) => <Line message={item} before={messages[index + 1]} />}
        windowSize={7}
        onEndReached={source.loadMore}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={HOLD_PLACE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          source.status === 'loading' ? <ActivityIndicator aria-label="Loading" color={muted} /> : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.medium },
  divider: { paddingTop: SPACE.large },
  rule: { flex: 1, height: 1 },
});
