import { useState } from 'react';
import type { Reservation } from '@/domain/records/shelter';
import { useClients, useCompanions } from './use-party';

const hasArrived = (reservation: Reservation | undefined) => Boolean(reservation?.arrivedAt);

/** The companions that an edit of `reservation` includes. `wholeParty` defaults to false if only some have arrived. */
export function useEditedParty(reservation: Reservation | undefined) {
  const companions = useCompanions(reservation);
  const [selectedWholeParty, setWholeParty] = useState<boolean>();
  const wholeParty = selectedWholeParty ?? companions.every((other) => hasArrived(other) === hasArrived(reservation));
  const arrivedClients = useClients(companions.filter(hasArrived).map(({ clientId }) => clientId));
  return {
    wholeParty,
    setWholeParty,
    arrivedClients,
    hasCompanions: companions.length > 0,
    includedClientIds: wholeParty ? companions.map(({ clientId }) => clientId) : [],
  };
}
