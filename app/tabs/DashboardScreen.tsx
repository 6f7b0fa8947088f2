import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { EndingNext } from '@/components/dashboard/EndingNext';
import { FilterChips } from '@/components/dashboard/FilterChips';
import { HeaderCard } from '@/components/dashboard/HeaderCard';
import { InventoryHeading } from '@/components/dashboard/InventoryHeading';
import { SearchBar } from '@/components/dashboard/SearchBar';
import { Tiles } from '@/components/dashboard/Tiles';
import { InventoryRow } from '@/components/inventory/InventoryRow';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Stack } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { NO_FILTERS } from '@/domain/inventory/overview';
import { useInventoryList } from '@/hooks/inventory/use-inventory-list';
import { useAccount } from '@/hooks/use-account';
import { useGo } from '@/hooks/use-go';

export function DashboardScreen() {
  const go = useGo();
  const { canAssign } = useAccount().user;
  const list = useInventoryList();
  const searching = list.search !== null;
  // A tap on the tab brings the account back from anywhere in a long list.
  const scroller = useRef(null);
  useScrollToTop(scroller);

  const noMatch: EmptyStateProps = {
    icon: 'magnify',
    title: 'Nothing matches',
    message: 'Try another name, or fewer filters.',
    action: { label: 'Show all inventory', variant: 'outlined', onPress: list.showAll },
  };
  const noInventory: EmptyStateProps = {
    icon: 'bed',
    title: 'No inventory yet',
    message: `${canAssign ? 'Add' : 'A coordinator can add'} the shelters that your team places people in.`,
    action:
      canAssign && list.source.status === 'live'
        ? { label: 'Add a shelter', icon: 'plus', onPress: () => go.to('InventoryForm') }
        : undefined,
  };
  const overview = (
    <>
      <HeaderCard />
      <Tiles onBedsFree={() => list.setFilters({ ...NO_FILTERS, hasSpace: true, kind: 'shelter_bed' })} />
      <EndingNext />
      <Stack gap="hair">
        <InventoryHeading list={list} />
        <FilterChips list={list} />
      </Stack>
    </>
  );

  return (
    <Screen tab scrolls={false}>
      {searching && <SearchBar list={list} />}
      <List
        // Each view starts from its top.
        key={String(searching)}
        ref={scroller}
        items={list.items}
        // Offline, a search still runs over the whole of this phone's copy.
        source={list.narrowed && list.source.status === 'offline' ? undefined : list.source}
        header={searching ? <InventoryHeading list={list} /> : overview}
        empty={list.narrowed ? noMatch : noInventory}
        renderItem={(item) => <InventoryRow item={item} />}
      />
    </Screen>
  );
}
