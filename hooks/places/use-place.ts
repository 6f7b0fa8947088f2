import type { PinKind } from '@/domain/map/pin-tree';
import { useRecord, useRecords } from '@/hooks/use-records';
import { placeOf } from '@/services/map/place';

export function usePlace(kind: PinKind, id: string | null | undefined) {
  const record = useRecord(kind, id);
  const types = useRecords('incidentTypes');
  return record && placeOf(record, types);
}
