import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import type { Encampment } from '@/domain/records/places';
import { creation } from '@/domain/sync/changes';
import { useTask } from '@/hooks/use-task';
import { newId } from '@/services/ids';

/** Any member can say that a camp is cleared, or lived in again. Each report is a record of their own. */
export function useCampStatus({ id: encampmentId, status: current }: Encampment) {
  const { outbox, clock } = useWorkspace();
  const toast = useToast();
  const status = current === 'active' ? 'cleared' : 'active';
  return useTask(async () => {
    await outbox.save(creation('campReports', newId(), { encampmentId, status, at: clock.now() }));
    toast({ message: `Reported ${status}` });
  });
}
