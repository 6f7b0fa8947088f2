import { addPeople } from '@/dev/sample/people';
import { addPlacements } from '@/dev/sample/placements';
import { riverCountyShelters } from '@/dev/sample/shelters';
import { button, cutServer, field, openTab, shown, travelTo } from '@/tests/support/browser';
import { addStay } from '@/tests/support/inventory';
import { freshRegion, TEAM } from '@/tests/support/region';
import type { Tour } from '@/tests/support/tours';
import { at, dateOf } from '@/tests/support/week';

const EVENING = at('Mon 19:40');
const LONG_NAME = 'Sisters of Providence Emergency Cold-Weather Overflow Shelter for Women and Families, East Annexe';

function fill(region) {
  for (const [id, shelter] of Object.entries(riverCountyShelters(1))) region.put('inventory', id, shelter);
  region.put('inventory', 'annexe', { name: LONG_NAME, capacity: 1200 });
  region.put('inventory', 'armoury', { name: 'Old Armoury', capacity: 40, reservable: false });
  addPeople(region, +EVENING);
  addPlacements(region, +EVENING);
  addStay(region, 'nadia', 'alder-womens', EVENING);
  const late = addStay(region, 'joe', 'harbor-house', EVENING);
  region.put('reservations', late, { decidedAt: +at('Sun 19:40') });
  const change = (inventoryId, first, last, delta) =>
    region.act(TEAM.coordinator, EVENING, 'addCapacityChange', {
      inventoryId,
      change: { from: dateOf(first), to: dateOf(last), delta },
    });
  change('foundry-mission', 'Mon', 'Fri', -3);
  change('harbor-house', 'Wed', 'Fri', 15);
  // Only these kinds are on show, and the others would each set off a trigger.
  for (const path of region.documents.keys())
    if (/^(encounters|needsReports)\//.test(path)) region.documents.delete(path);
}

const toTop = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));

export const tour: Tour = {
  name: 'inventory',
  async walk({ phone, see }) {
    await freshRegion(fill);
    await travelTo(EVENING);
    const page = await phone(TEAM.coordinator);
    const back = () => button(page, 'Back').click();
    await openTab(page, 'Dashboard');
    await shown(page, 'Your placements').waitFor();
    await button(page, /^\d+ Due to arrive/).waitFor();
    await see(page, 'dashboard');

    await button(page, /Due to arrive/).click();
    await shown(page, /1 overdue/).waitFor();
    await see(page, 'arrivals');
    await back();

    await button(page, 'Search').click();
    await see(page, 'search');
    await button(page, /^Juniper Refuge/).click();
    await see(page, 'confidential');
    await back();
    await button(page, /^Sisters/).click();
    await shown(page, 'Nobody is placed here tonight').waitFor();
    await see(page, 'long-name');
    await back();

    await button(page, /^Harbor House/).click();
    await shown(page, '10 placed').waitFor();
    await see(page, 'item');
    await openTab(page, 'Capacity');
    await toTop(shown(page, 'Last 14 nights'));
    await see(page, 'capacity');
    await button(page, 'Change capacity').click();
    await page.getByRole('radio', { name: 'Fewer beds' }).click();
    await button(page, '15').click();
    await see(page, 'capacity-sheet');
    await button(page, 'Close').click();

    await button(page, 'Edit').click();
    await field(page, 'Capacity').fill('-4');
    await button(page, 'Save').click();
    await see(page, 'editor');
    await button(page, /^Monday: /).click();
    await button(page, 'Add period').click();
    await field(page, 'Closes (2)').fill('18:00');
    await toTop(shown(page, 'Weekly hours').first());
    await see(page, 'editor-hours');
    await toTop(shown(page, /^Position$/));
    await see(page, 'editor-facts');
    await back();
    await back();

    await field(page, 'Search inventory').fill('zzz');
    await shown(page, 'Nothing matches').waitFor();
    await see(page, 'no-match');
    await button(page, 'Show all inventory').click();
    await cutServer(page);
    await shown(page, /^as of/).waitFor();
    await toTop(shown(page, 'Your placements'));
    await see(page, 'offline');
  },
};
