import { AxeBuilder } from '@axe-core/playwright';
import { SIZE } from '@/constants/theme';
import { expect, test } from '@/tests/support/browser';
import { settled, TOURS } from '@/tests/support/tours';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROLS =
  ':is(button, a, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]):not([aria-hidden="true"] *)';

async function violationsOn(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
}

const smallTargetsOn = (page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < least)
          .map((control) => control.ariaLabel ?? control.textContent),
      SIZE.touch,
    );

for (const { name, walk } of TOURS) {
  test(`accessibility: ${name}`, async ({ phone }) => {
    test.setTimeout(900_000);
    async function see(page, state) {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await settled(page);
        expect.soft(await violationsOn(page), `${state}, ${colorScheme}`).toEqual([]);
      }
      expect.soft(await smallTargetsOn(page), `${state}: targets under ${SIZE.touch} points`).toEqual([]);
    }

    await walk({ phone, see });
  });
}
