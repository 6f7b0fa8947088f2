import { MINUTE } from '@/domain/local-time';
import type { Workspace } from '@/services/workspace';

/** Goes only to the providers that failed. */
export const retryDeliveries = ({ server }: Workspace, reportId: string) =>
  server.call('retryHazard', { reportId }, MINUTE);
