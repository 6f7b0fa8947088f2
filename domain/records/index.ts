import type { z } from 'zod';
import type { ChatFollow, ChatMessage } from './chat';
import type { Activity, Colleague, IncidentType, Provider } from './organisation';
import * as people from './people';
import * as places from './places';
import type { InventoryItem, Reservation } from './shelter';

/** Every collection that a phone holds, by name. `messages` lives at `channels/{id}/messages`. */
export interface Records {
  clients: people.Client;
  encounters: people.Encounter;
  notes: people.CaseNote;
  assessments: people.Assessment;
  services: people.ServiceRecord;
  needsReports: people.NeedsReport;
  encampments: places.Encampment;
  campReports: places.CampReport;
  incidents: places.Incident;
  incidentLinks: places.IncidentLink;
  photos: places.Photo;
  hazardReports: places.HazardReport;
  messages: ChatMessage;
  chatFollows: ChatFollow;
  inventory: InventoryItem;
  reservations: Reservation;
  activities: Activity;
  staff: Colleague;
  providers: Provider;
  assessmentTemplates: people.AssessmentTemplate;
  incidentTypes: IncidentType;
  serviceTypes: IncidentType;
  hazardTypes: IncidentType;
}
export type Kind = keyof Records;

/** The kinds that members write, with the fields they supply and the field that names the author. */
export const OWNED = {
  clients: { fields: people.clientFields, author: 'createdBy' },
  encounters: { fields: people.encounterFields, author: 'userId' },
  notes: { fields: people.noteFields, author: 'authorId' },
  assessments: { fields: people.assessmentFields, author: 'createdBy' },
  services: { fields: people.serviceFields, author: 'createdBy' },
  needsReports: { fields: people.needsReportFields, author: 'createdBy' },
  encampments: { fields: places.encampmentFields, author: 'createdBy' },
  campReports: { fields: places.campReportFields, author: 'createdBy' },
  incidents: { fields: places.incidentFields, author: 'createdBy' },
  incidentLinks: { fields: places.linkFields, author: 'createdBy' },
  photos: { fields: places.photoFields, author: 'createdBy' },
  hazardReports: { fields: places.hazardFields, author: 'createdBy' },
} as const;
export type OwnedKind = keyof typeof OWNED;
export type FieldsOf<K extends OwnedKind> = z.infer<(typeof OWNED)[K]['fields']>;

export type Fields = Record<string, unknown>;

export interface RecordKey {
  kind: Kind;
  id: string;
}
