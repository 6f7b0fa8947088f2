import { useDeferredValue, useMemo, useState } from 'react';
import { filterItems, inListOrder, NO_FILTERS, searchItems } from '@/domain/inventory/overview';
import { useMirror } from '@/hooks/use-mirror';
import { useNow } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';

export type InventoryList = ReturnType<typeof useInventoryList>;

/** The Dashboard's list. `search` is null until the search box is opened. */
export function useInventoryList() {
  const { now, timezone } = useNow();
  const all = useRecords('inventory');
  const source = useMirror('inventory');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [search, setSearch] = useState<string | null>(null);
  const typed = useDeferredValue(search ?? '');

  const ordered = useMemo(() => inListOrder(all), [all]);
  const filtered = useMemo(() => filterItems(ordered, filters, now, timezone), [ordered, filters, now, timezone]);
  const items = useMemo(() => searchItems(filtered, typed), [filtered, typed]);
  return {
    items,
    source,
    filters,
    setFilters,
    search,
    setSearch,
    anyRetired: all.some(({ reservable }) => !reservable),
    narrowed: typed !== '' || Object.values(filters).some(Boolean),
    showAll() {
      setFilters(NO_FILTERS);
      setSearch(null);
    },
  };
}
