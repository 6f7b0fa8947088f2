import { storeLink, updateNeed } from '@/domain/launch/updates';

test.each([
  ['1.9.0', '1.10.0', '1.10.0', 'required'],
  ['1.10.0', '1.9.0', '1.9.0', null],
  ['1.9.0', '1.9.0', '1.10.0', 'offered'],
  ['2.0.0-beta.1', ' v2.0.0 ', '2.0.0', 'required'],
  ['1.0.0', 'from 2027', '1.1.0', 'offered'],
  ['1.0.0', '2,0,0', '', null],
  ['1.0.0', 2, undefined, null],
  [undefined, '2.0.0', '2.0.0', null],
])('%p, with a minimum of %p and a latest of %p: %p', (installed, minVersion, latestVersion, need) => {
  expect(updateNeed(installed, { minVersion, latestVersion })).toBe(need);
});

test('with no link in the environment, each phone still opens its own store', () => {
  expect(storeLink({}, 'android', 'org.example.app')).toBe(
    'https://play.google.com/store/apps/details?id=org.example.app',
  );
  expect(storeLink({ storeLinks: { android: 'https://play.test' } }, 'ios')).toMatch(/^itms-apps:/);
});
