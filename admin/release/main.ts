// `npm run build:release`
import { rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { columns, say } from '@/admin/cli/output';
import { buildSettingsFile, readSettings } from '@/admin/settings';
import { buildFunctions } from './functions';
import { inspectRelease } from './inspection';
import { run } from './run';

const FOLDER = 'dist/release';

function exportApp() {
  say('Bundling the app for iOS and Android. The first time takes a few minutes…');
  // A store build compiles its own bytecode, and plain JavaScript can be inspected.
  const flags = ['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--source-maps'];
  return run(
    [process.execPath, require.resolve('expo/bin/cli'), 'export', ...flags, '--output-dir', path.join(FOLDER, 'app')],
    {
      env: { ...process.env, ROOFWARD_ADAPTERS: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

async function buildRelease() {
  const settings = readSettings(buildSettingsFile());
  say(`Building for ${settings.firebase.projectId}, from ${buildSettingsFile()}`);
  await rm(FOLDER, { recursive: true, force: true });
  await buildFunctions(path.join(FOLDER, 'functions'), settings);
  await exportApp();
  const bundles = await inspectRelease(FOLDER, settings);
  const sized = async (name: string) => [name, `${((await stat(path.join(FOLDER, name))).size / 1e6).toFixed(1)} MB`];
  console.log(`${FOLDER} holds nothing from development:\n${columns(await Promise.all(bundles.map(sized)))}`);
}

buildRelease().catch(({ message }: Error) => {
  say(message);
  process.exitCode = 1;
});
