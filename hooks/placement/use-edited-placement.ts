import { useEffect, useState } from 'react';
import { useWorkspace } from '@/context/session';
import { byId } from '@/domain/sync/queries';
import { usePlacements } from './use-placements';

/**
 * Tracks the placement `reservationId` while a coordinator edits it. `isStale` is true if it is not the client's open
 * placement, or if its `state` differs from the first one loaded.
 */
export function useEditedPlacement(clientId: string, reservationId: string | undefined) {
  const { watch } = useWorkspace();
  const { open, source } = usePlacements(clientId);
  const current = open?.reservation.id === reservationId ? open : undefined;
  const [initial, setInitial] = useState(current);
  if (current && !initial) setInitial(current);
  const isUnchanged = current !== undefined && current.reservation.state === initial?.reservation.state;

  // The client's own query does not load the other reservations in `partyIds`.
  useEffect(() => {
    const unsubscribes = initial?.reservation.partyIds.map((id) => watch(byId('reservations', id)));
    return () => unsubscribes?.forEach((unsubscribe) => unsubscribe());
  }, [watch, initial]);

  return {
    open,
    source,
    edited: isUnchanged ? current : initial,
    isStale: reservationId !== undefined && !isUnchanged,
  };
}
