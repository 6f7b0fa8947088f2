import { LOGINS } from '@/dev/logins';
import { spot, TOWN_CENTRE } from '@/dev/sample/town';
import { coordinates } from '@/domain/format';
import { metresBetween } from '@/domain/map/geo';
import { button, cutServer, expect, field, openTab, shown, test } from '@/tests/support/browser';
import { ground, locationDot, pins } from '@/tests/support/map';
import { addCamp, addClient, addIncident } from '@/tests/support/records';
import { allStored, freshRegion, stored, TEAM } from '@/tests/support/region';

const standingAt = ({ lat, lng }, accuracy = 8) => ({ latitude: lat, longitude: lng, accuracy });

test('check 1: a fresh install signs in to a map with no pins and the location dot', async ({ phone }) => {
  const page = await phone(LOGINS.stateWorker);
  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');
  await expect(locationDot(page)).toBeInViewport();
  // This is said only once every kind of pin has loaded.
  await expect(shown(page, 'Tap the map to add an encampment')).toBeVisible();
  await expect(pins(page)).toHaveCount(0);

  await page.context().setGeolocation(standingAt(spot(1_200, 0)));
  await expect(locationDot(page)).not.toBeInViewport();
  await button(page, 'Recentre').click();
  await expect(locationDot(page)).toBeInViewport();
});

test('check 2: a tap on the map makes a camp, with its pin and its Activity', async ({ phone }) => {
  await freshRegion();
  const page = await phone(TEAM.worker);
  await locationDot(page).waitFor();
  await ground(page).click({ position: { x: 150, y: 300 } });
  await expect(page.getByRole('dialog', { name: 'New encampment here' })).toBeInViewport();
  await field(page, 'Name').fill('   ');
  await button(page, 'Save encampment').click();
  await expect(shown(page, 'Enter a name')).toBeVisible();
  await field(page, 'Name').fill('North Bridge Camp');
  await button(page, 'Save encampment').click();

  const preview = page.getByRole('group', { name: 'Preview of North Bridge Camp' });
  await expect(preview).toContainText('Active');
  const { x, y, width, height } = await button(page, 'Encampment: North Bridge Camp').boundingBox();
  expect(Math.hypot(x + width / 2 - 150, y + height - 300)).toBeLessThan(2);
  const [camp] = await allStored('encampments');
  expect(camp).toMatchObject({ name: 'North Bridge Camp', createdBy: TEAM.worker.id, accuracy: null });

  await openTab(page, 'My Activities');
  await shown(page, /created encampment/i).click();
  const reconnect = await cutServer(page);
  await button(page, 'Edit encampment').click();
  await field(page, 'Description').fill('Six tents');
  await button(page, 'Save encampment').click();
  await expect(shown(page, 'Pending')).toBeVisible();
  await button(page, 'Report cleared').click();
  await button(page, 'Yes, it is cleared').click();
  await button(page, 'Show on map').click();
  await expect(preview).toContainText('Pending');
  await reconnect();
  await expect(preview).toContainText('Cleared');
  await expect
    .poll(() => stored('encampments', camp.id))
    .toMatchObject({ description: 'Six tents', status: 'cleared' });
});

test('check 3: "+" and a type make an incident at the current position', async ({ phone }) => {
  await freshRegion();
  const here = spot(900, 700);
  const page = await phone(TEAM.worker, {
    geolocation: standingAt(here),
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });
  await button(page, 'New incident').click();
  await button(page, 'Overdose').click();
  await expect(shown(page, coordinates(here))).toBeVisible();
  await button(page, 'Save incident').click();

  await expect(page.getByRole('heading', { name: 'Overdose' })).toBeVisible();
  await expect(shown(page, coordinates(here))).toBeVisible();
  await button(page, 'Copy coordinates').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(coordinates(here));
  await expect.poll(() => allStored('incidents')).toMatchObject([{ ...here, typeId: 'overdose', accuracy: 8 }]);

  await button(page, 'Back').click();
  await expect(button(page, 'Incident: Overdose')).toBeInViewport();
  await page.getByRole('checkbox', { name: 'Incidents' }).click();
  await expect(pins(page)).toHaveCount(0);
});

