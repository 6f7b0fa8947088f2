import { setTimeout as sleep } from 'node:timers/promises';
import { applicationDefault, getApps, initializeApp } from 'firebase-admin/app';
import type { Firestore } from 'firebase-admin/firestore';
import { readSettings, type Settings } from '@/admin/settings';
import type { Environment } from '@/domain/records/organisation';
import { fromWire } from '@/domain/sync/wire';
import { databaseOf, environmentList } from '@/functions/src/platform/databases';
import { refuse, say } from './output';

const ANSWER_SECONDS = 20;

export interface TargetOptions {
  environment?: string;
  dryRun?: boolean;
}

export interface Project {
  settings: Settings;
  environments: Environment[];
}

export interface Target extends Project {
  environment: Environment;
  db: Firestore;
}

/** The SDK would retry both of these failures for minutes. */
async function listEnvironments(emulator?: string) {
  if (emulator) {
    await fetch(`http://${emulator}`).catch(() => refuse(`Nothing answers at ${emulator}. Run \`npm start\` first.`));
  } else {
    await applicationDefault()
      .getAccessToken()
      .catch(() =>
        refuse('Could not sign in to Google. Check the connection, and run `gcloud auth application-default login`.'),
      );
  }
  const { docs } = await environmentList().get();
  return docs.map((doc) => ({ ...fromWire<Environment>(doc.data()), id: doc.id }));
}

/** Names the project before anything touches it. */
export async function openProject({ dryRun }: TargetOptions): Promise<Project> {
  const settings = readSettings();
  const { projectId } = settings.firebase;
  const emulator = process.env.FIRESTORE_EMULATOR_HOST;
  say(
    `${dryRun ? 'Reading' : 'About to change'} project ${projectId}${emulator ? `, on the emulator at ${emulator}` : ''}`,
  );
  if (getApps().length === 0) initializeApp({ projectId });
  const environments = await Promise.race([
    listEnvironments(emulator),
    sleep(ANSWER_SECONDS * 1000, null, { ref: false }),
  ]);
  return {
    settings,
    environments:
      environments ?? refuse(`${projectId} did not answer in ${ANSWER_SECONDS} seconds. Nothing was changed.`),
  };
}

export async function openEnvironment(options: TargetOptions): Promise<Target> {
  const project = await openProject(options);
  const ids = project.environments.map(({ id }) => id);
  if (ids.length === 0) refuse('This project has no environment yet. Make one with create-environment.');
  const id =
    options.environment ?? (ids.length === 1 ? ids[0] : refuse(`Choose one with --environment: ${ids.join(', ')}.`));
  const environment =
    project.environments.find((listed) => listed.id === id) ??
    refuse(`There is no environment “${id}”. There is ${ids.join(', ')}.`);
  say(`Environment: ${environment.name} (${environment.id})`);
  return { ...project, environment, db: databaseOf(environment.id) };
}

/** For a command that changes nothing in the project. */
export const readEnvironment = (options: TargetOptions) => openEnvironment({ ...options, dryRun: true });
