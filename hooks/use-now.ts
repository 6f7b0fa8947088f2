import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';
import { useAccount } from './use-account';

/** The server's time, moving on the minute, and the timezone to read it in. */
export function useNow() {
  const now = useStore(useWorkspace().clock.minute);
  return { now, timezone: useAccount().environment.timezone };
}
