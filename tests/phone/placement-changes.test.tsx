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
  await expectText('This placement has just changed');
  expect(screen.queryByRole('button', { name: /Assign|Place/ })).toBeNull();
});

test('Move from a bed lists no item of kind other', async () => {
  await openPlacementEditor(coordinator, 'assignReservation');
  await expectText('Annex');
  expect(screen.queryByText('Lockers')).toBeNull();
});

test.each([
  ['Everyone placed together', ['ann', 'bob']],
  ['This person', ['ann']],
])('Move with "%s" selected moves %j', async (option, expectedClientIds) => {
  const { region } = await openPlacementEditor(coordinator, 'assignReservation');
  await expectText('Move Ann and Bob');
  await fireEventAsync.press(screen.getByRole('radio', { name: option }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Move here' }));
  await expectText(/: Annex, until/);
  const annexReservations = region.all('reservations').filter(({ inventoryId }) => inventoryId === 'annex');
  expect(annexReservations.map(({ clientId }) => clientId)).toEqual(expectedClientIds);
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
