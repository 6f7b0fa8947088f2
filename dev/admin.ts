// `npm run admin`. Until there is a settings file, it works on the emulators of `npm start`.
import path from 'node:path';
import { hasSettings, settingsFile } from '@/admin/settings';
import emulated from './emulator.settings.json';
import { aimAtEmulators } from './local';

const EMULATED = path.join(__dirname, 'emulator.settings.json');

if (!hasSettings()) process.env.ROOFWARD_SETTINGS = EMULATED;
if (settingsFile() === EMULATED) {
  aimAtEmulators();
  process.env.ROOFWARD_ENVIRONMENT ??= emulated.environments[0];
}

void import('@/admin/main');
