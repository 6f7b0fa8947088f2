import type { Page } from '@playwright/test';
import { button, shown } from './browser';

/** A shelter's card on Place client, or a person's in the request queue. */
export const card = (page: Page, name: string | RegExp) => page.getByRole('group', { name, exact: true });
export const toast = (page: Page) => page.getByRole('status').filter({ has: button(page, 'Dismiss') });
export const news = (page: Page) => page.getByRole('region', { name: 'Placement news' });
export const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

export async function addCompanion(page: Page, name: string) {
  await button(page, 'Place together').click();
  await page.getByRole('dialog').getByRole('searchbox').fill(name);
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
  await shown(page, `With ${name}`).waitFor();
}

/** Lets one callable reach the server, and loses its replies. Returns the way to let them through again. */
export async function loseReplies(page: Page, callable: string) {
  const address = new RegExp(`/${callable}$`);
  await page.route(address, async (route) => {
    await route.fetch();
    await route.abort();
  });
  return () => page.unroute(address);
}
