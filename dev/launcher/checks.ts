import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { LOOPBACK } from '@/dev/local';

export const isBusy = (port: number) =>
  new Promise<boolean>((resolve) => {
    const server = createServer().once('error', () => resolve(true));
    server.listen(port, LOOPBACK, () => server.close(() => resolve(false)));
  });

export async function requireFreePorts(ports: Record<string, number>) {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isBusy(port))) continue;
    throw new Error(
      `Port ${port} (${name}) is in use. Stop what is using it, or set ROOFWARD_PORT_OFFSET=10 to move every port.`,
    );
  }
}

export function requireJava() {
  if (spawnSync('java', ['-version']).status === 0) return;
  throw new Error('The Firestore emulator needs Java 17 or later. Install it and put `java` on your PATH.');
}
