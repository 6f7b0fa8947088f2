import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { compact, uniq } from 'es-toolkit';
import { setFor, TILES } from '@/functions/src/streets/tiles';

/** Where `build-streets` keeps its sets of tiles. */
export const STREET_DATA = 'street-data';

/** Puts these environments' tiles beside the streets codebase's bundle. Returns the environments that have none. */
export async function copyStreets(codebaseFolder: string, environmentIds: string[], source = STREET_DATA) {
  const target = path.join(codebaseFolder, TILES);
  await rm(target, { recursive: true, force: true });
  for (const set of uniq(compact(environmentIds.map((id) => setFor(source, id))))) {
    await cp(path.join(source, set), path.join(target, set), { recursive: true });
  }
  return environmentIds.filter((id) => !setFor(source, id));
}
