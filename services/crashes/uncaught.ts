import { delay, noop } from 'es-toolkit';
import type { ReportCrash } from './reporter';

const TIME_TO_SAVE = 1_000;

interface Hermes {
  enablePromiseRejectionTracker?(options: object): void;
}

/** Reports what no error boundary sees: errors in handlers, timers and promises. */
export function watchUncaught(report: ReportCrash) {
  const handOn = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, fatal) => {
    // React Native's own handler ends the app, so the report is saved first.
    const saved = report(fatal ? 'fatal' : 'uncaught', error);
    void Promise.race([saved, delay(TIME_TO_SAVE)]).then(() => handOn(error, fatal));
  });

  // Hermes takes one tracker, and in development React Native has set its own.
  if (__DEV__) return;
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id: number, reason: unknown) => report('promise', reason),
    onHandled: noop,
  });
}
