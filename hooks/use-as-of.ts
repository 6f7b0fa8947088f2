import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';
import { getQueryKey, type Query } from '@/domain/sync/queries';
import { useFormat } from './use-format';

/**
 * Returns "as of 19:42": the latest sync time among `queries`, or without `queries` that of the mirrored collections.
 * Returns null if no sync time is recorded.
 */
export function useAsOf(queries?: Query[]) {
  const format = useFormat();
  const syncTime = useStore(useWorkspace().replica.state, ({ currentAt, querySyncTimes }) => {
    if (!queries) return currentAt;
    return Math.max(0, ...queries.map((query) => querySyncTimes[getQueryKey(query)] ?? 0));
  });
  if (!syncTime) return null;
  const date = format.dateOf(syncTime);
  return `as of ${date === format.today ? '' : `${format.date(date)} `}${format.time(syncTime)}`;
}
