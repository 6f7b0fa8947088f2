import { delay } from 'es-toolkit';
import { AppState, Linking, Platform } from 'react-native';
import { watchPosition } from '@/adapters/location';
import { watchPosition as watchInTown } from '@/dev/adapters/location';
import { TOWN_CENTRE } from '@/dev/sample/town';
import { metresBetween } from '@/domain/map/geo';
import { createTracker } from '@/services/location';
import { fixAt } from '@/tests/support/routes';

const { gps, watchPositionAsync, requestForegroundPermissionsAsync: prompt } = require('expo-location');

jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({ default: { addMenuItem: jest.fn() } }));

beforeEach(() => {
  gps.reset();
  gps.watchers.clear();
  jest.clearAllMocks();
});

const listenerFor = (name) => AppState.addEventListener.mock.calls.findLast(([event]) => event === name)[1];

async function track(watch = watchPosition) {
  const tracker = createTracker(watch);
  const changed = jest.fn();
  const leave = tracker.subscribe(changed);
  const become = async (...states) => {
    for (const state of states) listenerFor('change')(state);
    await delay(0);
  };
  await become();
  return { ...tracker, changed, leave, become };
}

test('subscribers share one watch, which ends with the last of them', async () => {
  const { subscribe, current, leave } = await track();
  const leaveToo = subscribe(jest.fn());
  leave();
  await delay(0);
  expect([gps.watchers.size, current()]).toEqual([1, { status: 'on', here: fixAt(0, 0) }]);
  leaveToo();
  subscribe(jest.fn())();
  await delay(0);
  expect(gps.watchers.size).toBe(0);
});

test('jitter reaches no subscriber, and a real move does', async () => {
  const { changed, current } = await track();
  for (const east of [1, -2, 3]) gps.moveTo(fixAt(east, 0));
  expect(changed).toHaveBeenCalledTimes(1);
  gps.moveTo(fixAt(12, 0));
  expect(current().here).toEqual(fixAt(12, 0));
});

test('behind other apps the watch stops, and the position is forgotten', async () => {
  const { become, current } = await track();
  await become('background');
  expect([gps.watchers.size, current().here]).toEqual([0, null]);
  gps.moveTo(fixAt(900, 0));
  await become('active', 'inactive', 'active');
  expect([gps.watchers.size, current().here]).toEqual([1, fixAt(900, 0)]);
});

test('after a refusal it asks no more, leads to Settings, and recovers on return', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  gps.granted = false;
  const { become, current, retry } = await track();
  await become('background', 'active');
  expect(current().status).toBe('off');
  expect(prompt).toHaveBeenCalledTimes(1);

  gps.canAskAgain = false;
  retry();
  await become('background');
  expect(openSettings).toHaveBeenCalledTimes(1);
  gps.granted = true;
  await become('active');
  expect(current().status).toBe('on');
});

test('with the phone’s location switched off, retry leads to the switch', async () => {
  const open = jest.spyOn(Linking, Platform.OS === 'android' ? 'sendIntent' : 'openSettings').mockResolvedValue();
  gps.enabled = false;
  const { become, current, retry } = await track();
  expect(current().status).toBe('off');
  retry();
  await become();
  expect(open).toHaveBeenCalledTimes(1);
  gps.moveTo(fixAt(0, 0));
  expect(current().status).toBe('on');
});

test('switching location off without leaving the app drops the last position', async () => {
  const { become, current } = await track();
  gps.enabled = false;
  const notice = Platform.OS === 'android' ? listenerFor('focus') : watchPositionAsync.mock.lastCall[2];
  notice();
  await become();
  expect(current()).toEqual({ status: 'off', here: null });
});

test('in development a far position lands in the sample town, a near one passes, and denied stays denied', async () => {
  const { become, current } = await track(watchInTown);
  gps.moveTo({ lat: 51.5, lng: -0.12 });
  expect(metresBetween(current().here, TOWN_CENTRE)).toBeLessThan(500);
  gps.moveTo(fixAt(6_000, 0, 140));
  expect(current().here).toEqual(fixAt(6_000, 0, 140));
  gps.granted = false;
  await become('background', 'active');
  expect(current()).toEqual({ status: 'off', here: null });
});
