import { z } from 'zod';
import { LIMITS } from '@/domain/limits';
import { day, id, instant, requiredText, sighting, text, type Owned, type Position, type Stored } from './fields';

export const NEEDS = ['woman', 'man', 'children', 'couple', 'pet', 'serviceAnimal', 'stepFree', 'noId'] as const;
export type Need = (typeof NEEDS)[number];

export const clientFields = z
  .object({
    firstName: text(LIMITS.name),
    alias: text(LIMITS.name),
    birthYear: z.int('Enter a year such as 1980').min(LIMITS.earliestBirthYear, 'Enter a year such as 1980').nullable(),
    description: text(LIMITS.description),
  })
  .refine(({ firstName, alias }) => firstName !== '' || alias !== '', {
    error: 'Enter a first name or an alias',
    path: ['firstName'],
  });

export interface Client extends Owned, z.infer<typeof clientFields> {
  createdBy: string;
  photoKeys: string[];
  lastSeen: (Position & { at: number }) | null;
  needs: Need[];
  needsAt: number;
  completedAssessmentIds: string[];
}

export const needsReportFields = z.object({
  clientId: id,
  needs: z.array(z.enum(NEEDS)).max(NEEDS.length),
  at: instant,
});
export type NeedsReport = Owned & z.infer<typeof needsReportFields> & { createdBy: string };

export const encounterFields = sighting.extend({
  clientId: id,
  at: instant,
  note: text(LIMITS.description),
  chatChannel: z.string(),
});
export type Encounter = Owned & z.infer<typeof encounterFields> & { userId: string };

export const noteFields = z.object({ clientId: id, body: requiredText(LIMITS.note, 'Write the note first') });
export type CaseNote = Owned & z.infer<typeof noteFields> & { authorId: string };

export const question = z.object({
  id,
  text: requiredText(LIMITS.answer, 'A question needs its text'),
  kind: z.enum(['choice', 'text', 'number']),
  options: z.array(text(LIMITS.caption)).optional(),
});
export type Question = z.infer<typeof question>;

const templateFields = z.object({
  title: requiredText(LIMITS.caption, 'A template needs a title'),
  questions: z.array(question).min(1).max(LIMITS.questions),
});
export type AssessmentTemplate = Stored & z.infer<typeof templateFields>;

/** It carries its own copy of the title and questions, so it reads the same after the template changes. */
export const assessmentFields = templateFields.extend({
  clientId: id,
  templateId: id,
  /** By question id. A question that is not answered has no key. */
  answers: z.record(z.string(), z.union([text(LIMITS.answer), z.number()])),
  state: z.enum(['draft', 'completed']),
  completedAt: instant.nullable(),
});
export type Assessment = Owned & z.infer<typeof assessmentFields> & { createdBy: string };

export const serviceFields = z.object({
  clientId: id,
  serviceType: requiredText(LIMITS.name, 'Choose a service'),
  quantity: z.int().min(1, 'Enter at least 1').max(LIMITS.quantity),
  date: day,
  notes: text(LIMITS.description),
});
export type ServiceRecord = Owned & z.infer<typeof serviceFields> & { createdBy: string };

/** Rosa “Sparrow”, or whichever half is known. */
export const clientName = ({ firstName, alias }: Pick<Client, 'firstName' | 'alias'>) =>
  [firstName, alias && `“${alias}”`].filter(Boolean).join(' ');

export const shortName = ({ firstName, alias }: Pick<Client, 'firstName' | 'alias'>) => firstName || alias;
