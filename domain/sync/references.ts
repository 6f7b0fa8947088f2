import type { Fields, Kind, RecordKey } from '@/domain/records';
import { subjectOfChannel } from '@/domain/records/chat';

/** The records that these fields point at. The first is the one they belong to. */
export function referencesOf(fields: Fields): RecordKey[] {
  const chat = typeof fields.channel === 'string' ? subjectOfChannel(fields.channel) : null;
  const candidates = [
    [fields.parentKind, fields.parentId],
    ['clients', fields.clientId],
    ['incidents', fields.incidentId],
    ['encampments', fields.encampmentId],
    [fields.targetKind, fields.targetId],
    ['photos', fields.photoKey],
    [chat?.kind, chat?.id],
  ];
  return candidates.flatMap(([kind, id]) => (kind && typeof id === 'string' ? [{ kind: kind as Kind, id }] : []));
}
