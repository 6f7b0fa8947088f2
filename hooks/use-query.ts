import { useEffect, useMemo, useState } from 'react';
import { useWorkspace } from '@/context/session';
import type { Kind } from '@/domain/records';
import { answer, PAGE_SIZE, type Query } from '@/domain/sync/queries';
import { UNANSWERED } from '@/services/sync/watcher';
import { useSource } from './use-mirror';
import { useRecord, useRecords } from './use-records';

/** Answers from the phone at once, and listens to the server while mounted. A paged query grows with `loadMore`. */
export function useQuery<K extends Kind>(wanted: Query<K>) {
  const { watch, store } = useWorkspace();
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
  const source = useSource(state.freshness, () => setPaging({ key, size }));
  const client = useRecord('clients', 'clientId' in query.where ? String(query.where.clientId) : null);
  // No other device can reference a client that exists only in the outbox, so the local results are complete.
  const isComplete = source.status === 'offline' && client !== undefined && !store.clients.saved.has(client.id);
  return {
    ...source,
    status: isComplete ? 'live' : source.status,
    records: query.newest ? matches.slice(0, size) : matches,
    hasMore,
    // Doubling keeps the reads of a long scroll in proportion to its length.
    loadMore: () => void (hasMore && setPaging({ key, size: size * 2 })),
  };
}
