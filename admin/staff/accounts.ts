import { chunk } from 'es-toolkit';
import { getAuth, type UserIdentifier } from 'firebase-admin/auth';
import { refuse } from '@/admin/cli/output';
import type { Project, Target } from '@/admin/cli/target';
import type { User } from '@/domain/records/organisation';
import { fromWire } from '@/domain/sync/wire';
import { adminApp, databaseOf } from '@/functions/src/platform/databases';

const LOOKUPS_AT_ONCE = 100;

export const auth = () => getAuth(adminApp());

/** Those that exist. */
export async function findAccounts(wanted: UserIdentifier[]) {
  const pages = await Promise.all(chunk(wanted, LOOKUPS_AT_ONCE).map((page) => auth().getUsers(page)));
  return pages.flatMap(({ users }) => users);
}

export const membershipRef = ({ environmentId, id }: Pick<User, 'environmentId' | 'id'>) =>
  databaseOf(environmentId).doc(`users/${id}`);

/** One account can belong to several environments. */
export async function membershipsOf({ environments }: Project, ids: string[]): Promise<User[]> {
  if (ids.length === 0) return [];
  const found = await Promise.all(
    environments.map(({ id: environmentId }) =>
      databaseOf(environmentId).getAll(...ids.map((id) => membershipRef({ environmentId, id }))),
    ),
  );
  return found.flat().flatMap((doc) => (doc.exists ? { ...fromWire<User>(doc.data() ?? {}), id: doc.id } : []));
}

export async function findMember(target: Target, email: string) {
  const accounts = await findAccounts([{ email: email.trim().toLowerCase() }]);
  const everywhere = await membershipsOf(
    target,
    accounts.map(({ uid }) => uid),
  );
  const user = everywhere.find(({ environmentId }) => environmentId === target.environment.id);
  return { everywhere, user: user ?? refuse(`${email} is not in ${target.environment.name}. See list-staff.`) };
}
