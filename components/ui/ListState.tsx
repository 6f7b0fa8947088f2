import type { Source } from '@/hooks/use-mirror';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface ListStateProps {
  /** From useQuery or useMirror. Without one, the list is known to be whole. */
  source?: Source;
  empty: EmptyStateProps;
}

/** What stands in for a list with no rows. Only a current answer may say that there are none. */
export function ListState({ source, empty }: ListStateProps) {
  if (!source || source.status === 'live') return <EmptyState {...empty} />;
  if (source.status === 'loading') return <Skeleton />;
  const retry = { label: 'Retry', icon: 'refresh', variant: 'outlined', onPress: source.retry } as const;
  return source.status === 'failed' ? (
    <EmptyState
      icon="cloud-alert-outline"
      tone="bad"
      title="This did not load"
      message="Nothing is lost. Try again."
      action={retry}
    />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      tone="waiting"
      title="Nothing here on this phone"
      message="Anything your team has added will appear when you are back online."
      action={empty.action ?? retry}
    />
  );
}
