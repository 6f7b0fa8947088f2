import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import * as Clipboard from 'expo-clipboard';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from '@/adapters/push';
import { WORDING } from '@/constants/wording';
import { LOGINS } from '@/dev/logins';
import { RIVER_COUNTY } from '@/dev/sample/environments';
import { bareRegion } from '@/dev/sample/river-county';
import { placementsChannel, REQUESTS_CHANNEL } from '@/domain/chat/push';
import { Refusal } from '@/domain/refusal';
import { creation } from '@/domain/sync/changes';
import { silenceWhileSignedOut } from '@/services/push/silence';
import { giveUp } from '@/services/sync/give-up';
import { memoryDevice } from '@/tests/support/memory-device';
import { addClient, addIncident, clientNamed, HERE } from '@/tests/support/records';
import { openApp } from './support/open-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const FLOOD = 'incidents_flood';
const press = (name, index = 0) => act(async () => fireEvent.press(screen.getAllByRole('button', { name })[index]));
const type = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);
const notification = (address) => ({
  request: { content: { data: { environmentId: RIVER_COUNTY.id, userId: 'sam', channel: FLOOD, ...address } } },
});

function tap(address) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return act(async () => listener({ notification: notification(address) }));
}

function open(at, options = {}) {
  const region = bareRegion(RIVER_COUNTY);
  addClient(region, 'rosa');
  addIncident(region, 'flood');
  region.put('staff', 'priya', { displayName: 'Priya Nair' });
  const hello = { channel: FLOOD, senderId: 'priya', key: 'hello', text: '<b>Anyone near?</b>', sentAt: Date.now() };
  region.documents.set(`channels/${FLOOD}/messages/hello`, hello);
  return openApp({ at, region, ...options });
}

test('with notifications denied, a message is queued with a clock, fails with Retry, and is sent', async () => {
  const { outbox } = (await open(`chat/${FLOOD}`)).workspace;
  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  expect(screen.getByText('<b>Anyone near?</b>')).toBeOnTheScreen();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();

  type('  On my way ');
  await press('Send');
  expect(screen.getByLabelText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(outbox.all()).toMatchObject([{ kind: 'chatFollows' }, { kind: 'messages', fields: { text: 'On my way' } }]);

  const { id } = outbox.all()[1];
  await act(() => outbox.markRefused(id, new Refusal('gave-up', 'No luck.')));
  expect(screen.getByText('Not sent. No luck.')).toBeOnTheScreen();
  await press('Retry');
  expect(screen.getByLabelText('Waiting to send')).toBeOnTheScreen();
  await act(() => outbox.markDelivered(id, 'stored'));
  expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.getAllByText('On my way')).toHaveLength(1);

  await press('Mute this chat');
  expect(screen.getByText('Incident chat · muted')).toBeOnTheScreen();
});

