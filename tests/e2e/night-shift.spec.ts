import { setServerClock } from '@/dev/adapters/server-clock';
import { daily } from '@/dev/sample/shelters';
import { spot } from '@/dev/sample/town';
import { button, expect, field, openTab, shown, test, travelTo } from '@/tests/support/browser';
import { addCompanion, card, choice, news, toast } from '@/tests/support/placing';
import { addClient } from '@/tests/support/records';
import { freshRegion, TEAM } from '@/tests/support/region';

const [HARBOR, CANAL, YOUTH] = ['Harbor House', 'Canal Respite', 'Northside Youth'];
const SHELTERS = {
  harbor: { name: HARBOR, capacity: 3, position: spot(0, 600), pets: true, couples: true, lastIntake: '22:00' },
  canal: { name: CANAL, capacity: 1, position: spot(0, 400), stepFree: true },
  youth: { name: YOUTH, capacity: 2, position: spot(0, 200), minAge: 18, maxAge: 24 },
};
const at = (moment) => new Date(`2030-01-${moment}-08:00`);

function fill(region) {
  const usual = { hours: daily('17:00', '07:00'), pets: false, couples: false, stepFree: false };
  for (const [id, shelter] of Object.entries(SHELTERS)) region.put('inventory', id, { ...usual, ...shelter });
  for (const id of ['rosa', 'june', 'earl', 'walter', 'otis']) addClient(region, id, { birthYear: 1975 });
  addClient(region, 'jordan', { birthYear: 2010 });
}

async function goToTab(page, name) {
  const tab = page.getByRole('tab', { name });
  await expect(async () => {
    if (!(await tab.isVisible())) await button(page, 'Back').click({ timeout: 2_000 });
    await expect(tab).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await openTab(page, name);
}

async function openShelter(page, name) {
  await goToTab(page, 'Dashboard');
  await button(page, new RegExp(`^${name}.*free`)).click();
}

async function dismiss(page, message) {
  await expect(toast(page)).toContainText(message);
  await button(page, 'Dismiss').evaluateAll((buttons) => buttons.forEach((one) => one.click()));
}

test('night shift: five people are placed, beds change hands, and the counts stay right on two phones', async ({
  phone,
}) => {
  test.slow();
  await freshRegion(fill);
  setServerClock(at('07T19:00'));
  const [worker, coordinator] = await Promise.all([phone(TEAM.worker), phone(TEAM.coordinator)]);

  async function expectFree(...counts) {
    for (const page of [worker, coordinator]) {
      await goToTab(page, 'Dashboard');
      for (const [index, name] of [HARBOR, CANAL, YOUTH].entries()) {
        await expect(button(page, new RegExp(`^${name}.* ${counts[index]}( free)?$`))).toBeVisible();
      }
    }
  }

  async function request(name, { need, companion, best, shelter = best }) {
    await goToTab(worker, 'Clients');
    await button(worker, new RegExp(`^${name}`)).click();
    if (need) {
      await button(worker, 'Add needs').click();
      await worker.getByRole('checkbox', { name: need }).click();
      await button(worker, 'Save needs').click();
    }
    await button(worker, 'Place client').click();
    if (companion) await addCompanion(worker, companion);
    if (best) await expect(card(worker, /./).first()).toHaveAccessibleName(best);
    await button(card(worker, shelter), 'Request').click();
    await dismiss(worker, `Asked for ${shelter} for ${name}`);
  }

  async function approve(name, shelter) {
    await button(card(coordinator, name), 'Approve').click();
    await dismiss(coordinator, 'Approved');
    await expect(news(worker)).toContainText(`Approved for ${name.split(' ')[0]}`);
    await expect(news(worker)).toContainText(`${shelter}, until Tue 11:00`);
    await button(worker, 'Got it').click();
  }

  async function changeCapacity(shelter, direction, count) {
    await openShelter(coordinator, shelter);
    await button(coordinator, 'Change capacity').click();
    await choice(coordinator, direction).click();
    await field(coordinator, 'How many').fill(count);
    await button(coordinator, 'Save change').click();
    await expect(coordinator.getByRole('dialog')).toBeHidden();
  }

  await test.step('a dog, a couple, a 19-year-old and a wheelchair each lead to the right shelter', async () => {
    await request('Rosa', { need: 'Has a pet', best: HARBOR });
    await request('June', { need: 'With a partner', companion: 'Earl', best: HARBOR });
    await request('Jordan', { best: YOUTH });
    await request('Walter', { need: 'Step-free', best: CANAL });
    await expectFree('3 of 3', '1 of 1', '2 of 2');

    await button(coordinator, '4 Requests').click();
    await approve('Rosa', HARBOR);
    await approve('June and Earl', HARBOR);
    await approve('Jordan', YOUTH);
    await approve('Walter', CANAL);
    await expect(shown(coordinator, 'Nobody is waiting')).toBeVisible();
    await expectFree('0 of 3', '0 of 1', '1 of 2');
  });

  await test.step('a no-show’s bed goes to the next request', async () => {
    await request('Otis', { shelter: HARBOR });
    await travelTo(at('07T22:15'), worker, coordinator);
    await openShelter(coordinator, HARBOR);
    await button(coordinator, /^Rosa.*Overdue/).click();
    await button(coordinator, 'Release bed').click();
    await choice(coordinator, 'No-show').click();
    await button(coordinator, 'Release now').click();
    await dismiss(coordinator, 'Bed released');
    await expect(news(worker)).toContainText('Rosa’s bed was released');
    await button(worker, 'Got it').click();
    await expectFree('1 of 3', '0 of 1', '1 of 2');

    await button(coordinator, /^1 Request/).click();
    await approve('Otis', HARBOR);
    await expectFree('0 of 3', '0 of 1', '1 of 2');
  });

  await test.step('overflow opens, and a closure is met by moving someone', async () => {
    await changeCapacity(CANAL, 'More beds', '2');
    await expectFree('0 of 3', '2 of 3', '1 of 2');
    await changeCapacity(HARBOR, 'Fewer beds', '1');
    await expectFree('0 free, 1 over', '2 of 3', '1 of 2');

    await openShelter(coordinator, HARBOR);
    await button(coordinator, /^Otis/).click();
    await button(coordinator, 'Move').click();
    await button(card(coordinator, CANAL), 'Move here').click();
    await dismiss(coordinator, `Otis: ${CANAL}`);
    await expect(news(worker)).toContainText('Otis was moved');
    await button(worker, 'Got it').click();
    await expectFree('0 of 2', '1 of 3', '1 of 2');
  });

  await test.step('midnight frees no bed, and check-out frees them all', async () => {
    await travelTo(at('08T00:30'), worker, coordinator);
    await expectFree('0 of 2', '1 of 3', '1 of 2');
    await travelTo(at('08T11:00'), worker, coordinator);
    await expectFree('3 of 3', '1 of 1', '2 of 2');
  });
});
