import { creation, edit } from './changes';
import { LIMITS } from './limits';
import { placed } from './placed';
import type { FieldsOf } from './records';
import { channelOf } from './records/chat';
import { text } from './records/fields';
import type { IncidentType } from './records/organisation';
import { encampmentFields, type Incident } from './records/places';
import { Refusal } from './refusal';
import { stagedPhotos } from './staged-photos';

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
