import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Linking } from 'react-native';
import { LOGINS } from '@/dev/logins';
import { riverCounty } from '@/dev/sample/river-county';
import { addDays } from '@/domain/local-time';
import { memoryDevice } from '@/tests/support/memory-device';
import { openApp } from './support/open-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const { coordinator } = LOGINS;
const press = async (name, scope = screen, role = 'button') => fireEvent.press(await scope.findByRole(role, { name }));
const card = async (name) => within(await screen.findByLabelText(name));
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const latestOf = (region, id) => region.all('reservations').findLast(({ clientId }) => clientId === id);

test('a placement takes two taps from the profile, is felt, and can be undone', async () => {
  const { region } = await openApp({ at: 'client/rosa', login: coordinator });
  await press('Place client');
  await press('Assign', await card('Harbor House'));
  await screen.findByRole('button', { name: 'Mark arrived' });
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');

  await press('Undo');
  await sees('Placement undone');
  expect(latestOf(region, 'rosa')).toMatchObject({ state: 'cancelled', releaseReason: 'mistake' });
});

test('offline, needs can be noted and shelters called, and a confidential one only called', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { setOnline, workspace } = await openApp({ at: 'place/jordan' });
  await setOnline(false);
  await press('Add needs');
  await press('Has a pet', screen, 'checkbox');
  await press('Save needs');
  await screen.findByRole('button', { name: 'Edit needs: Has a pet' });
  expect(workspace.outbox.all()).toMatchObject([{ kind: 'needsReports', fields: { needs: ['pet'] } }]);

  const youth = await card('Northside Youth');
  expect(youth.getByLabelText('Does not fit: No pets')).toBeOnTheScreen();
  await press('Request anyway', youth);
  await sees('Connect to continue');

  const refuge = await card('Juniper Refuge');
  expect(refuge.queryByRole('button', { name: /Request|Assign|Directions/ })).toBeNull();
  await press('Call', refuge);
  expect(dial).toHaveBeenCalledWith('tel:5415550117');
});

test('a companion who already has a place stops the whole party, and the refusal leads to that place', async () => {
  const { region } = await openApp({ at: 'place/june', login: coordinator });
  await press('Place together');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'Marcus');
  await press(/^Marcus/);
  await press('Assign', await card('Harbor House'));
  await sees('Already has a place at Harbor House');
  expect(latestOf(region, 'june')).toBeUndefined();
  await press(/Open Marcus’s placement/);
  expect(await screen.findByRole('button', { name: 'Release bed' })).toBeOnTheScreen();
});

test('a coordinator marks an arrival, sets the last night, is refused a move and releases the bed', async () => {
  const { region } = await openApp({ at: 'client/marcus', login: coordinator });
  const { startDate } = latestOf(region, 'marcus');
  await press('Mark arrived');
  await sees('Marcus has arrived');

  await press('Set last night');
  await press('7 nights', screen, 'radio');
  await press('Save last night');
  await sees(/^Now held until/);
  expect(latestOf(region, 'marcus')).toMatchObject({ endDate: addDays(startDate, 6), arrivedAt: expect.any(Number) });

  await press('Move');
  await press('Move here', await card('Foundry Mission'));
  await sees('No space available');
  await sees(/^Keeps the bed until/);
  await press('Back');

  await press('Release bed');
  await press('Release now');
  await sees('Choose a reason');
  await press('Left', screen, 'radio');
  await press('Release now');
  await sees('Bed released');
  expect(latestOf(region, 'marcus')).toMatchObject({ inventoryId: 'harbor-house', releaseReason: 'left' });
});

test('the queue puts the longest wait first, and answers each request in place', async () => {
  const { region } = await openApp({ at: 'requests', login: coordinator });
  const names = await screen.findAllByText(/^(Noelle|Otis|Hector|Terrence)$/);
  expect(names.map(({ props }) => props.children)).toEqual(['Terrence', 'Hector', 'Otis', 'Noelle']);
  expect((await card('Terrence')).getByText('Stale')).toBeOnTheScreen();

  await press('Approve', await card('Terrence'));
  await sees('No space available');
  await press('Place elsewhere', await card('Terrence'));
  await press('Place here', await card('Harbor House'));
  await sees(/^3 waiting/);
  expect(screen.queryByText('No space available')).toBeNull();
  expect(latestOf(region, 'terrence')).toMatchObject({ state: 'confirmed', askedInventoryId: 'foundry-mission' });

  await press('Decline', await card('Hector'));
  await press('Full tonight', screen, 'radio');
  await press('Decline request');
  await sees(/^2 waiting/);
  expect(latestOf(region, 'hector')).toMatchObject({ state: 'declined', declineReason: 'Full tonight' });
});

test('the requester sees an answer on any screen, and again at each launch until it is dismissed', async () => {
  const phone = { at: 'activities', region: riverCounty(Date.now()), device: memoryDevice() };
  const { sync, region } = await openApp(phone);
  expect(screen.queryByLabelText('Placement news')).toBeNull();
  const reservationId = latestOf(region, 'hector').id;
  region.act(coordinator, new Date(), 'declineReservation', { reservationId, reason: 'Full tonight' });
  await sync();
  await sees('Foundry Mission: Full tonight');

  screen.unmount();
  await openApp(phone);
  await sees('Declined for Hector');
  fireEvent.press(await screen.findByRole('button', { name: 'Got it', disabled: false }));

  screen.unmount();
  await openApp(phone);
  expect(screen.queryByLabelText('Placement news')).toBeNull();
});
