import { inOrder } from '@/domain/in-order';
import type { ActionName, Parsed } from '@/domain/placement/actions';
import { decide, pathsNamed } from '@/domain/placement/decide';
import type { Ledger } from '@/domain/placement/ledger';
import { requireMember, type Credentials } from '@/functions/src/platform/membership';
import { commit } from './commit';

// Callers in one process take turns at an item, since all but one would lose the race anyway.
const inTurn = inOrder();

export async function perform<N extends ActionName>(
  environment: Ledger['environment'],
  credentials: Credentials,
  action: N,
  input: Parsed<N> & { actionId: string; sendBy?: number },
) {
  const { actionId, sendBy } = input;
  const paths = pathsNamed(actionId, input);
  // Membership is read beside the other documents, and nothing is decided without it.
  const member = requireMember(environment.id, credentials);
  const decision = async (ledger: Ledger) => {
    const user = await member;
    return decide(ledger, action, input, { actionId, sendBy, userId: user.id, canAssign: user.canAssign === true });
  };
  const contested = paths.find((path) => path.startsWith('inventory/')) ?? actionId;
  const committed = inTurn(() => commit(environment, decision, paths), `${environment.id}/${contested}`);
  const [result] = await Promise.all([committed, member]);
  return result;
}
