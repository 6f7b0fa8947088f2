import type { Activity } from '@/domain/records/organisation';
import { MEMBER_ACTIONS, type ActionName, type ActionResult, type Parsed } from './actions';
import type { Act } from './admission';
import { refuse, reservationOf } from './bookkeeping';
import { INVENTORY_RULES } from './inventory-rules';
import type { Ledger } from './ledger';
import { RESERVATION_RULES, type Outcome, type Rules } from './reservation-rules';

const RULES: Rules<ActionName> = { ...RESERVATION_RULES, ...INVENTORY_RULES };

interface Named {
  clientId?: string;
  companionIds?: string[];
  inventoryId?: string | null;
  reservationId?: string;
}

/** The documents that an action names. For Assign they are all it needs, so it takes one read. */
export function pathsNamed(actionId: string, { clientId, companionIds = [], inventoryId, reservationId }: Named) {
  const clientIds = clientId ? [clientId, ...companionIds] : [];
  return [
    `activities/${actionId}`,
    ...clientIds.flatMap((id) => [`clients/${id}`, `openReservations/${id}`]),
    ...(inventoryId ? [`inventory/${inventoryId}`] : []),
    ...(reservationId ? [`reservations/${reservationId}`] : []),
  ];
}

type Report = Pick<Activity, 'targetKind' | 'targetId' | 'subjectKind' | 'subjectId'> & { result: ActionResult };

function report(ledger: Ledger, { verb: _, ...outcome }: Outcome): Report {
  if ('inventoryId' in outcome) {
    const id = outcome.inventoryId;
    return { targetKind: 'inventory', targetId: id, subjectKind: 'inventory', subjectId: id, result: outcome };
  }
  const { id, clientId, inventoryId, state, startDate, endDate } = reservationOf(ledger, outcome.reservationId);
  const result = { ...outcome, inventoryId, state, startDate, endDate };
  return { targetKind: 'reservations', targetId: id, subjectKind: 'clients', subjectId: clientId, result };
}

/** Decides one action and leaves its writes, its Activity included, in the ledger. */
export function decide<N extends ActionName>(ledger: Ledger, action: N, input: Parsed<N>, act: Act): ActionResult {
  const { actionId, userId } = act;
  const earlier = ledger.get('activities', actionId);
  if (earlier?.userId === userId && earlier.action === action) return earlier.result as ActionResult;
  if (!act.canAssign && !MEMBER_ACTIONS.includes(action)) refuse('not-allowed', 'Only a coordinator can do that');
  if (earlier?.userId) refuse('invalid', 'That action id was already used for something else');
  if (earlier || +ledger.now > (act.sendBy ?? Infinity))
    refuse('too-late', 'It did not reach the server in time, so nothing was changed');

  const outcome = RULES[action](ledger, input, act);
  const activity = { userId, action, verb: outcome.verb, at: +ledger.now, ...report(ledger, outcome) };
  return ledger.set('activities', actionId, activity).result;
}

/** Makes a refusal final: an earlier try that is still on its way is turned away too. False if one has got there. */
export function shutOut(ledger: Ledger, actionId: string): boolean {
  const earlier = ledger.get('activities', actionId) ?? ledger.set('activities', actionId, {} as { userId?: string });
  return !earlier.userId;
}
