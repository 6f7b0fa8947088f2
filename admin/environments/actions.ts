import { columns, refuse } from '@/admin/cli/output';
import { openEnvironment, openProject, type TargetOptions } from '@/admin/cli/target';
import { settingsFile } from '@/admin/settings';
import type { Environment } from '@/domain/records/organisation';
import { STARTER_TYPES } from '@/domain/records/starter-types';
import { databaseOf, environmentList, stamped } from '@/functions/src/platform/databases';
import { withDetails } from './details';

const FIRST_VERSION = '1.0.0';

const lines = (environments: Environment[]) =>
  columns(
    environments.map(({ id, name, level = 'region', timezone, minVersion, latestVersion }) => [
      id,
      name,
      level,
      timezone,
      `minimum ${minVersion}`,
      `latest ${latestVersion}`,
    ]),
  );

export async function listEnvironments() {
  const { environments } = await openProject({ dryRun: true });
  return { data: { environments }, text: lines(environments) || 'None yet. Make one with create-environment.' };
}

export async function createEnvironment(id: string, options: TargetOptions) {
  const environment = withDetails(
    { id, apiBase: id, level: 'region', minVersion: FIRST_VERSION, latestVersion: FIRST_VERSION },
    options,
  );
  const { settings, environments } = await openProject(options);
  if (environments.some((listed) => listed.id === id)) refuse(`${id} exists already. Use update-environment.`);
  // Its database, rules and triggers all come from that list.
  if (!settings.environments.includes(id))
    refuse(`First add "${id}" to "environments" in ${settingsFile()}, and deploy.`);

  if (!options.dryRun) {
    const db = databaseOf(id);
    const batch = db.batch();
    for (const [kind, types] of Object.entries(STARTER_TYPES)) {
      for (const type of types) batch.set(db.collection(kind).doc(type.id), stamped(type));
    }
    await batch
      .commit()
      .catch(({ message }: Error) => refuse(`Could not write to ${id}. Has it been deployed? ${message}`));
    // Listed last, so that nobody can choose it half made.
    await environmentList().doc(id).create(stamped(environment));
  }
  return { data: environment, text: `${lines([environment])}\nNext: import-staff and import-inventory.` };
}

export async function updateEnvironment(id: string, options: TargetOptions) {
  const { db, environment: before } = await openEnvironment({ ...options, environment: id });
  const environment = withDetails(before, options);
  if (environment.timezone !== before.timezone) {
    const stays = await db.collection('reservations').where('state', '==', 'confirmed').limit(1).get();
    if (!stays.empty)
      refuse('Another timezone would move the check-out of people who hold a bed. Change it when nobody does.');
  }
  if (!options.dryRun) await environmentList().doc(id).update(stamped(environment));
  return { data: environment, text: lines([environment]) };
}
