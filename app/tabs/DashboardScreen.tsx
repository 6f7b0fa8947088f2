import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { KIND_LOOKS } from '@/constants/icons';
import { useMirror } from '@/hooks/use-mirror';
import { useRecords } from '@/hooks/use-records';

const { icon, tone } = KIND_LOOKS.inventory;

export function DashboardScreen() {
  return (
    <Screen tab title="Dashboard" scrolls={false}>
      <List
        items={useRecords('inventory')}
        source={useMirror('inventory')}
        empty={{ icon, title: 'No inventory yet' }}
        renderItem={(item) => <Row icon={icon} tone={tone} stripe={tone} title={item.name} />}
      />
    </Screen>
  );
}
