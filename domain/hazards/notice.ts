import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { coordinates } from '@/domain/format';
import { localTime, MINUTE, toClockTime } from '@/domain/local-time';
import type { Environment, User } from '@/domain/records/organisation';
import type { Delivery, HazardReport } from '@/domain/records/places';
import { fold } from '@/domain/search-text';

/** All that a notice may draw on. It leaves the organisation, so nothing here names a client, a camp or a worker. */
export type Sighted = Pick<HazardReport, 'type' | 'description' | 'lat' | 'lng' | 'accuracy' | 'createdAt'>;

export type HazardNotice = ReturnType<typeof noticeOf>;

/** What providers receive. The form's preview and the function both call this. */
export function noticeOf({ type, description, lat, lng, accuracy, createdAt }: Sighted, environment: Environment) {
  const { name, supportContact, timezone } = environment;
  const { date, minutes } = localTime(createdAt, timezone);
  const hazard = type.replace(/\s+/g, ' ').trim();
  const precision = accuracy === null ? 'placed by hand' : `within ${Math.ceil(accuracy)} m`;
  const facts = [
    `Hazard: ${hazard}`,
    `Position: ${coordinates({ lat, lng })} (${precision})`,
    `Reported: ${format(parseISO(date), 'd MMM y')}, ${toClockTime(minutes)} local time`,
  ];
  const paragraphs = [facts.join('\n'), description.trim(), `From the ${name} outreach team: ${supportContact}`];
  return {
    subject: `Hazard report from ${name}: ${hazard}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
    type: hazard,
    description: description.trim(),
    position: { lat, lng, accuracy },
    reportedAt: new Date(createdAt).toISOString(),
    sender: { name, contact: supportContact },
  };
}

// Plain HTTP is accepted only where it never leaves the machine.
const WEBHOOK = /^(https:\/\/|http:\/\/127\.0\.0\.1(:\d+)?\/)/i;

/** How a provider's `contactChannel` reaches them. Null if it is neither one email address nor a secure URL. */
export function routeOf(contactChannel: string) {
  const address = contactChannel.trim().replace(/^mailto:/i, '');
  if (z.email().safeParse(address).success) return { by: 'email', address } as const;
  return WEBHOOK.test(address) && z.url().safeParse(address).success ? ({ by: 'webhook', address } as const) : null;
}

/** The names that a worker has typed into a description, perhaps without thinking of who will read it. */
export const namesIn = (description: string, names: string[]) =>
  uniq(names).filter(
    (name) =>
      fold(name) !== '' && ['', 's'].some((ending) => ` ${fold(description)} `.includes(` ${fold(name)}${ending} `)),
  );

export const mayResend = (user: Pick<User, 'id' | 'role'>, { ownerId }: HazardReport) =>
  user.id === ownerId || user.role === 'coordinator';

/** Longer than the function may run, so a delivery still `sending` by then was cut short. */
export const SENDING_AT_MOST = 5 * MINUTE;

/** How a notice stands with one provider. Undefined until the server has taken it up. */
export function deliveryTo({ deliveries }: HazardReport, providerId: string, now: number): Delivery | undefined {
  const delivery = Object.hasOwn(deliveries, providerId) ? deliveries[providerId] : undefined;
  return delivery?.state === 'sending' && now - delivery.at > SENDING_AT_MOST
    ? { ...delivery, state: 'failed', reason: 'Sending was cut short, so it may not have arrived.' }
    : delivery;
}

/** "1 of 2 reached". */
export const reachOf = ({ providerIds, deliveries }: HazardReport) =>
  `${Object.values(deliveries).filter(({ state }) => state === 'sent').length} of ${providerIds.length} reached`;

/** Null while any provider is still to be tried. */
export function statusOf(report: HazardReport, now: number): HazardReport['status'] {
  const states = report.providerIds.map((id) => deliveryTo(report, id, now)?.state ?? 'sending');
  return states.includes('sending') ? null : states.includes('failed') ? 'failed' : 'sent';
}
