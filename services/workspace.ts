import { isEqual, noop } from 'es-toolkit';
import { doc, onSnapshot } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { QUERIES } from '@/domain/sync/queries';
import { referencesOf } from '@/domain/sync/references';
import { within, type DeviceStorage } from '@/storage/device-storage';
import { readEnvironment, readMembership, type Account } from './account/membership';
import type { Backend } from './backend';
import { openClock } from './clock';
import { createConnection, type WatchNetwork } from './connection';
import { openDrafts } from './drafts';
import { Unreachable } from './failures';
import { reachServer } from './server';
import { checkGuesses } from './sync/guesses';
import { createMirror, type Mirror } from './sync/mirror';
import { Outbox } from './sync/outbox';
import { createOverlay } from './sync/overlay';
import { Replica } from './sync/replica';
import { createTables, MIRRORED, type MirroredKind } from './sync/store';
import { guardStream } from './sync/stream-guard';
import { createWatcher } from './sync/watcher';

export interface Device extends DeviceStorage {
  watchNetwork: WatchNetwork;
}

/** Copies of the server's data, for every user. Log out wipes this folder. */
export const CACHE = 'cache';

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

/** Everything that exists while one user is signed in to one environment. */
export async function openWorkspace(backend: Backend, device: Device, signedIn: Account, onBarred: () => void) {
  const {
    environment,
    user: { id: userId },
  } = signedIn;
  const account = createStore(() => signedIn);
  const cache = within(device, `${CACHE}/${environment.id}/${userId}`);
  const unsent = within(device, `unsent/${environment.id}/${userId}`);

  const connection = createConnection(device.watchNetwork, async () => {
    const user = await readMembership(backend, environment, userId);
    if (typeof user !== 'string') return isEqual(user, account.getState().user) || account.setState({ user });
    onBarred();
    throw new Unreachable();
  });
  const server = reachServer(backend, environment, connection);
  const store = createTables();
  const replica = new Replica(store, cache.files);
  const [clock, drafts] = await Promise.all([openClock(server, device.vault), openDrafts(unsent.vault)]);
  const overlay = createOverlay(store, replica, { userId, environmentId: environment.id });
  const outbox = new Outbox(unsent.vault, store, overlay, clock.now);
  const parts = { server, connection, replica, store };
  const watcher = createWatcher(parts, recordSyncTimes);
  const mirrors = Object.fromEntries(MIRRORED.map((kind) => [kind, createMirror(kind, parts)])) as Record<
    MirroredKind,
    Mirror
  >;
  const closers: (() => unknown)[] = [
    connection,
    clock,
    drafts,
    overlay,
    watcher,
    replica,
    ...Object.values(mirrors),
  ].map((part) => () => part.close());
  const farewells: (() => Promise<unknown>)[] = [];

  function catchUp() {
    for (const mirror of Object.values(mirrors)) void mirror.resume();
    void clock.adjust();
    // If this fails, the saved copy stands until the next contact.
    readEnvironment(backend, environment.id).then((fresh) => fresh && account.setState({ environment: fresh }), noop);
  }

  function recordSyncTimes() {
    if (!connection.isOnline()) return;
    const now = clock.now();
    if (mirrors.inventory.freshness.getState() === 'live') replica.markCurrent(now);
    replica.setQuerySyncTimes(watcher.getLiveQueryKeys(), now);
  }

  replica.onErased((erased) => {
    const gone = new Set(erased.map(({ id }) => id));
    for (const { id, recordId, fields } of outbox.all()) {
      if (!gone.has(recordId) && !referencesOf(fields).some((other) => gone.has(other.id))) continue;
      gone.add(recordId);
      void outbox.discard(id);
    }
    drafts.removeAbout(gone);
  });

  return {
    ...parts,
    userId,
    environmentId: environment.id,
    account,
    clock,
    outbox,
    drafts,
    mirrors,
    watch: watcher.watch,
    /** Storage for what can be fetched again. */
    cache,
    /** Storage for work that exists only here. It stays sealed after log out, until this user is back. */
    unsent,
    /** Resolves once the store holds what was saved on the phone. */
    loaded: outbox.load(replica.loaded),

    /** Starts to talk to the server. */
    connect() {
      closers.push(guardStream(parts, userId));
      connection.onContact(catchUp);
      for (const query of [QUERIES.openRequests(), QUERIES.staysAskedBy(userId), QUERIES.latestAskedBy(userId)])
        watcher.watch(query);
      // A new role, or being disabled, shows here first.
      closers.push(onSnapshot(doc(server.live, 'users', userId), connection.check, connection.check));
      mirrors.inventory.freshness.subscribe(recordSyncTimes);
      clock.minute.subscribe(recordSyncTimes);
      clock.minute.subscribe(() => connection.isOnline() && checkGuesses(parts));
      void connection.check();
      catchUp();
    },

    onClose: (closer: () => unknown) => void closers.unshift(closer),
    close: () => Promise.allSettled(closers.splice(0).map(async (closer) => closer())),
    /** Registers a last request to make at log out, while the user is still signed in. It may be cut short. */
    beforeLogOut: (farewell: () => Promise<unknown>) => void farewells.push(farewell),
    sayFarewells: () => Promise.allSettled(farewells.map((farewell) => farewell())),
  };
}
