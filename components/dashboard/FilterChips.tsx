import { Chip } from '@/components/ui/Chip';
import { Shelf } from '@/components/ui/Shelf';
import type { Filters } from '@/domain/inventory/overview';
import type { InventoryList } from '@/hooks/inventory/use-inventory-list';

export function FilterChips({ list: { filters, setFilters, search, setSearch, anyRetired } }: { list: InventoryList }) {
  const toggle = (name: Exclude<keyof Filters, 'kind'>) => ({
    selected: filters[name],
    onPress: () => setFilters({ ...filters, [name]: !filters[name] }),
  });
  const only = (kind: Filters['kind']) => ({
    selected: filters.kind === kind,
    onPress: () => setFilters({ ...filters, kind: filters.kind === kind ? null : kind }),
  });
  return (
    <Shelf>
      {search === null && <Chip role="button" icon="magnify" label="Search" onPress={() => setSearch('')} />}
      <Chip label="Open now" {...toggle('openNow')} />
      <Chip label="Has space" {...toggle('hasSpace')} />
      <Chip label="Beds" {...only('shelter_bed')} />
      <Chip label="Other" {...only('other')} />
      {(anyRetired || filters.retired) && <Chip label="Retired" {...toggle('retired')} />}
    </Shelf>
  );
}
