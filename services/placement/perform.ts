import type { StoreApi } from 'zustand/vanilla';
import { TIMINGS } from '@/constants/timings';
import { WORDING } from '@/constants/wording';
import type { ActionInput, ActionName, ActionResult } from '@/domain/placement/actions';
import { Refusal } from '@/domain/refusal';
import { orGiveUp } from '@/services/failures';
import type { Workspace } from '@/services/workspace';
import { attemptsOf, type Intent } from './attempts';
import { showResult, type Named } from './show-result';

const UNCONFIRMED = 'No answer yet, so this may have gone through. You will be told as soon as there is signal.';

/** Waits for as long as a person will, and no longer once the phone is offline. Null means that it gave up. */
async function whileConnected<T>({ connection }: Workspace, work: Promise<T>) {
  const lost = new AbortController();
  const stop = connection.state.subscribe(({ online }) => online || lost.abort());
  return orGiveUp(work, TIMINGS.request, lost.signal)
    .catch(() => null)
    .finally(stop);
}

const nextChange = (store: Pick<StoreApi<unknown>, 'subscribe'>) =>
  new Promise<true>((resolve) => {
    const stop = store.subscribe(() => {
      stop();
      resolve(true);
    });
  });

/** The server can place only people it knows, so anyone made on this phone goes first. */
async function sendClientsFirst(workspace: Workspace, clientIds: (string | undefined)[]) {
  const { outbox, connection } = workspace;
  for (;;) {
    if (!connection.isOnline()) throw new Refusal('offline', WORDING.connectToContinue);
    const queued = outbox.all().filter(({ recordId, baseRev }) => baseRev === 0 && clientIds.includes(recordId));
    if (queued.length === 0) return;
    const moving =
      queued.every(({ state }) => state === 'waiting') && (await whileConnected(workspace, nextChange(outbox.entries)));
    if (!moving && connection.isOnline()) {
      throw new Refusal('unsent', 'A new client could not be sent. Send them first, then place them.');
    }
  }
}

async function attend(workspace: Workspace, intent: Intent) {
  const attempts = attemptsOf(workspace);
  const { id, pursuit, joined } = await attempts.begin(intent);
  const slow = setTimeout(() => attempts.markSlow(id), TIMINGS.slowRequest);
  const outcome = await whileConnected(workspace, pursuit);
  clearTimeout(slow);
  if (!outcome) {
    attempts.leave(id);
    throw new Refusal('unconfirmed', UNCONFIRMED);
  }
  await attempts.forget(id);
  return { ...outcome, joined };
}

/**
 * Runs a reservation or inventory action on the server. Every Refusal means that nothing changed, except one with
 * the reason `unconfirmed`: that action stays in `attemptsOf` until its outcome is known and has been shown.
 */
export async function performAction<N extends ActionName>(
  workspace: Workspace,
  name: N,
  input: ActionInput<N>,
): Promise<ActionResult> {
  const named = input as Named;
  await workspace.loaded;
  await sendClientsFirst(workspace, [named.clientId, ...(named.companionIds ?? [])]);

  const before = workspace.store.reservations.get(named.reservationId ?? '');
  const clientId = named.clientId ?? before?.clientId;
  const intent = { name, input, clientId, inventoryId: named.inventoryId ?? before?.inventoryId };
  let outcome = await attend(workspace, intent);
  if ('refusal' in outcome && outcome.refusal.reason === 'too-late') {
    // The user is asking now: either this joined an attempt that had run out, or the phone's clock has slipped.
    await workspace.clock.adjust();
    outcome = await attend(workspace, intent);
  }
  if ('refusal' in outcome) throw new Refusal(outcome.refusal.reason, outcome.refusal.message, outcome.refusal.facts);

  // A listener may have been quicker, and what it brought is at least as new as this result.
  const isNews = !outcome.joined && workspace.store.reservations.get(before?.id ?? '') === before;
  if (isNews) showResult(workspace, name, named, outcome.result);
  return outcome.result;
}
