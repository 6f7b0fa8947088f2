import { mkdir, rm } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from '@/tests/support/browser';
import { settled, TOURS } from '@/tests/support/tours';

const USUAL = { width: 390, height: 844 };
const SMALL = { width: 320, height: 640 };
const GAP = 12;
// The last is how a tour walks on.
const VIEWS = [
  { colorScheme: 'dark', size: USUAL, left: USUAL.width + GAP },
  { colorScheme: 'dark', size: SMALL, left: 2 * USUAL.width + SMALL.width + 3 * GAP },
  { colorScheme: 'light', size: SMALL, left: 2 * (USUAL.width + GAP) },
  { colorScheme: 'light', size: USUAL, left: 0 },
] as const;
const SHEET = {
  width: 2 * (USUAL.width + SMALL.width) + 3 * GAP,
  height: USUAL.height,
  channels: 3,
  background: 'grey',
} as const;

for (const { name, walk } of TOURS) {
  test(`screens: ${name}`, async ({ phone }) => {
    test.setTimeout(900_000);
    const folder = `dist/screens/${name}`;
    await rm(folder, { recursive: true, force: true });
    await mkdir(folder, { recursive: true });

    // One picture for each state: light and dark, at both widths.
    async function see(page, state) {
      const shots = [];
      // A phone has no pointer to hover with.
      await page.mouse.move(0, 0);
      for (const { colorScheme, size, left } of VIEWS) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(size);
        await settled(page);
        shots.push({ input: await page.screenshot(), left, top: 0 });
        expect
          .soft(await page.evaluate(() => document.documentElement.scrollWidth), state)
          .toBeLessThanOrEqual(size.width);
      }
      await sharp({ create: SHEET }).composite(shots).toFile(`${folder}/${state}.png`);
    }

    await walk({ phone, see });
  });
}
