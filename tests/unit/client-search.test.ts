import { range } from 'es-toolkit';
import fc from 'fast-check';
import { Latest } from '@/domain/clients/name-index';
import { fold } from '@/domain/search-text';
import { toRecord } from '@/domain/sync/wire';
import { followClients } from '@/services/search/client-search';
import { Table } from '@/services/sync/table';
import { scanNames } from '@/tests/support/name-scan';

const followed = [];
beforeEach(() => jest.useFakeTimers({ doNotFake: ['performance'] }));
afterEach(() => followed.splice(0).forEach(({ close }) => close()));

/** People are given from the latest seen to the earliest. */
function directory(...people) {
  const table = new Table();
  const hold = (id, fields) => table.saved.set(id, toRecord('clients', id, { ...table.get(id), ...fields }));
  people.forEach((person, index) =>
    hold(`c${index}`, { createdAt: -index, ...(typeof person === 'string' ? { firstName: person } : person) }),
  );
  const search = followClients(table);
  followed.push(search);
  const answers = () => (jest.runAllTimers(), search.answers.getState());
  return {
    table,
    search,
    answers,
    change(id, fields) {
      if (fields) hold(id, fields);
      else table.saved.delete(id);
      table.changed([id]);
    },
    names: (typed, limit = 10, only?) =>
      answers()
        .find(typed, limit, only)
        .clients.map(({ firstName, alias }) => firstName || alias),
    offered: (entered) =>
      answers()
        .likelyMatches({ firstName: '', alias: '', birthYear: null, ...entered })
        .map(({ id }) => id),
  };
}

test.each([
  ['  O’Brien-Muñoz ', 'obrien munoz'],
  ['SØREN Łukasz Nguyễn Strauß', 'soren lukasz nguyen strauss'],
  ['İpek', 'ipek'],
  ['Ро́за 李', 'роза 李'],
  ['<b>=1+1', 'b 1 1'],
])('%s folds to %s', (text, folded) => expect(fold(text)).toBe(folded));

test.each([
  ['munoz', 'Muñoz'],
  ['obrien', 'O’Brien'],
  ["O'BRIEN ", 'O’Brien'],
  ['o brien', 'O’Brien'],
  ['maryjane', 'Mary-Jane'],
  ['jane', 'Mary-Jane'],
  ['dj', 'D.J.'],
  ['Katharine', 'Katherine'],
  ['kathrine', 'Katherine'],
  ['kattherine', 'Katherine'],
  ['kahterine', 'Katherine'],
  ['kathar', 'Katherine'],
  ['jon', 'John'],
  ['spar ros', 'Rosa'],
  ['李', '李明'],
  ['明', '李明'],
])('"%s" finds %s alone', (typed, name) => {
  const { names } = directory('Muñoz', { alias: 'O’Brien' }, 'Mary-Jane', 'D.J.', 'Katherine', 'John', '李明', {
    firstName: 'Rosa',
    alias: 'Sparrow',
  });
  expect(names(typed)).toEqual([name]);
});

test('two typos, or a page of pasted text, find nobody', () => {
  const { names } = directory('Katherine');
  expect([names('Catharine'), names('katherine'.repeat(10_000))]).toEqual([[], []]);
});

test('whole names come before beginnings, and those before typos', () => {
  expect(directory('Don', 'Daniel', 'Dana', 'Dan').names('dan')).toEqual(['Dan', 'Daniel', 'Dana', 'Don']);
});

test('people who are left out take up no room in a page', () => {
  const { names } = directory('Ann', 'Anna', 'Annie');
  for (const typed of ['', 'an']) expect(names(typed, 2, ({ id }) => id !== 'c0')).toEqual(['Anna', 'Annie']);
});

test('new, renamed, seen and erased clients show in the next answer', () => {
  const { names, change } = directory('Rosa', 'Robin');
  change('new', { firstName: 'Roy', createdAt: 1 });
  change('c1', { lastSeen: { at: 2 } });
  expect(names('ro')).toEqual(['Robin', 'Roy', 'Rosa']);
  expect(names('ro', 1)).toEqual(['Robin']);
  change('c0', { firstName: 'Imani' });
  change('c1', null);
  expect([names('ro'), names('ima'), names('')]).toEqual([['Roy'], ['Imani'], ['Roy', 'Imani']]);
});

test('a large region is listed at once, and a search says that it is partial until all are indexed', () => {
  let now = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 4));
  const { search, answers } = directory(...range(2_000).map((index) => `Name${index}`));
  expect(search.answers.getState().find('', 1)).toMatchObject({ clients: [{ id: 'c0' }], partial: false });
  expect(search.answers.getState().find('name0', 1).partial).toBe(true);
  expect(answers().find('name0', 1)).toMatchObject({ clients: [{ id: 'c0' }], partial: false });
  clock.mockRestore();
});

test('the index answers exactly as a scan of every name does', () => {
  const name = fc
    .string({ unit: fc.constantFrom(...'aaabbné -'), minLength: 1, maxLength: 8 })
    .filter((text) => fold(text) !== '');
  const people = fc.array(fc.record({ firstName: name, alias: name }), { minLength: 30, maxLength: 60 });
  fc.assert(
    fc.property(
      people,
      fc.array(name, { minLength: 10 }),
      fc.integer({ min: 1, max: 40 }),
      (clients, queries, limit) => {
        const { table, answers } = directory(...clients);
        const scan = scanNames(table.all());
        for (const typed of queries) expect(answers().find(typed, limit).clients).toEqual(scan(typed, limit));
      },
    ),
    { seed: 7 },
  );
});

test('Latest keeps what a sort would put first', () => {
  fc.assert(
    fc.property(fc.array(fc.integer()), fc.integer({ min: 1, max: 8 }), (times, limit) => {
      const latest = new Latest(limit);
      for (const time of times) latest.offer(time, time);
      expect(latest.items).toEqual(times.toSorted((a, b) => b - a).slice(0, limit));
    }),
    { seed: 7 },
  );
});

describe('likely matches', () => {
  const born = (firstName, birthYear, alias = '') => ({ firstName, birthYear, alias });

  test('Katharine, 1980 is offered Katherine, 1980 before near or unknown years, and never a far one', () => {
    const { offered } = directory(
      born('Katharine', 1955),
      born('Katharine', null),
      born('Katharine', 1982),
      born('Katherine', 1980),
    );
    expect(offered(born('Katharine', 1980))).toEqual(['c3', 'c1', 'c2']);
  });

  test('both names outweigh a year, in either field', () => {
    const { offered } = directory(...range(50).map(() => born('Rosa', 1990)), born('Rosa', 1979, 'Sparrow'));
    expect(offered(born('Sparrow', 1990, 'Rosa'))).toEqual(['c50', 'c0', 'c1']);
  });

  test('a half-typed year hides nobody, and one letter offers nobody', () => {
    const { offered } = directory(born('Rosa', 1979));
    expect([offered(born('Rosa', 19)), offered(born('Rosa', '19x')), offered(born('R', null))]).toEqual([
      ['c0'],
      ['c0'],
      [],
    ]);
  });
});
