import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { mountOrder } from '@/services/map/mount-order';

const feature = fc.record({ id: fc.constantFrom(...'abcdefgh'), layer: fc.nat(3) });
const frames = fc.array(fc.uniqueArray(feature, { selector: ({ id }) => id }));
const names = (features) => features.map(({ id, layer }) => `${id}${layer}`).sort();

test('whatever comes and goes, a map’s children only leave or join at the end, and no key changes hands', () => {
  fc.assert(
    fc.property(frames, (all) => {
      let before = [];
      for (const wanted of all) {
        const after = mountOrder(before, wanted);
        const stayed = before.filter(({ key }) => after.some((other) => other.key === key));
        expect(after.slice(0, stayed.length)).toEqual(stayed);
        expect(sortBy(after, ['layer', 'key'])).toEqual(after);
        expect(new Set(after.map(({ key }) => key)).size).toBe(wanted.length);
        expect(names(after)).toEqual(names(wanted));
        expect(mountOrder(after, [...wanted].reverse())).toBe(after);
        before = after;
      }
    }),
  );
});

test('a new pin leaves the other pins mounted', () => {
  const pins = (...ids) => ids.map((id) => ({ id, layer: 2 }));
  const before = mountOrder([], pins('b', 'c'));
  expect(mountOrder(before, pins('a', 'b', 'c')).slice(0, 2)).toEqual(before);
});
