import { daily } from '@/dev/sample/shelters';
import { spot } from '@/dev/sample/town';
import { fitOf } from '@/domain/placement/fit';
import { rankOffers } from '@/domain/placement/offers';
import { NEEDS } from '@/domain/records/people';
import { toRecord } from '@/domain/sync/wire';

const shelter = (facts, id = 'a') => toRecord('inventory', id, { name: id, capacity: 5, ...facts });
const person = (needs = [], birthYear = 1980) => ({ needs, birthYear });
const badges = (facts, ...party) =>
  fitOf(shelter(facts), party, 2030).map(({ verdict, label }) => `${verdict} ${label}`);

test.each([
  [{ pets: true }, ['pet'], ['yes Pets']],
  [{ pets: false }, ['pet'], ['no No pets']],
  [{}, ['pet'], ['unknown Pets: not known']],
  [{ pets: false }, [], []],
  [{ pets: false }, ['serviceAnimal'], ['note Service animal: not a pet']],
  [{ stepFree: false, pets: true }, ['pet', 'stepFree'], ['no Not step-free', 'yes Pets']],
  [{ couples: false }, ['couple'], ['no No couples']],
  [{ idRequired: true }, ['noId'], ['no ID needed']],
  [{ idRequired: false }, ['noId'], ['yes No ID needed']],
  [{ serves: ['men'] }, ['woman'], ['no Men only']],
  [{ serves: ['families', 'women'] }, ['man'], ['no Women and families only']],
  [{ serves: ['men'] }, [], ['unknown Men only']],
  [{ serves: ['men', 'women'] }, [], []],
  [{ serves: ['families'] }, ['woman', 'children'], ['yes Families']],
  [{ serves: ['women'] }, ['woman', 'children'], ['no No children']],
  [{ minAge: 18 }, ['children'], ['no No children']],
])('%j for %j', (facts, needs, expected) => expect(badges(facts, person(needs))).toEqual(expected));

test('a shelter of which nothing is known is never a yes or a no', () => {
  for (const need of NEEDS) expect(badges({}, person([need])).join()).toMatch(/^(unknown|note) [^,]+$/);
});

test.each([
  [2011, 'yes Ages 18–24'],
  [2006, 'yes Ages 18–24'],
  [2012, 'unknown Ages 18–24: check age'],
  [2005, 'unknown Ages 18–24: check age'],
  [null, 'unknown Ages 18–24: check age'],
  [2013, 'no Ages 18–24'],
  [2004, 'no Ages 18–24'],
])('born %s gives two possible ages in 2030', (birthYear, expected) => {
  expect(badges({ minAge: 18, maxAge: 24 }, person([], birthYear))).toEqual([expected]);
});

test('a party is warned of whatever one of them does not fit', () => {
  const party = [person(['woman'], 2010), person(['man', 'pet'], 1990)];
  expect(badges({ serves: ['women'], maxAge: 24, pets: true }, ...party)).toEqual([
    'no Women only',
    'no Ages up to 24',
    'yes Pets',
    'yes Women',
  ]);
});

test('an adult placed with a child is a family, and a minor alone is not', () => {
  expect(badges({ serves: ['families'] }, person(['man']), person([], 2022))).toEqual(['yes Families']);
  expect(badges({ serves: ['families'] }, person([], 2014))).toEqual(['unknown Families only']);
});

describe('the order of shelters', () => {
  const at = { now: new Date('2030-01-07T22:00Z'), timezone: 'UTC', from: spot(0, 0) };
  const good = { pets: true, hours: daily('17:00', '07:00'), position: spot(0, 100) };

  test('is beds first, then fit, then a free unit, then intake, then certainty, then distance', () => {
    const best = {
      near: good,
      far: { ...good, position: spot(0, 900) },
      unplaced: { ...good, position: null },
      unsure: { ...good, pets: null },
      late: { ...good, lastIntake: '21:00' },
      full: { ...good, endsOn: { '2030-01-07': 5 } },
      mismatch: { ...good, pets: false },
      locker: { ...good, kind: 'other' },
    };
    const items = Object.entries({ ...best, retired: { reservable: false } }).map(([id, facts]) => shelter(facts, id));
    const offers = rankOffers(items.reverse(), { ...at, party: [person(['pet'])] });
    expect(offers.map(({ id }) => id)).toEqual(Object.keys(best));
  });

  test('counts a unit for each person, and none at a confidential shelter', () => {
    const items = [shelter({ capacity: 1 }, 'one'), shelter({ capacity: 2 }, 'two'), shelter({ confidential: true })];
    const offers = rankOffers(items, { ...at, party: [person(), person()] });
    expect(offers.filter(({ hasRoom }) => hasRoom).map(({ id }) => id)).toEqual(['two']);
  });
});
