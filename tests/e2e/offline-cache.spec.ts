import { daily } from '@/dev/sample/shelters';
import {
  button,
  cutServer,
  expect,
  field,
  openTab,
  replicaSaved,
  shown,
  test,
  travelTo,
} from '@/tests/support/browser';
import { addClient } from '@/tests/support/records';
import { freshRegion, TEAM } from '@/tests/support/region';
import { at } from '@/tests/support/week';

const ROSTER_SYNC_TIME = at('Mon 19:00');
const DISCONNECT_TIME = at('Mon 21:00');

/** Loads a roster at ROSTER_SYNC_TIME and leaves it, then stays online until DISCONNECT_TIME. */
async function cacheRosterAndDisconnect(openPhone) {
  await freshRegion((region) => {
    region.put('inventory', 'harbor', { name: 'Harbor House', capacity: 4, hours: daily('17:00', '20:00') });
    addClient(region, 'rosa');
    const input = { clientId: 'rosa', inventoryId: 'harbor' };
    const stay = region.act(TEAM.coordinator, ROSTER_SYNC_TIME, 'assignReservation', input);
    region.act(TEAM.coordinator, ROSTER_SYNC_TIME, 'markArrival', stay);
  });
  await travelTo(ROSTER_SYNC_TIME);
  const page = await openPhone(TEAM.worker);
  await openTab(page, 'Dashboard');
  await button(page, /^Harbor House.*3 of 4 free/).click();
  await expect(button(page, /^Rosa/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Inventory today')).toBeVisible();
  await travelTo(DISCONNECT_TIME, page);
  await expect(button(page, /^Harbor House Open until/)).toBeHidden();
  await replicaSaved(page);
  await cutServer(page);
  return page;
}

test('offline cache: a roster shows its own sync time after a restart', async ({ phone }) => {
  const page = await cacheRosterAndDisconnect(phone);
  await expect(shown(page, /^Offline · as of 21:0/)).toBeVisible();
  await page.goto('/inventory/harbor');
  await expect(shown(page, /^Offline · as of 19:0/)).toBeVisible();
});

test('offline cache: a stay cached by a roster shows that sync time on the profile', async ({ phone }) => {
  const page = await cacheRosterAndDisconnect(phone);
  await page.goto('/client/rosa');
  await expect(shown(page, /^Held as of 19:0/)).toBeVisible();
});

test('offline cache: a client created offline shows the normal empty state', async ({ phone }) => {
  await freshRegion();
  const page = await phone(TEAM.worker, { at: '/client-form' });
  await field(page, 'First name').fill('Zelda');
  await cutServer(page);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await expect(shown(page, /^Within /)).toBeVisible();
  await button(page, 'Save client').click();
  await expect(shown(page, 'No placements yet')).toBeVisible();
});
