import type { z } from 'zod';
import { creation } from './changes';
import { placed } from './placed';
import { hazardFields, type HazardReport } from './records/places';
import { photoChanges, stagedPhotos } from './staged-photos';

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
