import { button, cutServer, expect, field, openTab, shown, test, travelTo } from '@/tests/support/browser';
import { addStay } from '@/tests/support/inventory';
import { allStored, freshRegion, stored, TEAM } from '@/tests/support/region';
import { at } from '@/tests/support/week';

const choose = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true }).click();

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

test('inventory: bad input is explained and loses nothing; an item is added, retired and brought back', async ({
  phone,
}) => {
  await freshRegion();
  await travelTo(at('Mon 13:00'));
  const page = await phone(TEAM.coordinator);
  await openTab(page, 'Dashboard');
  await button(page, 'Add a shelter').click();

  await fill(page, { Capacity: '-5', Address: '5 Railway Street', 'Youngest age': '30', 'Oldest age': '24' });
  await choose(page, 'Takes pets', 'No');
  await button(page, 'Add position').click();
  await expect(button(page, 'Use my position')).toBeVisible();
  await choose(page, 'Weekly hours', 'Listed');
  await choose(page, 'Hours on Monday', 'Set times');
  await fill(page, { Opens: '08:00', Closes: '12:00' });
  await button(page, 'Add period').click();
  await fill(page, { 'Opens (2)': '11:00', 'Closes (2)': '07:00' });
  await button(page, 'Save').click();
  for (const error of [
    'Enter a name',
    'Capacity cannot be negative',
    'Monday 08:00–12:00 overlaps Monday 11:00–07:00',
    'The youngest age is above the oldest',
    'Check: Name, Capacity, Weekly hours, Youngest age',
  ]) {
    await expect(shown(page, error)).toBeVisible();
  }

  await fill(page, { Name: 'Railway Rooms', Capacity: '12', 'Opens (2)': '17:00', 'Youngest age': '18' });
  await expect(shown(page, /^Check: /)).toHaveCount(0);
  await button(page, 'Copy to all days').click();
  for (const [day, hours] of [
    ['Saturday', 'Closed'],
    ['Sunday', '24 hours'],
  ]) {
    await button(page, new RegExp(`^${day}: `)).click();
    await choose(page, `Hours on ${day}`, hours);
  }

  const reconnect = await cutServer(page);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Connect to continue')).toBeVisible();
  expect(await allStored('inventory')).toEqual([]);
  await button(page, 'Back').click();
  await reconnect();
  await expect(shown(page, /^Live$/)).toBeVisible();
  await button(page, 'Add inventory').click();
  await button(page, 'Save').click();

  await expect(shown(page, '12 of 12 free · opens 17:00')).toBeVisible();
  for (const name of ['Monday, today: 08:00–12:00 and 17:00–07:00', 'Saturday: Closed', 'Sunday: Open 24 hours']) {
    await expect(page.getByRole('img', { name })).toBeVisible();
  }
  expect(await allStored('inventory')).toMatchObject([
    {
      name: 'Railway Rooms',
      address: '5 Railway Street',
      position: null,
      pets: false,
      couples: null,
      minAge: 18,
      maxAge: 24,
    },
  ]);
  await openTab(page, 'Details');
  await expect(shown(page, 'Takes couples').locator('..')).toContainText('Not known');

  for (const name of ['Edit', 'Retire', 'Retire it']) await button(page, name).click();
  await expect(shown(page, 'Not taking reservations')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, '0 Beds free')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Retired' }).click();
  for (const name of [/^Railway Rooms/, 'Bring back']) await button(page, name).click();
  await expect(shown(page, '12 of 12 free · opens 17:00')).toBeVisible();
  const verbs = (await allStored('activities')).sort((a, b) => a.at - b.at).map(({ verb }) => verb);
  expect(verbs).toEqual(['added inventory', 'retired inventory', 'edited inventory']);
});

test('inventory: a stale edit is refused beside its cause, and keeps both people’s work', async ({ phone }) => {
  await freshRegion((region) => {
    region.put('inventory', 'harbor', { name: 'Harbor House', capacity: 20 });
    addStay(region, 'marcus', 'harbor', at('Mon 19:00'));
  });
  await travelTo(at('Tue 09:00'));
  const [slow, quick] = await Promise.all(
    [1, 2].map(() => phone(TEAM.coordinator, { at: '/inventory-form?id=harbor' })),
  );
  await fill(slow, { Capacity: '25', Phone: '541-555-0110' });
  await fill(quick, { Capacity: '30', Address: '410 Harbor Avenue' });
  await button(quick, 'Save').click();
  await expect(shown(quick, 'Changes saved')).toBeVisible();

  await button(slow, 'Save').click();
  await expect(shown(slow, 'Someone else changed this while you were editing it')).toBeVisible();
  await expect(shown(slow, 'Someone else set this to: 30')).toBeVisible();
  await expect(field(slow, 'Capacity')).toHaveValue('25');
  await expect(field(slow, 'Address')).toHaveValue('410 Harbor Avenue');

  await fill(slow, { 'Check-out': '08:00' });
  await button(slow, 'Save').click();
  await expect(field(slow, 'Check-out').locator('..')).toContainText('would end someone’s stay at once');
  expect(await stored('inventory', 'harbor')).toMatchObject({ capacity: 30, phone: null, checkOut: '11:00' });

  await fill(slow, { 'Check-out': '10:00' });
  await button(slow, 'Save').click();
  await expect(shown(slow, 'Changes saved')).toBeVisible();
  expect(await stored('inventory', 'harbor')).toMatchObject({
    capacity: 25,
    phone: '541-555-0110',
    address: '410 Harbor Avenue',
    checkOut: '10:00',
  });
});

test('inventory: the roster puts the overdue first, and a worker marks an arrival in one tap', async ({ phone }) => {
  let zora;
  await freshRegion((region) => {
    region.put('inventory', 'harbor', { name: 'Harbor House', capacity: 20 });
    addStay(region, 'gone', 'harbor', at('Sun 19:00'));
    zora = addStay(region, 'zora', 'harbor', at('Mon 13:00'));
    addStay(region, 'marcus', 'harbor', at('Mon 19:00'));
    const reservationId = addStay(region, 'abe', 'harbor', at('Mon 19:00'));
    region.act(TEAM.worker, at('Mon 19:10'), 'markArrival', { reservationId });
  });
  await travelTo(at('Mon 19:30'));
  const page = await phone(TEAM.worker, { at: '/inventory/harbor' });
  const roster = button(page, /^(Abe|Gone|Marcus|Zora) /);
  const asItBegan = [/ZoraOverdue/, /MarcusOn the way/, /AbeUntil Tue 11:00Arrived/];
  await expect(roster).toHaveText(asItBegan);
  await expect(button(page, /^(Edit|Change capacity)$/)).toHaveCount(0);

  await button(page, 'Mark Zora arrived').click();
  await expect(roster).toHaveText([/Marcus/, /Abe/, /Zora.*Arrived/]);
  await button(page, 'Undo').click();
  await expect(roster).toHaveText(asItBegan);
  expect((await stored('reservations', zora)).arrivedAt).toBeNull();

  await button(page, /^Marcus /).click();
  await expect(button(page.getByRole('dialog', { name: 'Marcus' }), 'Extend')).toBeVisible();
  await button(page, 'Close').click();
  await openTab(page, 'Capacity');
  await expect(page.getByRole('img', { name: /^People placed each night.*Sat 2 Jan: 0, Sun 3 Jan: 1$/ })).toBeVisible();
});
