import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { TIMINGS } from '@/constants/timings';
import { setServerClock } from '@/dev/adapters/server-clock';
import { LOOPBACK } from '@/dev/local';
import { PASSWORD, type Login } from '@/dev/logins';
import { environmentList } from '@/functions/src/platform/databases';
import { unlistRegion } from './region';

export { expect };

export const button = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Text on the screen in front. The screens and tabs beneath it stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export async function fillSignIn(
  page: Page,
  { email, environmentId }: Pick<Login, 'email' | 'environmentId'>,
  password = PASSWORD,
) {
  const name = (await environmentList().doc(environmentId).get()).get('name');
  await button(page, /^Environment/).click();
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

const announceNetwork = (page: Page) => page.evaluate(() => dispatchEvent(new Event('online')));

/** Unlike `setOffline`, this still lets the page reload, as a phone restarts. Returns the way to reconnect. */
export async function cutServer(page: Page) {
  const emulators = new RegExp(`//${LOOPBACK}`);
  await page.route(emulators, (route) => route.abort());
  await announceNetwork(page);
  return () => page.unroute(emulators).then(() => announceNetwork(page));
}

/** Nothing on screen shows that the replica has reached the disk, so this outwaits its delay on the page's own timer. */
export const replicaSaved = (page: Page) =>
  page.evaluate((wait) => new Promise((done) => setTimeout(done, wait)), 4 * TIMINGS.replicaSave);

/** Moves the server's clock, and has these phones ask for it again. Their own clocks stay as they are. */
export async function travelTo(time: Date, ...pages: Page[]) {
  setServerClock(time);
  for (const page of pages) {
    await Promise.all([page.waitForResponse(/getServerTime/), announceNetwork(page)]);
  }
}

type OpenPhone = (login: Login | null, options?: BrowserContextOptions & { at?: string }) => Promise<Page>;

/** `phone(login, { at: '/clients' })` is a browser of its own, signed in. An uncaught error in any fails the test. */
export const test = base.extend<{ phone: OpenPhone }>({
  async phone({ browser }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async (login, { at, ...options } = {}) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      await page.goto('/');
      if (login) {
        await fillSignIn(page, login);
        await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible({ timeout: 60_000 });
      }
      if (at) await page.goto(at);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    await unlistRegion();
    expect(errors).toEqual([]);
  },
});
