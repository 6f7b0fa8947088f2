import { useEffect, useEffectEvent } from 'react';
import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import type { Entry } from '@/domain/sync/changes';
import { useGo } from '@/hooks/use-go';

const conflictsIn = (entries: Entry[]) => entries.filter(({ state }) => state === 'conflict').length;

/** Tells of a conflict as it happens, whatever the screen. The banner goes on saying so until it is settled. */
export function useConflictNotice() {
  const { outbox } = useWorkspace();
  const toast = useToast();
  const go = useGo();
  const tell = useEffectEvent(() =>
    toast({
      tone: 'info',
      message: 'Another device’s version was kept.',
      action: { label: 'See yours', onPress: () => go.to('Unsent') },
    }),
  );
  useEffect(
    () => outbox.entries.subscribe((now, before) => conflictsIn(now) > conflictsIn(before) && tell()),
    [outbox],
  );
}
