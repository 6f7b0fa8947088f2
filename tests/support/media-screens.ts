import type { Page } from '@playwright/test';
import { RIVER_COUNTY } from '@/dev/sample/environments';
import { databaseOf } from '@/functions/src/platform/databases';
import { button } from './browser';

export const MEDIA_FUNCTION = /us-central1\/media\//;

/** From "Add photos" to the end of the library's picker. */
export async function addPhotos(page: Page, ...files: Buffer[]) {
  await button(page, /^Add photos?$/).click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose from library').click()]);
  await chooser.setFiles(files.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

/** The launcher's mailbox and webhook, found through the sample provider that posts to it. */
export async function providerInbox() {
  const provider = await databaseOf(RIVER_COUNTY.id).doc('providers/public-works').get();
  const { origin } = new URL(provider.get('contactChannel'));
  const everything = async () => (await fetch(origin)).json();
  const earlier = (await everything()).length;
  const setRefusing = (name, refusing) => fetch(`${origin}/${name}`, { method: refusing ? 'PUT' : 'DELETE' });
  await setRefusing('works', false);
  return {
    setRefusing,
    received: async () => (await everything()).slice(earlier),
    addProviders(region) {
      region.put('providers', 'fire', { name: 'Fire Marshal', contactChannel: 'mailto:duty@fire.test' });
      region.put('providers', 'works', { name: 'Public Works', contactChannel: `${origin}/works` });
      region.put('providers', 'sharps', { name: 'Sharps Team', contactChannel: 'mailto:pickup@sharps.test' });
    },
  };
}

export async function chooseHazard(page: Page, type: string, ...providers: string[]) {
  await page.getByRole('radio', { name: type }).click();
  for (const name of providers) await page.getByRole('checkbox', { name }).click();
}
