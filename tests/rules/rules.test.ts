import { groupBy } from 'es-toolkit';
import { isAllowed, prepare } from './attempts';
import { WHAT } from './what';
import { WHO } from './who';

beforeAll(() => prepare([...WHO, ...WHAT]));

describe.each([
  ['who can read, create, update and delete', WHO],
  ['what a member can write', WHAT],
])('%s', (_, attempts) => {
  test.each(Object.entries(groupBy(attempts, ({ collection }) => collection)))('%s', async (_, group) => {
    const verdict = ({ name }, allowed) => `${name} is ${allowed ? 'allowed' : 'denied'}`;
    const found = [];
    for (const attempt of group) found.push(verdict(attempt, await isAllowed(attempt)));
    expect(found).toEqual(group.map((attempt) => verdict(attempt, attempt.allowed)));
  });
});
