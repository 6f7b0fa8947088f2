import fc from 'fast-check';
import { getPreciseDistance } from 'geolib';
import { bearingTo, compassPoint, metresBetween } from '@/domain/map/geo';
import { isJitter } from '@/domain/map/jitter';
import { fixAt } from '@/tests/support/routes';

const degrees = (most) => fc.integer({ min: -most * 1000, max: most * 1000 }).map((value) => value / 1000);
const anywhere = fc.record({ lat: degrees(70), lng: degrees(70) });

test('distances are within 0.6% of those on the ellipsoid', () => {
  fc.assert(
    fc.property(anywhere, anywhere, (a, b) => {
      const exact = getPreciseDistance({ ...a }, { ...b });
      expect(Math.abs(metresBetween(a, b) - exact)).toBeLessThanOrEqual(1 + exact * 0.006);
    }),
  );
});

test('the way across the 180th meridian is the short one', () => {
  const [west, east] = [179.999, -179.999].map((lng) => ({ lat: 0, lng }));
  expect(metresBetween(west, east)).toBeCloseTo(222.4, 0);
  expect(bearingTo(west, east)).toBeCloseTo(90);
});

test.each([
  [0, 'north'],
  [23, 'north-east'],
  [180, 'south'],
  [337, 'north-west'],
  [359, 'north'],
])('a bearing of %d° is %s', (bearing, name) => expect(compassPoint(bearing)).toBe(name));

test.each([
  ['a 2 m wobble', fixAt(0, 0), fixAt(2, 0, 11), true],
  ['a 10 m wobble in a rough fix', fixAt(0, 0, 40), fixAt(10, 0, 45), true],
  ['a 6 m step', fixAt(0, 0), fixAt(6, 0), false],
  ['20 m, however rough the fix', fixAt(0, 0, 900), fixAt(20, 0, 900), false],
  ['a fix that stops being of low accuracy', fixAt(0, 0, 101), fixAt(0, 0, 100), false],
])('jitter: %s', (_, last, next, expected) => expect(isJitter(last, next)).toBe(expected));
