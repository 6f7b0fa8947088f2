import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { noop } from 'es-toolkit';
import { LOOPBACK, PORTS } from '@/dev/local';
import { triggersDone } from './region';

/** `stalled` carries nothing and closes nothing. `deaf` delivers requests and loses their replies. */
export type Condition = 'good' | 'cut' | 'stalled' | 'deaf';

/** Firestore's ends of connections that a phone has lost. */
const abandoned: Socket[] = [];
let hush: Promise<unknown> = Promise.resolve();

/**
 * If a listener hangs up during a write, the emulator stores the write and drops its triggers.
 * So it learns of lost connections only here, while the links are held and no function is running.
 */
export async function hangUpAbandoned() {
  await triggersDone();
  await (hush = triggersDone().then(() => {
    for (const socket of abandoned.splice(0)) socket.destroy();
    return triggersDone();
  }));
}

/** One phone's link to the emulators: a loopback proxy that can be made to fail as a weak signal does. */
export async function openLink() {
  const drops = new Set<() => void>();
  let condition: Condition = 'good';
  const dropAll = () => drops.forEach((drop) => drop());

  function relay(phone: Socket, name: string) {
    const emulator = connect(PORTS[name], LOOPBACK);
    function drop() {
      if (!drops.delete(drop)) return;
      phone.destroy();
      if (name === 'firestore') abandoned.push(emulator);
      else emulator.destroy();
    }
    drops.add(drop);
    for (const socket of [phone, emulator]) socket.setNoDelay().on('error', noop);
    phone.on('data', (bytes) => condition !== 'stalled' && hush.then(() => emulator.write(bytes), noop));
    phone.on('close', () => condition === 'good' && drop());
    emulator.on('data', (bytes) => condition === 'good' && phone.write(bytes));
    emulator.on('close', () => condition === 'good' && phone.end());
  }

  const servers = ['auth', 'firestore', 'functions'].map((name) => ({
    name,
    server: createServer((phone) => (condition === 'cut' ? phone.destroy() : relay(phone, name))).listen(0, LOOPBACK),
  }));
  await Promise.all(servers.map(({ server }) => once(server, 'listening')));

  return {
    ports: Object.fromEntries(servers.map(({ name, server }) => [name, server.address().port])),
    set(next: Condition) {
      // A connection that has lost bytes cannot go on.
      if (next === 'cut' || condition !== 'good') dropAll();
      condition = next;
    },
    close() {
      dropAll();
      for (const { server } of servers) server.close();
    },
  };
}
