import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { LOGINS } from '@/dev/logins';
import { RIVER_COUNTY } from '@/dev/sample/environments';
import { bareRegion } from '@/dev/sample/river-county';
import { addClient } from '@/tests/support/records';
import { openApp } from './support/open-app';

const { worker, coordinator } = LOGINS;
const press = async (name, scope = screen) => fireEventAsync.press(await scope.findByRole('button', { name }));
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const card = (name) => within(screen.getByLabelText(name));

/** One shelter, and Ann and Bob, each put through `action` there. */
function open(at, { action = '', shelter = {} } = {}) {
  const region = bareRegion(RIVER_COUNTY, { hall: { name: 'Big Hall', capacity: 9, ...shelter } });
  for (const [index, clientId] of ['ann', 'bob'].entries()) {
    addClient(region, clientId);
    const by = action === 'assignReservation' ? coordinator : worker;
    if (action) region.act(by, new Date(Date.now() - 9 + index), action, { clientId, inventoryId: 'hall' });
  }
  return openApp({ at, login: coordinator, region });
}

/** The server acts at once, but its replies wait for the function returned. */
function holdReplies({ server }) {
  const { call } = server;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  server.call = (...request) => call(...request).finally(() => held);
  return () => act(async () => release());
}

test.each([
  ['requests', 'requestReservation', 'approveReservation', 'Approve', /^Approved for Bob: Big Hall/],
  ['arrivals', 'assignReservation', 'markArrival', 'Mark Bob arrived', 'Bob has arrived'],
])('in %s, a tap meant for Ann misses Bob as he slides into her place', async (at, action, next, name, said) => {
  const { region, sync } = await open(at, { action });
  region.act(coordinator, new Date(), next, { reservationId: region.all('reservations')[0].id });
  await sync();
  expect(screen.getByRole('button', { name })).toBeDisabled();
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await sees(said);
});

test('the queue warns of a shut door and a retired shelter, and Decline says whom it is for', async () => {
  const { region, sync } = await open('requests', { action: 'requestReservation', shelter: { hours: [] } });
  expect(card('Ann').getByText('Closed tonight')).toBeOnTheScreen();
  region.put('inventory', 'hall', { reservable: false });
  await sync();
  expect(card('Ann').getByText('Not taking reservations')).toBeOnTheScreen();
  expect(screen.queryByText('free')).toBeNull();
  await press('Decline', card('Bob'));
  await sees('Bob · Big Hall');
});

test('Back during a stalled Assign leaves word of it on the profile', async () => {
  const { workspace } = await open('client/ann');
  const reply = holdReplies(workspace);
  for (const name of ['Place client', 'Assign', 'Back']) await press(name);
  await sees(/^Assigning Ann to Big Hall may have gone through/);
  await reply();
  await sees(/^Ann: Big Hall, until/);
  expect(screen.queryByText('No answer yet')).toBeNull();
});

test('a capacity change whose reply is lost leaves no Save to tap again', async () => {
  const { workspace, region, setOnline } = await open('inventory/hall');
  const reply = holdReplies(workspace);
  for (const name of ['Change capacity', 'Save change']) await press(name);
  await sees(/14 of 14 free/);
  await setOnline(false);
  await sees(/^Changing the capacity of Big Hall may have gone through/);
  expect(screen.queryByText('Save change')).toBeNull();
  await reply();
  await sees('That went through');
  expect(region.get('inventory', 'hall').capacityChanges).toHaveLength(1);
});

test('Log out asks first, even online with nothing unsent', async () => {
  const { session } = await open('dashboard');
  await press('Log out');
  await sees(/^Everything has been sent/);
  await press('Stay signed in');
  expect(session.state.getState().workspace).not.toBeNull();
});

test('the Log out dialog reports the count of unsaved drafts', async () => {
  const { workspace } = await open('dashboard');
  workspace.drafts.set('note/ann/new', { body: 'Unfinished note' });
  await press('Log out');
  await sees(/^Your team cannot see 1 unsaved draft/);
});

test('a draft listed from the Log out dialog opens its form with its text', async () => {
  const { workspace } = await open('dashboard');
  workspace.drafts.set('note/ann/new', { body: 'Unfinished note' });
  for (const name of ['Log out', 'See drafts', /^Case note/]) await press(name);
  expect(await screen.findByDisplayValue('Unfinished note')).toBeOnTheScreen();
});

test('Log out does not claim that all is sent while an action has no answer', async () => {
  const { workspace, setOnline } = await open('inventory/hall');
  holdReplies(workspace);
  for (const name of ['Change capacity', 'Save change']) await press(name);
  await sees(/14 of 14 free/);
  await setOnline(false);
  await press('Back');
  await fireEventAsync.press(await screen.findByRole('tab', { name: /Dashboard/ }));
  await press('Log out');
  await sees(/^Still waiting for an answer to 1 action/);
});

test('Android’s Back closes the Dashboard’s search and stays on the tab', async () => {
  await open('dashboard');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await press('Search');
  await act(async () => listen.mock.lastCall[1]());
  expect(screen.getByRole('button', { name: 'Contact support' })).toBeOnTheScreen();
});

test('the hours chart makes room for its longest line, however wide the font', async () => {
  await open('inventory/hall', { shelter: { hours: [{ weekday: 1, open: '17:00', close: '07:00' }] } });
  fireEvent(screen.getByText('17:00–07:00'), 'layout', { nativeEvent: { layout: { width: 96 } } });
  const cells = screen.root.findAll(({ type, props }) => type === 'View' && props.style?.minWidth === 96);
  expect(cells).toHaveLength(7);
});
