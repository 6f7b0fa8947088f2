import { createStore } from 'zustand/vanilla';
import { backoff, TIMINGS } from '@/constants/timings';
import { Refusal } from '@/domain/refusal';
import { orGiveUp } from './failures';

export type WatchNetwork = (listener: (connected: boolean) => void) => () => void;

export type Connection = ReturnType<typeof createConnection>;

/** Whether the server really answers. One bar of signal often means a network that carries nothing. */
export function createConnection(watchNetwork: WatchNetwork, probe: () => Promise<unknown>) {
  // `epoch` moves each time that contact is made afresh, which is the moment to retry and to redial listeners.
  const state = createStore(() => ({ online: true, epoch: 0 }));
  let network = new AbortController();
  let probing: Promise<boolean> | null = null;
  let nextProbe: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let moved = false;
  let closed = false;

  function probeIn(wait: number) {
    clearTimeout(nextProbe);
    if (!closed) nextProbe = setTimeout(check, wait);
  }

  function heard() {
    if (closed) return;
    const { online, epoch } = state.getState();
    const afresh = !online || moved;
    failures = 0;
    moved = false;
    probeIn(TIMINGS.heartbeat);
    if (afresh) state.setState({ online: true, epoch: epoch + 1 });
  }

  async function ask({ signal }: AbortController) {
    const lost = () => signal.aborted || state.setState({ online: false });
    const doubt = setTimeout(lost, TIMINGS.probePatience);
    try {
      await orGiveUp(probe(), TIMINGS.request, signal);
      heard();
      return true;
    } catch {
      // Whatever the cause, the server cannot be used now.
      lost();
      // `signal` is aborted by a network change, which has already scheduled the next probe.
      if (!signal.aborted) probeIn(backoff(failures++));
      return false;
    } finally {
      clearTimeout(doubt);
      if (!signal.aborted) probing = null;
    }
  }

  /** Asks the server now, and tells whether it answered. */
  const check = async () => !closed && (probing ??= ask(network));

  const stopWatching = watchNetwork((connected) => {
    if (!connected || !state.getState().online) {
      network.abort();
      network = new AbortController();
      probing = null;
    }
    moved = true;
    if (!connected) state.setState({ online: false });
    probeIn(connected ? 0 : TIMINGS.longestRetry);
  });

  /** Waits for a request, and learns from how it goes. Throws Unreachable if no answer comes. */
  async function attempt<T>(request: Promise<T>, timeout = TIMINGS.request): Promise<T> {
    const slow = setTimeout(check, TIMINGS.slowRequest);
    try {
      const result = await orGiveUp(request, timeout, network.signal);
      heard();
      return result;
    } catch (error) {
      if (!(error instanceof Refusal) || error.reason === 'not-member') void check();
      throw error;
    } finally {
      clearTimeout(slow);
    }
  }

  return {
    state,
    check,
    attempt,
    isOnline: () => state.getState().online,
    onContact: (listener: () => void) => state.subscribe((now, before) => now.epoch !== before.epoch && listener()),
    close() {
      closed = true;
      clearTimeout(nextProbe);
      network.abort();
      stopWatching();
    },
  };
}