test('check 4: a client linked to a colleague’s incident lists it on their profile', async ({ phone }) => {
  await freshRegion((region) => {
    addClient(region, 'rosa');
    addCamp(region, 'underpass');
    addIncident(region, 'collapse', { by: TEAM.colleague.id });
  });
  const page = await phone(TEAM.worker);
  await button(page, '2 pins').click();
  await button(page.getByRole('dialog', { name: 'On this spot' }), /^Collapse/).click();
  await button(page, 'Open').click();
  await button(page, 'Link camp').click();
  await button(page.getByRole('dialog'), /^Underpass/).click();
  await button(page, 'Link client').click();
  await button(page.getByRole('dialog'), /Rosa/).click();
  await expect(button(page, 'Edit incident')).toHaveCount(0);
  await expect
    .poll(() => stored('incidents', 'collapse'), { timeout: 60_000 })
    .toMatchObject({ clientIds: ['rosa'], encampmentId: 'underpass' });

  await button(page, /^Rosa/).click();
  await expect(page.getByRole('heading', { name: 'Rosa' })).toBeVisible();
  await expect(shown(page, 'Linked incidents')).toBeVisible();
  await expect(button(page, /^Collapse/)).toBeVisible();
});

test('map: with location denied, an incident is saved only where its pin was placed', async ({ phone }) => {
  await freshRegion();
  const page = await phone(TEAM.worker, { permissions: [] });
  await expect(shown(page, 'Location off — positions must be placed manually')).toBeVisible();
  await expect(locationDot(page)).toHaveCount(0);
  await button(page, 'New incident').click();
  await button(page, 'Fire').click();
  await button(page, 'Save incident').click();
  await expect(shown(page, 'Place the pin on the map')).toBeVisible();

  await ground(page).click();
  await page.getByRole('img', { name: 'Pin' }).hover();
  const { x, y, width, height } = await page.getByRole('img', { name: 'Pin' }).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 100, y + height / 2, { steps: 3 });
  await page.mouse.up();
  await button(page, 'Save incident').click();
  await expect.poll(() => allStored('incidents')).toMatchObject([{ name: 'Fire', accuracy: null }]);
  // 100 points at zoom 16, at this latitude.
  expect(metresBetween((await allStored('incidents'))[0], TOWN_CENTRE)).toBeCloseTo(171, -1);
});

test('map: in a browser without WebGL, camps are still found and added', async ({ phone }) => {
  await freshRegion((region) => addCamp(region, 'underpass'));
  const page = await phone(TEAM.worker);
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.reload();
  await expect(shown(page, 'This browser cannot draw the map')).toBeVisible();
  await button(page, 'List of places').click();
  await expect(button(page, /^Underpass/)).toBeVisible();
  await button(page, 'New encampment').click();
  await button(page, 'Type coordinates').click();
  await field(page, 'Latitude and longitude').fill('44.06 N, 123.09 W');
  await field(page, 'Name').fill('Towpath');
  await button(page, 'Save encampment').click();
  await expect(page.getByRole('heading', { name: 'Towpath' })).toBeVisible();
  await expect(shown(page, '44.06000, -123.09000')).toBeVisible();
});

test('map: the second half of a double tap that closes a sheet does not land on the tab beneath', async ({ phone }) => {
  const page = await phone(LOGINS.stateWorker);
  await locationDot(page).waitFor();
  const tab = page.getByRole('tab', { name: 'Dashboard' });
  const { x, y } = await tab.boundingBox();
  await ground(page).click({ position: { x: 150, y: 300 } });
  await button(page, 'Close').hover();
  // Time stands still, so that a slow machine's two taps are as close as a thumb's.
  await page.clock.pauseAt(Date.now() + 5_000);
  await button(page, 'Close').dispatchEvent('click');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.mouse.click(x + 20, y + 20);
  await expect(tab).toHaveAttribute('aria-selected', 'false');

  await page.clock.resume();
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
});
