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

/** The client ids of the other reservations in `reservation.partyIds` that have the same `state`. */
export function useCompanionIds(reservation: Reservation | undefined) {
  const { reservations } = useWorkspace().store;
  const pick = useShallow((table: Store['reservations']) =>
    (reservation?.partyIds ?? [])
      .map(table.get)
      .flatMap((other) =>
        other && other.state === reservation?.state && other.id !== reservation.id ? other.clientId : [],
      ),
  );
  return useSyncExternalStore(reservations.subscribe, () => pick(reservations));
}
