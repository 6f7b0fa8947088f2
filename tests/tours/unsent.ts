import sharp from 'sharp';
import { DAY, HOUR } from '@/domain/local-time';
import { button, cutServer, field, openTab, replicaSaved, shown } from '@/tests/support/browser';
import { addCamp, addIncident, clientNamed } from '@/tests/support/records';
import { db, freshRegion, TEAM } from '@/tests/support/region';
import type { Tour } from '@/tests/support/tours';

function addWork(region) {
  const yesterday = Date.now() - DAY;
  region.put('inventory', 'harbor', { name: 'Harbor House', capacity: 5 });
  region.create('clients', 'rosa', { ...clientNamed('Rosa'), alias: 'Sparrow' }, 'wren', yesterday - HOUR);
  region.create('notes', 'boots', { clientId: 'rosa', body: 'Needs boots.' }, 'wren', yesterday);
  region.act(TEAM.worker, new Date(), 'requestReservation', { clientId: 'rosa', inventoryId: 'harbor' });
  addCamp(region, 'bridge', { name: 'North Bridge Camp' });
  addIncident(region, 'flood', { name: 'Flooding on the lower path between the east ramp and the old ferry landing' });
}

export const tour: Tour = {
  name: 'unsent',
  async walk({ phone, see }) {
    await freshRegion(addWork);
    const page = await phone(TEAM.worker, { at: '/unsent' });
    await shown(page, 'Nothing left to send').waitFor();
    await see(page, 'empty');

    await page.goto('/note-form?clientId=rosa&id=boots');
    await field(page, 'Note').fill('Needs boots, size 6. Will come to the depot on Friday.');
    await db.doc('notes/boots').update({ body: 'Has boots now.', rev: 2 });
    await button(page, 'Save note').click();
    await openTab(page, 'My Activities');
    await shown(page, '1 change not sent').waitFor();
    await see(page, 'activities');
    await replicaSaved(page);
    await page.goto('/unsent');
    await button(page, 'Use mine').waitFor();
    await see(page, 'conflict');
    for (const name of ['Discard', 'Discard for good']) await button(page, name).click();
    await shown(page, 'Nothing left to send').waitFor();

    await cutServer(page);
    await page.goto('/client-form');
    await field(page, 'First name').fill('Lee');
    await field(page, 'Description').fill('Grey beanie and a blue rucksack. '.repeat(15));
    for (const name of ['Add photo', 'Yes, they agreed']) await button(page, name).click();
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Choose from library').click(),
    ]);
    const buffer = await sharp('assets/icon.png').jpeg().toBuffer();
    await chooser.setFiles({ name: 'lee.jpg', mimeType: 'image/jpeg', buffer });
    await button(page, /^Remove/).waitFor();
    await button(page, 'Save client').click();
    await shown(page, '3 to send').click();
    await shown(page, 'Waiting to send').waitFor();
    await see(page, 'waiting');
    await button(page, 'Discard').first().click();
    await see(page, 'discard');

    await page.goto('/note-form?clientId=rosa');
    await field(page, 'Note').fill('Asked about the clinic');
    await button(page, 'Back').click();
    await openTab(page, 'Dashboard');
    await button(page, 'Log out').click();
    await see(page, 'log-out');
    await button(page, 'See unsent work').click();
    await shown(page, 'Drafts, not saved yet').waitFor();
    await see(page, 'drafts');
  },
};
