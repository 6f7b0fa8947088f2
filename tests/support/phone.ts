import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { delay, noop } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { openEmulatedBackend } from '@/dev/emulated-backend';
import { LOOPBACK, PORTS } from '@/dev/local';
import { PASSWORD, type Login } from '@/dev/logins';
import { readEnvironment } from '@/services/account/membership';
import { createSession, type Session } from '@/services/account/session';
import { hangUpAbandoned, openLink, type Condition } from './link';
import { memoryDevice } from './memory-device';
import { until } from './until';

const phones = [];
// Every request under way listens to one signal, which Node takes for a leak.
setMaxListeners(0);

/** Firebase's in-memory persistence, on a memory that outlives the app. */
function lastingPersistence() {
  const kept = {};
  return class extends inMemoryPersistence {
    storage = kept;
  };
}

/** The app's real services in Node, signed in to the emulators. With `direct`, no proxy stands between. */
export async function openPhone(login: Login | null, { direct = false } = {}) {
  const device = memoryDevice();
  const persistence = lastingPersistence();
  const appName = randomUUID();
  let condition: Condition = 'good';
  let link, power;

  // Once the app is killed, whatever it was still doing can no longer touch storage.
  const whileAlive = (storage, { signal }) =>
    new Proxy(storage, {
      get:
        (_, method) =>
        (...args) =>
          signal.aborted ? new Promise(noop) : storage[method](...args),
    });

  const phone = {
    device,
    session: null as Session,
    get workspace() {
      return phone.session.state.getState().workspace;
    },
    async launch() {
      link = direct ? null : await openLink();
      link?.set(condition);
      power = new AbortController();
      const backend = openEmulatedBackend(LOOPBACK, link?.ports ?? PORTS, persistence, appName);
      phone.session = createSession(backend, {
        ...device,
        vault: whileAlive(device.vault, power),
        files: whileAlive(device.files, power),
      });
      await phone.session.started;
      await phone.workspace?.loaded;
    },
    /** Ends the app with no chance to save anything. */
    kill() {
      if (power.signal.aborted) return;
      power.abort();
      void phone.workspace?.close();
      link?.close();
      void deleteApp(phone.session.backend.auth.app);
    },
    async restart() {
      phone.kill();
      await phone.launch();
    },
    async signIn({ email, environmentId }: Login) {
      await phone.session.signIn(await readEnvironment(phone.session.backend, environmentId), email, PASSWORD);
      await phone.workspace.loaded;
    },
    /** The phone itself notices only a cut and its end. */
    setSignal(next: Condition) {
      const noticed = next === 'cut' || condition === 'cut';
      link.set((condition = next));
      if (noticed) device.announce(next !== 'cut');
      // Pooled connections take a moment to learn that they are dead.
      return delay(50);
    },
    /** Resolves once every mirrored kind is whole and current. */
    synced: (timeout?: number) =>
      until(() => {
        const { mirrors, replica } = phone.workspace;
        return Object.entries(mirrors).every(
          ([kind, { freshness }]) => freshness.getState() === 'live' && !replica.progressOf(kind).backfill,
        );
      }, timeout),
    /** Resolves once nothing in the outbox is still waiting. */
    sent: (timeout?: number) =>
      until(() => phone.workspace.outbox.all().every(({ state }) => state !== 'waiting'), timeout),
  };

  phones.push(phone);
  await phone.launch();
  if (login) await phone.signIn(login);
  return phone;
}

export async function closePhones() {
  for (const phone of phones.splice(0)) phone.kill();
  await hangUpAbandoned();
}
