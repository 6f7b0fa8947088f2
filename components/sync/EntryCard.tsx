import { upperFirst } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconSquare } from '@/components/ui/IconSquare';
import { Inline, Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { workLook } from '@/constants/work';
import { useToast } from '@/context/toast';
import type { Entry } from '@/domain/sync/changes';
import { subjectOf, wordsOf } from '@/domain/sync/unsent';
import { useFormat } from '@/hooks/use-format';
import { useRecordName } from '@/hooks/use-record-name';
import { useRecord } from '@/hooks/use-records';
import { useTask } from '@/hooks/use-task';
import { EntryActions } from './EntryActions';
import { Excerpt } from './Excerpt';
import { Versions } from './Versions';

const PHOTO_SIZE = 72;

/** One unsent change: what it is, why it is stuck, and the user's own words. */
export function EntryCard({ entry }: { entry: Entry }) {
  const { kind, recordId, fields, activity, at, state, reason } = entry;
  const toast = useToast();
  const format = useFormat();
  const name = useRecordName(subjectOf(entry));
  const record = useRecord(kind, recordId);
  const { label, icon, tone } = workLook(kind);
  const mine = wordsOf(fields, record);
  const copy = useTask(() => setStringAsync(mine).then(() => toast({ message: 'Copied' })));
  return (
    <Card>
      <Inline gap="medium">
        {kind === 'photos' ? (
          <Thumbnail photoKey={recordId} size={PHOTO_SIZE} />
        ) : (
          <IconSquare icon={icon} tone={tone} />
        )}
        <Stack fill gap="none">
          <Text variant="strong">{activity ? upperFirst(activity.verb) : label}</Text>
          {name ? <Text variant="secondary">{name}</Text> : null}
          <Text variant="secondary">{format.moment(at)}</Text>
        </Stack>
        {mine ? <IconButton variant="outlined" icon="content-copy" label="Copy text" onPress={copy.run} /> : null}
      </Inline>
      <Notice tone={state === 'conflict' ? 'waiting' : 'bad'} title={reason} />
      {state === 'conflict' ? <Versions entry={entry} mine={mine} /> : mine !== '' && <Excerpt words={mine} />}
      <EntryActions entry={entry} />
    </Card>
  );
}
