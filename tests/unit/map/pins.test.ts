import { sumBy } from 'es-toolkit';
import { MAP, ZOOM } from '@/constants/map';
import { spot, TOWN_CENTRE } from '@/dev/sample/town';
import { PIN_KINDS, PinTree } from '@/domain/map/pin-tree';
import { boundsOf } from '@/domain/map/viewport';
import { toRecord } from '@/domain/sync/wire';
import { canSpread, groupsIn } from '@/services/map/pin-groups';
import { createPinIndex } from '@/services/map/pin-index';
import { createTables } from '@/services/sync/store';
import { seeded } from '@/tests/support/random';

const view = (zoom, centre = TOWN_CENTRE, size = { width: 390, height: 690 }) => ({ centre, zoom, ...size });
const idsIn = (groups) => groups.flatMap((group) => group.pins().map(({ id }) => id));

function movableTree() {
  const [tree, pins] = [new PinTree(), new Map()];
  function set(id, position) {
    if (pins.get(id)) tree.tally(pins.get(id), -1);
    pins.set(id, position && { kind: 'clients', id, ...position });
    if (position) tree.tally(pins.get(id));
  }
  return Object.assign(tree, { set });
}

function scattered(count, reach, { next } = seeded(count)) {
  const tree = movableTree();
  for (let id = 0; id < count; id++) tree.set(`${id}`, spot((next() - 0.5) * reach, (next() - 0.5) * reach));
  return tree;
}

test('through any additions, moves and removals, each pin in view is in exactly one marker', () => {
  const { next, below } = seeded('changes');
  const somewhere = () => spot((next() - next()) * 9_000, (next() - next()) * 9_000);
  const tree = movableTree();
  const truth = new Map();

  for (let round = 0; round < 80; round++) {
    for (let change = 0; change < 60; change++) {
      const [id, position] = [`${below(1_500)}`, below(5) ? somewhere() : null];
      tree.set(id, position);
      truth.set(id, position);
    }
    const viewport = view(8 + next() * 9, somewhere());
    const { west, south, east, north } = boundsOf(viewport);
    const inView = [...truth].filter(
      ([, at]) => at && at.lng > west && at.lng < east && at.lat > south && at.lat < north,
    );
    const groups = groupsIn(tree, viewport);
    const drawn = new Set(idsIn(groups));

    expect(sumBy(groups, ({ count }) => count)).toBe(drawn.size);
    expect(inView.filter(([id]) => !drawn.has(id))).toEqual([]);
    for (const pin of groups.flatMap((group) => group.pins())) expect(pin.lat).toBe(truth.get(pin.id).lat);
  }
});

test.each([
  ['a phone', { width: 390, height: 690 }],
  ['a very tall window', { width: 480, height: 2_100 }],
])('on %s, a crowded region never needs more than 200 markers', (_, size) => {
  const tree = scattered(30_000, 12_000);
  const counts = [];
  for (let zoom = ZOOM.widest; zoom <= 21; zoom += 0.5)
    counts.push(groupsIn(tree, view(zoom, TOWN_CENTRE, size)).length);
  expect(Math.max(...counts)).toBeLessThanOrEqual(MAP.mostGroups);
  expect(Math.max(...counts)).toBeGreaterThan(40);
});

test('records on one spot stay one marker at any zoom, and it lists them all', () => {
  const tree = movableTree();
  for (const id of ['a', 'b', 'c']) tree.set(id, TOWN_CENTRE);
  const [group, ...others] = groupsIn(tree, view(21));
  expect(others).toEqual([]);
  expect(idsIn([group])).toEqual(['a', 'b', 'c']);
  expect(canSpread(group.pins(), view(12))).toBe(false);

  tree.set('c', spot(60, 0));
  expect(canSpread(groupsIn(tree, view(12))[0].pins(), view(12))).toBe(true);
});

test.each([
  { lat: 0, lng: 0 },
  { lat: -36.85, lng: 174.76 },
  { lat: 51.5, lng: -0.0001 },
  { lat: 71.29, lng: -180 },
])('a pin at $lat, $lng is found', (position) => {
  const tree = movableTree();
  tree.set('one', position);
  for (const zoom of [3, 16]) expect(idsIn(groupsIn(tree, view(zoom, position)))).toEqual(['one']);
});

test('the index follows the store, and shows only the kinds asked for', () => {
  const store = createTables();
  function put(kind, id, fields) {
    if (fields) store[kind].saved.set(id, toRecord(kind, id, { createdAt: 1, updatedAt: 1, ...fields }));
    else store[kind].saved.delete(id);
    store[kind].changed([id]);
  }
  put('encampments', 'camp', { name: 'Camp', ...spot(-200, 0) });
  put('clients', 'rosa', { firstName: 'Rosa' });
  const index = createPinIndex(store);
  const places = (kinds = PIN_KINDS) =>
    index
      .getState()
      .shownIn(view(16), kinds)
      .map(({ place }) => `${place.name} ${place.tone}`)
      .sort();
  expect(places()).toEqual(['Camp encampment']);

  const before = index.getState();
  put('clients', 'rosa', { firstName: 'Rosa', lastSeen: { ...spot(200, 0), at: 1 } });
  put('encampments', 'camp', { name: 'Camp', ...spot(-200, 0), status: 'cleared' });
  expect(index.getState()).not.toBe(before);
  expect(places()).toEqual(['Camp muted', 'Rosa client']);
  expect(places(['clients'])).toEqual(['Rosa client']);
  expect(places([])).toEqual([]);

  expect(places()).toHaveLength(2);
  put('clients', 'rosa', null);
  expect(places()).toEqual(['Camp muted']);
});
