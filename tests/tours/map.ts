import { spot, TOWN_CENTRE } from '@/dev/sample/town';
import { LOGINS } from '@/dev/logins';
import { button, cutServer, field, shown } from '@/tests/support/browser';
import { ground, locationDot, mapDrawn } from '@/tests/support/map';
import { addCamp, addIncident } from '@/tests/support/records';
import { freshRegion, TEAM } from '@/tests/support/region';
import type { Tour } from '@/tests/support/tours';

const LONG_NAME = 'The long row of tents behind the old Millrace Co-operative Creamery loading dock';

async function livedIn({ phone, see }) {
  const page = await phone(LOGINS.coordinator);
  await button(page, /^Client: Rosa/).waitFor();
  await locationDot(page).waitFor();
  await mapDrawn(page);
  await see(page, 'map');

  await button(page, /^Client: Rosa/).click();
  await button(page, 'Open').click();
  await shown(page, 'Latest encounter').waitFor();
  await see(page, 'client');

  await button(page, /^Flooding/).click();
  await button(page, 'Change camp').waitFor();
  await see(page, 'incident');
  await button(page, 'Change camp').click();
  await see(page, 'link-camp');
  await button(page, 'Close').click();

  await button(page, /^East Ramp Camp/).click();
  await shown(page, 'Encampment · active').waitFor();
  await see(page, 'encampment');
  await button(page, 'Report cleared').click();
  await see(page, 'report-cleared');
  await button(page, 'Cancel').click();

  await button(page, 'Show on map').click();
  await button(page, 'Open').waitFor();
  await mapDrawn(page);
  await see(page, 'preview');

  await button(page, 'List of places').click();
  await shown(page, 'nearest first').waitFor();
  await see(page, 'places');

  await page.context().setGeolocation({ latitude: TOWN_CENTRE.lat + 0.004, longitude: TOWN_CENTRE.lng, accuracy: 240 });
  await page.getByRole('tab', { name: 'Incidents' }).click();
  await button(page, 'New incident').click();
  await button(page, 'Overdose').waitFor();
  await see(page, 'incident-types');
  await button(page, 'Overdose').click();
  await shown(page, 'Low accuracy').waitFor();
  await mapDrawn(page);
  await see(page, 'incident-form');
  await page.close();
}

async function hardGoing({ phone, see }) {
  await freshRegion((region) => {
    addCamp(region, 'long', { name: LONG_NAME, ...spot(-60, 60) });
    addIncident(region, 'collapse', spot(-60, 60));
  });
  const page = await phone(TEAM.worker, { permissions: [] });
  await button(page, '2 pins').click();
  await see(page, 'one-spot');
  await button(page, /^The long row/).click();
  await cutServer(page);
  await shown(page, /^Offline/).waitFor();
  await see(page, 'offline-location-off');

  await ground(page).click({ button: 'right', position: { x: 260, y: 280 } });
  await button(page, 'Save encampment').click();
  await shown(page, 'Enter a name').waitFor();
  await see(page, 'new-camp');
  await field(page, 'Name').fill(LONG_NAME);
  await button(page, 'Save encampment').click();
  await button(page, 'Open').click();
  await shown(page, 'Saved on this phone').waitFor();
  await see(page, 'encampment-pending');

  await button(page, 'Back').click();
  await button(page, 'List of places').click();
  await button(page, 'New encampment').click();
  await button(page, 'Type coordinates').click();
  await button(page, 'Save encampment').click();
  await shown(page, 'Place the pin on the map').waitFor();
  await mapDrawn(page);
  await see(page, 'camp-form-refused');
}

export const tour: Tour = {
  name: 'map',
  async walk(tools) {
    await livedIn(tools);
    await hardGoing(tools);
  },
};
