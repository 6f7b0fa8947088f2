import { delay } from 'es-toolkit';
import { readMedia } from '@/functions/src/media/store';
import { button, cutServer, expect, field, replicaSaved, shown, test } from '@/tests/support/browser';
import { addPhotos, MEDIA_FUNCTION } from '@/tests/support/media-screens';
import { grainyPhoto, looksOf, markedPhoto, takenAt, UPRIGHT } from '@/tests/support/photos';
import { addCamp } from '@/tests/support/records';
import { allStored, db, freshRegion, stored, TEAM } from '@/tests/support/region';

const AT_CAMP = { at: '/encampment/bridge' };
const sentTiles = (page) => button(page, /^Photo \d+$/);
const keysOnCamp = async () => (await stored('encampments', 'bridge')).mediaKeys;

/** It comes to rest before it lifts, so that it turns one photo however fast the machine is. */
async function swipe({ mouse }) {
  await mouse.move(340, 200);
  await mouse.down();
  await mouse.move(41, 200, { steps: 10 });
  await delay(350);
  await mouse.move(40, 200);
  await mouse.up();
}

test.beforeEach(() => freshRegion((region) => addCamp(region, 'bridge')));

test('media: two workers add photos to one camp offline, and both sets arrive', async ({ phone }) => {
  const pages = await Promise.all([phone(TEAM.worker, AT_CAMP), phone(TEAM.colleague, AT_CAMP)]);
  const reconnections = [];
  for (const page of pages) {
    await button(page, 'Add photos').waitFor();
    reconnections.push(await cutServer(page));
    await addPhotos(page, await takenAt(3), await takenAt(5));
    await expect(button(page, /Waiting to send$/)).toHaveCount(2);
  }
  const [wren] = pages;
  await replicaSaved(wren);
  await wren.reload();
  await expect(button(wren, /Waiting to send$/).locator('img')).toHaveCount(2);

  await Promise.all(reconnections.map((reconnect) => reconnect()));
  for (const page of pages) await expect(sentTiles(page).locator('img')).toHaveCount(4);
  await expect.poll(keysOnCamp).toHaveLength(4);
  for (const key of await keysOnCamp())
    expect(await looksOf(await readMedia(db, key))).toEqual({ width: 600, height: 400, top: UPRIGHT });

  await swipe(wren);
  await expect(shown(wren, '2 / 4')).toBeVisible();
  await button(wren, 'Open photo').click();
  await expect(shown(wren, /^Kofi Mensah · /)).toBeVisible();
  await expect(button(wren, 'Remove')).toBeHidden();
  await swipe(wren);
  await expect(shown(wren, 'Photo 3 of 4')).toBeVisible();
  await button(wren, 'Edit caption').click();
  await field(wren, 'What it shows').fill('Flooded path');
  await button(wren, 'Save caption').click();
  await expect.poll(() => allStored('photos')).toContainEqual(expect.objectContaining({ caption: 'Flooded path' }));

  await button(wren, 'Remove').click();
  await button(wren, 'Remove photo').click();
  await expect(shown(wren, 'Photo 3 of 3')).toBeVisible();
  await expect(sentTiles(pages[1])).toHaveCount(3);
  await expect.poll(() => db.collection('media').listDocuments()).toHaveLength(3);
});

test('media: an upload cut midway, then a restart, leaves exactly one photo', async ({ phone }) => {
  const page = await phone(TEAM.worker, AT_CAMP);
  await page.route(MEDIA_FUNCTION, (route) => route.request().headers()['upload-offset'] === '0' && route.continue());
  await addPhotos(page, await grainyPhoto());
  await expect(button(page, /^Photo 1: Sending [1-9]\d?%$/)).toBeVisible();
  expect(await allStored('photos')).toEqual([]);

  await page.goto('about:blank');
  await page.unroute(MEDIA_FUNCTION);
  await page.goto(AT_CAMP.at);
  await expect(sentTiles(page)).toHaveCount(1);
  await expect.poll(keysOnCamp).toHaveLength(1);
  expect(await db.collection('media').listDocuments()).toHaveLength(1);
  expect(await db.collection('uploads').listDocuments()).toEqual([]);
});

test('media: three failed retries, then Retry, succeeds', async ({ phone }) => {
  const page = await phone(TEAM.worker, AT_CAMP);
  let tries = 0;
  await page.route(MEDIA_FUNCTION, (route) => route.abort().then(() => tries++));
  await addPhotos(page, await markedPhoto());
  await expect(shown(page, '1 photo not sent')).toBeVisible();
  expect(tries).toBe(4);

  await page.unroute(MEDIA_FUNCTION);
  await button(page, 'Retry').click();
  await expect(sentTiles(page)).toHaveCount(1);
  await expect.poll(keysOnCamp).toHaveLength(1);
});

test('media: a 12-megapixel photo is stored upright at 2,048 px, and a file beside it that is no photo is named', async ({
  phone,
}) => {
  const page = await phone(TEAM.worker, AT_CAMP);
  await addPhotos(page, Buffer.from('name,capacity'), await takenAt(6, 3024, 4032));
  await expect(shown(page, '1 file could not be read as a photo.')).toBeVisible();
  await expect.poll(keysOnCamp).toHaveLength(1);
  const [key] = await keysOnCamp();
  expect(await looksOf(await readMedia(db, key))).toEqual({ width: 1536, height: 2048, top: UPRIGHT });
  expect(await looksOf(await readMedia(db, key, 'thumbnail'))).toEqual({ width: 192, height: 256, top: UPRIGHT });
});
