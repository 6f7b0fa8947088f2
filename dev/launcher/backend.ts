import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { omit } from 'es-toolkit';
import { aimAtEmulators, LOOPBACK, PORT_OFFSET, PORTS } from '@/dev/local';
import { loadSampleData } from '@/dev/sample/load';
import { isBusy, requireFreePorts, requireJava } from './checks';
import { startEmulators, withoutTriggers } from './emulators';
import { watchFunctions } from './functions';
import { modulesIn } from './modules-in';
import { onStop, say } from './processes';

const FOLDER = path.resolve(`dist/emulators-${PORT_OFFSET}`);
const READY_MARK = path.join(FOLDER, 'ready');

/** A module in dev/companions: something that the functions need beside them, such as a mailbox. */
export interface Companion {
  /** `folder` holds each codebase's bundle. Set `process.env` here to reach the functions. */
  start(folder: string): Promise<unknown>;
}

export function joinBackend() {
  aimAtEmulators();
  process.env.ROOFWARD_CLOCK_FILE = path.join(FOLDER, 'clock');
}

/** Whether this checkout's `npm start` or `npm run backend` is up. */
export const isBackendRunning = async () => existsSync(READY_MARK) && (await isBusy(PORTS.hub));

export async function startBackend({ host = LOOPBACK, firestoreOnly = false }) {
  requireJava();
  await requireFreePorts(omit(PORTS, ['app']));
  joinBackend();
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER, { recursive: true });

  say('Building the functions…');
  await watchFunctions(FOLDER);
  if (!firestoreOnly) await Promise.all(modulesIn<Companion>('dev/companions').map(({ start }) => start(FOLDER)));

  say('Starting the Firebase emulators…');
  await startEmulators(FOLDER, firestoreOnly ? 'firestore' : 'auth,firestore,functions', host);
  if (firestoreOnly) return;

  say('Loading sample data…');
  await withoutTriggers(loadSampleData);
  await writeFile(READY_MARK, '');
  onStop(() => rm(READY_MARK));
}
