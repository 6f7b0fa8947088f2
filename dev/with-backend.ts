import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { program } from 'commander';
import { startApp } from './launcher/app';
import { isBackendRunning, joinBackend, startBackend } from './launcher/backend';
import { isBusy } from './launcher/checks';
import { launch, onStop, stopEverything } from './launcher/processes';
import { PORTS } from './local';

const { only, app } = program
  .description('Runs a command against the emulators. It uses those of a running `npm start`, or starts its own.')
  .option('--only <emulator>', '"firestore" starts it alone, with no sample data')
  .option('--app', 'serve the app too')
  .argument('<command...>')
  .parse()
  .opts<{ only?: string; app?: boolean }>();

launch(async () => {
  const running = await isBackendRunning();
  joinBackend();
  await Promise.all([
    running || startBackend({ firestoreOnly: only === 'firestore' }),
    app && !(running && (await isBusy(PORTS.app))) && startApp({}),
  ]);
  const [command = '', ...args] = program.args;
  const child = spawn(command, args, { stdio: 'inherit' });
  onStop(() => child.kill());
  const [code] = (await once(child, 'exit')) as [number | null];
  await stopEverything(code ?? 1);
});
