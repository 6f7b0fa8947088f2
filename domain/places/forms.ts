import { LIMITS } from '@/domain/limits';
import { stagedPhotos } from '@/domain/media/staged-photos';
import type { FieldsOf } from '@/domain/records';
import { channelOf } from '@/domain/records/chat';
import { text } from '@/domain/records/fields';
import type { IncidentType } from '@/domain/records/organisation';
import { encampmentFields, type Incident } from '@/domain/records/places';
import { Refusal } from '@/domain/refusal';
import { creation, edit } from '@/domain/sync/changes';
import { placed } from './placed';

/** All that is asked where a tap on the map has given the position. */
export const campWords = encampmentFields.pick({ name: true, description: true });

const campForm = campWords.extend({ position: placed, photos: stagedPhotos });

export const SITE_FORMS = { encampments: campForm, incidents: campForm.extend({ name: text(LIMITS.name) }) };
export type SiteKind = keyof typeof SITE_FORMS;

/** An incident that is given no name takes its type's, and such a name follows a change of type. */
export function incidentChange(
  id: string,
  fields: Omit<FieldsOf<'incidents'>, 'chatChannel'>,
  types: readonly IncidentType[],
  opened?: Incident,
) {
  const labelOf = (typeId?: string) => types.find((type) => type.id === typeId)?.label;
  // A type that has since left the list stays valid for the incidents that have it.
  const label = labelOf(fields.typeId) ?? (fields.typeId === opened?.typeId ? opened.name : undefined);
  if (!label) throw new Refusal('invalid', 'Choose a type', { field: 'typeId' });
  const named = { ...fields, name: ['', labelOf(opened?.typeId)].includes(fields.name) ? label : fields.name };
  return opened
    ? edit('incidents', opened, named)
    : creation('incidents', id, { ...named, chatChannel: channelOf('incidents', id) });
}
