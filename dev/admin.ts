// `npm run admin`. Until there is a settings file, it works on the emulators of `npm start`.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { settingsFile } from '@/admin/settings';
import emulated from './emulator.settings.json';
import { aimAtEmulators } from './local';

const EMULATED = 'dev/emulator.settings.json';

if (!existsSync(settingsFile())) process.env.ROOFWARD_SETTINGS ??= EMULATED;
if (path.resolve(settingsFile()) === path.resolve(EMULATED)) {
  aimAtEmulators();
  process.env.ROOFWARD_ENVIRONMENT ??= emulated.environments[0];
}

void import('@/admin/main');
