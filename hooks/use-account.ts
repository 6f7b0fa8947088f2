import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';

/** The user and their environment, kept current. */
export const useAccount = () => useStore(useWorkspace().account);
