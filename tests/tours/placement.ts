import { setServerClock } from '@/dev/adapters/server-clock';
import { LOGINS } from '@/dev/logins';
import { riverCounty } from '@/dev/sample/river-county';
import { DAY } from '@/domain/local-time';
import { button, cutServer, shown } from '@/tests/support/browser';
import { addCompanion, card, loseReplies, news } from '@/tests/support/placing';
import { freshRegion, TEAM } from '@/tests/support/region';
import type { Tour } from '@/tests/support/tours';

const EVENING = new Date('2030-01-10T19:05-08:00');

function fill(region) {
  for (const [path, content] of riverCounty(+EVENING).documents) {
    if (/^(clients|inventory|reservations|openReservations)\//.test(path)) region.documents.set(path, content);
  }
  for (const { id, displayName } of Object.values(LOGINS)) region.put('staff', id, { displayName });
  region.put('clients', 'walter', { firstName: 'Walter-Bartholomew Maximilian', alias: 'Professor of Library Steps' });
  region.put('inventory', 'canal-respite', { name: 'Canal Street Medical Respite and Winter Emergency Centre' });
  const request = region.act(TEAM.worker, EVENING, 'requestReservation', {
    clientId: 'rosa',
    inventoryId: 'harbor-house',
  });
  region.act(TEAM.coordinator, EVENING, 'approveReservation', request);
  const stale = { clientId: 'jordan', inventoryId: 'northside-youth' };
  region.act(TEAM.worker, new Date(+EVENING - DAY), 'requestReservation', stale);
  const lapsed = { clientId: 'walter', inventoryId: 'canal-respite' };
  region.act(TEAM.coordinator, new Date(+EVENING - DAY), 'assignReservation', lapsed);
}

export const tour: Tour = {
  name: 'placement',
  async walk({ phone, see }) {
    await freshRegion(fill);
    setServerClock(EVENING);
    async function seeOnce(page, text, state) {
      await shown(page, text).first().waitFor();
      await see(page, state);
    }

    const worker = await phone(TEAM.worker, { at: '/clients' });
    await seeOnce(worker, 'Approved for Rosa', 'answer');
    await button(news(worker), 'View').click();
    await seeOnce(worker, 'No pets tonight', 'current');
    await button(worker, 'Release bed').click();
    await button(worker, 'Release now').click();
    await seeOnce(worker, 'Choose a reason', 'release');
    await worker.goto('/client/jordan');
    await seeOnce(worker, 'Cancel request', 'requested');
    await button(worker, 'Add needs').click();
    await seeOnce(worker, 'Save needs', 'needs');
    await worker.close();

    const page = await phone(TEAM.coordinator, { at: '/requests' });
    await seeOnce(page, 'Terrence', 'queue');
    await button(card(page, 'Terrence'), 'Decline').click();
    await seeOnce(page, 'Usual reasons', 'decline');

    await page.goto('/inventory/harbor-house');
    await button(page, /^Rosa/).click();
    await seeOnce(page, 'Open profile', 'sheet');
    await button(page, 'Set last night').click();
    await seeOnce(page, 'From tonight', 'last-night');
    await button(page.getByRole('dialog', { name: 'Set last night' }), 'Close').click();
    await button(page, 'Move').click();
    await seeOnce(page, 'Move here', 'move');

    await page.goto('/client/andre');
    await button(page, 'Extend').click();
    await seeOnce(page, 'No space available', 'no-space');
    await page.goto('/client/walter');
    await seeOnce(page, 'Just ended', 'lapsed-long-names');
    await button(page, 'Place client').click();
    await seeOnce(page, /^Assign$/, 'place');

    await page.goto('/place/june');
    await addCompanion(page, 'Earl');
    await see(page, 'together');
    await loseReplies(page, 'assignReservation');
    await Promise.all([page.waitForRequest(/assignReservation/), button(card(page, 'Harbor House'), 'Assign').click()]);
    await cutServer(page);
    await card(page, 'Juniper Refuge').scrollIntoViewIfNeeded();
    await seeOnce(page, 'No answer yet', 'unconfirmed');
  },
};
