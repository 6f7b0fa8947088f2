import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { ClientRow } from '@/components/clients/ClientRow';
import { NO_MATCH, SEARCH_LABEL } from '@/components/clients/search-wording';
import { UnsavedNotice } from '@/components/forms/UnsavedNotice';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { SPACE } from '@/constants/theme';
import { useWorkspace } from '@/context/session';
import { counted } from '@/domain/format';
import { useClientSearch } from '@/hooks/clients/use-client-search';
import { useGo } from '@/hooks/use-go';
import { useMirror } from '@/hooks/use-mirror';
import { useRecords } from '@/hooks/use-records';
import { NEW_CLIENT_DRAFT } from '@/services/casework/draft-keys';
import { soughtNameOf } from '@/services/search/sought-name';

const ROWS_AT_FIRST = 20;

const NOBODY_YET = {
  icon: 'account-plus-outline',
  tone: 'client',
  title: 'No clients yet',
  message: 'Tap New client when you meet someone. A first name or an alias is enough.',
} as const;

export function ClientsScreen() {
  const go = useGo();
  const workspace = useWorkspace();
  const { typed, type, searching, clients, source, loadMore } = useClientSearch(ROWS_AT_FIRST);
  const { length } = useRecords('clients');
  const soFar = useMirror('clients').status === 'loading' ? ' so far' : '';
  // Keyed by place, rows are filled again at each keystroke rather than built again.
  const slots = clients.map((client, place) => ({ id: String(place), client }));
  const list = useRef<FlashListRef<(typeof slots)[number]>>(null);
  function search(text: string) {
    type(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }
  const openForm = () => go.to('ClientForm');
  function addSought() {
    soughtNameOf(workspace).leave(typed);
    openForm();
  }
  const noMatch = {
    ...NO_MATCH,
    action: { label: 'Add this person', variant: 'outlined', onPress: addSought },
  } as const;
  return (
    <Screen
      tab
      title="Clients"
      subtitle={length > 0 ? counted(length, 'person', 'people') + soFar : undefined}
      actions={<Button icon="plus" label="New client" onPress={openForm} />}
      scrolls={false}
    >
      <Stack style={{ paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.hair, marginBottom: SPACE.hair }}>
        <SearchBox label={SEARCH_LABEL} value={typed} onChange={search} />
        {!searching && <UnsavedNotice noun="new client" draftKey={NEW_CLIENT_DRAFT} onPress={openForm} />}
      </Stack>
      <List
        ref={list}
        items={slots}
        source={source}
        empty={searching ? noMatch : NOBODY_YET}
        onEndReached={loadMore}
        renderItem={({ client }) => <ClientRow client={client} onPress={() => go.to('Client', { id: client.id })} />}
      />
    </Screen>
  );
}
