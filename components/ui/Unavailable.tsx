import { useWayBack } from '@/hooks/use-go';
import { ListState, type ListStateProps } from './ListState';
import { Screen } from './Screen';

/** For a link to a record that is gone, or is not this user's to edit. */
export function Unavailable({
  title,
  reason,
  source,
}: { title: string; reason: string } & Pick<ListStateProps, 'source'>) {
  const action = useWayBack();
  return (
    <Screen title={title}>
      <ListState source={source} empty={{ icon: 'file-lock-outline', tone: 'muted', title: reason, action }} />
    </Screen>
  );
}
