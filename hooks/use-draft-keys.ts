import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '@/context/session';

export function useDraftKeys() {
  const { drafts } = useWorkspace();
  return useSyncExternalStore(drafts.subscribe, useShallow<void, string[]>(drafts.getKeys));
}
