import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/** Every module in a folder, in name order. */
export function modulesIn<T>(folder: string, ending = '.ts'): T[] {
  const load = createRequire(__filename);
  const names = readdirSync(folder).filter((name) => name.endsWith(ending));
  return names.sort().map((name) => load(path.resolve(folder, name)) as T);
}
