import { sortBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { columns } from '@/admin/cli/output';
import { openEnvironment, readEnvironment, type TargetOptions } from '@/admin/cli/target';
import type { Role, User } from '@/domain/records/organisation';
import { stamped } from '@/functions/src/platform/databases';
import { auth, findAccounts, findMember, membershipRef } from './accounts';

// Rules and functions read the membership on every request, so this bites before any token runs out.
const SIGNED_OUT = { signedOutAt: FieldValue.serverTimestamp(), pushToken: null };

const change = (user: User, fields: object) => membershipRef(user).update(stamped(fields));

export async function listStaff(options: TargetOptions) {
  const { docs } = await (await readEnvironment(options)).db.collection('users').get();
  const emails = new Map(
    (await findAccounts(docs.map(({ id }) => ({ uid: id })))).map(({ uid, email }) => [uid, email]),
  );
  const listed = docs.map((doc) => {
    const { displayName, role, canAssign, active } = doc.data() as User;
    return { displayName, email: emails.get(doc.id) ?? '', role, canAssign, active };
  });
  const staff = sortBy(listed, ['displayName']);
  const lines = staff.map((one) => [
    one.displayName,
    one.email,
    one.role,
    one.canAssign ? 'assigns beds' : '',
    one.active ? '' : 'disabled',
  ]);
  return { data: { staff }, text: columns(lines) || 'Nobody yet. Add people with import-staff.' };
}

export async function setRole(email: string, role: Role, options: TargetOptions & { assign?: boolean }) {
  const { user } = await findMember(await openEnvironment(options), email);
  const canAssign = options.assign ?? role === 'coordinator';
  if (!options.dryRun) await change(user, { role, canAssign });
  return {
    data: { email, role, canAssign },
    text: `${user.displayName}: ${role}, ${canAssign ? 'assigns' : 'requests'} beds.`,
  };
}

export async function disable(email: string, options: TargetOptions) {
  const { user, everywhere } = await findMember(await openEnvironment(options), email);
  const stillIn = everywhere
    .filter((other) => other.active && other !== user)
    .map(({ environmentId }) => environmentId);
  if (!options.dryRun) {
    await change(user, { ...SIGNED_OUT, active: false });
    if (stillIn.length === 0) await auth().updateUser(user.id, { disabled: true });
  }
  const elsewhere = stillIn.length > 0 ? ` Still active in ${stillIn.join(', ')}.` : '';
  return { data: { email, active: false, stillIn }, text: `${user.displayName}: disabled.${elsewhere}` };
}

export async function enable(email: string, options: TargetOptions) {
  const { user } = await findMember(await openEnvironment(options), email);
  if (!options.dryRun)
    await Promise.all([change(user, { active: true }), auth().updateUser(user.id, { disabled: false })]);
  return { data: { email, active: true }, text: `${user.displayName}: can sign in again.` };
}

/** A phone's token opens every environment that its account belongs to, so all of them are closed to it. */
export async function signOut(email: string, options: TargetOptions) {
  const { user, everywhere } = await findMember(await openEnvironment(options), email);
  if (!options.dryRun) {
    await Promise.all(everywhere.map((membership) => change(membership, SIGNED_OUT)));
    await auth().revokeRefreshTokens(user.id);
  }
  return {
    data: { email, signedOutOf: everywhere.map(({ environmentId }) => environmentId) },
    text: `${user.displayName}: signed out on every phone. Their password still works.`,
  };
}
