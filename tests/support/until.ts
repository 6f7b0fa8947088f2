import { delay } from 'es-toolkit';

/** Polls until the check gives something truthy, and returns that. */
export async function until<T>(check: () => T | Promise<T>, timeout = 60_000): Promise<T> {
  for (const deadline = Date.now() + timeout; Date.now() < deadline; await delay(10)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Still waiting for ${check}`);
}
