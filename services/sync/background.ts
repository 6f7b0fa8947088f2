import { delay, noop } from 'es-toolkit';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { inOrder } from '@/domain/in-order';
import { MINUTE } from '@/domain/local-time';
import type { Session } from '@/services/account/session';
import { canSendAny } from './dispatcher';

const TASK = 'send-unsent-work';
// Android's shortest interval, in minutes. It stops a task after ten.
const SOONEST = { minimumInterval: 15 };
const LONGEST_RUN = 8 * MINUTE;

/** Has the system wake a pocketed phone while work is waiting. Call it at launch, since a wake may be the launch. */
export function sendInBackground({ state, started }: Session) {
  const inTurn = inOrder();
  const isWorkWaiting = () => canSendAny(state.getState().workspace?.outbox.all() ?? []);
  const loaded = () => started.then(() => state.getState().workspace?.loaded);

  // If the system refuses, the work goes when the app is next opened.
  const schedule = () =>
    void inTurn(async () => {
      await loaded();
      await (isWorkWaiting() ? registerTaskAsync(TASK, SOONEST) : unregisterTaskAsync(TASK));
    }).catch(noop);

  // The dispatcher does the sending. The task only keeps the app awake for it.
  defineTask(TASK, async () => {
    const deadline = Date.now() + LONGEST_RUN;
    await loaded();
    const connection = state.getState().workspace?.connection;
    await connection?.check();
    while (connection?.isOnline() && isWorkWaiting() && Date.now() < deadline) await delay(500);
    // Not awaited: iOS must hear that the task has finished before it is unregistered.
    schedule();
    return isWorkWaiting() ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  });

  AppState.addEventListener('change', (now) => now !== 'active' && schedule());
}
