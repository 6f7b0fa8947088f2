import { delay } from 'es-toolkit';
import { mediaStoreOf } from '@/adapters/media-store';
import { Unreachable } from '@/services/failures';

const file = Uint8Array.from({ length: 600_000 }, (_, index) => index % 251);
const openStore = () =>
  mediaStoreOf({ server: { functionsUrl: '', environmentId: 'here', idToken: async () => 'token' } });

/** Stands for the function at the end of a link whose speed, in bytes a second, may change from part to part. */
function linkAt(speedOf: (request: number) => number) {
  const link = { held: Buffer.alloc(0), requests: 0, carried: 0 };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_, { body, headers, signal }) => {
    const speed = speedOf(link.requests++);
    if (speed === 0) throw new TypeError('Network request failed');
    await delay((1000 * body.length) / speed, { signal });
    link.carried += body.length;
    link.held = Buffer.concat([link.held, body.subarray(link.held.length - Number(headers['Upload-Offset']))]);
    return { json: async () => ({ received: link.held.length }) };
  });
  return link;
}

async function outcomeOf(upload) {
  const outcome = upload.then(
    () => 'done',
    (error) => error,
  );
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['carries 1 kB a second', () => 1_000],
  ['starts fast and falls to a crawl', (request) => (request === 0 ? 1e6 : 1_000)],
  ['drops every other part', (request) => (request % 2 === 0 ? 8_000 : 0)],
])('a photo arrives whole, with rising progress, on a link that %s', async (_, speedOf) => {
  const link = linkAt(speedOf);
  const shares = [];
  expect(await outcomeOf(openStore().upload(file, 'one', { onProgress: (share) => shares.push(share) }))).toBe('done');
  expect(link.held.equals(file)).toBe(true);
  expect(shares.length).toBeGreaterThan(10);
  expect(shares).toEqual(shares.toSorted((a, b) => a - b));
});

test('a dead link fails the try, and the next try goes on from what arrived', async () => {
  let isUp = (request) => request < 8;
  const link = linkAt((request) => (isUp(request) ? 8_000 : 0));
  const store = openStore();
  expect(await outcomeOf(store.upload(file, 'one'))).toBeInstanceOf(Unreachable);
  expect(link.carried).toBeGreaterThan(file.length / 2);

  isUp = () => true;
  expect(await outcomeOf(store.upload(file, 'one'))).toBe('done');
  expect(link.carried).toBeLessThan(file.length * 1.05);
});

test('a link that hangs is given up', async () => {
  const link = linkAt(() => 1);
  expect(await outcomeOf(openStore().upload(file, 'one'))).toBeInstanceOf(Unreachable);
  expect(link.requests).toBe(2);
});

test('a Wi-Fi sign-in page is not taken for success', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true, json: async () => JSON.parse('<html>') });
  expect(await outcomeOf(openStore().upload(file, 'one'))).toBeInstanceOf(Unreachable);
});

test('a discarded photo sends no further part', async () => {
  const link = linkAt(() => 8_000);
  const discard = new AbortController();
  await outcomeOf(openStore().upload(file, 'one', { signal: discard.signal, onProgress: () => discard.abort() }));
  expect(link.requests).toBe(1);
});
