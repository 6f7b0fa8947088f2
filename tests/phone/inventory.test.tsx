import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { LOGINS } from '@/dev/logins';
import { RIVER_COUNTY } from '@/dev/sample/environments';
import { bareRegion } from '@/dev/sample/river-county';
import { daily } from '@/dev/sample/shelters';
import { addDays } from '@/domain/local-time';
import { bookingNight } from '@/domain/stays';
import { addStay } from '@/tests/support/inventory';
import { openApp } from './support/open-app';

const { coordinator } = LOGINS;
const press = async (name, role = 'button') => fireEventAsync.press(await screen.findByRole(role, { name }));
const county = () =>
  bareRegion(RIVER_COUNTY, {
    harbor: { name: 'Harbor House', capacity: 600, hours: daily('17:00', '07:00'), pets: false },
    refuge: { name: 'Juniper Refuge', capacity: 12, confidential: true, phone: '541-555-0117' },
  });

/** Chooses a value in the platform's own picker, and gives what that picker was opened with. */
async function pick(label, value: Date) {
  await press(new RegExp(`^${label}: `));
  if (Platform.OS === 'android') {
    const [options] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => options.onValueChange({}, value));
    return options;
  }
  const { props } = screen.UNSAFE_getByType('DateTimePicker');
  await act(async () => props.onValueChange({}, value));
  await press('Done');
  return props;
}

test('Contact support opens a mail, or gives the address on a phone with no mail app', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('No app'));
  await openApp({ at: 'dashboard', region: county() });
  await press('Contact support');
  expect(openURL).toHaveBeenLastCalledWith(
    expect.stringContaining(`mailto:${RIVER_COUNTY.supportContact}?subject=Roofward`),
  );
  expect(screen.queryByText('This phone has no mail app')).toBeNull();
  await press('Contact support');
  expect(await screen.findByText(`Write to ${RIVER_COUNTY.supportContact} from any mail account.`)).toBeOnTheScreen();
});

test('offline, the Dashboard dates its counts and can still be searched', async () => {
  const { setOnline } = await openApp({ at: 'dashboard', region: county() });
  expect(screen.getByText('Live')).toBeOnTheScreen();
  await setOnline(false);
  expect(screen.getByText(/^as of \d\d:\d\d$/)).toBeOnTheScreen();
  await press('Search');
  fireEvent.changeText(screen.getByLabelText('Search inventory'), 'harb');
  expect(await screen.findByText(/^1 found/)).toBeOnTheScreen();
  expect(screen.getByText('of 600 free')).toBeOnTheScreen();
});

test('hours are set in the phone’s time picker, and nothing else is sent', async () => {
  const { workspace } = await openApp({ at: 'inventory-form?id=harbor', login: coordinator, region: county() });
  await press('Monday: 17:00–07:00');
  const { mode, value } = await pick('Opens', new Date(2001, 0, 1, 18, 30));
  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 17, 0]);
  await press('Copy to all days');
  await press('Add position');
  expect(await screen.findByRole('button', { name: 'Use my position' })).toBeOnTheScreen();
  await press('Save');
  await screen.findByText('Changes saved');
  const [, { fields }] = workspace.server.call.mock.calls.find(([name]) => name === 'saveInventory');
  expect(fields).toEqual({ hours: daily('18:30', '07:00') });
});

test('a stale edit waits for the colleague’s version when the refusal outruns it', async () => {
  const { region, workspace, sync } = await openApp({
    at: 'inventory-form?id=harbor',
    login: coordinator,
    region: county(),
  });
  fireEvent.changeText(screen.getByLabelText('Capacity'), '25');
  region.act(coordinator, new Date(), 'saveInventory', { inventoryId: 'harbor', rev: 0, fields: { capacity: 30 } });
  await press('Save');
  await waitFor(() => expect(workspace.server.call.mock.calls.map(([name]) => name)).toContain('saveInventory'));
  await sync();
  expect(await screen.findByText('Someone else set this to: 30')).toBeOnTheScreen();
  await press('Save');
  await screen.findByText('Changes saved');
  expect(region.get('inventory', 'harbor').capacity).toBe(25);
});

test('a capacity change takes its last night from the phone’s date picker, which offers no past night', async () => {
  const { region } = await openApp({ at: 'inventory/harbor', login: coordinator, region: county() });
  const from = bookingNight('11:00', new Date(), RIVER_COUNTY.timezone);
  const to = addDays(from, 20);
  await press('Change capacity');
  await press('Fewer beds', 'radio');
  await press('10');
  await press('Other dates', 'radio');
  expect(await pick('Last night', new Date(`${to}T23:30`))).toMatchObject({
    mode: 'date',
    minimumDate: new Date(`${from}T00:00`),
  });
  await press('Save change');
  await screen.findByText(/^590 of 590 free/);
  expect(region.get('inventory', 'harbor').capacityChanges).toEqual([{ from, to, delta: -10 }]);
});

test('a roster of 500 draws a screenful, finds a name, and marks an arrival only when online', async () => {
  const region = county();
  for (let index = 1; index < 500; index++) addStay(region, `guest${index}`, 'harbor', new Date());
  const id = addStay(region, 'zora', 'harbor', new Date());
  const { setOnline } = await openApp({ at: 'inventory/harbor', region });
  expect(screen.getByText('500 placed')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Guest/).length).toBeLessThan(40);
  expect(screen.queryByText('Change capacity')).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Find a name'), 'zor');
  await setOnline(false);
  await press('Mark Zora arrived');
  expect(await screen.findByText('Connect to continue')).toBeOnTheScreen();
  await setOnline(true);
  await press('Mark Zora arrived');
  await screen.findByText('Zora has arrived');
  expect(region.get('reservations', id).arrivedAt).toEqual(expect.any(Number));
});

test('a confidential shelter offers a call, and no roster, address or directions', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openApp({ at: 'inventory/refuge', login: coordinator, region: county() });
  await press('Call');
  await waitFor(() => expect(openURL).toHaveBeenLastCalledWith('tel:5415550117'));
  expect(screen.getByText('Phone referral only · hours not listed')).toBeOnTheScreen();
  for (const absent of ['Roster', 'Address', 'Directions', 'Change capacity'])
    expect(screen.queryByText(absent)).toBeNull();
});

test('a worker who follows a link to the editor is told who can use it', async () => {
  await openApp({ at: 'inventory-form?id=harbor', region: county() });
  expect(screen.getByText('Only a coordinator can edit inventory')).toBeOnTheScreen();
});

test('a restored draft shows a colleague’s newer value before it replaces it', async () => {
  const { region, workspace } = await openApp({ at: 'inventory/harbor', login: coordinator, region: county() });
  await act(async () => workspace.drafts.set('inventory/harbor', { capacity: 25, typedOver: { capacity: 20 } }));
  await press(/^Edit/);
  await press('Save');
  expect(await screen.findByText('Someone else set this to: 600')).toBeOnTheScreen();
  expect(region.get('inventory', 'harbor').capacity).toBe(600);
  await press('Save');
  await screen.findByText('Changes saved');
  expect(region.get('inventory', 'harbor').capacity).toBe(25);
});
