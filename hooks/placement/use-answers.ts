import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';
import { unseenAnswers } from '@/domain/placement/answers';
import { useNow } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { toldOf } from '@/services/placement/told';

/** Answers to this user's requests, until each is dismissed. The workspace always listens for them. */
export function useAnswers() {
  const workspace = useWorkspace();
  const { state, markSeen } = toldOf(workspace);
  const told = useStore(state);
  const reservations = useRecords('reservations');
  const { now } = useNow();
  return { answers: told ? unseenAnswers(reservations, workspace.userId, told, now) : [], markSeen };
}
