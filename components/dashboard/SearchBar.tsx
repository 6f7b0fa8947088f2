import { useIsFocused } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Layout';
import { SearchBox } from '@/components/ui/SearchBox';
import { SPACE } from '@/constants/theme';
import type { InventoryList } from '@/hooks/inventory/use-inventory-list';
import { useBackKey } from '@/hooks/use-back-key';
import { FilterChips } from './FilterChips';

function BackKey({ onBack }: { onBack(): void }) {
  useBackKey(onBack);
  return null;
}

/** Sits at the top of the screen, which leaves room for results above the keyboard. */
export function SearchBar({ list }: { list: InventoryList }) {
  const inFront = useIsFocused();
  const done = () => list.setSearch(null);
  return (
    <Stack gap="hair" style={{ paddingHorizontal: SPACE.gutter }}>
      <Inline gap="hair">
        <Stack fill>
          <SearchBox autoFocus label="Search inventory" value={list.search ?? ''} onChange={list.setSearch} />
        </Stack>
        <Button variant="plain" label="Done" onPress={done} />
      </Inline>
      <FilterChips list={list} />
      {inFront && <BackKey onBack={done} />}
    </Stack>
  );
}
