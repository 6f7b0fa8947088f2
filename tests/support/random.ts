import { createHash } from 'node:crypto';

/** Repeatable chance: the same seed gives the same run. */
export function seeded(seed: string | number) {
  let draws = 0;
  const next = () => createHash('md5').update(`${seed}/${draws++}`).digest().readUInt32LE() / 2 ** 32;
  const below = (limit: number) => Math.floor(next() * limit);
  return { next, below, pick: <T>(choices: readonly T[]) => choices[below(choices.length)] };
}
