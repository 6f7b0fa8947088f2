import type { RecordKey } from '@/domain/records';
import { clientName } from '@/domain/records/people';
import { useRecord } from './use-records';

/** What people call a record, if this phone holds it. An encounter goes by its client's name. */
export function useRecordName({ kind, id }: RecordKey) {
  const record = useRecord(kind, id);
  const client = useRecord('clients', record && 'clientId' in record ? record.clientId : null);
  const named = client ?? record;
  if (!named) return undefined;
  if ('alias' in named) return clientName(named);
  if ('name' in named) return named.name;
  return 'type' in named ? named.type : undefined;
}
