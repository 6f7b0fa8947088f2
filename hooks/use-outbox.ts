import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';

/** The user's work that the server does not have yet, oldest first. Having opened or muted a chat is not work. */
export const useOutbox = () => useStore(useWorkspace().outbox.entries).filter(({ kind }) => kind !== 'chatFollows');
