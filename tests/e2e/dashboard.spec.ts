import { daily } from '@/dev/sample/shelters';
import manifest from '@/package.json';
import { button, expect, field, openTab, shown, test, travelTo } from '@/tests/support/browser';
import { addStay } from '@/tests/support/inventory';
import { addClient } from '@/tests/support/records';
import { freshRegion, stored, TEAM, TEST_REGION } from '@/tests/support/region';
import { at } from '@/tests/support/week';

const EVENING = at('Mon 19:00');
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

function addShelters(region) {
  const add = (id, name, fields) => region.put('inventory', id, { name, capacity: 20, ...fields });
  add('harbor', 'Harbor House', { capacity: 4, hours: daily('17:00', '07:00'), lastIntake: '22:00' });
  add('refuge', 'Juniper Refuge', { confidential: true, hours: daily('00:00', '00:00') });
  add('lockers', 'Day lockers', { kind: 'other', hours: daily('09:00', '16:00', [2, 3]) });
  add('armoury', 'Old Armoury', { reservable: false });
}

async function openDashboard(phone, login) {
  const page = await phone(login);
  await openTab(page, 'Dashboard');
  return page;
}

test('dashboard: counts are live on two phones, and turn over at check-out', async ({ phone }) => {
  let marcus;
  await freshRegion((region) => {
    addShelters(region);
    marcus = addStay(region, 'marcus', 'harbor', EVENING);
    addStay(region, 'lee', 'harbor', EVENING);
    addClient(region, 'rosa');
    region.act(TEAM.worker, EVENING, 'requestReservation', { clientId: 'rosa', inventoryId: 'harbor' });
  });
  await travelTo(EVENING);
  const [worker, desk] = await Promise.all([TEAM.worker, TEAM.coordinator].map((login) => openDashboard(phone, login)));
  async function workerSees(...names) {
    for (const name of names) await expect(button(worker, name)).toBeVisible();
  }
  await workerSees(
    '2 Beds free',
    '1 Requests',
    '2 Due to arrive',
    'Harbor House Open until 07:00 · 17:00–07:00 2 of 4 free',
  );

  await test.step('an approval', async () => {
    await button(desk, /^Harbor House/).click();
    await openTab(desk, 'Waiting (1)');
    await button(desk, /^Rosa/).click();
    await button(desk, /^Approve/).click();
    await workerSees(
      '1 Beds free',
      '0 Requests',
      '3 Due to arrive',
      /^Harbor House.* 1 of 4 free$/,
      /^Rosa.*Until Tue 11:00$/,
    );
    await desk.keyboard.press('Escape');
    await expect(shown(desk, '1 of 4 free · open until 07:00')).toBeVisible();
  });

  await test.step('a closure, and its removal', async () => {
    await button(desk, 'Change capacity').click();
    await choose(desk, 'Fewer beds');
    await field(desk, 'How many').fill('9');
    await expect(shown(desk, 'Only 4 beds can be closed')).toBeVisible();
    await button(desk, 'All 4').click();
    await choose(desk, 'Fri');
    await expect(shown(desk, 'Tonight would have 0 free, 3 over')).toBeVisible();
    await button(desk, 'Save change').click();
    await workerSees('0 Beds free', /^Harbor House.* 0 free, 3 over$/);
    await openTab(desk, 'Capacity');
    await button(desk, 'Remove 4 fewer until Friday').click();
    await workerSees('1 Beds free');
  });

  await test.step('an overflow', async () => {
    for (const name of ['Change capacity', '15', 'Save change']) await button(desk, name).click();
    await workerSees(/^Harbor House.* 16 of 19 free$/);
  });

  await test.step('an arrival, after the last intake', async () => {
    await travelTo(at('Tue 00:30'), worker);
    await button(worker, '3 Due to arrive').click();
    await expect(shown(worker, '3 overdue')).toBeVisible();
    await button(worker, 'Mark Rosa arrived').click();
    await expect(shown(worker, '2 overdue')).toBeVisible();
    await button(worker, 'Back').click();
    await workerSees('16 Beds free', '2 Due to arrive');
  });

  await test.step('the phone’s own clock reaches check-out, with nothing written', async () => {
    await travelTo(at('Tue 10:30'), worker);
    await workerSees('1 Beds free', '2 Due to arrive');
    await travelTo(at('Tue 10:59:57'), worker);
    await workerSees('4 Beds free', '0 Due to arrive', 'Harbor House Opens 17:00 · 17:00–07:00 4 of 4 free');
    await expect(shown(worker, 'Your placements')).toHaveCount(0);
    expect((await stored('reservations', marcus)).state).toBe('confirmed');
  });
});

test('dashboard: filters and search in a long list, with the account, support and log out in reach', async ({
  phone,
}) => {
  await freshRegion((region) => {
    addShelters(region);
    for (let index = 100; index < 400; index++)
      region.put('inventory', `m${index}`, { name: `Motel ${index}`, capacity: 0 });
  });
  await travelTo(EVENING);
  const page = await openDashboard(phone, TEAM.worker);
  for (const words of [
    'Test Region · Mon 4 Jan',
    'Good evening, Wren',
    /^Worker$/,
    `Wren Adler · Version ${manifest.version}`,
    /^Live$/,
  ]) {
    await expect(shown(page, words)).toBeInViewport();
  }
  await expect(button(page, 'Add inventory')).toHaveCount(0);

  const rows = button(page, /(of \d+ free|By phone|Retired)$/);
  async function toggle(names, listed) {
    for (const name of names) await page.getByRole('checkbox', { name }).click();
    await expect(rows).toHaveText(listed);
  }
  await toggle(['Open now'], [/Harbor House/, /Juniper Refuge.*By phone/]);
  await toggle(['Open now', 'Has space'], [/Harbor House/, /Day lockersClosed today/]);
  await toggle(['Other'], [/Day lockers/]);
  await toggle(['Other', 'Has space', 'Retired'], [/Old Armoury/]);

  await button(page, 'Search').click();
  await field(page, 'Search inventory').fill('399 MOTEL');
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await toggle(['Retired'], [/Motel 399Hours not listed/]);
  await button(page, 'Done').click();

  await button(page, /^Motel 112/).scrollIntoViewIfNeeded();
  await expect(button(page, 'Log out')).not.toBeInViewport();
  await openTab(page, 'Dashboard');
  await expect(button(page, 'Log out')).toBeInViewport();

  await page.evaluate(() => void (window.open = (url) => void (window.opened = url)));
  await button(page, 'Contact support').click();
  expect(await page.evaluate(() => window.opened)).toContain(`mailto:${TEST_REGION.supportContact}?subject=Roofward`);
  for (const name of ['Log out', 'Stay signed in', 'Log out', 'Log out now']) await button(page, name).click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
