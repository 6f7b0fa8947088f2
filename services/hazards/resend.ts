import { creation } from '@/domain/changes';
import { MINUTE } from '@/domain/local-time';
import type { HazardReport } from '@/domain/records/places';
import type { Workspace } from '@/services/workspace';

/** Goes only to the providers that failed. */
export const retryDeliveries = ({ server }: Workspace, reportId: string) =>
  server.call('retryHazard', { reportId }, MINUTE);

/** Frees a queued report from a photo that cannot be sent. The new entry is saved before the old ones are given up. */
export async function sendWithoutPhoto({ outbox }: Workspace, report: HazardReport) {
  const stuck = outbox.all().filter(({ recordId }) => recordId === report.id || recordId === report.photoKey);
  await outbox.save(creation('hazardReports', report.id, { ...report, photoKey: null }));
  for (const { id } of stuck.reverse()) await outbox.discard(id);
}
