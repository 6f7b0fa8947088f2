import { StyleSheet, View } from 'react-native';
import { EntryActions } from '@/components/sync/EntryActions';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, resting, SPACE, tint } from '@/constants/theme';
import { useWorkspace } from '@/context/session';
import type { ChatMessage } from '@/domain/records/chat';
import { useFormat } from '@/hooks/use-format';
import { useOutbox } from '@/hooks/use-outbox';
import { usePalette } from '@/hooks/use-palette';
import { useStaffName } from '@/hooks/use-records';
import type { Local } from '@/services/sync/table';

const MARKS = {
  sent: { icon: 'check', label: 'Sent' },
  pending: { icon: 'clock-outline', label: 'Waiting to send' },
  failed: { icon: 'alert-circle-outline', label: 'Failed' },
} as const;

function Failure({ messageId }: { messageId: string }) {
  const entry = useOutbox().find(({ recordId }) => recordId === messageId);
  if (!entry) return null;
  return (
    <Stack gap="small" style={styles.failure}>
      <Text role="alert" variant="label" colour="bad" style={styles.reason}>
        {`Not sent. ${entry.reason}`}
      </Text>
      <EntryActions entry={entry} />
    </Stack>
  );
}

export function Bubble({ message, opensRun }: { message: Local<ChatMessage>; opensRun: boolean }) {
  const { id, senderId, text, sentAt, sync } = message;
  const palette = usePalette();
  const format = useFormat();
  const sender = useStaffName(senderId);
  const own = senderId === useWorkspace().userId;
  const failed = sync === 'failed';
  const filled = own && !failed;
  const quiet = failed ? 'bad' : own ? 'onPrimary' : 'muted';
  const backgroundColor = failed ? tint(palette.bad) : palette[own ? 'primary' : 'card'];
  const mark = MARKS[sync ?? 'sent'];
  return (
    <Stack
      gap="hair"
      style={{ alignItems: own ? 'flex-end' : 'flex-start', paddingTop: SPACE[opensRun ? 'medium' : 'hair'] }}
    >
      <View style={[styles.bubble, own ? styles.own : styles.theirs, resting(palette), { backgroundColor }]}>
        {opensRun && !own && (
          <Text variant="label" colour="primary" numberOfLines={1}>
            {sender}
          </Text>
        )}
        <Text selectable colour={filled ? 'onPrimary' : 'ink'}>
          {text}
        </Text>
        <Inline gap="hair" style={styles.stamp}>
          <Text variant="badge" colour={quiet} style={styles.time}>
            {own && opensRun ? `You · ${format.time(sentAt)}` : format.time(sentAt)}
          </Text>
          {own && (
            <View accessible role="img" aria-label={mark.label}>
              <Icon name={mark.icon} size={14} colour={quiet} />
            </View>
          )}
        </Inline>
      </View>
      {failed && <Failure messageId={id} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    gap: 2,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.card,
  },
  own: { borderBottomRightRadius: SPACE.hair },
  theirs: { borderBottomLeftRadius: SPACE.hair },
  stamp: { justifyContent: 'flex-end' },
  time: { fontWeight: '400' },
  failure: { width: '84%', paddingBottom: SPACE.small },
  reason: { textAlign: 'right' },
});
