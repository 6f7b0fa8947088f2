import { inOrder } from '@/domain/in-order';
import type { ActionName, Parsed } from '@/domain/placement/actions';
import { decide, pathsNamed, shutOut } from '@/domain/placement/decide';
import type { Ledger } from '@/domain/placement/ledger';
import { Refusal } from '@/domain/refusal';
import { requireMember, type Credentials } from '@/functions/src/platform/membership';
import { commit } from './commit';

// Callers in one process take turns at an item, since all but one would lose the race anyway.
const inTurn = inOrder();

export async function perform<N extends ActionName>(
  environment: Ledger['environment'],
  credentials: Credentials,
  action: N,
  input: Parsed<N> & { actionId: string; sendBy?: number; repeat?: boolean },
) {
  const { actionId, sendBy } = input;
  const paths = pathsNamed(actionId, input);
  // Membership is read beside the other documents, and nothing is decided without it.
  const member = requireMember(environment.id, credentials);
  const decision = async (ledger: Ledger) => {
    const user = await member;
    return decide(ledger, action, input, { actionId, sendBy, userId: user.id, canAssign: user.canAssign === true });
  };
  const attempt = () => commit(environment, decision, paths);
  async function makeFinal(error: unknown) {
    if (!input.repeat || !(error instanceof Refusal)) throw error;
    await member;
    if (await commit(environment, (ledger) => shutOut(ledger, actionId))) throw error;
    return attempt();
  }

  const contested = paths.find((path) => path.startsWith('inventory/')) ?? actionId;
  const committed = inTurn(() => attempt().catch(makeFinal), `${environment.id}/${contested}`);
  const [result] = await Promise.all([committed, member]);
  return result;
}
