import { countBy, round } from 'es-toolkit';
import { useMemo } from 'react';
import { rankOffers } from '@/domain/placement/offers';
import type { Position } from '@/domain/records/fields';
import type { Client } from '@/domain/records/people';
import { useNow } from '@/hooks/use-now';
import { useOpenRequests } from '@/hooks/use-open-requests';
import { useRecords } from '@/hooks/use-records';

/** About 100 m, so that a worker's footsteps do not reorder the list under their thumb. */
const coarse = (degrees: number | undefined) => degrees && round(degrees, 3);

/** Every reservable item for these people, best first, and how many are waiting at each. */
export function useOffers(party: readonly Client[], origin: Position | null) {
  const { now, timezone } = useNow();
  const items = useRecords('inventory');
  const lat = coarse(origin?.lat);
  const lng = coarse(origin?.lng);
  const offers = useMemo(() => {
    const from = lat === undefined || lng === undefined ? null : { lat, lng };
    return rankOffers(items, { party, from, now, timezone });
  }, [items, party, lat, lng, now, timezone]);
  return { offers, waiting: countBy(useOpenRequests().records, ({ inventoryId }) => inventoryId) };
}
