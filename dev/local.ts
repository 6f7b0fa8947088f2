import { portsAt, PROJECT_ID } from './project';

export const PORT_OFFSET = Number(process.env.ROOFWARD_PORT_OFFSET ?? 0);
export const PORTS = portsAt(PORT_OFFSET);
export const LOOPBACK = '127.0.0.1';
export const APP_URL = `http://localhost:${PORTS.app}`;

/** Points the Admin SDK, in this process and its children, at the emulators and at nothing else. */
export function aimAtEmulators() {
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}
