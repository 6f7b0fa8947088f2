import { ActivityRow } from '@/components/activities/ActivityRow';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useWorkspace } from '@/context/session';
import { QUERIES } from '@/domain/sync/queries';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useQuery } from '@/hooks/use-query';

export function ActivitiesScreen() {
  const go = useGo();
  const format = useFormat();
  const activities = useQuery(QUERIES.activitiesOf(useWorkspace().userId));
  return (
    <Screen tab title="My Activities" subtitle="Your own work, newest first" scrolls={false}>
      <List
        items={activities.records}
        source={activities}
        onEndReached={activities.loadMore}
        empty={{
          icon: 'history',
          title: 'Nothing yet',
          message: 'The clients, camps, notes and placements that you record will be listed here.',
          action: { label: 'Open the map', icon: 'map', onPress: () => go.backTo('Tabs', { screen: 'Map' }) },
        }}
        sectionOf={({ at }) => ({ title: format.day(format.dateOf(at)) })}
        renderItem={(activity) => <ActivityRow activity={activity} />}
      />
    </Screen>
  );
}
