import { useState } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useWorkspace } from '@/context/session';
import type { Entry } from '@/domain/sync/changes';
import { useRecord } from '@/hooks/use-records';
import { useTask } from '@/hooks/use-task';
import { Unreachable } from '@/services/failures';
import { DiscardDialog } from './DiscardDialog';

export function EntryActions({ entry }: { entry: Entry }) {
  const { outbox, connection } = useWorkspace();
  const [discarding, setDiscarding] = useState(false);
  const { id, state, recordId } = entry;
  // A completed assessment takes no more changes, so the user's answers can only be copied.
  const closed = useRecord('assessments', recordId)?.state === 'completed' && state === 'conflict';
  const retry = useTask(async () => {
    if (state !== 'waiting') await outbox.retry(id);
    else if (!(await connection.check())) throw new Unreachable();
  });
  return (
    <>
      <ButtonRow>
        {!closed && (
          <Button
            variant={state === 'failed' ? 'filled' : 'outlined'}
            icon={state === 'conflict' ? 'upload-outline' : 'refresh'}
            label={state === 'conflict' ? 'Use mine' : 'Retry'}
            busy={retry.busy}
            onPress={retry.run}
          />
        )}
        <Button
          variant="outlined"
          tone="bad"
          icon="delete-outline"
          label="Discard"
          onPress={() => setDiscarding(true)}
        />
      </ButtonRow>
      {discarding && <DiscardDialog entry={entry} onClose={() => setDiscarding(false)} />}
    </>
  );
}
