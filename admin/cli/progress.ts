import { Semaphore, throttle } from 'es-toolkit';
import { say } from './output';

const AT_ONCE = 10;
const REPORT_EVERY = 2_000;

/** Works through a list a few at a time, and says how far it has got. */
export function inSteps<T, Result>(doing: string, items: T[], work: (item: T) => Promise<Result>): Promise<Result[]> {
  const turns = new Semaphore(AT_ONCE);
  let done = 0;
  const report = throttle(() => say(`${doing}… ${done} of ${items.length}`), REPORT_EVERY, { edges: ['leading'] });
  async function inTurn(item: T) {
    await turns.acquire();
    report();
    // A failure keeps its turn, so the work stops spreading.
    const result = await work(item);
    done++;
    turns.release();
    return result;
  }
  return Promise.all(items.map(inTurn)).finally(report.cancel);
}
