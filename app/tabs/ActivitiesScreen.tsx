import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { KIND_LOOKS } from '@/constants/icons';
import { useWorkspace } from '@/context/session';
import { QUERIES } from '@/domain/queries';
import { useFormat } from '@/hooks/use-format';
import { useQuery } from '@/hooks/use-query';

export function ActivitiesScreen() {
  const format = useFormat();
  const activities = useQuery(QUERIES.activitiesOf(useWorkspace().userId));
  return (
    <Screen tab title="My Activities" scrolls={false}>
      <List
        items={activities.records}
        source={activities}
        onEndReached={activities.loadMore}
        empty={{ icon: 'history', title: 'Nothing yet' }}
        sectionOf={({ at }) => ({ title: format.day(format.dateOf(at)) })}
        renderItem={({ verb, at, subjectKind }) => (
          <Row {...KIND_LOOKS[subjectKind]} title={verb} detail={format.time(at)} />
        )}
      />
    </Screen>
  );
}
