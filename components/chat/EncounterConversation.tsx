import { IconButton } from '@/components/ui/IconButton';
import { ListState } from '@/components/ui/ListState';
import { Screen } from '@/components/ui/Screen';
import { clientName } from '@/domain/records/people';
import { QUERIES } from '@/domain/sync/queries';
import { useFormat } from '@/hooks/use-format';
import { useGo, useWayBack } from '@/hooks/use-go';
import { useQuery } from '@/hooks/use-query';
import { useRecord } from '@/hooks/use-records';
import { Conversation } from './Conversation';

const GONE = { icon: 'message-off-outline', tone: 'muted', title: 'This chat is no longer on record' } as const;

export function EncounterConversation({ channel }: { channel: string }) {
  const go = useGo();
  const wayBack = useWayBack();
  const format = useFormat();
  const source = useQuery(QUERIES.encounterWithChat(channel));
  const [encounter] = source.records;
  const client = useRecord('clients', encounter?.clientId);
  if (!encounter) {
    return (
      <Screen title="Chat">
        <ListState source={source} empty={{ ...GONE, action: wayBack }} />
      </Screen>
    );
  }
  const openClient = () => go.to('Client', { id: encounter.clientId, tab: 'encounters' });
  return (
    <Conversation
      channel={channel}
      title={client ? clientName(client) : 'Client'}
      subtitle={`Encounter chat · ${format.moment(encounter.at)}`}
      actions={<IconButton variant="outlined" icon="account-outline" label="Open client" onPress={openClient} />}
    />
  );
}
