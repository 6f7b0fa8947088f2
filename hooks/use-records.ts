import { useSyncExternalStore } from 'react';
import { useWorkspace } from '@/context/session';
import type { Kind } from '@/domain/records';

/** Every record of a kind that this phone holds. For a mirrored kind, that is all of them. */
export function useRecords<K extends Kind>(kind: K) {
  const table = useWorkspace().store[kind];
  return useSyncExternalStore(table.subscribe, table.all);
}

/** One record as this phone holds it. It asks the server for nothing: `useQuery(byId(…))` does. */
export function useRecord<K extends Kind>(kind: K, id: string | null | undefined) {
  const table = useWorkspace().store[kind];
  return useSyncExternalStore(table.subscribe, () => (id ? table.get(id) : undefined));
}

export const useStaffName = (userId: string | null | undefined) =>
  useRecord('staff', userId)?.displayName ?? 'A colleague';
