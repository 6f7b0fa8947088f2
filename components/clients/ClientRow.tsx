import { SyncBadge } from '@/components/sync/SyncBadge';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { bornAndSeen } from '@/domain/clients/summary';
import { counted } from '@/domain/format';
import { clientName, type Client } from '@/domain/records/people';
import { useFormat } from '@/hooks/use-format';
import type { Local } from '@/services/sync/table';
import { ClientAvatar } from './ClientAvatar';

interface Props {
  client: Local<Client>;
  onPress(): void;
  /** Shows what they look like, for telling namesakes apart, in place of their assessments. */
  described?: boolean;
}

export function ClientRow({ client, onPress, described }: Props) {
  const completed = client.completedAssessmentIds.length;
  return (
    <Row
      stripe="client"
      leading={<ClientAvatar client={client} />}
      title={clientName(client)}
      detail={bornAndSeen(client, useFormat())}
      trailing={client.sync && <SyncBadge sync={client.sync} />}
      onPress={onPress}
    >
      {described && client.description !== '' && (
        <Text variant="secondary" numberOfLines={2}>
          {client.description}
        </Text>
      )}
      {!described && completed > 0 && (
        <Inline gap="hair">
          <Icon name="check-circle" size={14} colour="good" />
          <Text variant="badge" colour="good">
            {counted(completed, 'completed assessment')}
          </Text>
        </Inline>
      )}
    </Row>
  );
}
