import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildTiles } from '@/admin/streets/build';
import { SHARED_SET } from '@/functions/src/streets/tiles';
import { townExtract } from './town-extract';

/** A folder of street data for the sample town. It is built once for each layout and version of the engine. */
export async function sampleTiles(extract = townExtract()) {
  const { VALHALLA_VERSION } = await import('@valhallajs/valhallajs');
  const folder = path.resolve('dist/sample-streets', hash('sha1', VALHALLA_VERSION + extract));
  const file = path.join(folder, 'town.osm');
  if (!existsSync(path.join(folder, SHARED_SET))) {
    await mkdir(folder, { recursive: true });
    await writeFile(file, extract);
    await buildTiles(file, path.join(folder, SHARED_SET));
  }
  return folder;
}
