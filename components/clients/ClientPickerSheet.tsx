import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { ListState } from '@/components/ui/ListState';
import { Rows } from '@/components/ui/Rows';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import type { Client } from '@/domain/records/people';
import { useClientSearch } from '@/hooks/clients/use-client-search';
import { ClientRow } from './ClientRow';
import { NO_MATCH, SEARCH_LABEL } from './search-wording';

const ROWS_AT_FIRST = 8;

interface Choice {
  excludeIds?: readonly string[];
  onPick(client: Client): void;
}

function Finder({ excludeIds, onPick }: Choice) {
  const { typed, type, searching, clients, source, hasMore, loadMore } = useClientSearch(ROWS_AT_FIRST, excludeIds);
  return (
    <Stack style={{ minHeight: useWindowDimensions().height * 0.7 }}>
      <SearchBox label={SEARCH_LABEL} value={typed} onChange={type} />
      {clients.length > 0 ? (
        <Rows>
          {clients.map((client) => (
            <ClientRow key={client.id} described client={client} onPress={() => onPick(client)} />
          ))}
        </Rows>
      ) : (
        <ListState
          source={source}
          empty={searching ? NO_MATCH : { icon: 'account', title: 'No clients to choose from' }}
        />
      )}
      {hasMore && <Button variant="plain" label="Show more" onPress={loadMore} />}
    </Stack>
  );
}

/** Picking does not close it: the caller does. */
export function ClientPickerSheet({ title, onClose, ...choice }: Choice & { title: string; onClose(): void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Finder {...choice} />
    </Sheet>
  );
}
