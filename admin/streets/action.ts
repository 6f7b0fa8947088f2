import path from 'node:path';
import { refuse, say } from '@/admin/cli/output';
import type { TargetOptions } from '@/admin/cli/target';
import { readSettings, settingsFile } from '@/admin/settings';
import { counted } from '@/domain/format';
import { SHARED_SET } from '@/functions/src/streets/tiles';
import { buildTiles } from './build';
import { STREET_DATA } from './bundle';

export async function buildStreets(
  file: string,
  { environment, keepLeft, dryRun }: TargetOptions & { keepLeft?: boolean },
) {
  // Tiles under a mistyped id would never be deployed.
  if (environment !== undefined && !readSettings().environments.includes(environment)) {
    refuse(`“${environment}” is not one of the environments in ${settingsFile()}.`);
  }
  const folder = path.join(STREET_DATA, environment ?? SHARED_SET);
  const { tiles, bytes } = await buildTiles(file, folder, { keepLeft, dryRun, onProgress: say });
  const made = `${counted(tiles, 'tile')} (${(bytes / 1e6).toFixed(1)} MB) in ${folder}`;
  return {
    data: { folder, tiles, bytes },
    text: dryRun ? `It would put ${made}.` : `Built ${made}. Deploy to use them.`,
  };
}
