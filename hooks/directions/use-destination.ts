import { KIND_LOOKS } from '@/constants/icons';
import type { Position } from '@/domain/records/fields';
import type { Subject } from '@/domain/records/organisation';
import { useFormat } from '@/hooks/use-format';
import { useRecordName } from '@/hooks/use-record-name';
import { useRecord } from '@/hooks/use-records';

export interface Destination extends Subject {
  name: string;
  detail: string;
  position: Position;
}

/** Where a record is, or the reason why that is not known. Null if this phone does not hold the record. */
export function useDestination({ kind, id }: Subject): Destination | { name: string; reason: string } | null {
  const format = useFormat();
  const record = useRecord(kind, id);
  const { label } = KIND_LOOKS[kind];
  const name = useRecordName({ kind, id }) ?? label;
  const at = ({ lat, lng }: Position, detail: string) => ({ kind, id, name, detail, position: { lat, lng } });

  if (!record) return null;
  if ('lat' in record)
    return at(record, 'status' in record && record.status === 'cleared' ? `${label} · cleared` : label);
  if ('lastSeen' in record) {
    if (record.lastSeen) return at(record.lastSeen, `Last seen here ${format.ago(record.lastSeen.at)}`);
    return { name, reason: 'Add an encounter to record where you met.' };
  }
  if (record.position) return at(record.position, record.address ?? label);
  if (record.confidential) return { name, reason: 'Its address is confidential. Call for a referral.' };
  return {
    name,
    reason: `${record.address ? `It is at ${record.address}. ` : ''}A coordinator can put it on the map.`,
  };
}
