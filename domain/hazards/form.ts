import type { z } from 'zod';
import { photoChanges, stagedPhotos } from '@/domain/media/staged-photos';
import { placed } from '@/domain/places/placed';
import { hazardFields, type HazardReport } from '@/domain/records/places';
import { creation } from '@/domain/sync/changes';

export const hazardForm = hazardFields
  .pick({ type: true, description: true, providerIds: true })
  .extend({ photos: stagedPhotos, position: placed });
export type FilledHazard = z.output<typeof hazardForm>;

/** The photo goes first and the report names it, which is what makes the report wait for it. */
export function hazardChanges(
  id: string,
  { photos, position, ...fields }: FilledHazard,
  seenAt: Pick<HazardReport, 'encampmentId' | 'incidentId'>,
) {
  const report = { ...fields, ...position, ...seenAt, photoKey: photos[0]?.key ?? null };
  return [...photoChanges(photos.slice(0, 1), 'hazardReports', id), creation('hazardReports', id, report)];
}
