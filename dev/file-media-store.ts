import { fromByteArray } from 'base64-js';
import { Refusal } from '@/domain/refusal';
import type { MediaStore } from '@/services/media/media-store';
import { perWorkspace } from '@/services/per-workspace';

const pathOf = (key: string) => `media-store/${key}`;

/** A MediaStore on the device's own file system, for tests that have no backend. Every size is the file as it came. */
export const mediaStoreOf = perWorkspace(({ unsent: { files } }): MediaStore => ({
  async upload(file, key, { onProgress } = {}) {
    await files.write(pathOf(key), file);
    onProgress?.(1);
  },
  async urlFor(key) {
    const file = await files.read(pathOf(key));
    if (!file) throw new Refusal('not-found', 'There is no such photo.');
    return { url: `data:image/jpeg;base64,${fromByteArray(file)}`, headers: {} };
  },
  remove: (key) => files.remove(pathOf(key)),
}));
