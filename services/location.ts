import { AppState, type NativeEventSubscription } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { isJitter } from '@/domain/map/jitter';
import type { Sighting } from '@/domain/records/fields';

/** `ask` may show the system's permission prompt. `insist` goes on to Settings where no prompt can be shown. */
export type Manner = 'quiet' | 'ask' | 'insist';

/** Reports each fix until the signal fires, and null when location is off. It may also throw for that. */
export type WatchPosition = (
  report: (fix: Sighting | null) => void,
  manner: Manner,
  signal: AbortSignal,
) => Promise<void>;

/** Reports where the top of the phone points, in degrees from north, until the signal fires. */
export type WatchHeading = (report: (degrees: number) => void, signal: AbortSignal) => Promise<void>;

export interface Whereabouts {
  /** `asking` lasts until the first fix, which may never come under a bridge. */
  status: 'asking' | 'on' | 'off';
  here: Sighting | null;
}

const ASKING: Whereabouts = { status: 'asking', here: null };
const OFF: Whereabouts = { status: 'off', here: null };

/** One watch for all subscribers. It runs only while there are some and the app is in front, and stores nothing. */
export function createTracker(watchPosition: WatchPosition) {
  const state = createStore(() => ASKING);
  let subscribers = 0;
  let asked = false;
  let watch: AbortController | undefined;
  let appState: NativeEventSubscription | undefined;

  function start(manner: Manner) {
    watch?.abort();
    const { signal } = (watch = new AbortController());
    asked = true;

    function report(fix: Sighting | null) {
      const { here } = state.getState();
      if (signal.aborted || (fix && here && isJitter(here, fix))) return;
      state.setState(fix ? { status: 'on', here: fix } : OFF, true);
    }
    watchPosition(report, manner, signal).catch(() => report(null));
  }

  function stop() {
    watch?.abort();
    // The worker may be across town by the next start, and a form must not take the old position.
    if (state.getState().here) state.setState(ASKING, true);
  }

  return {
    current: state.getState,
    retry: () => void (subscribers > 0 && start('insist')),
    subscribe(listener: () => void) {
      const unsubscribe = state.subscribe(listener);
      if (subscribers++ === 0) {
        // Android's own prompt sends the app behind, so asking on each return would never end.
        appState = AppState.addEventListener('change', (now) => {
          if (now === 'active') start('quiet');
          if (now === 'background') stop();
        });
        start(asked ? 'quiet' : 'ask');
      }
      return () => {
        unsubscribe();
        if (--subscribers > 0) return;
        appState?.remove();
        stop();
      };
    },
  };
}
