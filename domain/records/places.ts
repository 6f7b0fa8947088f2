import { z } from 'zod';
import { LIMITS } from '@/domain/limits';
import { id, instant, requiredText, sighting, text, type Owned } from './fields';

export const encampmentFields = sighting.extend({
  name: requiredText(LIMITS.name, 'Enter a name'),
  description: text(LIMITS.description),
});

export const campReportFields = z.object({ encampmentId: id, status: z.enum(['active', 'cleared']), at: instant });
export type CampReport = Owned & z.infer<typeof campReportFields> & { createdBy: string };

export interface Encampment extends Owned, z.infer<typeof encampmentFields> {
  createdBy: string;
  mediaKeys: string[];
  status: CampReport['status'];
  statusAt: number;
}

export const incidentFields = encampmentFields.extend({
  typeId: requiredText(128, 'Choose a type'),
  chatChannel: z.string(),
});

export interface Incident extends Owned, z.infer<typeof incidentFields> {
  createdBy: string;
  mediaKeys: string[];
  clientIds: string[];
  encampmentId: string | null;
  /** When each link was last made or undone, so that a late arrival cannot undo a newer one. */
  linkTimes: Record<string, number>;
}

/** One member's statement that an incident is, or is no longer, linked to a client or a camp. */
export const linkFields = z.object({
  incidentId: id,
  targetKind: z.enum(['clients', 'encampments']),
  targetId: id,
  linked: z.boolean(),
  at: instant,
});
export type IncidentLink = Owned & z.infer<typeof linkFields> & { createdBy: string };

/** A photo's id is its key in the MediaStore. */
export const photoFields = z.object({
  parentKind: z.enum(['clients', 'encampments', 'incidents', 'hazardReports']),
  parentId: id,
  caption: text(LIMITS.caption),
  removed: z.boolean(),
});
export type Photo = Owned & z.infer<typeof photoFields> & { createdBy: string };

export const hazardFields = sighting.extend({
  encampmentId: id.nullable(),
  incidentId: id.nullable(),
  type: requiredText(LIMITS.name, 'Choose a hazard type'),
  description: text(LIMITS.description),
  photoKey: id.nullable(),
  providerIds: z
    .array(id)
    .min(1, 'Choose at least one provider')
    .max(LIMITS.providersPerHazard, `Choose at most ${LIMITS.providersPerHazard} providers`),
});

export interface Delivery {
  state: 'sending' | 'sent' | 'failed';
  at: number;
  reason?: string;
}

export interface HazardReport extends Owned, z.infer<typeof hazardFields> {
  createdBy: string;
  /** Null until the server has tried every provider. */
  status: 'sent' | 'failed' | null;
  /** By provider id. */
  deliveries: Record<string, Delivery>;
}
