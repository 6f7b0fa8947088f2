import type { Tone } from '@/constants/theme';
import type { PinKey } from '@/domain/pin-tree';
import type { Position } from '@/domain/records/fields';
import type { IncidentType } from '@/domain/records/organisation';
import { clientName, type Client } from '@/domain/records/people';
import type { Encampment, Incident } from '@/domain/records/places';
import { KIND_LOOKS } from '@/constants/icons';
import { CAMP_LOOKS } from '@/constants/map';
import type { Local } from '@/services/sync/table';

export type Mapped = Local<Client | Encampment | Incident>;

/** What a client, a camp and an incident have in common on a pin, a card, a row and a detail screen. */
export interface Place extends Local<PinKey> {
  name: string;
  description: string;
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

export function placeOf(record: Mapped, types: readonly IncidentType[]): Place {
  const { id, description, sync, createdAt } = record;
  const own = { id, description, sync };
  if ('lastSeen' in record) {
    const { lastSeen, photoKeys } = record;
    return {
      ...KIND_LOOKS.clients,
      ...own,
      kind: 'clients',
      name: clientName(record),
      position: lastSeen,
      photos: photoKeys.length,
      news: lastSeen ? { verb: 'seen', at: lastSeen.at } : { verb: 'added', at: createdAt },
    };
  }
  const site = {
    ...own,
    name: record.name,
    position: record,
    accuracy: record.accuracy,
    photos: record.mediaKeys.length,
  };
  if ('typeId' in record) {
    const { label, icon } = types.find((type) => type.id === record.typeId) ?? KIND_LOOKS.incidents;
    return {
      ...KIND_LOOKS.incidents,
      ...site,
      kind: 'incidents',
      label,
      icon,
      news: { verb: 'reported', at: createdAt },
    };
  }
  const { status, statusAt, updatedAt } = record;
  return {
    ...KIND_LOOKS.encampments,
    ...site,
    kind: 'encampments',
    status,
    tone: CAMP_LOOKS[status].tone,
    news: { verb: 'updated', at: Math.max(createdAt, statusAt, updatedAt) },
  };
}
