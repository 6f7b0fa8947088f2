import { delay, isEqual, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { ACTION_LIFETIME } from '@/constants/placement';
import { backoff } from '@/constants/timings';
import type { ActionName, ActionResult } from '@/domain/placement/actions';
import { Refusal } from '@/domain/refusal';
import { newId } from '@/services/ids';
import { perWorkspace } from '@/services/per-workspace';

const FOLDER = 'attempts/';

/** The server turns these away before it looks at the action, so they say nothing of an earlier try. */
const AT_THE_DOOR = ['signed-out', 'not-member'];

export interface Intent {
  name: ActionName;
  input: object;
  /** Whom and what it concerns, for telling the user about it later. */
  clientId?: string;
  inventoryId?: string;
}

export type Outcome = { result: ActionResult } | { refusal: Pick<Refusal, 'reason' | 'message' | 'facts'> };

/** An action that was sent, kept until the user has learnt its outcome. Its id is the `actionId`. */
export interface Attempt extends Intent {
  id: string;
  at: number;
  /** No screen is waiting for it any more. */
  unattended: boolean;
  /** It has taken long enough to say so, even while a screen still waits. */
  slow?: boolean;
  outcome?: Outcome;
}

/**
 * Repeats each action until the server answers, across restarts. A repeat gets the first result, and an action that
 * has not arrived by `sendBy` is refused for good, so asking again hours later is always safe.
 */
export const attemptsOf = perWorkspace(({ server, connection, clock, unsent: { vault }, onClose }) => {
  const all = createStore<Attempt[]>(() => []);
  const pursuits = new Map<string, Promise<Outcome | null>>();
  let resting = new AbortController();
  let closed = false;

  const update = (id: string, changes: Partial<Attempt>) =>
    all.setState((attempts) => attempts.map((other) => (other.id === id ? { ...other, ...changes } : other)), true);

  async function ask({ id, name, input, at, unattended: triedBefore }: Attempt): Promise<Outcome | null> {
    for (let failures = 0; !closed; await delay(backoff(failures++), resting).catch(noop)) {
      if (!connection.isOnline()) continue;
      const repeat = triedBefore || failures > 0;
      try {
        const sendBy = at + ACTION_LIFETIME;
        return { result: await server.call<ActionResult>(name, { ...input, actionId: id, sendBy, repeat }) };
      } catch (error) {
        if (!(error instanceof Refusal)) continue;
        const { reason, message, facts } = error;
        if (!AT_THE_DOOR.includes(reason) || !repeat) {
          return { refusal: { reason, message, facts } };
        }
      }
    }
    return null;
  }

  function pursue(attempt: Attempt, saved?: Promise<void>) {
    all.setState((attempts) => [...attempts, attempt], true);
    const pursuit = (async () => {
      await saved;
      const outcome = await ask(attempt);
      if (outcome) update(attempt.id, { outcome });
      return outcome;
    })();
    pursuits.set(attempt.id, pursuit);
    return { id: attempt.id, pursuit };
  }

  function wake() {
    resting.abort();
    resting = new AbortController();
  }

  connection.onContact(wake);
  onClose(() => {
    closed = true;
    wake();
  });
  const resumed = vault.values<Attempt>(FOLDER).then((saved) => {
    for (const attempt of saved) pursue({ ...attempt, unattended: true });
  });

  return {
    all,

    /** The same action, tapped again while its outcome is unknown, joins the first instead of doubling it. */
    async begin(intent: Intent) {
      await resumed;
      const earlier = all
        .getState()
        .find(({ name, input, outcome }) => !outcome && name === intent.name && isEqual(input, intent.input));
      const pursuit = earlier && pursuits.get(earlier.id);
      if (pursuit) {
        update(earlier.id, { unattended: false });
        wake();
        return { id: earlier.id, pursuit, joined: true };
      }
      const attempt = { ...intent, id: newId(), at: clock.now(), unattended: false };
      // A full disk must not stand between a person and a bed. The attempt then lasts as long as the app runs.
      return { ...pursue(attempt, vault.set([FOLDER + attempt.id, attempt]).catch(noop)), joined: false };
    },

    markSlow: (id: string) => update(id, { slow: true }),
    leave: (id: string) => update(id, { unattended: true }),

    /** Call once the user has been told. If the disk refuses, they are merely told again at the next launch. */
    async forget(id: string) {
      pursuits.delete(id);
      all.setState((attempts) => attempts.filter((other) => other.id !== id), true);
      await vault.remove(FOLDER + id).catch(noop);
    },
  };
});
