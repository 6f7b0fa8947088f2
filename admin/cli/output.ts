import { Refusal } from '@/domain/refusal';

/** What a command did: `data` for `--json`, and `text` for people. */
export interface Outcome {
  data: object;
  text: string;
  failed?: boolean;
}

/** Progress goes to stderr, which keeps `--json` and CSV output clean. */
export const say = (message: string) => console.error(message);

export function refuse(message: string): never {
  throw new Refusal('invalid', message);
}

/** Without control characters, so that a record cannot steer the terminal. */
const printable = (text: string | number) => String(text).replace(/\p{Cc}+/gu, ' ');

export function columns(rows: (string | number)[][]) {
  const cells = rows.map((row) => row.map(printable));
  const widths = cells.reduce<number[]>(
    (most, row) => row.map(({ length }, at) => Math.max(length, most[at] ?? 0)),
    [],
  );
  return cells.map((row) => `  ${row.map((cell, at) => cell.padEnd(widths[at] ?? 0)).join('  ')}`.trimEnd()).join('\n');
}

/** A heading, and beneath it each count that is not zero. */
export const tally = (heading: string, counts: Record<string, number>) =>
  `${printable(heading)}\n${columns(Object.entries(counts).filter(([, count]) => count > 0))}`.trimEnd();
