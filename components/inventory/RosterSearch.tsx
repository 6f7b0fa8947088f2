import { SearchBox } from '@/components/ui/SearchBox';
import type { Roster } from '@/hooks/inventory/use-stays';

const READ_AT_A_GLANCE = 12;

export const NO_MATCH = { icon: 'magnify', title: 'Nobody by that name', message: 'Try fewer letters.' } as const;

export const RosterSearch = ({ roster: { total, search, setSearch } }: { roster: Roster }) =>
  (total > READ_AT_A_GLANCE || search !== '') && <SearchBox label="Find a name" value={search} onChange={setSearch} />;
