import { TEMPLATES } from '@/dev/sample/templates';
import { spot, TOWN_CENTRE } from '@/dev/sample/town';
import { stamped } from '@/functions/src/platform/databases';
import { button, cutServer, expect, field, openTab, replicaSaved, shown, test } from '@/tests/support/browser';
import { markedPhoto } from '@/tests/support/photos';
import { addClient } from '@/tests/support/records';
import { allStored, db, freshRegion, stored, TEAM } from '@/tests/support/region';

const search = (page, typed) => field(page, 'Search by name or alias').fill(typed);
const choose = (page, question, name) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name, exact: true }).click();
const verbs = async () => (await allStored('activities')).map(({ verb }) => verb).sort();

test('check 6: a client created in airplane mode is pending, then reaches another device', async ({ phone }) => {
  await freshRegion((region) => {
    addClient(region, 'katherine', { birthYear: 1980 });
    addClient(region, 'tomas', { alias: 'Muñoz' });
    addClient(region, 'declan', { alias: 'O’Brien' });
  });
  const [page, other] = await Promise.all([phone(TEAM.worker), phone(TEAM.colleague)]);
  await Promise.all([openTab(page, 'Clients'), openTab(other, 'Clients')]);
  await expect(shown(page, '3 people')).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, /^Offline/)).toBeVisible();

  for (const [typed, found] of [
    ['munoz', /Muñoz/],
    ['obrien', /O’Brien/],
  ]) {
    await search(page, typed);
    await expect(button(page, found)).toBeVisible();
    await expect(button(page, /Katherine/)).toBeHidden();
  }
  await button(page, 'Clear search').click();

  await button(page, 'New client').click();
  await field(page, 'First name').fill('Katharine');
  await field(page, 'Birth year').fill('1980');
  await expect(button(page, /Katherine.*Born 1980/)).toBeVisible();
  for (const name of ['Add photo', 'Yes, they agreed']) await button(page, name).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles({ name: 'portrait.jpg', mimeType: 'image/jpeg', buffer: await markedPhoto() });
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await expect(shown(page, /^Within /)).toBeVisible();
  await button(page, 'Save client').click();
  await expect(button(page, 'Place client')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Katharine/)).toContainText('Pending');
  expect(await allStored('clients')).toHaveLength(3);

  await page.context().setOffline(false);
  await expect(button(page, /Katharine/)).not.toContainText('Pending');
  await expect(button(other, /Katharine.*Born 1980 · seen/)).toBeVisible({ timeout: 60_000 });
  await expect(button(other, /Katharine/).locator('img')).toBeVisible({ timeout: 60_000 });
  expect(await allStored('clients')).toHaveLength(4);
  expect(await allStored('encounters')).toMatchObject([{ ...TOWN_CENTRE, userId: TEAM.worker.id }]);
});

test('check 7: a completed assessment is counted in the list and ticked on its template', async ({ phone }) => {
  await freshRegion((region) => {
    addClient(region, 'rosa');
    for (const [id, template] of Object.entries(TEMPLATES)) region.put('assessmentTemplates', id, template);
  });
  const [page, other] = await Promise.all([
    phone(TEAM.worker, { at: '/client/rosa?tab=assessments' }),
    phone(TEAM.colleague),
  ]);
  await button(page, /Cold-weather check/).click();
  await choose(page, 'bedding', 'Yes');
  await choose(page, 'numb', 'No');
  await page.getByLabel('if it freezes').pressSequentially('The bus station');
  await button(page, 'Complete').click();
  await expect(shown(page, '1 question still to answer: no. 3')).toBeVisible();

  await replicaSaved(page);
  await page.reload();
  await expect(page.getByLabel('if it freezes')).toHaveValue('The bus station');
  await page.getByLabel('hot meals').fill('0');
  await expect(shown(page, '4 of 4 answered')).toBeVisible();
  await button(page, 'Complete').click();
  await expect.poll(verbs).toEqual(['completed assessment', 'created client', 'started assessment']);

  await db
    .doc('assessmentTemplates/cold-weather')
    .update(stamped({ title: 'Winter check', questions: TEMPLATES['first-contact'].questions }));
  await openTab(other, 'Clients');
  await button(other, /Rosa.*1 completed assessment/).click({ timeout: 60_000 });
  await openTab(other, 'Assessments');
  await expect(button(other, /First contact/)).toContainText('Start');
  await button(other, /Winter check.*Completed \d+ \w+.* · Wren Adler/).click();
  await expect(shown(other, '3. How many hot meals').locator('..')).toHaveText(/yesterday\?0$/);
  await expect(shown(other, 'The bus station')).toBeVisible();
});

test('casework written offline survives a restart and reaches the server', async ({ phone }) => {
  await freshRegion((region) => {
    addClient(region, 'rosa', { by: TEAM.colleague.id });
    region.create('notes', 'theirs', { clientId: 'rosa', body: 'Prefers mornings.' }, TEAM.colleague.id, Date.now());
  });
  const { lat, lng } = spot(400, 300);
  const page = await phone(TEAM.worker, {
    at: '/client/rosa?tab=notes',
    timezoneId: 'America/Los_Angeles',
    geolocation: { latitude: lat, longitude: lng, accuracy: 8 },
  });
  await expect(shown(page, 'Kofi Mensah')).toBeVisible();
  await expect(button(page, /^Edit (note|client)/)).toHaveCount(0);
  const reconnect = await cutServer(page);

  await button(page, 'Add case note').click();
  await field(page, 'Note').fill('Needs <b>boots</b>');
  await expect(shown(page, '18 / 5,000')).toBeVisible();
  await replicaSaved(page);
  await page.goto('/client/rosa?tab=notes');
  await expect(shown(page, 'Prefers mornings.')).toBeVisible();
  await button(page, 'Add case note').click();
  await button(page, 'Save note').click();
  await expect(shown(page, 'Needs <b>boots</b>')).toBeVisible();
  await expect(shown(page, 'Pending')).toBeVisible();
  await button(page, 'Edit note').click();
  await field(page, 'Note').fill('Needs boots, size 7');
  await button(page, 'Save note').click();

  await openTab(page, 'Services');
  await button(page, 'Log service').click();
  await choose(page, 'Service', 'Blanket');
  await button(page, 'Quantity: one more').click();
  await field(page, 'Date').fill('2026-05-24');
  await button(page, 'Save service').click();
  await expect(shown(page, /^24 May.* · Wren Adler/)).toBeVisible();
  await expect(shown(page, /^May 2026$/).locator('..')).toContainText('2 on this phone');

  await openTab(page, 'Encounters');
  await button(page, 'New encounter').click();
  await field(page, 'Note').fill('By the library');
  await expect(shown(page, /^Within /)).toBeVisible();
  await button(page, 'Save encounter').click();
  await expect(page).toHaveURL(/\/chat\/encounters_/);

  await reconnect();
  await expect
    .poll(async () => (await stored('clients', 'rosa')).lastSeen, { timeout: 60_000 })
    .toEqual({ lat, lng, at: expect.any(Number) });
  expect((await allStored('notes')).map(({ body }) => body).sort()).toEqual([
    'Needs boots, size 7',
    'Prefers mornings.',
  ]);
  expect(await allStored('services')).toMatchObject([{ serviceType: 'Blanket', quantity: 2, date: '2026-05-24' }]);
  expect(await verbs()).toEqual(expect.arrayContaining(['edited case note', 'logged encounter', 'logged service']));
});
