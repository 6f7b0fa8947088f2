import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';

/** Everything that the server does not have yet, oldest first. */
export const useOutbox = () => useStore(useWorkspace().outbox.entries);
