import { Notice } from '@/components/ui/Notice';
import type { Reservation } from '@/domain/records/shelter';
import { answer, byId, QUERIES } from '@/domain/sync/queries';
import { useAsOf } from '@/hooks/use-as-of';
import { useOnline } from '@/hooks/use-online';

/** Shown offline if `stay` was last synced before the mirrored collections were, so a release may have been missed. */
export function CachedStayNotice({ stay }: { stay: Reservation }) {
  const matchingQueries = [
    byId('reservations', stay.id),
    QUERIES.placementsOf(stay.clientId),
    QUERIES.rosterOf(stay.inventoryId),
    QUERIES.staysAskedBy(stay.requestedBy),
    QUERIES.dueToArrive(),
  ].filter((query) => answer(query, [stay]).length > 0);
  const stayAsOf = useAsOf(matchingQueries);
  const mirrorsAsOf = useAsOf();
  const isOnline = useOnline();
  if (isOnline || stayAsOf === mirrorsAsOf) return null;
  return (
    <Notice
      tone="waiting"
      icon="history"
      title={`Held ${stayAsOf ?? 'when last checked'}`}
      detail="It may have changed since. Call to be sure."
    />
  );
}
