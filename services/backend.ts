import { memoize } from 'es-toolkit';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

/** One Firebase project. */
export interface Backend {
  auth: Auth;
  functions: Functions;
  /** Where HTTP functions are served, with no closing slash. */
  functionsUrl: string;
  /** For listeners. */
  live(databaseId: string): Firestore;
  /** For single reads and all writes: the full SDK replays hanging writes, which would double the outbox's. */
  direct(databaseId: string): lite.Firestore;
}

export interface BackendSettings {
  firebase: FirebaseOptions;
  region: string;
}

export function openBackend({ firebase, region }: BackendSettings, persistence: Persistence, name?: string): Backend {
  // A failed request would otherwise be logged whole, with the client's name or note in it.
  lite.setLogLevel('silent');
  setLogLevel('silent');
  const app = initializeApp(firebase, name);
  // The replica is the cache, so the SDK need not keep a second copy.
  const uncached = () => ({ localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }) });
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, region),
    functionsUrl: `https://${region}-${firebase.projectId}.cloudfunctions.net`,
    live: memoize((databaseId: string) => initializeFirestore(app, uncached(), databaseId)),
    direct: memoize((databaseId: string) => lite.getFirestore(app, databaseId)),
  };
}
