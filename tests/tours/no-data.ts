import { noop } from 'es-toolkit';
import { cutServer, fillSignIn, replicaSaved, shown } from '@/tests/support/browser';
import { addCamp, addClient, addIncident } from '@/tests/support/records';
import { freshRegion, TEAM } from '@/tests/support/region';
import type { Tour } from '@/tests/support/tours';

/** These show what the first sync brings. */
const MIRRORED = {
  map: '/',
  clients: '/clients',
  dashboard: '/dashboard',
  places: '/places',
  'incident-types': '/incident-types',
  client: '/client/rosa',
  encampment: '/encampment/bridge',
  incident: '/incident/flood',
  item: '/inventory/harbor',
  directions: '/directions/encampments/bridge',
};

/** These ask the server when they open. */
const QUERIED = {
  activities: '/activities',
  requests: '/requests',
  arrivals: '/arrivals',
  roster: '/inventory/harbor',
  ...Object.fromEntries(
    ['notes', 'assessments', 'services', 'encounters', 'placements'].map((tab) => [tab, `/client/rosa?tab=${tab}`]),
  ),
  chat: '/chat/incidents_flood',
  photos: '/photos/bridge',
  hazard: '/hazard/needles',
  'note-form': '/note-form?clientId=rosa&id=boots',
};

const DATA = /Listen\/channel|test-region\/documents:runQuery/;

/** Sent with no sign-in, a request is refused by the rules. */
function sendUnsigned(route) {
  const { authorization: _, ...headers } = route.request().headers();
  return route.continue({ headers, postData: route.request().postData()?.replace('Authorization', 'Unsigned') });
}

const TROUBLES = {
  loading: {
    cause: (page) => page.route(DATA, noop),
    sign: (page) => page.getByRole('progressbar').or(shown(page, /^Loading/)),
  },
  failed: { cause: (page) => page.route(DATA, sendUnsigned), sign: (page) => shown(page, /retry/i) },
  offline: { cause: cutServer, sign: (page) => shown(page, /^Offline|on this phone/) },
};

const EMPTY = {
  cause: noop,
  sign: (page) => page.locator('body:not(:has([role=progressbar]:visible)):has([role=heading])'),
};

/** Follows a link as a phone does, without starting the app again. */
const follow = (page, link) =>
  page.evaluate((to) => {
    history.pushState({}, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, link);

export const tour: Tour = {
  name: 'no-data',
  async walk({ phone, see }) {
    await freshRegion((region) => {
      addClient(region, 'rosa');
      addCamp(region, 'bridge');
      addIncident(region, 'flood');
      region.put('inventory', 'harbor', { name: 'Harbor House', capacity: 5 });
    });
    const page = await phone(null);

    async function seeEach(screens, states) {
      for (const [state, { cause, sign }] of Object.entries(states)) {
        await cause(page);
        await page.goto('/activities');
        await sign(page).first().waitFor();
        for (const [name, link] of Object.entries(screens)) {
          await follow(page, link);
          await sign(page).first().waitFor();
          await see(page, `${name}-${state}`);
        }
      }
    }

    await TROUBLES.loading.cause(page);
    await fillSignIn(page, TEAM.coordinator);
    await page.getByRole('tab', { name: 'Map' }).waitFor();
    await seeEach(MIRRORED, TROUBLES);

    await page.unrouteAll();
    await page.goto('/place/rosa');
    await shown(page, 'Harbor House').waitFor();
    await replicaSaved(page);
    await seeEach(QUERIED, { empty: EMPTY, ...TROUBLES });
  },
};
