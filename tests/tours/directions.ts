import { storeEnvironment } from '@/dev/sample/store';
import { spot } from '@/dev/sample/town';
import { button, cutServer, shown } from '@/tests/support/browser';
import { addCamp, addIncident } from '@/tests/support/records';
import { freshRegion, TEAM, TEST_REGION } from '@/tests/support/region';
import { BROKEN_SHELTER, GROVE, standAt } from '@/tests/support/routes';
import type { Tour } from '@/tests/support/tours';

const LONG_NAME = 'Van stuck on the logging track past the old quarry, beyond the second river ford';

export const tour: Tour = {
  name: 'directions',
  async walk({ phone, see }) {
    await freshRegion((region) => {
      addCamp(region, 'grove', { ...GROVE, name: 'Alder Park Grove' });
      addIncident(region, 'far', { ...spot(7_500, 2_000), name: LONG_NAME });
      region.put('inventory', 'broken', BROKEN_SHELTER);
      const secret = { name: 'Safe Harbour', confidential: true, address: null, position: null };
      region.put('inventory', 'refuge', { ...BROKEN_SHELTER, ...secret });
    });
    const page = await phone(TEAM.worker, { at: '/directions/encampments/grove' });
    async function at(state, text, getThere) {
      await getThere?.();
      await shown(page, text).first().waitFor();
      await see(page, state);
    }
    const publish = (versions) => storeEnvironment({ ...TEST_REGION, ...versions }).then(() => page.goto('/'));

    await at('setting-off', 'Walk west on Main Street');
    await at('steps', 'Arrive at your destination', () => button(page, 'Steps').click());
    await button(page, 'Close').click();
    await at('turning', /^Turn right/, () => standAt(page, -250, 0));
    const reconnect = await cutServer(page);
    await at('offline', 'You are offline');
    await reconnect();
    await at('last-stretch', 'off the road', () => standAt(page, -320, 245));
    await at('arrived', 'You have arrived', () => standAt(page, -365, 240));
    await at('outside', 'outside the street data', () => page.goto('/directions/incidents/far'));
    await at('confidential', 'No position on record', () => page.goto('/directions/inventory/refuge'));
    await at('crash', 'Something went wrong', () => page.goto('/directions/inventory/broken'));
    await page.context().clearPermissions();
    await at('location-off', 'Location is off', () => page.goto('/directions/encampments/grove'));
    await at('update-offered', 'Update available', () => publish({ latestVersion: '12.1.0' }));
    await at('update-required', 'Update required', () => publish({ minVersion: '12.0.0' }));
    await at('update-before-sign-in', 'Choose another environment', () => button(page, 'Log out').click());
  },
};
