import { fromByteArray } from 'base64-js';
import { mediaStoreOf } from '@/adapters/media-store';
import { MINUTE } from '@/domain/local-time';
import { PHOTO_SIZES, type PhotoSize } from '@/domain/media/photos';
import { orGiveUp, Unreachable } from '@/services/failures';
import { perWorkspace } from '@/services/per-workspace';
import { withinBudget } from './budget';
import { photoCacheOf } from './photo-cache';
import { readStaged } from './staging';

const MEMORY_BYTES = 12_000_000;
const SLOWEST_DOWNLOAD = 3 * MINUTE;

const asDataUri = (jpeg: Uint8Array) => `data:image/jpeg;base64,${fromByteArray(jpeg)}`;

/** Photos ready to draw. They are `data:` URIs, so that no unsealed copy ever reaches the disk. */
export const picturesOf = perWorkspace((workspace) => {
  const { connection } = workspace;
  const cache = photoCacheOf(workspace);
  const recent = withinBudget<string>(MEMORY_BYTES, (uri) => uri.length);
  const underWay = new Map<string, Promise<string>>();

  /** A larger size that is already here serves as well, and costs no signal. */
  async function findOnPhone(key: string, wanted: PhotoSize) {
    for (const size of PHOTO_SIZES.slice(PHOTO_SIZES.indexOf(wanted))) {
      const bytes = (await readStaged(workspace, key, size)) ?? (await cache.read(key, size));
      if (bytes) return bytes;
    }
    return null;
  }

  async function download(key: string, size: PhotoSize) {
    if (!connection.isOnline()) throw new Unreachable();
    const address = mediaStoreOf(workspace).urlFor(key, size);
    const response = await connection.attempt(address.then(({ url, headers }) => fetch(url, { headers })));
    if (response.headers.get('Content-Type') !== 'image/jpeg') throw new Unreachable();
    return new Uint8Array(await orGiveUp(response.arrayBuffer(), SLOWEST_DOWNLOAD));
  }

  async function obtain(key: string, size: PhotoSize, name: string) {
    const found = await findOnPhone(key, size);
    const bytes = found ?? (await download(key, size));
    const uri = asDataUri(bytes);
    // The photo may have been erased meanwhile.
    if (!underWay.has(name)) return uri;
    if (!found) void cache.keep(key, size, bytes);
    recent.set(name, uri);
    return uri;
  }

  return {
    peek: (key: string, size: PhotoSize) => recent.get(`${key}.${size}`),
    async load(key: string, size: PhotoSize) {
      const name = `${key}.${size}`;
      const known = recent.get(name) ?? underWay.get(name);
      if (known) return known;
      const loading = obtain(key, size, name).finally(() => underWay.delete(name));
      underWay.set(name, loading);
      return loading;
    },
    forget(key: string) {
      for (const size of PHOTO_SIZES) {
        recent.drop(`${key}.${size}`);
        underWay.delete(`${key}.${size}`);
      }
      return cache.forget(key);
    },
  };
});
