import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Activity, Subject } from '@/domain/records/organisation';

export type TabRoutes = {
  Map: Partial<Subject> | undefined;
  Clients: undefined;
  Activities: undefined;
  Dashboard: undefined;
};

export type ClientTab = 'notes' | 'assessments' | 'services' | 'encounters' | 'placements';

type ById = { id: string };
/** With an id a form edits that record; without one it makes a new one. */
type ForClient = { clientId: string; id?: string };

/** Params hold ids and never names or positions, since they become URLs. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Client: ById & { tab?: ClientTab };
  ClientDetail: ById;
  ClientForm: Partial<ById> | undefined;
  NoteForm: ForClient;
  Assessment: ForClient & { templateId?: string };
  ServiceForm: ForClient;
  EncounterForm: ForClient;
  /** With `reservationId`, that request is placed elsewhere, or that stay is moved. */
  PlaceClient: { clientId: string; reservationId?: string };
  Requests: undefined;
  InventoryItem: ById;
  InventoryForm: Partial<ById> | undefined;
  Arrivals: undefined;
  Places: undefined;
  Encampment: ById;
  EncampmentForm: Partial<ById> | undefined;
  Incident: ById;
  IncidentTypes: undefined;
  IncidentForm: { id?: string; typeId?: string };
  Photos: { parentId: string; photoKey?: string };
  HazardForm: { encampmentId?: string; incidentId?: string };
  Hazard: ById;
  Chat: { channel: string };
  Unsent: undefined;
  Directions: Subject;
};

/** A route name and its params. */
export type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? [Name, Routes[Name]?] : [Name, Routes[Name]];
}[keyof Routes];

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const SCREEN_OF = {
  clients: 'Client',
  encampments: 'Encampment',
  incidents: 'Incident',
  inventory: 'InventoryItem',
  hazardReports: 'Hazard',
} as const satisfies Record<Activity['subjectKind'], keyof Routes>;
