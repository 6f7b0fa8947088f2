import { spot, TOWN_CENTRE } from '@/dev/sample/town';
import { incidentChange, SITE_FORMS } from '@/domain/places/forms';
import { hasLowAccuracy, placed, typedPosition } from '@/domain/places/placed';
import { nearestFirst, sitesMatching } from '@/domain/places/search';
import { STARTER_TYPES } from '@/domain/records/starter-types';
import { HERE } from '@/tests/support/records';

const TYPES = STARTER_TYPES.incidentTypes;
const problem = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('a position', () => {
  test('must be given, and be on Earth', () => {
    expect(placed.parse(HERE)).toEqual(HERE);
    expect(problem(placed, null)).toBe('Place the pin on the map');
    expect(problem(placed, { ...HERE, lng: 181 })).toMatch(/^Longitude must be/);
  });

  test('has low accuracy only above 100 m, and never when placed by hand', () => {
    expect([100, 101, null].map((accuracy) => hasLowAccuracy({ ...HERE, accuracy }))).toEqual([false, true, false]);
  });

  test.each([
    '44.05, -123.08',
    '44.05,-123.08',
    ' (44.05   −123.08) ',
    '44,05; -123,08',
    '44,05, -123,08',
    '44.05° N, 123.08° W',
    '44.05n 123.08w',
  ])('can be typed as "%s"', (typed) => expect(typedPosition.parse(typed)).toEqual({ lat: 44.05, lng: -123.08 }));

  test.each(['', '44.05', '44,05', '44,05,12', 'Main Street', '1 2 3'])('is not guessed from "%s"', (typed) =>
    expect(problem(typedPosition, typed)).toMatch(/^Enter latitude, then longitude/),
  );

  test('typed the wrong way round names the latitude', () =>
    expect(problem(typedPosition, '-123.08, 44.05')).toMatch(/^Latitude must be/));
});

test('a camp’s name is from 1 to 80 characters, an emoji being one', () => {
  const refusal = (name) => problem(SITE_FORMS.encampments, { name, description: '', position: HERE, photos: [] });
  expect(['   ', '🔥'.repeat(80), 'x'.repeat(81)].map(refusal)).toEqual([
    'Enter a name',
    undefined,
    'Use at most 80 characters',
  ]);
});

describe('an incident', () => {
  const fields = { ...HERE, name: '', description: '', typeId: 'fire' };
  const saved = (own) => ({ ...fields, id: 'a', rev: 1, chatChannel: 'incidents_a', ...own });

  test('needs a type, and takes its name if given none', () => {
    expect(() => incidentChange('a', { ...fields, name: 'Smoke', typeId: '' }, TYPES)).toThrow('Choose a type');
    expect(incidentChange('a', fields, TYPES).fields).toMatchObject({ name: 'Fire', chatChannel: 'incidents_a' });
  });

  test('is renamed by a change of type only if it had no name of its own', () => {
    const retyped = (name) =>
      incidentChange('a', { ...fields, name, typeId: 'medical' }, TYPES, saved({ name })).fields;
    expect(retyped('Fire')).toEqual({ typeId: 'medical', name: 'Medical' });
    expect(retyped('Burnt hand')).toEqual({ typeId: 'medical' });
  });

  test('can still be edited after its type has left the list', () => {
    const old = saved({ name: 'Dog bite', typeId: 'retired' });
    expect(incidentChange('a', { ...old, description: 'Seen to' }, TYPES, old).fields).toEqual({
      description: 'Seen to',
    });
  });
});

describe('the list of places', () => {
  const sites = [
    { name: 'Peña’s Corner', createdAt: 1, ...spot(300, 0) },
    { name: 'North Bridge', createdAt: 2, ...spot(0, 100) },
    { name: 'Tent alight', createdAt: 3, typeId: 'fire', ...spot(900, 0) },
  ];
  const names = (found) => found.map(({ name }) => name);

  test('is nearest first, or newest first with location off', () => {
    expect(names(nearestFirst(sites, TOWN_CENTRE))).toEqual(['North Bridge', 'Peña’s Corner', 'Tent alight']);
    expect(names(nearestFirst(sites, null))).toEqual(['Tent alight', 'North Bridge', 'Peña’s Corner']);
  });

  test.each([
    ['penas', ['Peña’s Corner']],
    ['BRIDGE nor', ['North Bridge']],
    ['fire tent', ['Tent alight']],
    ['fire bridge', []],
  ])('finds "%s"', (typed, found) => expect(names(sitesMatching(sites, typed, TYPES))).toEqual(found));
});
