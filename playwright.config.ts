import { defineConfig } from '@playwright/test';
import which from 'which';
import { APP_URL } from './dev/local';
import { TOWN_CENTRE } from './dev/sample/town';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];
const executablePath =
  process.env.CHROMIUM ?? BROWSERS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Browser tests need Chromium. Put it on your PATH, or set CHROMIUM to its file.');

export default defineConfig({
  // Tests share one backend, and some of them move its clock.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screens', testDir: 'tests/screens' },
  ],
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from the sample environments' timezone, so that any use of the device's shows up.
    timezoneId: 'Asia/Tokyo',
    geolocation: { latitude: TOWN_CENTRE.lat, longitude: TOWN_CENTRE.lng, accuracy: 8 },
    permissions: ['geolocation'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      // No host but this one can be reached, and the map is drawn without a graphics card.
      args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        '--enable-unsafe-swiftshader',
      ],
    },
  },
});
