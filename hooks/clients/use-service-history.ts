import { useEffect, useEffectEvent } from 'react';
import { serviceUse } from '@/domain/clients/service-use';
import { PAGE_SIZE, QUERIES } from '@/domain/sync/queries';
import { useFormat } from '@/hooks/use-format';
import { useQuery } from '@/hooks/use-query';

/** A client's services with their totals. It pages on by itself until the chart's months are all in. */
export function useServiceHistory(clientId: string) {
  const history = useQuery(QUERIES.servicesOf(clientId));
  const { records, hasMore, status } = history;
  // Until the server has answered, a full page may be only where the last visit stopped.
  const cutShort = hasMore || (status === 'loading' && records.length >= PAGE_SIZE);
  const use = serviceUse(records, cutShort, useFormat().today);
  const needsMore = hasMore && !use.chart;
  const loadMore = useEffectEvent(history.loadMore);
  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, records.length]);
  return { ...history, ...use };
}
