import { z } from 'zod';
import { allowance } from '@/domain/allowance';
import { mayResend } from '@/domain/hazards/notice';
import { MINUTE } from '@/domain/local-time';
import { id } from '@/domain/records/fields';
import { Refusal } from '@/domain/refusal';
import { readRecord } from '@/domain/sync/wire';
import { memberCallable } from '@/functions/src/platform/callable';
import { environmentOf } from '@/functions/src/platform/databases';
import { onWritten } from '@/functions/src/platform/triggers';
import { deliverHazard } from './deliver';

const ROOM = { timeoutSeconds: 120, memory: '512MiB' } as const;
const mayRetry = allowance(20, MINUTE);

export const sendHazard = onWritten(
  'hazardReports/{id}',
  async ({ environmentId, before, after }) =>
    !before.exists && deliverHazard(await environmentOf(environmentId), after.id, 'untried'),
  ROOM,
);

export const retryHazard = memberCallable(
  z.object({ reportId: id }),
  async ({ reportId }, { user, environment, db }) => {
    if (!mayRetry(user.id, performance.now())) throw new Refusal('too-many', 'Too many retries. Wait a minute.');
    const report = readRecord('hazardReports', await db.collection('hazardReports').doc(reportId).get());
    if (!report.ownerId) throw new Refusal('not-found', 'This report is no longer on record.');
    if (!mayResend(user, report))
      throw new Refusal('not-allowed', 'Only the person who reported this, or a coordinator, can send it again.');
    await deliverHazard(environment, reportId, 'failed');
  },
  ROOM,
);
