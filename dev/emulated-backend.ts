import { memoize } from 'es-toolkit';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { openBackend, type Backend } from '@/services/backend';
import { PROJECT_ID, REGION } from './project';

type Ports = Record<'auth' | 'firestore' | 'functions', number>;

export function openEmulatedBackend(host: string, ports: Ports, persistence: Persistence, name?: string): Backend {
  const backend = openBackend(
    { firebase: { projectId: PROJECT_ID, apiKey: 'emulated' }, region: REGION },
    persistence,
    name,
  );
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(backend.functions, host, ports.functions);

  const emulated = <Db>(open: (id: string) => Db, connect: (db: Db, host: string, port: number) => void) =>
    memoize((id: string) => {
      connect(open(id), host, ports.firestore);
      return open(id);
    });
  return {
    ...backend,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}`,
    live: emulated(backend.live, connectFirestoreEmulator),
    direct: emulated(backend.direct, lite.connectFirestoreEmulator),
  };
}
