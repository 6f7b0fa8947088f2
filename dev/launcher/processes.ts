import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

/** Progress goes to stderr, which keeps a wrapped command's output clean. */
export const say = (message: string) => console.error(message);

const stoppers: (() => unknown)[] = [];
let stopping = false;

export const onStop = (stopper: () => unknown) => void stoppers.push(stopper);

export async function stopEverything(code: number, message?: string) {
  if (stopping) return;
  stopping = true;
  if (message) say(`\n${message}`);
  await Promise.allSettled(stoppers.map(async (stop) => stop()));
  process.exit(code);
}

/** Runs a launcher, so that an error or Ctrl-C leaves nothing behind. */
export function launch(main: () => Promise<unknown>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopEverything(130, 'Stopping…'));
  main().catch((error: Error) => stopEverything(1, error.message));
}

interface Service extends SpawnOptions {
  name: string;
  command: string[];
  ready: RegExp;
  /** Lines worth showing. */
  echo: RegExp;
  /** Stops what the program may have left behind. */
  afterStop?(): Promise<unknown>;
}

/** Starts a long-running program, and resolves when it says that it is ready. */
export function startService({ name, command: [program = '', ...args], ready, echo, afterStop, ...options }: Service) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'], detached: true });
  const exited = once(child, 'close');
  const recent: string[] = [];
  const signal = (which: NodeJS.Signals) => child.pid && child.exitCode === null && process.kill(-child.pid, which);

  onStop(async () => {
    signal('SIGINT');
    await Promise.race([exited, sleep(15_000).then(() => signal('SIGKILL'))]);
    await afterStop?.();
  });
  void exited.then(() => stopEverything(1, `${name} stopped unexpectedly:\n${recent.join('\n')}`));

  return new Promise<void>((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (recent.push(line) > 20) recent.shift();
        if (echo.test(line) && !stopping) say(line);
        if (ready.test(line)) resolve();
      });
    }
  });
}
