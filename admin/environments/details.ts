import { isUndefined, omitBy } from 'es-toolkit';
import { gt } from 'semver';
import { z } from 'zod';
import { refuse } from '@/admin/cli/output';
import { LIMITS } from '@/domain/limits';
import { position, requiredText } from '@/domain/records/fields';
import type { Environment } from '@/domain/records/organisation';
import { parseOrRefuse } from '@/domain/sync/changes';

/** An abbreviation such as EST would ignore summer time, and phones do not all know it. */
function placeZone(timeZone: string) {
  try {
    const zone = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    return /\/|^utc$/i.test(timeZone) ? zone : null;
  } catch {
    return null;
  }
}

const version = z.string().regex(/^(0|[1-9]\d*)(\.(0|[1-9]\d*)){2}$/, 'A version has three numbers, such as 1.2.0');
const storeLink = z.url({ protocol: /^https$/, error: 'A store link starts with https://' });

const details = z
  .object({
    name: requiredText(LIMITS.name, '--name cannot be empty'),
    level: z.enum(['region', 'state']),
    timezone: z.string().transform(placeZone).pipe(z.string('--timezone takes a name such as America/New_York')),
    centre: z
      .string()
      .regex(/^ *-?\d+(\.\d+)? *, *-?\d+(\.\d+)? *$/, '--centre takes a latitude and a longitude, such as 38.9,-77.03')
      .transform((pair) => ({ lat: Number(pair.split(',')[0]), lng: Number(pair.split(',')[1]) }))
      .pipe(position),
    support: z.email('--support takes an email address'),
    minVersion: version,
    latestVersion: version,
    iosLink: storeLink,
    androidLink: storeLink,
  })
  .partial();

/** The environment with whichever details the command line gave. */
export function withDetails(before: Partial<Environment>, options: object): Environment {
  const { centre, support, iosLink, androidLink, ...sameNames } = parseOrRefuse(details, options);
  const given = omitBy({ ...sameNames, defaultCenter: centre, supportContact: support }, isUndefined);
  const storeLinks = { ...before.storeLinks, ...omitBy({ ios: iosLink, android: androidLink }, isUndefined) };
  const after = { ...before, ...given, storeLinks } as Environment;
  if (gt(after.minVersion, after.latestVersion)) {
    refuse(
      `The minimum version, ${after.minVersion}, is above the latest, ${after.latestVersion}. Nobody could use the app.`,
    );
  }
  return after;
}
