import { KIND_LOOKS } from '@/constants/icons';
import { CAMP_LOOKS } from '@/constants/map';
import type { Tone } from '@/constants/theme';
import type { PinKey } from '@/domain/map/pin-tree';
import type { Position } from '@/domain/records/fields';
import type { IncidentType } from '@/domain/records/organisation';
import { clientName, type Client } from '@/domain/records/people';
import type { Encampment, Incident } from '@/domain/records/places';
import type { Local } from '@/services/sync/table';

export type Mapped = Local<Client | Encampment | Incident>;

/** What a client, a camp and an incident have in common on a pin, a card, a row and a detail screen. */
export interface Place extends Local<PinKey> {
  name: string;
  /** Its kind, or an incident's type. */
  label: string;
  /** An incident type's icon comes from the server, so this version may not know it. */
  icon: string;
  tone: Tone;
  position: Position | null;
  /** Not known for a client's last sighting. */
  accuracy?: number | null;
  status?: Encampment['status'];
  photos: number;
  /** The latest thing that happened to it. */
  news: { verb: string; at: number };
}

export const positionOf = (record: Mapped | undefined) => (record && 'lastSeen' in record ? record.lastSeen : record);

function particulars(record: Mapped, types: readonly IncidentType[]) {
  if ('lastSeen' in record) {
    const news = record.lastSeen ? { verb: 'seen', at: record.lastSeen.at } : { verb: 'added', at: record.createdAt };
    return { kind: 'clients', news } as const;
  }
  if ('typeId' in record) {
    const type = types.find(({ id }) => id === record.typeId);
    return { kind: 'incidents', type, news: { verb: 'reported', at: record.createdAt } } as const;
  }
  const at = Math.max(record.createdAt, record.statusAt, record.updatedAt);
  return { kind: 'encampments', status: record.status, news: { verb: 'updated', at } } as const;
}

export function placeOf(record: Mapped, types: readonly IncidentType[]): Place {
  const { kind, news, type, status } = particulars(record, types);
  const { label, icon } = type ?? KIND_LOOKS[kind];
  const isClient = 'lastSeen' in record;
  return {
    kind,
    id: record.id,
    name: isClient ? clientName(record) : record.name,
    label,
    icon,
    tone: (status ? CAMP_LOOKS[status] : KIND_LOOKS[kind]).tone,
    position: positionOf(record) ?? null,
    accuracy: isClient ? undefined : record.accuracy,
    status,
    photos: (isClient ? record.photoKeys : record.mediaKeys).length,
    news,
    sync: record.sync,
  };
}