test('a message that is too long, or that a full phone cannot save, stays in the composer', async () => {
  const device = memoryDevice();
  await open(`chat/${FLOOD}`, { device });
  type('🙂'.repeat(2_001));
  expect(screen.getByText('1 character too many')).toBeOnTheScreen();
  await press('Send');
  expect(screen.getByText('Use at most 2,000 characters')).toBeOnTheScreen();

  type('🙂'.repeat(2_000));
  device.full = true;
  await press('Send');
  expect(screen.getByText(WORDING.storageFull)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('🙂'.repeat(2_000));
});

test('once permission is given, the token names its platform, and the user was asked only once', async () => {
  expect(await push.register()).toBeNull();
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  expect(await push.register()).toBe(`${Platform.OS}:ab12`);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the tap that launched the app opens its chat, whose further pushes are then not shown', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: notification() });
  await open('activities');
  expect(await screen.findByText('Incident chat')).toBeOnTheScreen();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  const isShown = async (address) => (await handleNotification(notification(address))).shouldShowBanner;
  expect(await isShown({})).toBe(false);
  expect(await isShown({ channel: 'requests' })).toBe(true);
  expect(await isShown({ channel: 'requests', userId: 'priya' })).toBe(false);
});

test('a tap on a request’s push opens the queue, and one on an answer opens that client’s placements', async () => {
  const { id: userId } = LOGINS.coordinator;
  await open('client/rosa?tab=notes', { login: LOGINS.coordinator });
  await tap({ userId, channel: REQUESTS_CHANNEL });
  expect(await screen.findByRole('heading', { name: 'Requests' })).toBeOnTheScreen();
  await tap({ userId, channel: placementsChannel('rosa') });
  expect(await screen.findByRole('tab', { name: 'Placements' })).toBeSelected();
  expect(screen.getByRole('heading', { name: 'Rosa' })).toBeOnTheScreen();
});

test('the next user’s token is not fetched while the last one’s is still being given up', async () => {
  let fail;
  Notifications.unregisterForNotificationsAsync.mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  const [leaving, arriving] = [push.unregister(), push.register()];
  expect(await Promise.race([arriving, delay(0).then(() => 'waiting')])).toBe('waiting');
  fail(new Error('No network'));
  await expect(leaving).rejects.toThrow('No network');
  expect(await arriving).toBe(`${Platform.OS}:ab12`);
});

test('a push meant for another user or environment opens nothing, and log out clears the tray', async () => {
  const { session } = await open('activities');
  for (const address of [{ userId: 'priya' }, { environmentId: 'state' }, { channel: 7 }]) await tap(address);
  expect(screen.queryByText('Incident chat')).toBeNull();
  await tap({});
  expect(screen.getByText('Incident chat')).toBeOnTheScreen();

  silenceWhileSignedOut(session, push.unregister);
  jest.clearAllMocks();
  await act(() => session.logOut());
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test('Unsent work copies the user’s text, and a discard names what goes with it', async () => {
  const { outbox } = (await open('unsent')).workspace;
  const note = (clientId, body) => creation('notes', `${clientId}-note`, { clientId, body });
  await act(() =>
    outbox.save(creation('clients', 'lee', clientNamed('Lee')), note('lee', 'Needs boots'), note('rosa', 'Has ID')),
  );
  await press('Copy text', 1);
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Needs boots');

  await press('Discard');
  expect(screen.getByText('Discard this client?')).toBeOnTheScreen();
  expect(screen.getByText('1 case note')).toBeOnTheScreen();
  await press('Discard for good');
  expect(outbox.all()).toMatchObject([{ fields: { body: 'Has ID' } }]);
});

test('Unsent work sets apart what a failure holds up', async () => {
  const { outbox } = (await open('unsent')).workspace;
  const note = creation('notes', 'boots', { clientId: 'lee', body: 'Needs boots' });
  await act(() => outbox.save(creation('clients', 'lee', clientNamed('Lee')), note));
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  await act(() => outbox.markRefused(outbox.all()[0].id, new Refusal('invalid', 'No luck.')));
  expect(screen.getByText('Held up by the work above')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting to send')).toBeNull();
});

test('discarding a hazard’s photo lets the report go without it', async () => {
  const { outbox, store } = (await open('activities')).workspace;
  const photo = { parentKind: 'hazardReports', parentId: 'fire', caption: '', removed: false };
  const report = {
    ...HERE,
    encampmentId: null,
    incidentId: 'flood',
    type: 'Fire',
    description: '',
    photoKey: 'shot',
    providerIds: ['city'],
  };
  await act(() => outbox.save(creation('photos', 'shot', photo), creation('hazardReports', 'fire', report)));
  expect(screen.getAllByText('Pending')).toHaveLength(2);
  await act(() => giveUp(outbox, outbox.all()[0]));
  expect(outbox.all()).toMatchObject([{ recordId: 'fire', state: 'waiting', fields: { photoKey: null } }]);
  expect(store.hazardReports.get('fire').photoKey).toBeNull();
  expect(screen.getByText('reported hazard')).toBeOnTheScreen();
});
