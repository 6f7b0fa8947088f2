import { formatFor } from '@/domain/format';
import { at, ZONE } from '@/tests/support/week';

const now = at('Thu 19:00');
const american = formatFor({ timezone: ZONE, clock24: false, miles: true, monthFirst: true }, now);
const metric = formatFor({ timezone: ZONE, clock24: true, miles: false, monthFirst: false }, now);

test('times follow the reader’s clock, in the environment’s timezone', () => {
  expect(['00:00', '12:00', '17:30'].map(american.clock)).toEqual(['12\u00A0AM', '12\u00A0PM', '5:30\u00A0PM']);
  expect(metric.moment(+at('Wed 23:59'))).toBe('Yesterday 23:59');
});

test('a bare date never shifts, and shows its year only if that is another', () => {
  expect([metric.date('2026-05-24'), american.date('2027-05-24'), metric.fullDate(metric.today)]).toEqual([
    '24 May 2026',
    'May 24',
    'Thu 7 Jan',
  ]);
});

test('ages and distances round as people say them', () => {
  expect(['Thu 19:00', 'Thu 18:40', 'Wed 17:00', 'Mon 17:00'].map((when) => metric.ago(+at(when)))).toEqual([
    'just now',
    '20 min ago',
    '26 h ago',
    '3 days ago',
  ]);
  expect([metric.distance(84), metric.distance(998), american.distance(84), american.distance(998)]).toEqual([
    '80 m',
    '1.0 km',
    '280 ft',
    '0.6 mi',
  ]);
});
