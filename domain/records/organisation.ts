import type { Position, Stored } from './fields';

export interface Environment {
  id: string;
  name: string;
  /** The id of this environment's Firestore database. */
  apiBase: string;
  level?: 'region' | 'state';
  supportContact: string;
  defaultCenter: Position;
  minVersion: string;
  latestVersion: string;
  timezone: string;
  storeLinks?: { ios?: string; android?: string };
}

export const ROLES = ['worker', 'coordinator'] as const;
export type Role = (typeof ROLES)[number];

/** `users/{uid}`: membership. Only that user can read it, and they can write only `pushToken`. */
export interface User {
  id: string;
  displayName: string;
  role: Role;
  canAssign: boolean;
  environmentId: string;
  active: boolean;
  pushToken?: string | null;
  /** Sign-ins up to this moment no longer count. */
  signedOutAt?: number | null;
}

/** `staff/{uid}`: what colleagues may know about a user. */
export type Colleague = Stored & Pick<User, 'displayName'>;

export type IncidentType = Stored & { label: string; icon: string };

/** `contactChannel` is `mailto:` and an address, or an `https:` webhook. */
export type Provider = Stored & { name: string; contactChannel: string };

/** The records that have a screen of their own. */
export interface Subject {
  kind: 'clients' | 'encampments' | 'incidents' | 'inventory';
  id: string;
}

export interface Activity extends Stored {
  userId: string;
  /** Lower case and past tense, such as "created encampment". Never a name. */
  verb: string;
  /** The collection that `targetId` is in. */
  targetKind: string;
  targetId: string;
  /** What the target belongs to: a note's client, a photo's camp. */
  subjectKind: Subject['kind'] | 'hazardReports';
  subjectId: string;
  at: number;
}
