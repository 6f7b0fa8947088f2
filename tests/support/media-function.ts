import { randomUUID } from 'node:crypto';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { openEmulatedBackend } from '@/dev/emulated-backend';
import { LOOPBACK, PORTS } from '@/dev/local';
import { PASSWORD } from '@/dev/logins';
import { TEST_REGION } from './region';

/** Plain HTTP to the functions as one account, or as nobody. A refusal comes back as `{ reason, message }`. */
export async function httpAs(account: { email: string } | null) {
  const { auth, functionsUrl } = openEmulatedBackend(LOOPBACK, PORTS, inMemoryPersistence, randomUUID());
  const signedIn = account && (await signInWithEmailAndPassword(auth, account.email, PASSWORD));
  const bearer = signedIn && { Authorization: `Bearer ${await signedIn.user.getIdToken()}` };

  async function ask(method, path, body?, headers = {}) {
    const response = await fetch(`${functionsUrl}/${path}`, { method, body, headers: { ...bearer, ...headers } });
    return response.headers.get('Content-Type') === 'image/jpeg'
      ? { jpeg: Buffer.from(await response.arrayBuffer()), caching: response.headers.get('Cache-Control') }
      : response.json();
  }

  const pathOf = (key) => `media/${TEST_REGION.id}/${key}`;
  return {
    get: (key, size = 'whole') => ask('GET', `${pathOf(key)}?size=${size}`),
    put: (key, file, from = 0, to = file.length) =>
      ask('PUT', pathOf(key), file.subarray(from, to), {
        'Content-Type': 'application/octet-stream',
        'Upload-Offset': from,
        'Upload-Length': file.length,
      }),
    remove: (key) => ask('DELETE', pathOf(key)),
    async call(name, input) {
      const body = JSON.stringify({ data: { environmentId: TEST_REGION.id, ...input } });
      return (await ask('POST', name, body, { 'Content-Type': 'application/json' })).error?.details ?? {};
    },
  };
}
