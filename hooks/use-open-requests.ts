import { sortBy, uniqBy } from 'es-toolkit';
import { partyKey } from '@/domain/stays';
import { QUERIES } from '@/domain/sync/queries';
import { useQuery } from './use-query';

/** `records` has one reservation per person. `requests` has one per party, longest wait first. */
export function useOpenRequests() {
  const open = useQuery(QUERIES.openRequests());
  return {
    ...open,
    requests: uniqBy(sortBy(open.records, ['createdAt', 'id']), partyKey),
  };
}
