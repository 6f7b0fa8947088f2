import { onSchedule } from 'firebase-functions/scheduler';
import { sweepMedia } from './media/sweep';
import { sweepReservations } from './placement/sweep';
import { databaseOf, environmentList, environmentOf } from './platform/databases';
import { REGION } from './platform/deployment';

async function sweepEnvironment({ id }: { id: string }) {
  await sweepReservations(await environmentOf(id));
  await sweepMedia(databaseOf(id));
}

export async function sweepEverywhere() {
  const { docs } = await environmentList().select().get();
  // An environment that fails must not cut the others short.
  const results = await Promise.allSettled(docs.map(sweepEnvironment));
  const failures = results.flatMap((result): unknown[] => (result.status === 'rejected' ? [result.reason] : []));
  if (failures.length > 0) throw new AggregateError(failures, 'The sweep failed in some environments');
}

export const sweep = onSchedule(
  { schedule: 'every 60 minutes', region: REGION, timeoutSeconds: 540, memory: '512MiB' },
  sweepEverywhere,
);
