import { drawScene } from '@/dev/sample/scenes';
import { storeDocuments } from '@/dev/sample/store';
import { button, field, shown } from '@/tests/support/browser';
import { addPhotos, chooseHazard, MEDIA_FUNCTION, providerInbox } from '@/tests/support/media-screens';
import { addCamp } from '@/tests/support/records';
import { freshRegion, TEAM, TEST_REGION } from '@/tests/support/region';
import type { Tour } from '@/tests/support/tours';

const LONG_NAME = 'Greater River County Stormwater and Environmental Health Authority';

export const tour: Tour = {
  name: 'hazards',
  async walk({ phone, see }) {
    const inbox = await providerInbox();
    await inbox.setRefusing('works', true);
    const region = await freshRegion((fresh) => addCamp(fresh, 'bridge', { name: 'North Bridge Camp' }));
    const page = await phone(TEAM.worker, { at: '/encampment/bridge' });
    await button(page, 'Report hazard').click();
    await shown(page, 'No providers are set up').waitFor();
    await see(page, 'no-providers');

    inbox.addProviders(region);
    region.put('providers', 'storm', {
      name: LONG_NAME,
      contactChannel: 'mailto:stormwater.duty.officer@environmental-health.test',
    });
    await storeDocuments(TEST_REGION.id, region.documents);
    await button(page, 'Preview report').click();
    await shown(page, 'Choose at least one provider').waitFor();
    await see(page, 'incomplete');

    await chooseHazard(page, 'Flooding', 'Public Works', LONG_NAME);
    await field(page, 'Description').fill('The storm drain is blocked, and water is over the lower path.');
    await addPhotos(page, await drawScene({ setting: 'bridge', sky: 'rain', tents: 2, flooded: true }));
    await button(page, 'Remove photo 1').waitFor();
    await button(page, 'Type coordinates').scrollIntoViewIfNeeded();
    await see(page, 'filled');
    await button(page, 'Preview report').click();
    await button(page, 'Send').click({ trial: true });
    await see(page, 'preview');

    await page.route(MEDIA_FUNCTION, (route) => route.abort());
    await button(page, 'Send').click();
    await button(page, 'Send without photo').waitFor();
    await see(page, 'photo-failed');
    await page.unroute(MEDIA_FUNCTION);
    await button(page, 'Retry').click();
    await shown(page, '1 of 2 reached').waitFor();
    await button(page, 'Retry 1 provider').waitFor();
    await see(page, 'one-failed');

    await button(page, 'Back').click();
    await button(page, /^Flooding/).scrollIntoViewIfNeeded();
    await see(page, 'listed');
  },
};
