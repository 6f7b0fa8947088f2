import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { Root } from '@/app/Root';
import { RIVER_COUNTY, STATE } from '@/dev/sample/environments';
import { creation } from '@/domain/sync/changes';
import { createCrashReporter } from '@/services/crashes/reporter';
import { watchUncaught } from '@/services/crashes/uncaught';
import { BROKEN_SHELTER } from '@/tests/support/routes';
import { openApp, quietSession } from './support/open-app';

jest.mock('expo-constants', () => ({ ...jest.requireActual('expo-constants'), __esModule: true, default: {} }));

const storeLinks = { ios: 'https://apple.test/roofward', android: 'https://play.test/roofward' };
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const mapTab = () => screen.queryByRole('tab', { name: 'Map' });
const writeNote = ({ outbox }) => act(() => outbox.save(creation('notes', 'one', { clientId: 'rosa', body: 'Cold' })));
const publish = ({ account }, versions) =>
  act(async () => account.setState({ environment: { ...RIVER_COUNTY, storeLinks, ...versions } }));

beforeEach(() => void (Constants.expoConfig = { version: '1.9.0' }));

test('a newer version can be put off; a required one blocks the app, keeps unsent work and opens the store', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No store'));
  const { workspace } = await openApp({ at: 'activities' });
  await writeNote(workspace);
  await publish(workspace, { latestVersion: '1.10.0' });
  await press('Not now');
  expect(screen.queryByText('Update available')).toBeNull();
  expect(mapTab()).toBeOnTheScreen();

  await publish(workspace, { minVersion: '1.10.0', latestVersion: '1.10.0' });
  expect(screen.getByText('1 unsent change is safe on this phone')).toBeOnTheScreen();
  expect([mapTab(), screen.queryByText('Not now')]).toEqual([null, null]);
  await press('Update');
  expect(openURL).toHaveBeenCalledWith(storeLinks[Platform.OS]);
  expect(screen.getByText(/The store did not open/)).toBeOnTheScreen();

  await press('Log out');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(JSON.stringify(await workspace.unsent.vault.values(''))).toContain('Cold');
});

test('before sign-in, someone who chose the wrong environment can choose another', async () => {
  const session = await quietSession();
  render(<Root session={session} />);
  await screen.findByRole('button', { name: 'Sign in' });
  const environments = [RIVER_COUNTY, { ...STATE, minVersion: '2.0.0' }];
  await act(async () => session.state.setState({ environments, chosenId: STATE.id }));
  expect(screen.getByText('State needs Roofward 2.0.0 or later. This phone has 1.9.0.')).toBeOnTheScreen();
  await press('Choose another environment');
  expect(screen.queryByText('Update required')).toBeNull();
});

test('a screen that crashes is reported without its data, and leads back to the map', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { session, workspace, region, sync } = await openApp({ at: 'directions/inventory/broken' });
  screen.rerender(
    <Root session={session} onCrash={createCrashReporter(session, { version: '1.9.0', platform: Platform.OS })} />,
  );
  await writeNote(workspace);
  region.put('inventory', 'broken', BROKEN_SHELTER);
  await sync();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByText('1 unsent change is safe on this phone')).toBeOnTheScreen();
  expect(quiet.mock.calls.flat().join()).toContain('Rosa');
  const reports = await session.device.vault.get('crashes');
  expect(reports).toMatchObject([{ source: 'screen', type: 'Error', version: '1.9.0' }]);
  expect(JSON.stringify(reports)).not.toContain('Rosa');

  await press('Back to the map');
  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  quiet.mockRestore();
});

test('a launch that cannot read its storage offers to try again, not an endless splash', async () => {
  const session = await quietSession();
  const onCrash = jest.fn();
  const error = new Error('Keychain locked');
  session.state.setState({ starting: true });
  render(<Root session={{ ...session, started: Promise.reject(error) }} onCrash={onCrash} />);
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(onCrash).toHaveBeenCalledWith('promise', error);
});

test('a fatal error is saved before React Native ends the app', async () => {
  const session = await quietSession();
  const original = ErrorUtils.getGlobalHandler();
  const keysAtTheEnd = new Promise((resolve) => ErrorUtils.setGlobalHandler(() => resolve(session.device.keys())));
  watchUncaught(createCrashReporter(session, { version: '1.9.0', platform: Platform.OS }));
  ErrorUtils.getGlobalHandler()(new TypeError('Rosa'), true);
  expect(await keysAtTheEnd).toContain('crashes');
  ErrorUtils.setGlobalHandler(original);
});
