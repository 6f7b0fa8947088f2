import { Badge } from '@/components/ui/Badge';
import type { Local } from '@/services/sync/table';

/** Marks a record that the server does not have yet. */
export function SyncBadge({ sync }: Local<object>) {
  if (!sync) return null;
  return sync === 'pending' ? (
    <Badge tone="waiting" icon="clock-outline" label="Pending" />
  ) : (
    <Badge tone="bad" icon="alert-circle-outline" label="Not sent" />
  );
}
