import { z } from 'zod';
import { creation } from './changes';
import { LIMITS } from './limits';
import { placed } from './placed';
import { channelOf } from './records/chat';
import type { Sighting } from './records/fields';
import { clientFields, encounterFields, noteFields, serviceFields } from './records/people';
import { photoChanges, stagedPhotos } from './staged-photos';

/** The rules that need today's date are the forms' own; the rest come from the records. */
export const clientForm = (today: string) =>
  clientFields.safeExtend({
    birthYear: clientFields.shape.birthYear.refine(
      (year) => (year ?? 0) <= Number(today.slice(0, 4)),
      'That year is in the future',
    ),
    portrait: stagedPhotos,
  });

export type ClientValues = z.input<ReturnType<typeof clientForm>>;

export const newClientForm = (today: string) => clientForm(today).safeExtend({ place: placed });

export const noteForm = noteFields.pick({ body: true });

export const encounterForm = z.object({ note: encounterFields.shape.note, place: placed });

export const serviceForm = (today: string) =>
  serviceFields.omit({ clientId: true }).extend({
    quantity: z
      .number()
      .max(LIMITS.quantity, `Enter at most ${LIMITS.quantity.toLocaleString('en')}`)
      .pipe(serviceFields.shape.quantity),
    date: serviceFields.shape.date.refine((date) => date <= today, 'Choose today or an earlier day'),
  });

export const encounterAt = (place: Sighting, id: string, facts: { clientId: string; at: number; note: string }) =>
  creation('encounters', id, { ...place, ...facts, chatChannel: channelOf('encounters', id) });

/** A new client with their first encounter and portrait, to be saved together. */
export const firstMeeting = (
  { place, portrait, ...fields }: z.output<ReturnType<typeof newClientForm>>,
  { clientId, encounterId, at }: { clientId: string; encounterId: string; at: number },
) => [
  creation('clients', clientId, fields),
  encounterAt(place, encounterId, { clientId, at, note: '' }),
  ...photoChanges(portrait, 'clients', clientId),
];
