import { isOpenState, stateNow } from '@/domain/stays';
import { QUERIES } from '@/domain/sync/queries';
import { useNow } from '@/hooks/use-now';
import { useQuery } from '@/hooks/use-query';
import { useRecord } from '@/hooks/use-records';

/** A client's reservations. `current` may have lapsed, and can then still be extended; `open` has not. */
export function usePlacements(clientId: string) {
  const source = useQuery(QUERIES.placementsOf(clientId));
  const { now, timezone } = useNow();
  const latest = source.records.find(({ state }) => isOpenState(state));
  const item = useRecord('inventory', latest?.inventoryId);
  const current = latest && item && { reservation: latest, item };
  const isOpen = current && isOpenState(stateNow(current.reservation, current.item.checkOut, now, timezone));
  return {
    source,
    current,
    open: isOpen ? current : undefined,
    earlier: source.records.filter((other) => other !== current?.reservation),
  };
}
