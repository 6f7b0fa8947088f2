import { setServerClock } from '@/dev/adapters/server-clock';
import { daily } from '@/dev/sample/shelters';
import { button, cutServer, expect, replicaSaved, shown, test } from '@/tests/support/browser';
import { card, loseReplies, news, toast } from '@/tests/support/placing';
import { addClient } from '@/tests/support/records';
import { allStored, freshRegion, TEAM } from '@/tests/support/region';

const [SUNDAY, MONDAY, TUESDAY] = ['2030-01-06', '2030-01-07', '2030-01-08'];
const at = (date, time) => new Date(`${date}T${time}-08:00`);
const reservations = () => allStored('reservations');

async function canalRespite({ time, capacity = 2, stays = {} }) {
  await freshRegion((region) => {
    region.put('inventory', 'canal', { name: 'Canal Respite', capacity, hours: daily('08:00', '20:00') });
    addClient(region, 'rosa');
    addClient(region, 'lee');
    for (const [clientId, date] of Object.entries(stays)) {
      region.act(TEAM.coordinator, at(date, '12:00'), 'assignReservation', { clientId, inventoryId: 'canal' });
    }
  });
  setServerClock(at(MONDAY, time));
}

test('check 8: a worker can only request a bed, and can cancel the request', async ({ phone }) => {
  await canalRespite({ time: '14:00' });
  const page = await phone(TEAM.worker, { at: '/client/rosa' });
  await button(page, 'Place client').click();
  await expect(card(page, 'Canal Respite')).toContainText(/Open until 20:00 · 08:00–20:00.*2\s*free/);
  await expect(button(page, /Assign/)).toHaveCount(0);

  await button(page, 'Request').click();
  await expect(shown(page, /^Waiting \d+ min$/)).toBeVisible();
  await expect(shown(page, /^Requested$/).first()).toBeVisible();
  expect(await reservations()).toMatchObject([{ state: 'requested', clientId: 'rosa' }]);

  await button(page, 'Cancel request').click();
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
  expect(await reservations()).toMatchObject([{ state: 'cancelled' }]);
});

test('check 9: within hours, Extend runs to today', async ({ phone }) => {
  await canalRespite({ time: '14:00', stays: { rosa: SUNDAY } });
  const page = await phone(TEAM.worker, { at: '/client/rosa' });
  await expect(shown(page, 'Extend holds the bed until Tue 11:00.')).toBeVisible();
  await button(page, 'Extend').click();
  await expect(shown(page, 'Tonight, until Tue 11:00')).toBeVisible();
  expect(await reservations()).toMatchObject([{ state: 'confirmed', endDate: MONDAY }]);

  await button(page, 'Extend').click();
  await expect(toast(page)).toContainText('Already held tonight');
  expect(await reservations()).toMatchObject([{ state: 'confirmed', endDate: MONDAY }]);
});

test('check 10: outside hours, Extend runs to tomorrow', async ({ phone }) => {
  await canalRespite({ time: '22:00', stays: { rosa: MONDAY } });
  const page = await phone(TEAM.worker, { at: '/client/rosa' });
  await expect(shown(page, 'Extend holds the bed until Wed 11:00.')).toBeVisible();
  await button(page, 'Extend').click();
  await expect(shown(page, /^Until Wed 11:00$/)).toBeVisible();
  expect(await reservations()).toMatchObject([{ state: 'confirmed', endDate: TUESDAY }]);
});

test('check 11: with no free unit, Extend is refused', async ({ phone }) => {
  await canalRespite({ time: '14:00', stays: { rosa: MONDAY, lee: MONDAY } });
  const page = await phone(TEAM.worker, { at: '/client/rosa' });
  await button(page, 'Extend').click();
  await expect(shown(page, 'No space available')).toBeVisible();
  await expect(shown(page, 'Keeps the bed until Tue 11:00.')).toBeVisible();
  expect(await reservations()).toMatchObject([{ endDate: MONDAY }, { endDate: MONDAY }]);
});

test('on a weak signal, a placement is refused offline, can be undone, and survives a lost reply', async ({
  phone,
}) => {
  await canalRespite({ time: '14:00' });
  const page = await phone(TEAM.coordinator, { at: '/client/rosa' });
  await button(page, 'Place client').click();
  await button(page, 'Assign').waitFor();

  let reconnect = await cutServer(page);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await button(page, 'Assign').click();
  await expect(shown(page, 'Connect to continue')).toBeVisible();
  await reconnect();
  await expect(shown(page, 'Connect to continue')).toBeHidden();

  await button(page, 'Assign').click();
  await button(page, 'Undo').click();
  await expect(toast(page)).toContainText('Placement undone');
  expect(await reservations()).toMatchObject([{ state: 'cancelled', releaseReason: 'mistake' }]);

  const confirmed = async () => (await reservations()).filter(({ state }) => state === 'confirmed');
  const hearAgain = await loseReplies(page, 'assignReservation');
  await button(page, 'Place client').click();
  await button(page, 'Assign').click();
  await expect.poll(confirmed).toHaveLength(1);
  reconnect = await cutServer(page);
  await expect(shown(page, 'No answer yet')).toBeVisible();
  await replicaSaved(page);
  await page.goto('/clients');
  await hearAgain();
  await reconnect();
  await expect(news(page)).toContainText('Assigning Rosa to Canal Respite worked.');
  expect(await confirmed()).toHaveLength(1);
});
