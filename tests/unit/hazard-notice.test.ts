import { RIVER_COUNTY } from '@/dev/sample/environments';
import { namesIn, noticeOf, routeOf, statusOf } from '@/domain/hazards/notice';

const hazard = {
  type: 'Needles',
  description: ' About thirty, by the north pier. ',
  lat: 44.0521,
  lng: -123.0868,
  accuracy: 7.2,
  createdAt: Date.parse('2026-05-25T02:42:00Z'),
};

test('a notice gives the hazard in the environment’s time, and nothing about who or which camp', () => {
  const notice = noticeOf({ ...hazard, encampmentId: 'east-ramp', createdBy: 'priya' }, RIVER_COUNTY);
  expect(notice.text.split('\n')).toEqual([
    'Hazard: Needles',
    'Position: 44.05210, -123.08680 (within 8 m)',
    'Reported: 24 May 2026, 19:42 local time',
    '',
    'About thirty, by the north pier.',
    '',
    `From the River County outreach team: ${RIVER_COUNTY.supportContact}`,
  ]);
  expect(JSON.stringify(notice)).not.toMatch(/east-ramp|priya/);
});

test.each([
  ['mailto:duty@fire.test', 'email'],
  [' MAILTO:Duty@Fire.test ', 'email'],
  ['duty@fire.test', 'email'],
  ['https://works.test/hook?team=4', 'webhook'],
  ['http://127.0.0.1:4000/hook', 'webhook'],
  ['http://works.test/hook', undefined],
  ['http://127.0.0.1.works.test/hook', undefined],
  ['mailto:one@fire.test,two@fire.test', undefined],
  ['mailto:one@fire.test?bcc=two@fire.test', undefined],
  ['tel:5550100', undefined],
])('%j is reached by %s', (contactChannel, by) => {
  expect(routeOf(contactChannel)?.by).toBe(by);
});

test('names are spotted in a description whatever their case, accents or possessive, and only as whole words', () => {
  const names = ['Rosa', 'José', 'Al', 'East Ramp Camp', ''];
  expect(namesIn('Behind rosa’s tent at east ramp camp; JOSE saw it all', names)).toEqual([
    'Rosa',
    'José',
    'East Ramp Camp',
  ]);
  expect(namesIn('', names)).toEqual([]);
});

test.each([
  ['sent', 'sent', 'sent'],
  ['sent', 'failed', 'failed'],
  ['sent', 'sending', null],
  ['failed', undefined, null],
])('with providers %s and %s, a report is %s', (a, b, status) => {
  const deliveries = { a: { state: a, at: 0 }, ...(b && { b: { state: b, at: 0 } }) };
  expect(statusOf({ providerIds: ['a', 'b'], deliveries }, 0)).toBe(status);
});
