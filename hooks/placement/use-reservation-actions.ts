import { upperFirst } from 'es-toolkit';
import { useToast, type Toast } from '@/context/toast';
import { partyName } from '@/domain/placement/action-words';
import type { ActionResult } from '@/domain/placement/actions';
import { unitOf, untilWords } from '@/domain/placement/stay-words';
import type { InventoryItem, ReleaseReason, Reservation } from '@/domain/records/shelter';
import { useFormat } from '@/hooks/use-format';
import { successHaptic } from '@/services/haptics';
import { useAction } from './use-action';
import { useClients, useCompanions } from './use-party';

/** Everything that can be done to one request or stay. Each resolves with whether it was done. */
export function useReservationActions(reservation: Reservation, item: InventoryItem, onDone?: () => void) {
  const { act, busy, refusal } = useAction();
  const toast = useToast();
  const format = useFormat();
  const companions = useCompanions(reservation.state === 'requested' ? reservation : undefined);
  const who = partyName(useClients([reservation, ...companions].map(({ clientId }) => clientId)));
  const reservationId = reservation.id;
  const until = ({ endDate = reservation.endDate }: ActionResult) => untilWords(endDate, item, format);

  async function tell(action: Promise<ActionResult | null>, words: (result: ActionResult) => string | Toast) {
    const result = await action;
    if (!result) return false;
    const said = words(result);
    toast(typeof said === 'string' ? { message: said } : said);
    onDone?.();
    return true;
  }

  function extended(result: ActionResult): string | Toast {
    if (!result.alreadyHeld) return `Extended ${until(result)}`;
    const tonight = item.kind === 'shelter_bed' && result.endDate === format.today;
    return { message: `Already held ${tonight ? 'tonight' : until(result)}`, tone: 'info' };
  }

  const undoArrival = () => tell(act('markArrival', { reservationId, arrived: false }), () => 'Arrival undone');

  return {
    who,
    busy,
    refusal,
    undoArrival,
    markArrived: () =>
      tell(act('markArrival', { reservationId }), () => ({
        message: `${who} has arrived`,
        action: { label: 'Undo', onPress: undoArrival },
      })),
    approve: () =>
      tell(act('approveReservation', { reservationId }), (result) => {
        successHaptic();
        return `Approved for ${who}: ${item.name}, ${until(result)}`;
      }),
    decline: (reason: string) =>
      tell(act('declineReservation', { reservationId, reason }), () => `Declined for ${who}`),
    cancel: () => tell(act('cancelReservation', { reservationId }), () => 'Request cancelled'),
    extend: () => tell(act('extendReservation', { reservationId }), extended),
    release: (reason: ReleaseReason, wholeParty: boolean) =>
      tell(
        act('releaseReservation', { reservationId, reason, wholeParty }),
        () => `${upperFirst(unitOf(item))}${wholeParty ? 's' : ''} released`,
      ),
    setLastNight: (endDate: string, wholeParty: boolean) =>
      tell(
        act('setLastNight', { reservationId, endDate, wholeParty }),
        (result) => `Now held ${until(result)}${wholeParty ? ' for everyone' : ''}`,
      ),
  };
}
