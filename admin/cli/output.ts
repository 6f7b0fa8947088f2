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

export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** Aligned columns. Control characters are dropped, so that a record cannot steer the terminal. */
export function columns(rows: (string | number)[][]) {
  const cells = rows.map((row) => row.map((cell) => String(cell).replace(/\p{Cc}+/gu, ' ')));
  const widths = cells.reduce<number[]>(
    (most, row) => row.map(({ length }, at) => Math.max(length, most[at] ?? 0)),
    [],
  );
  return cells.map((row) => `  ${row.map((cell, at) => cell.padEnd(widths[at] ?? 0)).join('  ')}`.trimEnd()).join('\n');
}
