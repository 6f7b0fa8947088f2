import { useState } from 'react';
import { useToast } from '@/context/toast';
import { partyName } from '@/domain/placement/action-words';
import type { Offer } from '@/domain/placement/offers';
import { untilWords } from '@/domain/placement/stay-words';
import type { Client } from '@/domain/records/people';
import type { Reservation, ReservationState } from '@/domain/records/shelter';
import { useAccount } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { successHaptic } from '@/services/haptics';
import { useAction } from './use-action';

/** What choosing a shelter does. `changing` is the request to place elsewhere, or the stay to move. */
export function usePlacing(clientId: string, party: readonly Client[], changing: Reservation | undefined) {
  const go = useGo();
  const toast = useToast();
  const format = useFormat();
  const { canAssign } = useAccount().user;
  const { act, busy, refusal, isShowing } = useAction();
  const [chosenId, setChosenId] = useState<string>();
  const assigns = ({ hasRoom }: Offer) => canAssign && hasRoom;

  function labelFor(offer: Offer) {
    const warned = offer.mismatches > 0;
    if (changing) return `${changing.state === 'requested' ? 'Place' : 'Move'} ${warned ? 'anyway' : 'here'}`;
    return `${assigns(offer) ? 'Assign' : 'Request'}${warned ? ' anyway' : ''}`;
  }

  function send(offer: Offer) {
    const inventoryId = offer.id;
    if (changing?.state === 'requested') return act('approveReservation', { reservationId: changing.id, inventoryId });
    if (changing)
      return act('moveReservation', { reservationId: changing.id, inventoryId, wholeParty: party.length > 1 });
    const companionIds = party.map(({ id }) => id).filter((id) => id !== clientId);
    return act(assigns(offer) ? 'assignReservation' : 'requestReservation', { clientId, inventoryId, companionIds });
  }

  async function undo(reservationId: string, wasRequest: boolean) {
    const undone = wasRequest
      ? await act('cancelReservation', { reservationId })
      : await act('releaseReservation', { reservationId, reason: 'mistake', wholeParty: true });
    if (undone) toast({ message: wasRequest ? 'Request cancelled' : 'Placement undone' });
  }

  function getSuccessMessage({ item }: Offer, state: ReservationState | undefined, endDate: string) {
    const names = partyName(party);
    if (state === 'requested') return `Asked for ${item.name} for ${names}`;
    // Each moved stay keeps its own `endDate`, so one date would be wrong for some of the party.
    if (changing?.state === 'confirmed' && party.length > 1) return `${names} moved to ${item.name}`;
    return `${names}: ${item.name}, ${untilWords(endDate, item, format)}`;
  }

  async function choose(offer: Offer) {
    if (busy) return;
    setChosenId(offer.id);
    const { reservationId, state, endDate } = (await send(offer)) ?? {};
    if (!reservationId || !endDate) return;
    successHaptic();
    toast({
      message: getSuccessMessage(offer, state, endDate),
      action: changing ? undefined : { label: 'Undo', onPress: () => undo(reservationId, state === 'requested') },
    });
    if (!isShowing()) return;
    if (changing) go.back();
    else go.backTo('Client', { id: clientId, tab: 'placements' });
  }

  return { choose, labelFor, refusal, busyId: busy && chosenId };
}
