import type { Session } from '@/services/account/session';
import type { PushReceiver } from './push-service';

/**
 * A phone that nobody is signed in to takes no pushes, however the sign-in ended. Android can give up its token only
 * with a connection, so this is tried at each launch and on each new network until it works.
 */
export function silenceWhileSignedOut({ state, device }: Session, unregister: PushReceiver['unregister']) {
  let silent = false;
  function attempt() {
    const { starting, workspace } = state.getState();
    if (workspace) silent = false;
    if (starting || workspace || silent) return;
    silent = true;
    unregister().catch(() => (silent = false));
  }
  state.subscribe(attempt);
  device.watchNetwork(attempt);
}
