import { button, cutServer, expect, field, fillSignIn, openTab, shown, test } from '@/tests/support/browser';
import { tokenOf } from '@/tests/support/chat';
import { addClient } from '@/tests/support/records';
import { allStored, freshRegion, stored, TEAM } from '@/tests/support/region';

const { worker } = TEAM;

async function saveNote(page, text) {
  await field(page, 'Note').fill(text);
  await button(page, 'Save note').click();
}

async function saveNoteOffline(page, text) {
  await field(page, 'Note').waitFor();
  const reconnect = await cutServer(page);
  await saveNote(page, text);
  return reconnect;
}

test('unsent work: in a conflict between two devices the server’s version stays, and the user’s text is kept', async ({
  phone,
}) => {
  await freshRegion((region) => {
    addClient(region, 'rosa');
    region.create('notes', 'boots', { clientId: 'rosa', body: 'Needs boots' }, worker.id, Date.now());
  });
  const at = '/note-form?clientId=rosa&id=boots';
  const [mobile, tablet] = await Promise.all([phone(worker, { at }), phone(worker, { at })]);
  const body = async () => (await stored('notes', 'boots')).body;

  const reconnect = await saveNoteOffline(mobile, 'Needs boots, size 6');
  await openTab(mobile, 'My Activities');
  await expect(button(mobile, /Rosa.*edited case note.*Pending/)).toBeVisible();
  await saveNote(tablet, 'Has boots now');
  await expect.poll(body).toBe('Has boots now');

  await reconnect();
  await button(mobile, 'See yours').click();
  for (const text of ['Changed elsewhere', 'Has boots now', 'Needs boots, size 6'])
    await expect(shown(mobile, text)).toBeVisible();
  expect(await body()).toBe('Has boots now');
  await button(mobile, 'Use mine').click();
  await expect(shown(mobile, 'Nothing left to send')).toBeVisible();

  await openTab(tablet, 'My Activities');
  await button(tablet, /Rosa.*added case note/).click();
  await expect(tablet.getByRole('tab', { name: 'Notes', selected: true })).toBeVisible();
  await expect(shown(tablet, 'Needs boots, size 6')).toBeVisible();
});

test('log out: it warns of unsent work, which is discarded or kept for the user’s return as they choose', async ({
  phone,
}) => {
  await freshRegion((region) => addClient(region, 'rosa'));
  const page = await phone(worker);

  async function logOutWith(note, ...choices) {
    await page.goto('/note-form?clientId=rosa');
    const reconnect = await saveNoteOffline(page, note);
    await openTab(page, 'Dashboard');
    await button(page, 'Log out').click();
    await expect(shown(page, '1 change not sent yet')).toBeVisible();
    await button(page, 'See unsent work').click();
    await expect(shown(page, note)).toBeVisible();
    for (const name of ['Back', 'Log out', ...choices]) await button(page, name).click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await reconnect();
    await fillSignIn(page, worker);
    await openTab(page, 'Dashboard');
  }

  await logOutWith('Written by mistake', 'Discard and log out', 'Discard for good');
  await logOutWith('Worth keeping', 'Keep and log out');
  await expect.poll(() => allStored('notes')).toMatchObject([{ body: 'Worth keeping' }]);

  await page.goto('/unsent');
  await button(page, 'Go back').click();
  await expect.poll(() => tokenOf(worker)).not.toBeNull();
  await openTab(page, 'Dashboard');
  for (const name of ['Log out', 'Log out now']) await button(page, name).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => tokenOf(worker)).toBeNull();
});
