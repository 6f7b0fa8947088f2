import { Semaphore } from 'es-toolkit';
import { say } from './output';

const AT_ONCE = 10;
const REPORT_EVERY = 2_000;

/** Works through a list a few at a time, and says how far it has got if that takes a while. */
export function inSteps<T, Result>(doing: string, items: T[], work: (item: T) => Promise<Result>): Promise<Result[]> {
  const turns = new Semaphore(AT_ONCE);
  let done = 0;
  const reports = setInterval(() => say(`${doing}… ${Math.floor((100 * done) / items.length)}%`), REPORT_EVERY);
  async function inTurn(item: T) {
    await turns.acquire();
    // A failure keeps its turn, so the work stops spreading.
    const result = await work(item);
    done++;
    turns.release();
    return result;
  }
  return Promise.all(items.map(inTurn)).finally(() => clearInterval(reports));
}
