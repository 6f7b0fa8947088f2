import type { Page } from '@playwright/test';

/** The map of the screen in front. */
export const ground = (page: Page) => page.getByRole('region', { name: /^Street map$|: map$/ });
export const pins = (page: Page) => page.getByRole('button', { name: /^(Client|Encampment|Incident): |^[\d,]+ pins$/ });
export const mapDrawn = (page: Page) => page.locator('[aria-busy="false"]', { has: ground(page) }).waitFor();
export const locationDot = (page: Page) => page.getByRole('img', { name: 'Your location' });
