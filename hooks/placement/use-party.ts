import { useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '@/context/session';
import type { Reservation } from '@/domain/records/shelter';
import { stateNow } from '@/domain/stays';
import { byId } from '@/domain/sync/queries';
import { useNow } from '@/hooks/use-now';
import { useRecord } from '@/hooks/use-records';
import type { Store } from '@/services/sync/store';

/** These clients, as the same array until one of them changes. */
export function useClients(ids: readonly string[]) {
  const { clients } = useWorkspace().store;
  const pick = useShallow((table: Store['clients']) => ids.flatMap((id) => table.get(id) ?? []));
  return useSyncExternalStore(clients.subscribe, () => pick(clients));
}

/** The other reservations in `reservation.partyIds` that are in the same state now. It reads only the local store. */
export function useCompanions(reservation: Reservation | undefined) {
  const { reservations } = useWorkspace().store;
  const { now, timezone } = useNow();
  const item = useRecord('inventory', reservation?.inventoryId);
  const selectCompanions = useShallow((table: Store['reservations']) => {
    if (!reservation || !item) return [];
    const getState = (member: Reservation) => stateNow(member, item.checkOut, now, timezone);
    const members = reservation.partyIds.flatMap((id) => table.get(id) ?? []);
    return members.filter((member) => member.id !== reservation.id && getState(member) === getState(reservation));
  });
  return useSyncExternalStore(reservations.subscribe, () => selectCompanions(reservations));
}

/** Subscribes to each reservation in `partyIds`, which a query by `clientId` does not load. */
export function usePartySubscription(partyIds: readonly string[] | undefined) {
  const { watch } = useWorkspace();
  useEffect(() => {
    const unsubscribes = partyIds?.map((id) => watch(byId('reservations', id)));
    return () => unsubscribes?.forEach((unsubscribe) => unsubscribe());
  }, [watch, partyIds]);
}
