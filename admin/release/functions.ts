import path from 'node:path';
import { build } from 'esbuild';
import { say } from '@/admin/cli/output';
import type { Settings } from '@/admin/settings';
import { copyStreets } from '@/admin/streets/bundle';
import { CODEBASES, prepareCodebase } from './function-bundles';

/** Bundles each codebase under `folder`, with the production adapters and the street data. */
export async function buildFunctions(folder: string, { region, environments }: Settings) {
  say('Building the functions…');
  for (const codebase of CODEBASES) {
    const options = await prepareCodebase(codebase, folder, { region, environmentIds: environments });
    await build({ ...options, sourcemap: true, sourcesContent: false });
  }
  const bare = await copyStreets(path.join(folder, 'streets'), environments);
  if (bare.length > 0)
    say(`No street data for ${bare.join(', ')}: directions there are straight lines. See build-streets.`);
}
