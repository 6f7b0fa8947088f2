import { APP_URL, PORTS } from '@/dev/local';
import { requireFreePorts } from './checks';
import { say, startService } from './processes';

/** Serves the app, and resolves once the browser's bundle is built. */
export async function startApp({ lan = false, dev = false }) {
  await requireFreePorts({ app: PORTS.app });
  say('Bundling the app. The first time takes a minute or two…');
  const flags = ['--port', String(PORTS.app), lan ? '--lan' : '--localhost', ...(dev ? [] : ['--no-dev'])];
  await startService({
    name: 'Expo',
    command: [process.execPath, require.resolve('expo/bin/cli'), 'start', ...flags],
    env: { ...process.env, ROOFWARD_ADAPTERS: 'dev', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    ready: /Waiting on/,
    echo: /ERROR|Unable to resolve|Bundling failed/,
  });
  const page = await (await fetch(APP_URL)).text();
  const bundle = await fetch(new URL(/<script src="([^"]+)"/.exec(page)?.[1] ?? '', APP_URL));
  const body = await bundle.text();
  if (!bundle.ok) throw new Error(`The app did not build: ${body.slice(0, 2000)}`);
}
