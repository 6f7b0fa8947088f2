import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a program to its end. It can ask questions, and what it prints counts as progress. */
export async function run([program = '', ...args]: string[], options: SpawnOptions) {
  const [code] = (await once(spawn(program, args, { ...options, stdio: [0, 2, 2] }), 'exit')) as [number | null];
  if (code !== 0) throw new Error(`This step failed: ${[program, ...args].join(' ')}`);
}
