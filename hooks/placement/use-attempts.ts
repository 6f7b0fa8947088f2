import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';
import { attemptsOf, type Intent } from '@/services/placement/attempts';

/** The actions that were answered after the user had stopped waiting. */
export function useLateOutcomes() {
  const { all, forget } = attemptsOf(useWorkspace());
  return { settled: useStore(all).filter(({ unattended, outcome }) => unattended && outcome), forget };
}

/** The actions that may or may not have happened. */
export const useUnanswered = () =>
  useStore(attemptsOf(useWorkspace()).all).filter(({ slow, unattended, outcome }) => (slow || unattended) && !outcome);

/** A client, or with no client an item itself. */
export type Subject = Pick<Intent, 'clientId' | 'inventoryId'>;

export const useUnconfirmed = ({ clientId, inventoryId }: Subject) =>
  useUnanswered().find((attempt) => attempt.clientId === clientId && (clientId || attempt.inventoryId === inventoryId));
