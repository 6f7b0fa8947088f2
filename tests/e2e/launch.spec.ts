import { storeEnvironment } from '@/dev/sample/store';
import { button, expect, shown, test } from '@/tests/support/browser';
import { freshRegion, TEAM, TEST_REGION } from '@/tests/support/region';
import { BROKEN_SHELTER } from '@/tests/support/routes';

test('check 12: below the minimum version, launch shows a blocking update modal', async ({ phone }) => {
  await freshRegion();
  const page = await phone(TEAM.worker);
  const required = page.getByRole('alertdialog', { name: 'Update required' });
  async function launchWith(versions) {
    await storeEnvironment({ ...TEST_REGION, ...versions });
    await page.reload();
  }

  await launchWith({ minVersion: 'soon', latestVersion: '99.1.0' });
  await button(page, 'Not now').click();
  await expect(page.getByRole('alertdialog')).toHaveCount(0);

  await launchWith({ minVersion: '99.0.0', latestVersion: '99.1.0' });
  await expect(required).toContainText('Test Region needs Roofward 99.0.0 or later');
  await page.keyboard.press('Escape');
  await page.mouse.click(5, 5);
  await expect(required.getByRole('button')).toHaveText(['Update', 'Log out']);
  await expect(page.getByRole('tab')).toHaveCount(0);

  await button(page, 'Log out').click();
  await button(page, 'Choose another environment').click();
  await expect(required).toHaveCount(0);
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('crash: the report reaches the server with no client data, and the way back works', async ({ phone }) => {
  await freshRegion((region) => region.put('inventory', 'broken', BROKEN_SHELTER));
  const page = await phone(TEAM.worker);
  const [response] = await Promise.all([
    page.waitForResponse((answer) => answer.url().endsWith('/reportCrashes') && answer.request().method() === 'POST'),
    page.goto('/directions/inventory/broken'),
  ]);
  expect(await response.json()).toEqual({ result: { logged: 1 } });
  expect(response.request().postDataJSON().data.reports[0].frames).not.toEqual([]);
  expect(response.request().postData()).not.toMatch(/Rosa|broken/i);

  await expect(shown(page, 'Something went wrong')).toBeVisible();
  await button(page, 'Back to the map').click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});
