import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { KIND_LOOKS } from '@/constants/icons';
import { useMirror } from '@/hooks/use-mirror';
import { useRecords } from '@/hooks/use-records';

const { icon, tone } = KIND_LOOKS.clients;

export function ClientsScreen() {
  return (
    <Screen tab title="Clients" scrolls={false}>
      <List
        items={useRecords('clients')}
        source={useMirror('clients')}
        empty={{ icon, title: 'No clients yet' }}
        renderItem={(item) => <Row icon={icon} tone={tone} stripe={tone} title={item.firstName || item.alias} />}
      />
    </Screen>
  );
}
