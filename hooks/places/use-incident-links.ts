import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import type { IncidentLink } from '@/domain/records/places';
import { creation } from '@/domain/sync/changes';
import { useTask } from '@/hooks/use-task';
import { newId } from '@/services/ids';

/** Any member can link or unlink. Each statement is a record of their own, and the latest stands. */
export function useIncidentLinks(incidentId: string, targetKind: IncidentLink['targetKind']) {
  const { outbox, clock } = useWorkspace();
  const toast = useToast();
  const state = (targetId: string, linked: boolean) =>
    outbox.save(creation('incidentLinks', newId(), { incidentId, targetKind, targetId, linked, at: clock.now() }));

  const { run: link } = useTask((id: string) => state(id, true));
  const { run: unlink } = useTask(async (id: string) => {
    await state(id, false);
    toast({ message: 'Link removed', action: { label: 'Undo', onPress: () => link(id) } });
  });
  return { link, unlink };
}
