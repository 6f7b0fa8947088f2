import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/context/session';
import { useTask } from './use-task';

/** The remote list, and the one chosen from it. A list of one needs no choosing. */
export function useEnvironments() {
  const session = useSession();
  const { environments, chosenId } = useStore(session.state);
  const { run, error } = useTask(session.refreshEnvironments, { inline: true });
  const refresh = useEffectEvent(run);
  useEffect(() => {
    void refresh();
    return session.device.watchNetwork((connected) => connected && refresh());
  }, [session]);

  const chosen = environments?.find(({ id }) => id === chosenId || environments.length === 1);
  return { environments, chosen, choose: session.choose, error, retry: run };
}

export type Environments = ReturnType<typeof useEnvironments>;
