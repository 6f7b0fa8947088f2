import { del, delMany, get, keys, set } from 'idb-keyval';
import type { Files } from './device-storage';

const pathsIn = async (folder: string) => (await keys<string>()).filter((path) => path.startsWith(`${folder}/`));

export const files: Files = {
  read: async (path) => (await get<Uint8Array>(path)) ?? null,
  write: (path, bytes) => set(path, bytes),
  list: async (folder) => (await pathsIn(folder)).map((path) => path.slice(folder.length + 1)),
  remove: (path) => del(path),
  clear: async (folder) => delMany(await pathsIn(folder)),
};
