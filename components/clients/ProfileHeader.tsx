import { ClientNeeds } from '@/components/placement/ClientNeeds';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/context/session';
import { bornAndSeen } from '@/domain/clients/summary';
import { clientName, type Client } from '@/domain/records/people';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import type { Local } from '@/services/sync/table';
import { ClientAvatar } from './ClientAvatar';

const LONG_NAME = 28;

export function ProfileHeader({ client }: { client: Local<Client> }) {
  const name = clientName(client);
  return (
    <Inline gap="medium" style={{ alignItems: 'flex-start' }}>
      <ClientAvatar client={client} size={72} />
      <Stack fill gap="hair">
        <Text role="heading" variant={name.length > LONG_NAME ? 'section' : 'page'}>
          {name}
        </Text>
        <Inline wrap>
          <Text variant="secondary">{bornAndSeen(client, useFormat())}</Text>
          <SyncBadge sync={client.sync} />
        </Inline>
        <ClientNeeds client={client} />
      </Stack>
    </Inline>
  );
}

export function ProfileActions({ client: { id, ownerId, lastSeen } }: { client: Client }) {
  const go = useGo();
  const { userId } = useWorkspace();
  return (
    <Inline>
      {ownerId === userId && (
        <IconButton variant="outlined" icon="pencil" label="Edit client" onPress={() => go.to('ClientForm', { id })} />
      )}
      <IconButton
        variant="outlined"
        icon="card-account-details-outline"
        label="Details"
        onPress={() => go.to('ClientDetail', { id })}
      />
      {lastSeen && (
        <IconButton
          variant="outlined"
          icon="directions"
          label="Directions"
          onPress={() => go.to('Directions', { kind: 'clients', id })}
        />
      )}
    </Inline>
  );
}
