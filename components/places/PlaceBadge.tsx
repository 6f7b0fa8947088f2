import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { KIND_LOOKS } from '@/constants/icons';
import { CAMP_LOOKS } from '@/constants/map';
import type { Place } from '@/services/map/place';

/** The one word that matters most: that it is not sent yet, a camp's status, or else what kind of record it is. */
export function PlaceBadge({ place: { sync, status, kind } }: { place: Place }) {
  if (sync) return <SyncBadge sync={sync} />;
  const { label, tone } = status ? CAMP_LOOKS[status] : KIND_LOOKS[kind];
  return <Badge label={label} tone={tone} />;
}
