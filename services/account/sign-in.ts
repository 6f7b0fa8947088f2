import { sendPasswordResetEmail, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { collection, getDocs } from 'firebase/firestore/lite';
import { TIMINGS } from '@/constants/timings';
import { WORDING } from '@/constants/wording';
import type { Environment } from '@/domain/records/organisation';
import { Refusal } from '@/domain/refusal';
import { fromWire } from '@/domain/sync/wire';
import type { Backend } from '@/services/backend';
import { codeOf, orGiveUp } from '@/services/failures';
import { readMembership, type Account } from './membership';

const WRONG = 'Wrong email or password';
const DISABLED = 'This account is disabled. Ask your programme manager.';
const MESSAGES: Record<string, string> = {
  'auth/invalid-credential': WRONG,
  'auth/wrong-password': WRONG,
  'auth/user-not-found': WRONG,
  'auth/invalid-email': 'Check the email address',
  'auth/missing-email': 'Enter your email',
  'auth/user-disabled': DISABLED,
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or reset your password.',
  'auth/network-request-failed': WORDING.connectToSignIn,
};

async function ask<T>(request: Promise<T>): Promise<T> {
  try {
    return await orGiveUp(request, TIMINGS.request);
  } catch (error) {
    const code = String(codeOf(error));
    const unlisted = code.startsWith('auth/') ? 'Sign-in is not available right now.' : WORDING.connectToSignIn;
    throw new Refusal(code, MESSAGES[code] ?? unlisted);
  }
}

const tidy = (email: string) => email.trim().toLowerCase();

export async function listEnvironments(backend: Backend): Promise<Environment[]> {
  const { docs } = await ask(getDocs(collection(backend.direct('(default)'), 'environments')));
  const environments = docs.map((doc) => ({ ...fromWire<Environment>(doc.data()), id: doc.id }));
  return environments.sort((a, b) => a.name.localeCompare(b.name));
}

export async function authenticate(
  backend: Backend,
  environment: Environment,
  email: string,
  password: string,
): Promise<Account> {
  const {
    user: { uid },
  } = await ask(signInWithEmailAndPassword(backend.auth, tidy(email), password));
  try {
    const user = await ask(readMembership(backend, environment, uid));
    if (user === 'barred') throw new Refusal('not-member', DISABLED);
    if (user === 'stranger')
      throw new Refusal('not-member', `This account is not in ${environment.name}. Check the environment.`);
    return { email: tidy(email), user, environment };
  } catch (error) {
    await signOut(backend.auth);
    throw error;
  }
}

/** Answers alike whether or not the address has an account. */
export async function resetPassword(backend: Backend, email: string) {
  await ask(sendPasswordResetEmail(backend.auth, tidy(email))).catch((refusal: Refusal) => {
    if (refusal.reason !== 'auth/user-not-found') throw refusal;
  });
}
