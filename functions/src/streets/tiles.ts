import { existsSync } from 'node:fs';
import path from 'node:path';

/** The folder, beside the deployed bundle, that holds one set of tiles for each environment. */
export const TILES = 'tiles';
/** The set for environments that have none of their own. No database can have this id. */
export const SHARED_SET = '_shared';

export const setFor = (folder: string, environmentId: string) =>
  [environmentId, SHARED_SET].find((name) => existsSync(path.join(folder, name)));
