import { useDeferredValue, useState } from 'react';
import { nearestFirst, sitesMatching, type Site } from '@/domain/places/search';
import type { Position } from '@/domain/records/fields';
import { useRecords } from '@/hooks/use-records';

export function useSiteSearch(sites: readonly Site[], near: Position | null) {
  const types = useRecords('incidentTypes');
  const [typed, type] = useState('');
  // The order is that of the first fix, so that rows do not trade places under a walking user's thumb.
  const [origin, setOrigin] = useState(near);
  if (near && !origin) setOrigin(near);
  const ordered = nearestFirst(sites, origin);
  const sought = useDeferredValue(typed);
  return { typed, type, byDistance: origin !== null, found: sitesMatching(ordered, sought, types) };
}
