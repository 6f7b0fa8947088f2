import type { ReportCrash } from './reporter';

export function watchUncaught(report: ReportCrash) {
  addEventListener('error', ({ error }) => error && report('uncaught', error));
  addEventListener('unhandledrejection', ({ reason }) => report('promise', reason));
}
