import { onCall } from 'firebase-functions/https';
import { databaseOf } from '@/functions/src/platform/databases';
import { REGION } from './project';

/** The least that a callable can do. The emulators serve it beside the real ones, as the benchmarks' yardstick. */
export const bareWrite = onCall<{ environmentId: string; round: number }>({ region: REGION }, async ({ data }) => {
  await databaseOf(data.environmentId).doc('campReports/bare').set({ round: data.round });
});
