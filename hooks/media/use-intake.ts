import { useState } from 'react';
import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import { counted } from '@/domain/format';
import { explain } from '@/services/failures';
import { takeIn, type Batch } from '@/services/media/intake';

/** Takes picked files in, and speaks up about any that did not make it. `take` tells whether all did. */
export function useIntake(onEach?: () => void) {
  const workspace = useWorkspace();
  const toast = useToast();
  const [preparing, setPreparing] = useState(0);

  function take(batch: Batch): Promise<boolean> {
    setPreparing(batch.files.length);
    const step = () => {
      setPreparing(batch.files.length);
      onEach?.();
    };
    const report = ({ unreadable }: { unreadable: number }) => {
      const problems = [
        unreadable > 0 && `${counted(unreadable, 'file')} could not be read as a photo.`,
        batch.surplus > 0 && `${counted(batch.surplus, 'photo was', 'photos were')} over the limit and not added.`,
      ].filter(Boolean);
      if (problems.length > 0) toast({ tone: 'bad', message: problems.join(' ') });
      return problems.length === 0;
    };
    const offerAgain = (error: unknown) => {
      toast({ tone: 'bad', message: explain(error), action: { label: 'Retry', onPress: () => void take(batch) } });
      return false;
    };
    return takeIn(workspace, batch, step)
      .then(report, offerAgain)
      .finally(() => setPreparing(0));
  }

  return { take, preparing };
}
