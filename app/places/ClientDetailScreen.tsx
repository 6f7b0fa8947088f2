import { LinkedIncidents } from '@/components/detail/LinkedIncidents';
import { PlaceDetail } from '@/components/detail/PlaceDetail';
import { Button, ButtonRow } from '@/components/ui/Button';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/constants/routes';
import { dotted } from '@/domain/format';
import { QUERIES } from '@/domain/sync/queries';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useQuery } from '@/hooks/use-query';
import { useRecord, useStaffName } from '@/hooks/use-records';

export function ClientDetailScreen({ route }: ScreenProps<'ClientDetail'>) {
  const { id } = route.params;
  const go = useGo();
  const format = useFormat();
  const client = useRecord('clients', id);
  const [latest] = useQuery(QUERIES.encountersOf(id)).records;
  const metBy = useStaffName(latest?.userId);
  if (!client) return <MissingRecord kind="clients" />;
  return (
    <PlaceDetail
      record={client}
      when="last seen here"
      buttons={
        latest
          ? [{ label: 'Chat', icon: 'chat-outline', onPress: () => go.to('Chat', { channel: latest.chatChannel }) }]
          : []
      }
      fact={
        latest && (
          <Row
            icon="account-voice"
            tone="client"
            title="Latest encounter"
            detail={dotted(metBy, format.moment(latest.at))}
          >
            {latest.note ? <Text numberOfLines={4}>{latest.note}</Text> : null}
          </Row>
        )
      }
      footer={
        <ButtonRow>
          <Button variant="outlined" label="Open profile" onPress={() => go.toRecord('clients', id)} />
          <Button icon="bed" label="Place client" onPress={() => go.to('PlaceClient', { clientId: id })} />
        </ButtonRow>
      }
    >
      <LinkedIncidents clientId={id} />
    </PlaceDetail>
  );
}
