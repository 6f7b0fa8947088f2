import { mediaStoreOf } from '@/adapters/media-store';
import { WORDING } from '@/constants/wording';
import { fitWithin } from '@/domain/media/photos';
import { CACHE_BYTES, photoCacheOf } from '@/services/media/photo-cache';
import { picturesOf } from '@/services/media/pictures';
import { stagePhoto } from '@/services/media/staging';
import { within } from '@/storage/device-storage';
import { memoryDevice } from '@/tests/support/memory-device';

jest.mock('@/adapters/media-store', () => require('@/dev/file-media-store'));

const JPEG = Uint8Array.of(1, 2, 3);
const AS_URI = 'data:image/jpeg;base64,AQID';
let device, time;

function launch({ online = true } = {}) {
  const closers = [];
  return {
    cache: within(device, 'cache'),
    unsent: within(device, 'unsent'),
    clock: { now: () => time++ },
    connection: { isOnline: () => online, attempt: jest.fn((request) => request) },
    onClose: (closer) => closers.push(closer),
    close: () => Promise.all(closers.map((closer) => closer())),
  };
}
const cached = () => device.keys().flatMap((path) => (path.startsWith('cache') ? path.split('.')[2] : []));

beforeEach(async () => {
  [device, time] = [memoryDevice(), Date.now()];
  await mediaStoreOf(launch()).upload(JPEG, 'tents');
});

test('a photo is fetched once however many views want it, and then opens offline after a restart', async () => {
  const workspace = launch();
  const load = () => picturesOf(workspace).load('tents', 'preview');
  expect(await Promise.all([load(), load()])).toEqual([AS_URI, AS_URI]);
  expect(workspace.connection.attempt).toHaveBeenCalledTimes(1);
  await workspace.close();

  const offline = picturesOf(launch({ online: false }));
  expect(await offline.load('tents', 'thumbnail')).toBe(AS_URI);
  await expect(offline.load('tents', 'whole')).rejects.toThrow(WORDING.connectToContinue);
});

test.each([
  ['log out', (workspace) => workspace.close()],
  ['an erasure', (workspace) => picturesOf(workspace).forget('tents')],
])('a download that ends after %s leaves nothing on the phone', async (_, interrupt) => {
  const workspace = launch();
  await Promise.all([picturesOf(workspace).load('tents', 'whole'), interrupt(workspace)]);
  await workspace.close();
  expect(cached()).toEqual([]);
});

test('the cache stays within its size across launches, and drops what was used longest ago', async () => {
  const third = { length: CACHE_BYTES / 3 };
  for (const key of ['a', 'b', 'c']) await photoCacheOf(launch()).keep(key, 'whole', third);
  const cache = photoCacheOf(launch());
  await cache.read('a', 'whole');
  await cache.keep('d', 'whole', third);
  expect(cached()).toEqual(['a', 'c', 'd']);
});

test('on a full phone photos can still be seen, and adding one says why it cannot', async () => {
  device.full = true;
  expect(await picturesOf(launch()).load('tents', 'whole')).toBe(AS_URI);
  await expect(stagePhoto(launch(), JPEG)).rejects.toThrow(WORDING.storageFull);
});

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [640, 480, 640, 480],
  [16_000, 2, 2048, 1],
])('%i × %i is resized to %i × %i', (width, height, ...fitted) => {
  expect(Object.values(fitWithin({ width, height }, 2048))).toEqual(fitted);
});
