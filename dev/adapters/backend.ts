import Constants from 'expo-constants';
import { openEmulatedBackend } from '@/dev/emulated-backend';
import { APP_PORT, portsAt } from '@/dev/project';
import { persistence } from '@/services/account/persistence';

/** The emulators run on the computer that serves the app. */
export function connectBackend() {
  const { hostname, port } = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);
  return openEmulatedBackend(hostname.replace('localhost', '127.0.0.1'), portsAt(Number(port) - APP_PORT), persistence);
}
