import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from './device-storage';
import { seal, unseal } from './seal';

const UNFINISHED = '.part';
const fileAt = (path: string) => new File(Paths.document, path);
const folderAt = (path: string) => new Directory(Paths.document, path);

async function erase(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  async read(path) {
    const file = fileAt(path);
    return file.exists ? unseal(await file.bytes()) : null;
  },
  async write(path, bytes) {
    const sealed = await seal(bytes);
    const part = fileAt(path + UNFINISHED);
    part.create({ intermediates: true, overwrite: true });
    part.write(sealed);
    part.moveSync(fileAt(path), { overwrite: true });
  },
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().flatMap(({ name }) => (name.endsWith(UNFINISHED) ? [] : name)) : [];
  },
  remove: (path) => erase(fileAt(path)),
  clear: (path) => erase(folderAt(path)),
};
