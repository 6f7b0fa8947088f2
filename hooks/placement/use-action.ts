import { useRef, useState } from 'react';
import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import type { ActionInput, ActionName } from '@/domain/placement/actions';
import { Refusal } from '@/domain/refusal';
import { useIsShowing } from '@/hooks/use-is-showing';
import { useOnline } from '@/hooks/use-online';
import { explain } from '@/services/failures';
import { performAction } from '@/services/placement/perform';

const asRefusal = (error: unknown) => (error instanceof Refusal ? error : new Refusal('unexpected', explain(error)));

/** Runs one action at a time. `act` resolves with null if it was not done, and `refusal` then says why. */
export function useAction() {
  const workspace = useWorkspace();
  const toast = useToast();
  const online = useOnline();
  const isShowing = useIsShowing();
  const running = useRef(false);
  const [{ busy, refusal }, setState] = useState<{ busy?: ActionName; refusal?: Refusal }>({});
  if (online && refusal?.reason === 'offline') setState({});

  async function act<N extends ActionName>(name: N, input: ActionInput<N>) {
    if (running.current) return null;
    running.current = true;
    setState({ busy: name });
    const outcome = await performAction(workspace, name, input).catch(asRefusal);
    running.current = false;
    setState(outcome instanceof Refusal ? { refusal: outcome } : {});
    if (!(outcome instanceof Refusal)) return outcome;
    // The user may have moved on, as they always have when they tap Undo.
    if (!isShowing()) toast({ message: outcome.message, tone: outcome.reason === 'unconfirmed' ? 'info' : 'bad' });
    return null;
  }

  // An unknown outcome is no refusal. UnconfirmedNotice shows it for exactly as long as it is unknown.
  return { act, busy, refusal: refusal?.reason === 'unconfirmed' ? undefined : refusal, isShowing };
}
