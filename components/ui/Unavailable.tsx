import type { IconName } from '@/constants/icons';
import { useWayBack } from '@/hooks/use-go';
import { ListState, type ListStateProps } from './ListState';
import { Screen } from './Screen';

interface Props extends Pick<ListStateProps, 'source'> {
  title: string;
  reason: string;
  icon?: IconName;
}

/** For a link to a record that is gone, or is not this user's to edit. */
export function Unavailable({ title, reason, icon = 'file-lock-outline', source }: Props) {
  const action = useWayBack();
  return (
    <Screen title={title}>
      <ListState source={source} empty={{ icon, tone: 'muted', title: reason, action }} />
    </Screen>
  );
}
