import { noop } from 'es-toolkit';
import { inOrder } from '@/domain/in-order';
import { PHOTO_SIZES, type PhotoSize } from '@/domain/media/photos';
import { perWorkspace } from '@/services/per-workspace';
import { withinBudget } from './budget';

const FOLDER = 'photos';
export const CACHE_BYTES = 150_000_000;

/** Sealed copies of photos that the server has. A file is named `time.bytes.key.size`, so the folder is its own index. */
export const photoCacheOf = perWorkspace(({ cache: { files }, clock, onClose }) => {
  const inTurn = inOrder();
  const held = withinBudget<string>(
    CACHE_BYTES,
    (file) => Number(file.split('.')[1]),
    (file) => files.remove(`${FOLDER}/${file}`).catch(noop),
  );
  const hold = (file: string) => held.set(file.split('.').slice(2).join('.'), file);
  const listed = inTurn(async () => (await files.list(FOLDER)).sort().forEach(hold)).catch(noop);
  let closed = false;

  // A download that ends after log out must leave nothing in the wiped folder.
  onClose(() => inTurn(async () => (closed = true)));

  return {
    async read(key: string, size: PhotoSize) {
      await listed;
      const file = held.get(`${key}.${size}`);
      return file ? files.read(`${FOLDER}/${file}`) : null;
    },
    /** On a full disk the photo is simply fetched again next time. */
    keep: (key: string, size: PhotoSize, bytes: Uint8Array) =>
      inTurn(async () => {
        const file = [Math.round(clock.now()), bytes.length, key, size].join('.');
        if (closed || held.get(`${key}.${size}`) === file) return;
        await files.write(`${FOLDER}/${file}`, bytes);
        hold(file);
      }).catch(noop),
    forget: (key: string) => inTurn(async () => PHOTO_SIZES.forEach((size) => held.drop(`${key}.${size}`))),
  };
});
