import { uniq } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { serverNow } from '@/adapters/server-clock';
import { deliveryTo, noticeOf, routeOf, statusOf } from '@/domain/hazards/notice';
import { id } from '@/domain/records/fields';
import type { Environment } from '@/domain/records/organisation';
import type { Delivery, HazardReport } from '@/domain/records/places';
import { Refusal } from '@/domain/refusal';
import { readRecord } from '@/domain/sync/wire';
import { readMedia } from '@/functions/src/media/store';
import { databaseOf, stamped } from '@/functions/src/platform/databases';
import { sendEmail } from './email';
import type { Envelope } from './envelope';
import { postWebhook } from './webhook';

const SENDERS = { email: sendEmail, webhook: postWebhook };

/** Sets some providers' deliveries in a transaction, so that only one of two overlapping runs can claim each. */
const mark = (
  ref: DocumentReference,
  which: (report: HazardReport, now: number) => string[],
  as: Omit<Delivery, 'at'>,
) =>
  ref.firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(ref);
    const report = readRecord('hazardReports', stored);
    const at = +serverNow();
    const providerIds = stored.exists && !report.deleted ? which(report, at) : [];
    if (providerIds.length === 0) return providerIds;
    const deliveries = { ...report.deliveries, ...Object.fromEntries(providerIds.map((one) => [one, { ...as, at }])) };
    transaction.update(ref, stamped({ deliveries, status: statusOf({ ...report, deliveries }, at) }));
    return providerIds;
  });

async function sendTo(provider: DocumentReference, envelope: Omit<Envelope, 'address'>) {
  const { contactChannel } = readRecord('providers', await provider.get());
  if (!contactChannel) throw new Refusal('not-found', 'This provider is no longer listed.');
  const route = routeOf(contactChannel);
  if (!route) throw new Refusal('not-configured', 'This provider has no usable address. Contact support.');
  await SENDERS[route.by]({ ...envelope, address: route.address });
}

/** Each provider is claimed before anything is sent, so a repeated trigger or a double tap sends nothing twice. */
export async function deliverHazard(environment: Environment, reportId: string, to: 'untried' | 'failed') {
  const db = databaseOf(environment.id);
  const ref = db.collection('hazardReports').doc(reportId);
  const stored = await ref.get();
  const report = readRecord('hazardReports', stored);
  if (!stored.exists || report.deleted) return;
  const notice = noticeOf(report, environment);
  const photo = report.photoKey ? await readMedia(db, report.photoKey) : null;

  // The rules cannot check a list's items.
  const providerIds = uniq(report.providerIds).filter((one) => id.safeParse(one).success);
  const due = (current: HazardReport, now: number) =>
    providerIds.filter((one) => (deliveryTo(current, one, now)?.state ?? 'untried') === to);

  async function attempt(providerId: string) {
    const outcome = await sendTo(db.collection('providers').doc(providerId), {
      id: `${reportId}.${providerId}`,
      notice,
      photo,
    }).then(
      () => ({ state: 'sent' }) as const,
      (error: Error) => {
        const refusal =
          error instanceof Refusal ? error : new Refusal('fault', 'It could not be sent.', { code: error.name });
        logger.warn('A hazard notice was not delivered', {
          reportId,
          providerId,
          reason: refusal.reason,
          ...refusal.facts,
        });
        return { state: 'failed', reason: refusal.message } as const;
      },
    );
    await mark(ref, () => [providerId], outcome);
  }

  await Promise.all((await mark(ref, due, { state: 'sending' })).map(attempt));
}
