import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildTiles } from '@/admin/streets/build';
import { copyStreets } from '@/admin/streets/bundle';
import { spot } from '@/dev/sample/town';
import { townExtract } from '@/dev/streets/town-extract';
import { routeOn } from '@/functions/src/streets/engine';

const folder = mkdtempSync(path.join(tmpdir(), 'streets-'));
const sets = path.join(folder, 'sets');
const onProgress = jest.fn();
const route = (from, to, mode = 'walk', tiles = sets) => routeOn(tiles, 'county', { from, to, mode });

function build(name, content, options) {
  if (content !== null) writeFileSync(path.join(folder, name), content);
  return buildTiles(path.join(folder, name), path.join(sets, 'county'), options);
}

beforeAll(() => build('Millrace, OR (1).OSM', townExtract(), { onProgress }), 120_000);
afterAll(() => rmSync(folder, { recursive: true }));

test('a build tells of each stage', () => {
  expect(onProgress.mock.calls.map(([stage]) => stage.slice(0, 3))).toEqual(['1/6', '2/6', '3/6', '4/6', '5/6', '6/6']);
});

test('the far bank is reached by a bridge, and sooner by car', async () => {
  const [walk, drive] = await Promise.all(['walk', 'drive'].map((mode) => route(spot(160, 0), spot(160, -480), mode)));
  expect(walk.steps.map(({ turn, instruction }) => [turn, instruction]).slice(0, 2)).toEqual([
    ['straight', 'Walk west on Main Street'],
    ['left', 'Turn left onto Bridge Avenue'],
  ]);
  expect(drive.steps[0].seconds).toBeLessThan(walk.steps[0].seconds / 3);
});

test.each([
  ['both ends outside the street data', spot(6_000, 0), spot(7_500, 0), 'outside-streets'],
  ['one end outside it', spot(0, 0), spot(6_000, 0), 'outside-streets'],
  ['both ends beyond the same street', spot(1_600, 1_600), spot(2_000, 2_000), 'no-way'],
  ['a walk of 90 km', spot(0, 0), spot(90_000, 0), 'too-far'],
])('%s is refused with the reason, never answered with "arrived"', async (_, from, to, reason) => {
  await expect(route(from, to)).rejects.toMatchObject({ reason });
});

test.each([
  ['missing.osm.pbf', null, /There is no file/],
  ['page.osm.pbf', '<html>Not found</html>', /Is it a whole OpenStreetMap file/],
  ['cut.osm', townExtract().slice(0, 20_000), /Is it a whole OpenStreetMap file/],
  ['sea.osm', townExtract([]), /holds no streets/],
  ['streets.zip', 'PK', /\.osm\.pbf or \.osm/],
])('%s is refused, and the earlier tiles stay', async (name, content, message) => {
  await expect(build(name, content, { keepLeft: true })).rejects.toThrow(message);
  expect(readdirSync(sets)).toEqual(['county']);
  expect((await route(spot(0, 0), spot(0, 320))).steps).toHaveLength(1);
});

test('a bundle gets its environments’ tiles, and names those with none', async () => {
  const tiles = path.join(folder, 'codebase/tiles');
  expect(await copyStreets(path.dirname(tiles), ['county', 'state'], sets)).toEqual(['state']);
  expect((await route(spot(0, 0), spot(0, 320), 'walk', tiles)).steps).toHaveLength(1);
  await expect(routeOn(tiles, 'state', { from: spot(0, 0), to: spot(0, 320), mode: 'walk' })).rejects.toMatchObject({
    reason: 'no-streets',
  });
});

test('where the engine cannot load, the answer says so and the log holds no position', async () => {
  const error = jest.fn();
  jest.resetModules();
  jest.doMock('firebase-functions/logger', () => ({ error }));
  jest.doMock('@valhallajs/valhallajs', () => {
    throw new Error('Failed near 44.0521');
  });
  const trip = { from: spot(0, 0), to: spot(0, 320), mode: 'walk' };
  await expect(require('@/functions/src/streets/engine').routeOn(sets, 'county', trip)).rejects.toMatchObject({
    reason: 'no-streets',
  });
  expect(error.mock.calls).toEqual([['The routing engine failed', { name: 'Error' }]]);
});
