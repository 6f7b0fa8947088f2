import sharp from 'sharp';
import { setServerClock } from '@/dev/adapters/server-clock';
import { DAY, HOUR } from '@/domain/local-time';
import { CHUNK_BYTES, PHOTO_SIZES } from '@/domain/media/photos';
import { renditionsOf } from '@/functions/src/media/renditions';
import { sweepMedia } from '@/functions/src/media/sweep';
import { httpAs } from '@/tests/support/media-function';
import { grainyPhoto, looksOf, markedPhoto, takenAt, UPRIGHT } from '@/tests/support/photos';
import { HERE } from '@/tests/support/records';
import { db, freshRegion, stored, TEAM, unlistRegion } from '@/tests/support/region';

const pathsIn = async (group) => (await db.collectionGroup(group).select().get()).docs.map(({ ref }) => ref.path);
const everythingHeld = async () => (await Promise.all(['media', 'uploads', 'chunks'].map(pathsIn))).flat();
const plain = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });

let media;
beforeEach(async () => {
  await freshRegion();
  media = await httpAs(TEAM.worker);
});
afterAll(unlistRegion);

test.each([3, 5, 6] as const)('a photo with orientation %i is stored upright in every size', async (orientation) => {
  await media.put('one', await takenAt(orientation, 3000, 2000));
  const looks = await Promise.all(PHOTO_SIZES.map(async (size) => looksOf((await media.get('one', size)).jpeg)));
  expect(looks).toMatchObject([256, 960, 2048].map((width) => ({ width, top: UPRIGHT })));
});

test('a photo with GPS tags is stored with no metadata, is not enlarged, and may not be cached', async () => {
  const gps = { IFD0: { Artist: 'Wren Adler' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '44/1 3/1 7/1' } };
  const tagged = await sharp(await markedPhoto())
    .withExif(gps)
    .toBuffer();
  expect(tagged.includes('Wren Adler')).toBe(true);
  await media.put('one', tagged);
  for (const size of PHOTO_SIZES) {
    const { jpeg, caching } = await media.get('one', size);
    const { exif, xmp, iptc, icc, width } = await sharp(jpeg).metadata();
    expect({ exif, xmp, iptc, icc, width, caching }).toEqual({
      width: size === 'thumbnail' ? 256 : 600,
      caching: 'no-store',
    });
  }
});

test('parts may repeat, overlap, race and come early, and a photo of several chunks comes back whole', async () => {
  const file = await grainyPhoto(2048, 1536);
  expect(await media.put('one', file, 50_000, 90_000)).toEqual({ received: 0 });
  await Promise.all([media.put('one', file, 0, 50_000), media.put('one', file, 0, 50_000)]);
  expect(await media.put('one', file, 0, 20_000)).toEqual({ received: 50_000 });
  let { received } = await media.put('one', file, 30_000, 90_000);
  expect(received).toBe(90_000);
  expect(await media.get('one')).toMatchObject({ reason: 'not-found' });

  while (received < file.length) ({ received } = await media.put('one', file, received, received + CHUNK_BYTES));
  expect(await media.put('one', file, 0, 20_000)).toEqual({ received: file.length });
  const { jpeg } = await media.get('one');
  expect(jpeg.length).toBeGreaterThan(CHUNK_BYTES);
  expect(jpeg.equals((await renditionsOf(file)).whole)).toBe(true);
  expect((await everythingHeld()).filter((path) => path.startsWith('uploads'))).toEqual([]);
});

test.each([
  ['text', async () => Buffer.from('name,capacity\n'), /not a JPEG/],
  ['nothing', async () => Buffer.alloc(0), /not a JPEG/],
  [
    'a drawing',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    /not a JPEG/,
  ],
  ['half a photo', async () => (await grainyPhoto()).subarray(0, 100_000), /damaged/],
  ['a file over 10 MB', async () => Buffer.concat([await markedPhoto()], 10_000_001), /at most 10 MB/],
  ['81 megapixels', () => plain(9000, 9000).png().toBuffer(), /64 megapixels/],
  ['a ribbon', () => plain(60_000, 2).png().toBuffer(), /20,000 pixels a side/],
])('%s is refused with the reason, and nothing is kept', async (_, make, reason) => {
  const file = await make();
  const first = await media.put('bad', file, 0, 10_000);
  expect((first.reason ? first : await media.put('bad', file, 10_000)).message).toMatch(reason);
  expect(await everythingHeld()).toEqual([]);
});

test('after a day the sweep clears half-sent and unclaimed uploads, and keeps every photo on record', async () => {
  await media.put('half', await grainyPhoto(), 0, 50_000);
  for (const key of ['unclaimed', 'kept']) await media.put(key, await markedPhoto());
  await db.doc('photos/kept').set({ parentKind: 'encampments', parentId: 'bridge', removed: false });
  const before = await everythingHeld();

  setServerClock(new Date(Date.now() + 23 * HOUR));
  await sweepMedia(db);
  expect(await everythingHeld()).toEqual(before);

  setServerClock(new Date(Date.now() + 25 * HOUR));
  await sweepMedia(db);
  await sweepMedia(db);
  expect(await everythingHeld()).toEqual(['media/kept', 'media/kept/chunks/0', 'media/kept/chunks/preview']);
});

test('a hazard’s photo waits 30 days for its report, and is removed if none comes', async () => {
  for (const [key, parentId] of Object.entries({ late: 'late', never: 'never', odd: 'not/an-id' })) {
    await media.put(key, await markedPhoto());
    await db.doc(`photos/${key}`).set({ parentKind: 'hazardReports', parentId, removed: false, updatedAt: new Date() });
  }
  setServerClock(new Date(Date.now() + 29 * DAY));
  await sweepMedia(db);
  expect(await pathsIn('media')).toHaveLength(3);

  await db
    .doc('hazardReports/late')
    .set({ ...HERE, type: 'Waste', description: '', createdAt: new Date(), providerIds: [] });
  setServerClock(new Date(Date.now() + 31 * DAY));
  await sweepMedia(db);
  expect(await everythingHeld()).toEqual(['media/late', 'media/late/chunks/0', 'media/late/chunks/preview']);
  expect(await stored('photos', 'never')).toMatchObject({ removed: true });
});
