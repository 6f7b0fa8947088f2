import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError, onCall, type CallableOptions, type FunctionsErrorCode } from 'firebase-functions/https';
import { z } from 'zod';
import { id } from '@/domain/records/fields';
import type { Environment, User } from '@/domain/records/organisation';
import { Refusal } from '@/domain/refusal';
import { parseOrRefuse } from '@/domain/sync/changes';
import { databaseOf, environmentOf } from './databases';
import { REGION } from './deployment';
import { requireMember, type Credentials } from './membership';

const CODES: Record<string, FunctionsErrorCode> = {
  'signed-out': 'unauthenticated',
  'not-member': 'permission-denied',
  'not-allowed': 'permission-denied',
  'not-found': 'not-found',
  'too-many': 'resource-exhausted',
  invalid: 'invalid-argument',
};

/** The SDK appends a status to the error's own message, so the words also travel in `details`. */
export const toHttpsError = ({ reason, message, facts }: Refusal) =>
  new HttpsError(CODES[reason] ?? 'failed-precondition', message, { ...facts, reason, message });

const addressed = z.object({ environmentId: id });

type Handler<S extends z.ZodType, Caller, Result> = (input: z.output<S>, caller: Caller) => Result | Promise<Result>;

/** A callable for anyone signed in. The handler must check membership itself. */
export function signedInCallable<S extends z.ZodType, Result>(
  schema: S,
  handler: Handler<S, { environment: Environment; credentials: Credentials }, Result>,
  options: CallableOptions = {},
) {
  return onCall({ region: REGION, ...options }, async ({ auth, data }) => {
    try {
      if (!auth) throw new Refusal('signed-out', 'Sign in to continue');
      const environment = await environmentOf(parseOrRefuse(addressed, data).environmentId);
      const credentials = { uid: auth.uid, auth_time: auth.token.auth_time };
      return await handler(parseOrRefuse(schema, data), { environment, credentials });
    } catch (error) {
      throw error instanceof Refusal ? toHttpsError(error) : error;
    }
  });
}

export interface Member {
  user: User;
  environment: Environment;
  db: Firestore;
}

/** A callable for active members of `environmentId`. A thrown Refusal reaches the app as one. */
export const memberCallable = <S extends z.ZodType, Result>(
  schema: S,
  handler: Handler<S, Member, Result>,
  options?: CallableOptions,
) =>
  signedInCallable(
    schema,
    async (input, { environment, credentials }) => {
      const user = await requireMember(environment.id, credentials);
      return handler(input, { user, environment, db: databaseOf(environment.id) });
    },
    options,
  );
