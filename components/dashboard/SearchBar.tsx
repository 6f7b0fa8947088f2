import { Button } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Layout';
import { SearchBox } from '@/components/ui/SearchBox';
import { SPACE } from '@/constants/theme';
import type { InventoryList } from '@/hooks/inventory/use-inventory-list';
import { FilterChips } from './FilterChips';

/** Sits at the top of the screen, which leaves room for results above the keyboard. */
export const SearchBar = ({ list }: { list: InventoryList }) => (
  <Stack gap="hair" style={{ paddingHorizontal: SPACE.gutter }}>
    <Inline gap="hair">
      <Stack fill>
        <SearchBox autoFocus label="Search inventory" value={list.search ?? ''} onChange={list.setSearch} />
      </Stack>
      <Button variant="plain" label="Done" onPress={() => list.setSearch(null)} />
    </Inline>
    <FilterChips list={list} />
  </Stack>
);
