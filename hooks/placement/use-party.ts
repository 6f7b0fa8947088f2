import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '@/context/session';
import type { Reservation } from '@/domain/records/shelter';
import type { Store } from '@/services/sync/store';

/** These clients, as the same array until one of them changes. */
export function useClients(ids: readonly string[]) {
  const { clients } = useWorkspace().store;
  const pick = useShallow((table: Store['clients']) => ids.flatMap((id) => table.get(id) ?? []));
  return useSyncExternalStore(clients.subscribe, () => pick(clients));
}

/** The others whom an answer to this request also places. */
export function useCompanionIds(request: Reservation | undefined) {
  const { reservations } = useWorkspace().store;
  const pick = useShallow((table: Store['reservations']) =>
    (request?.partyIds ?? [])
      .map(table.get)
      .flatMap((other) => (other?.state === 'requested' && other.id !== request?.id ? other.clientId : [])),
  );
  return useSyncExternalStore(reservations.subscribe, () => pick(reservations));
}
