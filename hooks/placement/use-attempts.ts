import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';
import { attemptsOf } from '@/services/placement/attempts';

/** The actions whose answer did not come while the user waited. Those with an `outcome` have it now. */
export function useUnattended() {
  const { all, forget } = attemptsOf(useWorkspace());
  return { attempts: useStore(all).filter(({ unattended }) => unattended), forget };
}

/** An action for this client that may or may not have happened. */
export const useUnconfirmed = (clientId: string) =>
  useUnattended().attempts.find((attempt) => attempt.clientId === clientId && !attempt.outcome);
