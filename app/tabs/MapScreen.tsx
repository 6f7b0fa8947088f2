import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { KIND_LOOKS } from '@/constants/icons';
import { useMirror } from '@/hooks/use-mirror';
import { useRecords } from '@/hooks/use-records';

const { icon, tone } = KIND_LOOKS.encampments;

export function MapScreen() {
  return (
    <Screen tab title="Map" scrolls={false}>
      <List
        items={useRecords('encampments')}
        source={useMirror('encampments')}
        empty={{ icon, title: 'No encampments yet' }}
        renderItem={(item) => <Row icon={icon} tone={tone} stripe={tone} title={item.name} />}
      />
    </Screen>
  );
}
