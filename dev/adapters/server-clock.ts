import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

// The launcher names this file to the functions and to the tests. No request can reach it.
const file = () => process.env.ROOFWARD_CLOCK_FILE ?? '';

export const serverNow = () => new Date(Date.now() + (existsSync(file()) ? Number(readFileSync(file(), 'utf8')) : 0));

/** The clock runs on from `time`. Null returns it to the real time. */
export function setServerClock(time: Date | null) {
  if (time) writeFileSync(file(), String(+time - Date.now()));
  else rmSync(file(), { force: true });
}
