import { button, cutServer, expect, field, openTab, replicaSaved, shown, test } from '@/tests/support/browser';
import { addMessages, clearPushes, pushesSent, tokenOf } from '@/tests/support/chat';
import { addIncident } from '@/tests/support/records';
import { allStored, freshRegion, TEAM } from '@/tests/support/region';

const { worker, colleague } = TEAM;
const CHANNEL = 'incidents_flood';
const CHAT = `/chat/${CHANNEL}`;

async function send(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

/** A headless browser has no notification tray and no background, so the page is given both. */
function addTray() {
  window.tray = [];
  window.Notification = function (title, { body }) {
    window.tray.push(Object.assign(this, { title, body }));
  };
  window.Notification.requestPermission = async () => 'granted';
  window.become = (value) => Object.defineProperty(document, 'visibilityState', { value, configurable: true });
}

test('check 5: a message appears live on a second device, which gets a push in the background that opens the chat', async ({
  phone,
}) => {
  await freshRegion((region) => addIncident(region, 'flood'));
  await clearPushes();
  const [a, b] = await Promise.all([phone(worker, { at: CHAT }), phone(colleague)]);
  await b.addInitScript(addTray);
  await b.goto(CHAT);
  await expect(shown(b, 'No messages yet')).toBeVisible();
  await expect.poll(() => allStored('chatFollows')).toHaveLength(2);
  for (const login of [worker, colleague]) await expect.poll(() => tokenOf(login)).not.toBeNull();

  await send(a, 'Water is over the path');
  await expect(shown(b, 'Water is over the path')).toBeVisible();
  await expect(shown(b, 'Wren Adler')).toBeVisible();
  await expect.poll(pushesSent).toMatchObject([{ userId: colleague.id }]);
  await clearPushes();

  await b.evaluate(() => window.become('hidden'));
  await button(b, 'Back').click();
  await openTab(b, 'My Activities');
  await send(a, 'Bring boots');
  await expect.poll(() => b.evaluate(() => window.tray.at(-1)?.body)).toBe('Wren Adler wrote in an incident chat.');
  await b.evaluate(() => {
    window.become('visible');
    window.tray.at(-1).onclick();
  });
  await expect(b).toHaveURL(CHAT);
  await expect(shown(b, 'Bring boots')).toBeVisible();
  await expect
    .poll(pushesSent)
    .toMatchObject([{ userId: colleague.id, token: await tokenOf(colleague), channel: CHANNEL }]);
});

test('chat: older messages load on scroll, and a queued message and a draft survive a restart offline', async ({
  phone,
}) => {
  await freshRegion((region) => {
    addIncident(region, 'flood');
    addMessages(region, CHANNEL, 45);
  });
  const page = await phone(worker, { at: CHAT });
  await expect(shown(page, 'Message 45')).toBeInViewport();
  await expect(shown(page, /^Message 1$/)).toHaveCount(0);
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(shown(page, /^Message 1$/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await replicaSaved(page);
  const reconnect = await cutServer(page);
  await send(page, 'No signal here');
  await expect(shown(page, 'No signal here')).toBeInViewport();
  await field(page, 'Message').fill('Half a thou');
  await replicaSaved(page);
  await page.reload();
  await expect(page.getByRole('img', { name: 'Waiting to send' })).toBeVisible();
  await expect(shown(page, 'Message 45')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('Half a thou');

  await reconnect();
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(shown(page, 'No signal here')).toHaveCount(1);
});
