import { button, cutServer, expect, field, shown, test } from '@/tests/support/browser';
import { addPhotos, chooseHazard, MEDIA_FUNCTION, providerInbox } from '@/tests/support/media-screens';
import { looksOf, markedPhoto, UPRIGHT } from '@/tests/support/photos';
import { addCamp, addIncident } from '@/tests/support/records';
import { allStored, freshRegion, TEAM } from '@/tests/support/region';

let inbox;
test.beforeEach(async () => {
  inbox = await providerInbox();
  await freshRegion((region) => [addCamp(region, 'bridge'), addIncident(region, 'fall'), inbox.addProviders(region)]);
});

// The minute may turn between the preview and Send.
const timeless = (text) => text.replace(/Reported: .*/, '');

test('hazard: a report made offline reaches a mailbox and a webhook as previewed, and Retry goes only to the one that failed', async ({
  phone,
}) => {
  await inbox.setRefusing('works', true);
  const page = await phone(TEAM.colleague, { at: '/encampment/bridge' });
  await button(page, 'Report hazard').click();
  await button(page, 'Preview report').click();
  await expect(shown(page, 'Choose at least one provider')).toBeVisible();

  const reconnect = await cutServer(page);
  await chooseHazard(page, 'Fire risk', 'Fire Marshal', 'Public Works');
  await field(page, 'Description').fill('<b>Propane</b> beside an open fire');
  await addPhotos(page, await markedPhoto());
  await button(page, 'Remove photo 1').waitFor();
  await button(page, 'Preview report').click();
  await shown(page, 'Check and send').waitFor();
  await button(page, 'Back').click();
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Preview report').dblclick({ position: { x: 300, y: 24 } });
  const previewed = await shown(page, /^Hazard: Fire risk/).textContent();
  await button(page, 'Send').click();
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await expect(shown(page, /^Pending$/)).toHaveCount(2);

  await reconnect();
  await expect(shown(page, '1 of 2 reached')).toBeVisible();
  await expect(shown(page, 'Their system did not accept it.')).toBeVisible();
  expect(await allStored('hazardReports')).toMatchObject([{ status: 'failed' }]);

  await inbox.setRefusing('works', false);
  await button(page, 'Retry 1 provider').click();
  await expect(shown(page, /^Sent$/)).toHaveCount(2);
  expect(await allStored('hazardReports')).toMatchObject([{ status: 'sent' }]);
  const received = await inbox.received();
  expect(received.map(({ to }) => to)).toEqual(['duty@fire.test', 'works']);
  for (const { photo, ...notice } of received) {
    expect(timeless(notice.text)).toBe(timeless(previewed));
    expect(JSON.stringify(notice)).not.toMatch(/bridge|kofi/i);
    expect(await looksOf(Buffer.from(photo, 'base64'))).toMatchObject({ top: UPRIGHT });
  }
});

test('hazard: a report from an incident waits for its photo, and can go without one that will not send', async ({
  phone,
}) => {
  const page = await phone(TEAM.worker, { at: '/incident/fall' });
  await page.route(MEDIA_FUNCTION, (route) => route.abort());
  await button(page, 'Report hazard').click();
  await chooseHazard(page, 'Needles', 'Sharps Team');
  await addPhotos(page, await markedPhoto());
  await button(page, 'Remove photo 1').click();
  await button(page, 'Remove photo').click();
  await addPhotos(page, await markedPhoto());
  await button(page, 'Remove photo 1').waitFor();
  await button(page, 'Preview report').click();
  await button(page, 'Send').click();
  await expect(shown(page, 'Not sent: its photo failed')).toBeVisible();
  expect(await allStored('hazardReports')).toEqual([]);

  await button(page, 'Send without photo').click();
  await expect(shown(page, '1 of 1 reached')).toBeVisible();
  expect(await inbox.received()).toMatchObject([{ to: 'pickup@sharps.test', photo: null }]);
  await expect(shown(page, /not sent/i)).toBeHidden();
});
