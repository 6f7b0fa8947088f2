import { add as addCasework } from '@/dev/sample/extras/casework';
import { LOGINS } from '@/dev/logins';
import { riverCounty } from '@/dev/sample/river-county';
import { storeDocuments } from '@/dev/sample/store';
import { button, cutServer, field, openTab, shown } from '@/tests/support/browser';
import { freshRegion, TEAM } from '@/tests/support/region';
import type { Tour } from '@/tests/support/tours';

function storeSample(region) {
  for (const [path, content] of riverCounty(Date.now()).documents)
    if (!path.startsWith('activities/')) region.documents.set(path, content);
  for (const { id, displayName } of Object.values(LOGINS)) region.put('staff', id, { displayName });
  addCasework(region);
  return storeDocuments(region.environment.id, region.documents);
}

export const tour: Tour = {
  name: 'clients',
  async walk({ phone, see }) {
    const region = await freshRegion();
    const page = await phone(TEAM.worker);
    const tap = (name) => button(page, name).first().click();
    const seeWith = async (text, state) => {
      await shown(page, text).first().waitFor();
      await see(page, state);
    };

    await openTab(page, 'Clients');
    await seeWith('No clients yet', 'empty');
    await storeSample(region);
    await shown(page, `${region.all('clients').length} people`).waitFor();
    await see(page, 'list');
    await tap(/Rosa/);
    await seeWith('Earlier', 'profile');
    await openTab(page, 'Notes');
    await seeWith('Ready to try a shelter', 'notes');

    await openTab(page, 'Assessments');
    await seeWith('In progress', 'assessments');
    await tap(/First contact/);
    await seeWith('Where did you sleep', 'answers');
    await tap('Start a new one');
    await page.getByRole('radio', { name: 'Tent' }).click();
    await page.getByLabel('How many months').fill('a few');
    await tap('Complete');
    await seeWith('Question 2: Enter a number', 'assessment');
    await tap('Finish later');

    await openTab(page, 'Services');
    await shown(page, 'Last 6 months').evaluate((heading) => heading.scrollIntoView());
    await see(page, 'services');
    await tap('Log service');
    await tap('Save service');
    await seeWith('Choose a service', 'service-form');
    await tap('Back');

    await openTab(page, 'Encounters');
    await seeWith('Gave socks', 'encounters');
    await tap('New encounter');
    await seeWith(/^Within /, 'encounter-form');
    await tap('Back');
    await tap('Back');

    await cutServer(page);
    await field(page, 'Search by name or alias').fill('Zebedee');
    await seeWith('Nobody by that name', 'no-match');
    await tap('Clear search');
    await tap('New client');
    await field(page, 'First name').fill('Katharine');
    await seeWith('Already on record?', 'new-client');
    await field(page, 'First name').fill('María de los Ángeles Featherstonehaugh-Okonkwo');
    await field(page, 'Alias').fill('The Duchess of Foundry Street');
    await shown(page, /^Within /).waitFor();
    await tap('Save client');
    await openTab(page, 'Notes');
    await seeWith('Pending', 'long-name-offline');

    await tap('Add case note');
    await field(page, 'Note').fill('Would like a bed by Friday.');
    await tap('Back');
    await seeWith('not saved yet', 'unsaved');
    await tap('Add case note');
    await page.evaluate('Storage.prototype.setItem = () => { throw new Error("Full"); }; true');
    await tap('Save note');
    await seeWith('storage may be full', 'note-failed');
  },
};
