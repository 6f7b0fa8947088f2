import { useEffect, useMemo, useState } from 'react';
import { useWorkspace } from '@/context/session';
import type { Kind } from '@/domain/records';
import { answer, PAGE_SIZE, type Query } from '@/domain/sync/queries';
import { UNANSWERED } from '@/services/sync/watcher';
import { useSource } from './use-mirror';
import { useRecords } from './use-records';

/** Answers from the phone at once, and listens to the server while mounted. A paged query grows with `loadMore`. */
export function useQuery<K extends Kind>(wanted: Query<K>) {
  const { watch } = useWorkspace();
  const key = JSON.stringify(wanted);
  const query = useMemo(() => JSON.parse(key) as Query<K>, [key]);
  const [paging, setPaging] = useState({ key, size: PAGE_SIZE });
  const [state, setState] = useState(UNANSWERED);
  const size = paging.key === key ? paging.size : PAGE_SIZE;
  // A new `paging` of the same size is how Retry starts the listener again.
  useEffect(() => watch(query, size, setState), [watch, query, size, paging]);

  const held = useRecords(query.kind);
  const matches = useMemo(() => answer(query, held), [query, held]);
  const hasMore = Boolean(query.newest) && (state.hasMore || matches.length > size);
  return {
    ...useSource(state.freshness, () => setPaging({ key, size })),
    records: query.newest ? matches.slice(0, size) : matches,
    hasMore,
    // Doubling keeps the reads of a long scroll in proportion to its length.
    loadMore: () => void (hasMore && setPaging({ key, size: size * 2 })),
  };
}
