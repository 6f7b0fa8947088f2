import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { fixAt, ROUTE_TO_GROVE } from '@/tests/support/routes';
import { openApp } from './support/open-app';

const { gps, watchHeadingAsync } = require('expo-location');

jest.mock('expo-keep-awake');
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { googleMapsOnIos: true } } },
}));

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const reads = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const dashes = () => screen.UNSAFE_getAllByType('Polyline').map(({ props }) => Boolean(props.lineDashPattern));

afterEach(gps.reset);

test('a trip keeps the screen awake, advances, dashes its last stretch and arrives', async () => {
  const { workspace } = await openApp({ at: 'directions/encampments/alder-grove' });
  await reads('Straight line only. The route did not load.');
  expect(useKeepAwake).toHaveBeenCalled();

  workspace.server.call.mockResolvedValue(ROUTE_TO_GROVE);
  await press('Drive', 'tab');
  await reads('8 min');
  expect(workspace.server.call).toHaveBeenCalledWith('findRoute', expect.objectContaining({ mode: 'drive' }));
  await reads('Route © OpenStreetMap contributors');
  expect(dashes().sort()).toEqual([false, true]);

  act(() => gps.moveTo(fixAt(-260, 0)));
  await reads('Turn right onto Chandler Avenue');
  await reads('200 ft');
  act(() => gps.moveTo(fixAt(-375, 250)));
  await reads('You have arrived');
});

test('offline, the dial turns with the phone', async () => {
  const { setOnline } = await openApp({ at: 'directions/clients/rosa' });
  await setOnline(false);
  await reads('Straight line only. You are offline.');
  await reads(/^Last seen here/);
  expect(dashes()).toEqual([true]);
  act(() => watchHeadingAsync.mock.lastCall[0]({ accuracy: 3, trueHeading: 91, magHeading: 76 }));
  expect(screen.UNSAFE_queryAllByProps({ transform: 'rotate(-90)' })).not.toEqual([]);
});

test('Google’s map on iOS, which measures dashes in metres, gets few of them on a long line', async () => {
  gps.moveTo(fixAt(400_000, 0));
  await openApp({ at: 'directions/clients/rosa' });
  await reads(/^Straight line only/);
  const [dash] = screen.UNSAFE_getByType('Polyline').props.lineDashPattern;
  expect(dash / (Platform.OS === 'ios' ? 10_000 : 8)).toBeCloseTo(1, 1);
});

test('with location refused, directions say so and start once it is allowed', async () => {
  gps.granted = false;
  await openApp({ at: 'directions/incidents/yard-notice' });
  await reads('Location is off');
  gps.granted = true;
  await press('Turn on location');
  await reads('Head south');
});

test.each([
  ['directions/encampments/gone', 'This encampment is no longer on record'],
  ['directions/notes/one', 'That link does not lead to a place.'],
])('%s says what is wrong', async (at, message) => {
  await openApp({ at });
  await reads(message);
});
