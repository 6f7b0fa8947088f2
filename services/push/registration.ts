import { noop } from 'es-toolkit';
import { doc, updateDoc } from 'firebase/firestore/lite';
import { inOrder } from '@/domain/in-order';
import type { Workspace } from '@/services/workspace';
import type { PushReceiver } from './push-service';

/** Keeps this phone's token on the user until they log out. A user has one token: that of the phone used last. */
export function keepRegistered(workspace: Workspace, push: Pick<PushReceiver, 'register'>) {
  const { account, connection, server, userId } = workspace;
  const inTurn = inOrder();
  const stored = () => account.getState().user.pushToken ?? null;
  let token: string | null = null;
  let stopped = false;

  const save = (pushToken: string | null) =>
    inTurn(async () => {
      if (pushToken === stored()) return;
      await connection.attempt(updateDoc(doc(server.direct, 'users', userId), { pushToken }));
      account.setState(({ user }) => ({ user: { ...user, pushToken } }));
    });

  async function register() {
    token = await push.register();
    // The check also brings the stored token up to date.
    if (token && (await connection.check()) && !stopped) await save(token);
  }

  // Contact is also made each time that the app comes to the front, so a failure or a new permission is caught then.
  const refresh = () => void (stopped || register().catch(noop));
  const stop = () => void (stopped = true);

  refresh();
  connection.onContact(refresh);
  account.subscribe((now, before) => before.user.pushToken && !now.user.pushToken && refresh());
  workspace.beforeLogOut(async () => {
    stop();
    const isAnotherPhones = token && stored() && token !== stored();
    if (!isAnotherPhones && connection.isOnline()) await save(null);
  });
  workspace.onClose(stop);
  return stop;
}
