import { NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { Notice } from '@/components/ui/Notice';
import { counted, dotted } from '@/domain/format';
import type { Query } from '@/domain/sync/queries';
import { useAsOf } from '@/hooks/use-as-of';
import { useGo } from '@/hooks/use-go';
import { useOnline } from '@/hooks/use-online';
import { useOutbox } from '@/hooks/use-outbox';

/** Says that the phone is offline, or that something could not be sent. Otherwise it draws nothing. */
export function SyncBanner({ query }: { query?: Query }) {
  const go = useGo();
  const online = useOnline();
  const entries = useOutbox();
  const asOf = useAsOf(query && [query]);
  const stuck = entries.filter(({ state }) => state !== 'waiting').length;
  const isThere = useContext(NavigationRouteContext)?.name === 'Unsent';
  const openUnsent = isThere ? undefined : () => go.to('Unsent');
  if (online)
    return stuck > 0 && !isThere && <Notice title={`${counted(stuck, 'change')} not sent`} onPress={openUnsent} />;
  const title = dotted('Offline', asOf, entries.length > 0 && `${entries.length} to send`);
  return <Notice tone="waiting" icon="cloud-off-outline" title={title} onPress={openUnsent} />;
}
