import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { LOGINS } from '@/dev/logins';
import { RIVER_COUNTY } from '@/dev/sample/environments';
import { bareRegion } from '@/dev/sample/river-county';
import { attemptsOf } from '@/services/placement/attempts';
import { addClient } from '@/tests/support/records';
import { openApp } from './support/open-app';

const { worker, coordinator } = LOGINS;
const COUPLE = { clientId: 'ann', companionIds: ['bob'], inventoryId: 'hall' };
const RESERVATION_ID = 'couple';
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

function createRegion() {
  const region = bareRegion(RIVER_COUNTY, {
    hall: { name: 'Big Hall', capacity: 9 },
    annex: { name: 'Annex', capacity: 9 },
    lockers: { name: 'Lockers', capacity: 9, kind: 'other' },
  });
  for (const id of ['ann', 'bob']) addClient(region, id);
  return region;
}

/** Runs `action` for the couple as `user`, then opens Place client on that reservation as the coordinator. */
function openPlacementEditor(user, action) {
  const region = createRegion();
  region.act(user, new Date(), action, COUPLE, RESERVATION_ID);
  return openApp({ at: `place/ann?reservationId=${RESERVATION_ID}`, login: coordinator, region });
}

test('Place elsewhere offers no action after its request is cancelled', async () => {
  const { region, sync } = await openPlacementEditor(worker, 'requestReservation');
  await expectText('Place Ann and Bob');
  region.act(worker, new Date(), 'cancelReservation', { reservationId: RESERVATION_ID });
  await sync();
  await expectText('The request has been cancelled');
  expect(screen.queryByRole('button', { name: /Assign|Place/ })).toBeNull();
});

test('Move from a bed lists no item of kind other', async () => {
  await openPlacementEditor(coordinator, 'assignReservation');
  await expectText('Annex');
  expect(screen.queryByText('Lockers')).toBeNull();
});

test.each([
  ['Everyone placed together', ['ann', 'bob'], 'Ann and Bob moved to Annex'],
  ['This person', ['ann'], /^Ann: Annex, until/],
])('Move with "%s" selected moves %j', async (option, expectedClientIds, expectedToast) => {
  const { region } = await openPlacementEditor(coordinator, 'assignReservation');
  await expectText('Move Ann and Bob');
  await fireEventAsync.press(screen.getByRole('radio', { name: option }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Move here' }));
  await expectText(expectedToast);
  const annexReservations = region.all('reservations').filter(({ inventoryId }) => inventoryId === 'annex');
  expect(annexReservations.map(({ clientId }) => clientId)).toEqual(expectedClientIds);
});

/** Assigns the couple, runs `action` on Ann's reservation, then opens the route `at` as the coordinator. */
function openAfterAction(at, action, input = {}) {
  const region = createRegion();
  region.act(coordinator, new Date(), 'assignReservation', COUPLE, RESERVATION_ID);
  region.act(coordinator, new Date(), action, { reservationId: RESERVATION_ID, ...input });
  return openApp({ at, login: coordinator, region });
}

test('Move defaults to one person if only the companion has arrived', async () => {
  await openAfterAction(`place/bob?reservationId=${RESERVATION_ID}-1`, 'markArrival');
  await expectText('Already arrived: Ann');
  expect(screen.getByRole('radio', { name: 'This person' })).toBeChecked();
});

test('a stay names its companion', async () => {
  await openAfterAction('client/bob', 'markArrival');
  await expectText(/Booked with Ann/);
});

test('a stay omits a companion who was moved separately', async () => {
  await openAfterAction('client/bob', 'moveReservation', { inventoryId: 'annex' });
  await expectText(/^Assigned by/);
  expect(screen.queryByText(/Booked with/)).toBeNull();
});

test('a stay at a retired shelter shows a notice before arrival', async () => {
  await openAfterAction('client/bob', 'saveInventory', { inventoryId: 'hall', rev: 0, fields: { reservable: false } });
  await expectText('This stay still stands. Call before you go.');
});

test('the Retire dialog counts the stays', async () => {
  await openAfterAction('inventory-form?id=hall', 'markArrival');
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Retire' }));
  await expectText('2 placed there');
});

describe('a requestReservation result that arrives after the timeout', () => {
  async function showLateResult() {
    const app = await openApp({ at: 'activities', login: coordinator, region: createRegion() });
    const attempts = attemptsOf(app.workspace);
    const { id } = await act(() => attempts.begin({ ...COUPLE, name: 'requestReservation', input: COUPLE }));
    await act(async () => attempts.leave(id));
    await expectText('The request was sent');
    return { ...app, reservationId: id };
  }

  test('says that no bed is held', async () => {
    await showLateResult();
    await expectText(/Nothing is held yet/);
  });

  test('updates when the request is declined', async () => {
    const { region, reservationId, sync } = await showLateResult();
    region.act(coordinator, new Date(), 'declineReservation', { reservationId });
    await sync();
    await expectText('The request has been declined');
  });
});
