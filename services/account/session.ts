import { noop } from 'es-toolkit';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { TIMINGS } from '@/constants/timings';
import { inOrder } from '@/domain/in-order';
import type { Environment } from '@/domain/records/organisation';
import type { Backend } from '@/services/backend';
import { orGiveUp } from '@/services/failures';
import { keepPhotosTidy } from '@/services/media/housekeeping';
import { startDispatcher } from '@/services/sync/dispatcher';
import { CACHE, openWorkspace, type Device, type Workspace } from '@/services/workspace';
import { within } from '@/storage/device-storage';
import type { Account } from './membership';
import { authenticate, listEnvironments, resetPassword } from './sign-in';

const ACCOUNT = 'account';
const CHOICES = 'environments';

interface Choices {
  /** The remote list as last seen; null until it has been. */
  environments: Environment[] | null;
  chosenId: string | null;
}

export interface SessionState extends Choices {
  starting: boolean;
  workspace: Workspace | null;
  /** The server ended the last sign-in, not the user. */
  barred: boolean;
}

export type Session = ReturnType<typeof createSession>;

/** Who is signed in on this device, from launch to log out. */
export function createSession(backend: Backend, device: Device) {
  const { vault } = device;
  const state = createStore<SessionState>(() => ({
    starting: true,
    workspace: null,
    barred: false,
    environments: null,
    chosenId: null,
  }));
  const inTurn = inOrder();

  async function enter(account: Account) {
    const workspace = await openWorkspace(backend, device, account, () => void leave(workspace, { barred: true }));
    // A full disk leaves the older copy, which the next contact corrects.
    workspace.onClose(workspace.account.subscribe((changed) => void vault.set([ACCOUNT, changed]).catch(noop)));
    void keepPhotosTidy(workspace);
    state.setState({ workspace, barred: false });
    workspace.connect();
    // Last, so that on each new contact the clock is being checked before anything is sent.
    workspace.onClose(startDispatcher(workspace));
  }

  const leave = (workspace: Workspace, { barred = false, discardUnsent = false }) =>
    inTurn(async () => {
      if (state.getState().workspace !== workspace) return;
      await workspace.close();
      await vault.remove(ACCOUNT);
      state.setState({ workspace: null, barred });
      await Promise.all([
        within(device, CACHE).wipe(),
        discardUnsent && workspace.unsent.wipe(),
        signOut(backend.auth),
      ]);
    });

  function remember(changes: Partial<Choices>) {
    state.setState(changes);
    const { environments, chosenId } = state.getState();
    // Only a convenience: sign-in fetches the list again.
    vault.set([CHOICES, { environments, chosenId }]).catch(noop);
  }

  // Firebase Auth asks the network before it reports a saved user, so the saved account opens the app.
  const started = inTurn(async () => {
    const [account, choices] = await Promise.all([vault.get<Account>(ACCOUNT), vault.get<Choices>(CHOICES)]);
    if (account) await enter(account);
    state.setState({ ...choices, starting: false });
    // Finishes a log out that was cut short.
    if (!account) await Promise.all([within(device, CACHE).wipe(), signOut(backend.auth)]);
    onAuthStateChanged(backend.auth, () => {
      const { workspace } = state.getState();
      if (workspace && backend.auth.currentUser?.uid !== workspace.userId) void leave(workspace, { barred: true });
    });
  });

  return {
    state,
    started,
    backend,
    device,
    refreshEnvironments: async () => remember({ environments: await listEnvironments(backend) }),
    choose: (chosenId: string) => remember({ chosenId }),
    resetPassword: (email: string) => resetPassword(backend, email),

    signIn: (environment: Environment, email: string, password: string) =>
      inTurn(async () => {
        if (state.getState().workspace) return;
        const account = await authenticate(backend, environment, email, password);
        await vault.set([ACCOUNT, account]);
        await enter(account);
      }),

    /** Wipes the replica. Unsent work stays sealed for this user's return, unless they give it up. */
    async logOut({ discardUnsent = false } = {}) {
      const { workspace } = state.getState();
      if (!workspace) return;
      await orGiveUp(workspace.sayFarewells(), TIMINGS.slowRequest).catch(noop);
      await leave(workspace, { discardUnsent });
    },
  };
}
