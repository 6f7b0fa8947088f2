import { z } from 'zod';
import { numeral } from '@/domain/format';
import { LIMITS } from '@/domain/limits';
import { photoChanges, stagedPhotos } from '@/domain/media/staged-photos';
import { placed } from '@/domain/places/placed';
import { channelOf } from '@/domain/records/chat';
import { instant } from '@/domain/records/fields';
import { clientFields, encounterFields, noteFields, serviceFields } from '@/domain/records/people';
import { creation } from '@/domain/sync/changes';

/** A pin with the time it was set, so that a draft finished later never says "seen just now" at an old spot. */
const meeting = placed.in.and(z.object({ at: instant }).nullable()).pipe(placed.out.extend({ at: instant }));
export type Meeting = z.output<typeof meeting>;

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

export const newClientForm = (today: string) => clientForm(today).safeExtend({ met: meeting });

export const noteForm = noteFields.pick({ body: true });

export const encounterForm = z.object({ note: encounterFields.shape.note, met: meeting });

export const serviceForm = (today: string) =>
  serviceFields.omit({ clientId: true }).extend({
    quantity: z
      .number()
      .max(LIMITS.quantity, `Enter at most ${numeral(LIMITS.quantity)}`)
      .pipe(serviceFields.shape.quantity),
    date: serviceFields.shape.date.refine((date) => date <= today, 'Choose today or an earlier day'),
  });

export const encounterAt = (met: Meeting, id: string, clientId: string, note = '') =>
  creation('encounters', id, { ...met, clientId, note, chatChannel: channelOf('encounters', id) });

/** A new client with their first encounter and portrait, to be saved together. */
export const firstMeeting = (
  { met, portrait, ...fields }: z.output<ReturnType<typeof newClientForm>>,
  clientId: string,
  encounterId: string,
) => [
  creation('clients', clientId, fields),
  encounterAt(met, encounterId, clientId),
  ...photoChanges(portrait, 'clients', clientId),
];
