import { httpsCallable, type FunctionsError } from 'firebase/functions';
import { TIMINGS } from '@/constants/timings';
import type { Environment } from '@/domain/records/organisation';
import { Refusal } from '@/domain/refusal';
import type { Backend } from './backend';
import type { Connection } from './connection';
import { Unreachable } from './failures';

function rethrow(error: FunctionsError): never {
  const { reason, message, ...facts } = (error.details ?? {}) as Record<string, unknown>;
  throw typeof reason === 'string' ? new Refusal(reason, String(message), facts) : new Unreachable(error);
}

export type Server = ReturnType<typeof reachServer>;

/** One environment's side of the backend. */
export function reachServer(backend: Backend, { id: environmentId, apiBase }: Environment, connection: Connection) {
  return {
    environmentId,
    live: backend.live(apiBase),
    direct: backend.direct(apiBase),
    functionsUrl: backend.functionsUrl,

    async idToken() {
      await backend.auth.authStateReady();
      if (!backend.auth.currentUser) throw new Unreachable();
      return backend.auth.currentUser.getIdToken();
    },

    /** Calls a function. Throws its Refusal, or Unreachable if the outcome is not known. */
    async call<Result>(name: string, input: object = {}, timeout = TIMINGS.request): Promise<Result> {
      const callable = httpsCallable<object, Result>(backend.functions, name, { timeout });
      const { data } = await connection.attempt(callable({ ...input, environmentId }).catch(rethrow), timeout);
      return data;
    },
  };
}
