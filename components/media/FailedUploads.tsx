import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useWorkspace } from '@/context/session';
import { counted } from '@/domain/format';
import type { Entry } from '@/domain/sync/changes';
import { useTask } from '@/hooks/use-task';
import { RemovePhotosDialog } from './RemovePhotosDialog';

/** Photos that have used up their retries. They wait on the phone for the user's word. */
export function FailedUploads({ entries }: { entries: Entry[] }) {
  const { outbox } = useWorkspace();
  const [removing, setRemoving] = useState<string[] | null>(null);
  const retry = useTask(() => Promise.all(entries.map(({ id }) => outbox.retry(id))));
  if (entries.length === 0) return null;
  return (
    <Stack gap="small">
      <Notice
        title={`${counted(entries.length, 'photo')} not sent`}
        detail={uniq(entries.map(({ reason }) => reason)).join(' ')}
      />
      <ButtonRow>
        <Button label="Retry" icon="refresh" onPress={retry.run} />
        <Button
          label="Remove"
          icon="trash-can-outline"
          variant="outlined"
          tone="bad"
          onPress={() => setRemoving(entries.map(({ recordId }) => recordId))}
        />
      </ButtonRow>
      {removing && <RemovePhotosDialog keys={removing} onClose={() => setRemoving(null)} />}
    </Stack>
  );
}
