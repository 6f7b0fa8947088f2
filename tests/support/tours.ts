import type { Page } from '@playwright/test';
import { modulesIn } from '@/dev/launcher/modules-in';

/** A walk through one feature's screens that calls `see` at each state. Screenshots and the accessibility test share it. */
export interface Tour {
  name: string;
  walk(tools: { phone(login, options?): Promise<Page>; see(page: Page, state: string): Promise<void> }): Promise<void>;
}

export const TOURS = modulesIn<{ tour: Tour }>('tests/tours').map(({ tour }) => tour);

/** Resolves once the page has drawn what a change of theme or size asked for. */
export const settled = (page: Page) =>
  page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => setTimeout(() => requestAnimationFrame(done), 250))),
  );
