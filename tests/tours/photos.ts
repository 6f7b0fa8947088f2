import { drawScene } from '@/dev/sample/scenes';
import { button, cutServer, field, shown } from '@/tests/support/browser';
import { addPhotos, MEDIA_FUNCTION } from '@/tests/support/media-screens';
import { grainyPhoto } from '@/tests/support/photos';
import { addCamp, addClient } from '@/tests/support/records';
import { freshRegion, TEAM } from '@/tests/support/region';
import type { Tour } from '@/tests/support/tours';

export const tour: Tour = {
  name: 'photos',
  async walk({ phone, see }) {
    const [day, ...others] = await Promise.all(
      ['day', 'night', 'rain', 'evening'].map((sky, index) =>
        drawScene({ setting: 'bridge', sky, tents: 2 + (index % 3) }),
      ),
    );
    await freshRegion((region) => {
      addCamp(region, 'bridge', { name: 'North Bridge Camp', description: 'Six tents under the east ramp.' });
      addClient(region, 'rosa');
    });
    const page = await phone(TEAM.worker, { at: '/encampment/bridge' });
    await button(page, 'Add photos').click();
    await see(page, 'add');
    await button(page, 'Close').click();

    await addPhotos(page, ...others);
    await button(page, 'Photo 3').waitFor();
    await button(page, 'Photo 1').waitFor();
    // Holds the upload after its first part.
    await page.route(
      MEDIA_FUNCTION,
      (route) => Number(route.request().headers()['upload-offset']) > 0 || route.continue(),
    );
    await addPhotos(page, await grainyPhoto(2048, 1536), day);
    await button(page, /^Photo 2: Sending [1-9]/).waitFor();
    await see(page, 'sending');

    await page.route(MEDIA_FUNCTION, (route) => route.abort());
    await page.reload();
    await shown(page, '2 photos not sent').waitFor();
    await see(page, 'failed');
    await page.unroute(MEDIA_FUNCTION);
    await cutServer(page);
    await button(page, 'Retry').click();

    await button(page, 'Open photo').click();
    await button(page, 'Edit caption').click();
    await field(page, 'What it shows').fill(
      'The path floods after rain, so the tents have moved up to the ledge under the east ramp',
    );
    await see(page, 'caption');
    await button(page, 'Save caption').click();
    await see(page, 'viewer');
    await button(page, 'Zoom in').click();
    await button(page, 'Remove').click();
    await see(page, 'remove');

    await page.goto('/client-detail/rosa');
    await button(page, 'Add photos').click();
    await see(page, 'consent');
  },
};
