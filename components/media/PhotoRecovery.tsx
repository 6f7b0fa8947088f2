import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import { counted } from '@/domain/format';
import { useIntake } from '@/hooks/media/use-intake';
import { useGo } from '@/hooks/use-go';
import { interruptedBatches } from '@/services/media/intake';

/** Finishes adding photos that the last run of the app was cut off from, as Android may do while the camera is open. */
export function PhotoRecovery() {
  const go = useGo();
  const toast = useToast();
  const workspace = useWorkspace();
  const { take } = useIntake();

  const recover = useEffectEvent(async () => {
    for (const batch of await interruptedBatches(workspace)) {
      const { destination: to, files } = batch;
      const kept = `${counted(files.length, 'photo')} kept from before the app closed.`;
      if (!(await take(batch))) continue;
      if ('draftKey' in to) toast({ message: `${kept} Open the form again to finish.` });
      else
        toast({ message: kept, action: { label: 'View', onPress: () => go.to('Photos', { parentId: to.parentId }) } });
    }
  });
  // What cannot be read now stays written down for the next launch.
  useEffect(() => void recover().catch(noop), []);
  return null;
}
