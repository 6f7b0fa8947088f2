import { exec } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { PASSWORD } from '@/dev/logins';
import { button, expect, field, fillSignIn, openTab, shown, test } from '@/tests/support/browser';
import { allStored, emptyDatabase, TEST_REGION, unlistRegion } from '@/tests/support/region';
import { resetLinksFor } from '@/tests/support/reset-links';
import { clearScratch, fileOf, scratchPath } from '@/tests/support/tables';

// The commands and the two spreadsheets are the guide's own, so it cannot drift from the product.
const GUIDE = readFileSync('docs/operators-guide.md', 'utf8')
  .replaceAll('\\\n', '')
  .replaceAll('harbour-city', TEST_REGION.id);

const spreadsheet = (name: string) => fileOf(GUIDE.split(`\`${name}\`:\n\n\`\`\`csv\n`)[1].split('```')[0]);

async function follow(command: string, changes: Record<string, string> = {}) {
  const written = GUIDE.split('\n').find((line) => line.startsWith(`npm run admin -- ${command} `));
  const line = Object.entries(changes).reduce((text, [from, to]) => text.replace(from, `"${to}"`), written);
  const { stdout, stderr } = await promisify(exec)(line, {
    env: { ...process.env, ROOFWARD_SETTINGS: 'dev/emulator.settings.json' },
  });
  expect(stderr).toContain('project demo-roofward');
  return stdout;
}

test.afterAll(clearScratch);

test('new region: from empty to a placement, a report and a lock-out, by the operator’s guide', async ({ phone }) => {
  test.slow();
  await Promise.all([emptyDatabase(TEST_REGION.id), unlistRegion()]);
  const ana = { email: 'ana@example.org', environmentId: TEST_REGION.id };

  await follow('create-environment');
  expect(await follow('import-staff', { 'staff.csv': spreadsheet('staff.csv') })).toContain('2 added');
  expect(await follow('import-inventory', { 'shelters.csv': spreadsheet('shelters.csv') })).toContain(
    '2 shelters with 68 beds',
  );

  // The emulator's link takes the new password as a parameter, where Firebase's shows a form.
  const link = new URL((await resetLinksFor(ana.email)).at(-1));
  link.searchParams.set('newPassword', PASSWORD);
  expect((await fetch(link)).ok).toBe(true);

  const page = await phone(null);
  await fillSignIn(page, ana);
  await openTab(page, 'Clients');
  await button(page, 'New client').first().click();
  await field(page, 'First name').fill('Rosa');
  await button(page, 'Save client').click();
  await button(page, 'Place client').click();
  await button(page, 'Assign').first().click();
  await expect.poll(() => allStored('reservations')).toMatchObject([{ state: 'confirmed' }]);
  await expect(button(page, 'Extend')).toBeVisible();

  const [{ startDate }] = await allStored('reservations');
  const report = scratchPath('.csv');
  await follow('report', { '2027-01': startDate.slice(0, 7), 'report.csv': report });
  expect(readFileSync(report, 'utf8')).toMatch(/Bed-nights,(Quay House|Mill Lane),1/);
  expect(readFileSync(report, 'utf8')).not.toMatch(/Rosa|Ana/);

  await follow('disable');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('Rosa')).toHaveCount(0);
  await fillSignIn(page, ana);
  await expect(shown(page, 'This account is disabled')).toBeVisible();
});
