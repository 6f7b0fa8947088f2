import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';
import { attemptsOf } from '@/services/placement/attempts';

/** The actions whose answer did not come while the user waited. Those with an `outcome` have it now. */
export function useUnattended() {
  const { all, forget } = attemptsOf(useWorkspace());
  return { attempts: useStore(all).filter(({ unattended }) => unattended), forget };
}
