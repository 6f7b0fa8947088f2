import { getAuth } from 'firebase-admin/auth';
import { LOOPBACK, PORTS } from '@/dev/local';
import { PROJECT_ID } from '@/dev/project';
import { adminApp } from '@/functions/src/platform/databases';
import {
  button,
  cutServer,
  expect,
  field,
  fillSignIn,
  openTab,
  replicaSaved,
  shown,
  test,
} from '@/tests/support/browser';
import { addClient } from '@/tests/support/records';
import { freshRegion, TEAM } from '@/tests/support/region';

const { worker, colleague } = TEAM;

test.beforeEach(() => freshRegion((region) => addClient(region, 'rosa')));

test('sign-in: each way of failing has its own message', async ({ phone }) => {
  await getAuth(adminApp()).updateUser(colleague.id, { disabled: true });
  const page = await phone(null);

  await fillSignIn(page, worker, 'not the one');
  await expect(shown(page, 'Wrong email or password')).toBeVisible();
  await fillSignIn(page, colleague);
  await expect(shown(page, 'This account is disabled')).toBeVisible();
  await fillSignIn(page, { ...worker, environmentId: 'state' });
  await expect(shown(page, 'This account is not in State')).toBeVisible();
  await page.context().setOffline(true);
  await fillSignIn(page, worker);
  await expect(shown(page, 'Connect to sign in')).toBeVisible();

  await page.context().setOffline(false);
  await fillSignIn(page, { ...worker, email: 'Wren@roofward.test ' });
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('sign-in: it survives a restart with no server in reach, and so do the records', async ({ phone }) => {
  const page = await phone(worker);
  await openTab(page, 'Clients');
  await expect(shown(page, 'Rosa')).toBeVisible();

  await replicaSaved(page);
  await cutServer(page);
  await page.reload();
  await expect(shown(page, /^Offline · as of/)).toBeVisible();
  await expect(shown(page, 'Rosa')).toBeVisible();
});

test('sign-in: Forgot password sends a reset link', async ({ phone }) => {
  const page = await phone(null);
  await button(page, 'Forgot password?').click();
  await field(page, 'Work email').fill(worker.email);
  await button(page, 'Send reset link').click();
  await expect(shown(page, 'Check your email')).toBeVisible();

  const { oobCodes } = await (
    await fetch(`http://${LOOPBACK}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)
  ).json();
  expect(oobCodes.at(-1)).toMatchObject({ email: worker.email, requestType: 'PASSWORD_RESET' });
});
