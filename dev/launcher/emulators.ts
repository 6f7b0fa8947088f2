import { mkdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { mapValues, noop, omit } from 'es-toolkit';
import { firebaseCli } from '@/admin/release/firebase-cli';
import { CODEBASES } from '@/admin/release/function-bundles';
import { LOOPBACK, PORTS } from '@/dev/local';
import { PROJECT_ID } from '@/dev/project';
import { startService } from './processes';

export async function startEmulators(folder: string, only: string, host: string) {
  const emulators = mapValues(omit(PORTS, ['app', 'websocket']), (port, name) => ({
    port,
    host: only.includes(name) ? host : LOOPBACK,
    ...(name === 'firestore' && { websocketPort: PORTS.websocket }),
  }));
  const config = {
    // With more than one entry here the emulator would allow everything. One is enforced on every database.
    firestore: { rules: 'firestore.rules' },
    functions: CODEBASES.map(({ name }) => ({ source: name, codebase: name })),
    emulators: { ...emulators, ui: { enabled: false } },
  };
  const TMPDIR = path.join(folder, 'tmp');
  await mkdir(TMPDIR);
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(config, null, 2));
  await symlink(path.resolve('firestore.rules'), path.join(folder, 'firestore.rules'));

  const cli = await firebaseCli();
  // This runs all functions in one warm process, not dozens of cold ones. Its debugger must stay off the network.
  const oneProcess = host === LOOPBACK ? ['--inspect-functions'] : [];
  await startService({
    name: 'The Firebase emulators',
    command: [...cli, 'emulators:start', '--only', only, '--project', PROJECT_ID, ...oneProcess],
    cwd: folder,
    env: { ...process.env, TMPDIR, NO_UPDATE_NOTIFIER: '1', FUNCTIONS_DISCOVERY_TIMEOUT: '90' },
    // Stopped while still starting, the Firebase command leaves its Java process running. Usually nothing answers.
    afterStop: () => fetch(`http://${LOOPBACK}:${PORTS.firestore}/shutdown`, { method: 'POST' }).catch(noop),
    ready: /All emulators ready/,
    echo: /^>(?!.*(Debugger|inspector|verification passed))|Error|ERROR|Failed to load|downloading/,
  });
}

/** Sample data comes with its derived fields, and must send no pushes or notices. */
export async function withoutTriggers(work: () => Promise<unknown>) {
  const turn = (state: string) =>
    fetch(`http://${LOOPBACK}:${PORTS.hub}/functions/${state}BackgroundTriggers`, { method: 'PUT' });
  await turn('disable');
  await work().finally(() => turn('enable'));
}
