import { spot } from '@/dev/sample/town';
import { button, cutServer, expect, shown, test } from '@/tests/support/browser';
import { addCamp } from '@/tests/support/records';
import { freshRegion, TEAM } from '@/tests/support/region';
import { GROVE, standAt } from '@/tests/support/routes';

async function setOut(phone, camp = GROVE) {
  await freshRegion((region) => addCamp(region, 'grove', camp));
  const page = await phone(TEAM.worker);
  const asked = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/findRoute') && request.method() === 'POST') asked.push(request.postDataJSON().data);
  });
  await page.goto('/directions/encampments/grove');
  const says = (name) => expect(page.getByRole('heading', { name })).toBeVisible();
  return { page, asked, says };
}

test('directions: instructions advance, going offline gives the bearing, and the walk arrives', async ({ phone }) => {
  const { page, asked, says } = await setOut(phone);
  await says('Walk west on Main Street');
  await expect(shown(page, /^0\.4 mi · arrive \d\d:\d\d$/)).toBeVisible();
  await expect(shown(page, '© OpenStreetMap contributors')).toBeVisible();
  for (const name of ['Grove', 'Your location']) await expect(page.getByRole('img', { name })).toBeInViewport();
  await button(page, 'Steps').click();
  await expect(page.getByRole('dialog')).toContainText(/Main Street.*Chandler Avenue.*Leave the road.*Arrive/);
  await button(page, 'Close').click();

  await standAt(page, -260, 0);
  await says('Turn right onto Chandler Avenue');
  await expect(shown(page, /^200 ft$/)).toBeVisible();

  const reconnect = await cutServer(page);
  await says('Head north-west');
  for (const text of ['Straight line only. You are offline.', 'Bearing 324°', /^0\.2 mi$/]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await standAt(page, -320, 100);
  await reconnect();
  await says('Leave the road and head west');
  await standAt(page, -325, 250);
  await says('Head west, off the road');
  await standAt(page, -370, 250);
  await says('You have arrived');
  expect(asked).toHaveLength(1);
  await button(page, 'Open encampment').click();
  await expect(page).toHaveURL(/\/encampment\/grove$/);
});

test('directions: 40 m off does not reroute, 60 m does, and the pretend walk gets there', async ({ phone }) => {
  const { page, asked, says } = await setOut(phone);
  await says('Walk west on Main Street');
  await standAt(page, -230, -40);
  await says('Turn right onto Chandler Avenue');
  await expect(shown(page, 'Then: Leave the road')).toBeVisible();

  await standAt(page, -170, -60);
  await says('Walk north on Market Avenue');
  expect(asked.map(({ from }) => from)).toEqual([spot(0, 0), spot(-170, -60)]);

  await page.evaluate('roofward.walk(200)');
  await says('You have arrived');
});

test('directions: outside the street data they give the bearing and the reason', async ({ phone }) => {
  const { page, says } = await setOut(phone, spot(7_500, 0));
  await standAt(page, 6_000, 0);
  await page.reload();
  await expect(shown(page, 'Straight line only. This trip lies outside the street data.')).toBeVisible();
  await says('Head east');
  await expect(shown(page, /^0\.9 mi$/)).toBeVisible();
});
