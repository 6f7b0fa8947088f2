import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import { counted } from '@/domain/format';
import { useIntake } from '@/hooks/media/use-intake';
import { useGo } from '@/hooks/use-go';
import { interruptedBatches, stalledBatches, type Batch } from '@/services/media/intake';

/** Finishes adding photos: at launch, if Android ended the app behind the camera, and on return from freeing space. */
export function PhotoRecovery() {
  const go = useGo();
  const toast = useToast();
  const workspace = useWorkspace();
  const { take } = useIntake();

  const recover = useEffectEvent(async (batches: Batch[]) => {
    for (const batch of batches) {
      const { destination: to, files } = batch;
      const kept = `${counted(files.length, 'photo')} recovered.`;
      if (!(await take(batch))) continue;
      if ('draftKey' in to) toast({ message: `${kept} Finish the form to send it.` });
      else
        toast({ message: kept, action: { label: 'View', onPress: () => go.to('Photos', { parentId: to.parentId }) } });
    }
  });
  useEffect(() => {
    // What cannot be read now stays written down for the next launch.
    interruptedBatches(workspace).then((batches) => recover(batches), noop);
    const watch = AppState.addEventListener(
      'change',
      (state) => state === 'active' && recover([...stalledBatches(workspace)]),
    );
    return () => watch.remove();
  }, [workspace]);
  return null;
}
