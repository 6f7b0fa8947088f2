import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import type { Look } from '@/constants/icons';
import { coordinates } from '@/domain/format';
import { QUERIES } from '@/domain/sync/queries';
import { useGo } from '@/hooks/use-go';
import { useQuery } from '@/hooks/use-query';
import { entryDraft } from '@/services/casework/draft-keys';
import { AddEntry } from './AddEntry';
import { EntryCard } from './EntryCard';
import type { TabProps } from './props';

const ENCOUNTER: Look = { label: 'encounter', icon: 'map-marker-account', tone: 'client' };

export function EncountersTab({ client: { id: clientId }, header }: TabProps) {
  const go = useGo();
  const encounters = useQuery(QUERIES.encountersOf(clientId));
  return (
    <List
      cards
      items={encounters.records}
      source={encounters}
      onEndReached={encounters.loadMore}
      header={
        <>
          {header}
          <AddEntry form="encounter" clientId={clientId} />
        </>
      }
      empty={{
        ...ENCOUNTER,
        title: 'No encounters yet',
        message: 'Log where you meet, so the team can find them again.',
      }}
      renderItem={(encounter) => (
        <EntryCard
          look={ENCOUNTER}
          entry={encounter}
          authorId={encounter.userId}
          at={encounter.at}
          text={encounter.note}
          draftKey={entryDraft('encounter', clientId, encounter.id)}
          onEdit={() => go.to('EncounterForm', { clientId, id: encounter.id })}
          action={
            <IconButton
              variant="outlined"
              icon="chat-outline"
              label="Chat"
              onPress={() => go.to('Chat', { channel: encounter.chatChannel })}
            />
          }
        >
          <Inline gap="hair">
            <Icon name="crosshairs-gps" size={14} colour="muted" />
            <Text variant="secondary">{coordinates(encounter)}</Text>
          </Inline>
        </EntryCard>
      )}
    />
  );
}
