import { noop } from 'es-toolkit';

/** Makes a runner that does its work one piece at a time, in the order given. Each key has a line of its own. */
export function inOrder() {
  const lines = new Map<string, Promise<unknown>>();
  return <T>(work: () => Promise<T>, key = ''): Promise<T> => {
    const result = (lines.get(key) ?? Promise.resolve()).then(work);
    const done: Promise<unknown> = result.then(noop, noop).then(() => lines.get(key) === done && lines.delete(key));
    lines.set(key, done);
    return result;
  };
}
