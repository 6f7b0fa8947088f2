import { randomBytes } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { refuse, say } from '@/admin/cli/output';
import { inSteps } from '@/admin/cli/progress';
import type { Target } from '@/admin/cli/target';
import type { RequireConfirmation } from '@/admin/imports/importer';
import { fateOf } from '@/admin/imports/matching';
import type { Recruit } from '@/admin/imports/staff';
import type { Problem } from '@/admin/table/table';
import { counted } from '@/domain/format';
import type { User } from '@/domain/records/organisation';
import { stamped } from '@/functions/src/platform/databases';
import { auth, findAccounts, membershipsOf } from './accounts';
import { mailPasswordLink } from './invitations';

/** Nobody ever sees it. The ending satisfies any password policy that the project has. */
const unknowable = () => `${randomBytes(24).toString('base64url')}aZ9!`;

function standingOf({ displayName, role, canAssign }: Recruit, stored?: User) {
  const newRole = role ?? stored?.role ?? 'worker';
  const asBefore = newRole === stored?.role ? stored.canAssign : undefined;
  return { displayName, role: newRole, canAssign: canAssign ?? asBefore ?? newRole === 'coordinator' };
}

function describeAccess({ role, canAssign }: Pick<User, 'role' | 'canAssign'>) {
  return `a ${role} who ${canAssign ? 'assigns' : 'requests'} beds`;
}

/** Warns if the row changes `role` or `canAssign` of `stored`, so that a stale file cannot silently revert `set-role`. */
function findAccessWarnings(recruit: Recruit, stored?: User): Problem[] {
  if (!stored) return [];
  const before = describeAccess(stored);
  const after = describeAccess(standingOf(recruit, stored));
  if (before === after) return [];
  return [{ row: recruit.row, message: `${recruit.email} is ${before}, and would become ${after}` }];
}

async function invite({ settings }: Target, newcomers: Recruit[]) {
  const failures: string[] = [];
  await inSteps('Sending password emails', newcomers, ({ email }) =>
    mailPasswordLink(settings, email).catch(({ message }: Error) => failures.push(`${email}: ${message}`)),
  );
  if (failures.length > 0) {
    refuse(
      `Everyone was imported, but these got no email. They can use “Forgot password?” in the app.\n${failures.join('\n')}`,
    );
  }
  if (newcomers.length > 0) say(`Firebase is emailing ${counted(newcomers.length, 'link')} for choosing a password.`);
}

/** Accounts come first and open nothing by themselves. One commit then lets everyone in. */
export async function enrol(target: Target, recruits: Recruit[], requireConfirmation: RequireConfirmation) {
  const { db, environment } = target;
  const accounts = await findAccounts(recruits.map(({ email }) => ({ email })));
  const ids = new Map(accounts.map(({ email, uid }) => [email, uid]));
  const memberships = await membershipsOf(target, [...ids.values()]);
  const here = new Map(
    memberships.filter((user) => user.environmentId === environment.id).map((user) => [user.id, user]),
  );
  requireConfirmation(
    recruits.flatMap((recruit) => findAccessWarnings(recruit, here.get(ids.get(recruit.email) ?? ''))),
  );
  const known = new Set<string | undefined>(memberships.map(({ id }) => id));
  const newcomers = recruits.filter(({ email }) => !known.has(ids.get(email)));

  // Anyone can register any address with Firebase. Such an account loses its password and its sign-ins.
  const unproven = new Set(newcomers.flatMap(({ email }) => ids.get(email) ?? []));
  await inSteps('Creating accounts', newcomers, async ({ email, displayName }) => {
    const [id, details] = [ids.get(email), { email, displayName, password: unknowable() }];
    ids.set(email, (await (id ? auth().updateUser(id, details) : auth().createUser(details))).uid);
  });

  const disabled = new Set(accounts.flatMap((account) => (account.disabled ? account.uid : [])));
  const batch = db.batch();
  const fates = recruits.map((recruit) => {
    const id = String(ids.get(recruit.email));
    const standing = standingOf(recruit, here.get(id));
    const fate = fateOf(here.get(id), standing);
    const admission = {
      environmentId: environment.id,
      active: !disabled.has(id),
      signedOutAt: unproven.has(id) ? FieldValue.serverTimestamp() : null,
    };
    if (fate === 'added') batch.create(db.doc(`users/${id}`), stamped({ ...standing, ...admission }));
    if (fate === 'updated') batch.update(db.doc(`users/${id}`), stamped(standing));
    if (fate !== 'unchanged') batch.set(db.doc(`staff/${id}`), stamped({ displayName: standing.displayName }));
    if (!(here.get(id) ?? admission).active) say(`${recruit.email} stays disabled. Use enable to let them back in.`);
    return fate;
  });
  await batch.commit();
  await invite(target, newcomers);
  return fates;
}
