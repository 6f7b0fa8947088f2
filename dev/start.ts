import { networkInterfaces } from 'node:os';
import { program } from 'commander';
import { MINUTE } from '@/domain/local-time';
import { sweepEverywhere } from '@/functions/src/sweep';
import { startApp } from './launcher/app';
import { startBackend } from './launcher/backend';
import { launch } from './launcher/processes';
import { APP_URL, LOOPBACK, PORTS } from './local';
import { LOGINS, PASSWORD } from './logins';

const options = program
  .name('npm start --')
  .description('Runs Roofward on this computer, with the Firebase emulators and sample data.')
  .option('--lan', 'let a phone on the same network connect (anyone on it can then read the sample data)')
  .option('--dev', 'build the app in development mode, with warnings and fast refresh')
  .option('--no-app', 'start the backend only')
  .parse()
  .opts<{ lan?: boolean; dev?: boolean; app: boolean }>();

function printWelcome() {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((face) => face?.family === 'IPv4' && !face.internal);
  if (options.app) console.log(`\nRoofward is running at ${APP_URL}`);
  if (options.app && options.lan) console.log(`On a phone, open exp://${lanAddress?.address}:${PORTS.app} in Expo Go.`);
  console.log(`\nTest logins, all with the password ${PASSWORD}`);
  for (const { email, role, environmentId } of Object.values(LOGINS)) {
    console.log(`  ${email.padEnd(22)}${role.padEnd(14)}${environmentId}`);
  }
  console.log('\nCtrl-C stops everything.');
}

launch(async () => {
  const backend = startBackend({ host: options.lan ? '0.0.0.0' : LOOPBACK }).then(() => console.log('Backend ready'));
  await Promise.all([backend, options.app && startApp(options)]);
  // The emulator never fires a schedule.
  setInterval(() => sweepEverywhere().catch(console.error), 60 * MINUTE);
  printWelcome();
});
