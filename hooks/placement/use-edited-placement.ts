import { useState } from 'react';
import { describeStateChange } from '@/domain/placement/action-words';
import { usePartySubscription } from './use-party';
import { usePlacements } from './use-placements';

/**
 * Tracks the placement `reservationId` while a coordinator edits it. `staleMessage` is set if it is not the client's
 * open placement, or if its `state` differs from the first one loaded.
 */
export function useEditedPlacement(clientId: string, reservationId: string | undefined) {
  const { open, source } = usePlacements(clientId);
  const current = open?.reservation.id === reservationId ? open : undefined;
  const [initial, setInitial] = useState(current);
  if (current && !initial) setInitial(current);
  const isUnchanged = current !== undefined && current.reservation.state === initial?.reservation.state;
  usePartySubscription(initial?.reservation.partyIds);

  function getStaleMessage() {
    if (reservationId === undefined || isUnchanged) return null;
    const latest = source.records.find(({ id }) => id === reservationId);
    if (!initial || !latest || latest.state === initial.reservation.state) return 'This placement is no longer open';
    return describeStateChange(initial.reservation.state, latest.releaseReason === 'moved' ? 'moved' : latest.state);
  }

  return { open, source, edited: isUnchanged ? current : initial, staleMessage: getStaleMessage() };
}
