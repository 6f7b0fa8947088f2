import { WORDING } from '@/constants/wording';
import { Refusal } from '@/domain/refusal';

/** No answer came. What was asked may or may not have happened. */
export class Unreachable extends Error {
  constructor(cause?: unknown) {
    super(WORDING.connectToContinue, { cause });
    this.name = 'Unreachable';
  }
}

/** A Firebase error's code, such as `permission-denied`. */
export const codeOf = (error: unknown) => (error as { code?: string } | null)?.code;

/** Words fit to show for anything thrown. */
export const explain = (error: unknown) =>
  error instanceof Refusal || error instanceof Unreachable ? error.message : WORDING.unexpected;

/** Gives up with Unreachable after a time, or when the signal fires. Requests on a weak link can hang for minutes. */
export function orGiveUp<T>(work: Promise<T>, timeout: number, signal?: AbortSignal): Promise<T> {
  return new Promise<T>((resolve, reject) => {
    const giveUp = () => {
      reject(new Unreachable());
      tidy();
    };
    const timer = setTimeout(giveUp, timeout);
    const tidy = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', giveUp);
    };
    signal?.addEventListener('abort', giveUp);
    work.then(resolve, reject).finally(tidy);
  });
}
