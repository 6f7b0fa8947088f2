import { openDrafts } from '@/services/drafts';
import { memoryDevice } from '@/tests/support/memory-device';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a flush keeps the latest text though no timer ever runs', async () => {
  const { vault } = memoryDevice();
  const drafts = await openDrafts(vault);
  drafts.set('note/rosa', 'Needs');
  drafts.set('note/rosa', 'Needs boots');
  await drafts.flush();
  expect((await openDrafts(vault)).get('note/rosa')).toBe('Needs boots');
});

test('a draft that a full phone refused is written once there is room', async () => {
  const device = memoryDevice();
  const drafts = await openDrafts(device.vault);
  device.full = true;
  drafts.set('note/rosa', 'Needs boots');
  await jest.runAllTimersAsync();
  device.full = false;
  await drafts.close();
  expect((await openDrafts(device.vault)).get('note/rosa')).toBe('Needs boots');
});
