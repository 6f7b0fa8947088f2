/** In milliseconds. */
export const TIMINGS = {
  /** A request this slow makes the app ask whether the server can be reached at all. */
  slowRequest: 2_500,
  /** With no answer to that in this time, the app shows itself as offline. A later answer still counts. */
  probePatience: 4_000,
  request: 20_000,
  /** How long the app trusts a silent connection. */
  heartbeat: 45_000,
  /** How long the listeners' stream gets to show that it is alive. */
  streamEcho: 10_000,
  firstRetry: 500,
  longestRetry: 15_000,
  /** Changes gather this long before the replica is saved. */
  replicaSave: 400,
  draftSave: 250,
  doubleTap: 300,
  toast: 4_000,
  toastWithAction: 8_000,
  /** How long a sent contribution is still laid over its parent, while the server derives the same. */
  derivation: 30_000,
};

export const backoff = (failures: number) => Math.min(TIMINGS.longestRetry, TIMINGS.firstRetry * 2 ** failures);
