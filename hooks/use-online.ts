import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';

/** Whether the server really answers, whatever the signal bars say. */
export const useOnline = () => useStore(useWorkspace().connection.state, ({ online }) => online);
