import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { noop } from 'es-toolkit';
import { LOOPBACK, PORTS } from '@/dev/local';

/** `stalled` carries nothing and closes nothing. `deaf` delivers requests and loses their replies. */
export type Condition = 'good' | 'cut' | 'stalled' | 'deaf';

/** One phone's link to the emulators: a loopback proxy that can be made to fail as a weak signal does. */
export async function openLink() {
  const sockets = new Set<Socket>();
  let condition: Condition = 'good';
  const dropAll = () => sockets.forEach((socket) => socket.destroy());

  function relay(from: Socket, to: Socket, carries: Condition[]) {
    sockets.add(from.setNoDelay());
    from.on('data', (bytes) => carries.includes(condition) && to.write(bytes));
    from.on('error', noop).on('close', () => {
      sockets.delete(from);
      if (condition === 'good') to.end();
    });
  }

  const servers = ['auth', 'firestore', 'functions'].map((name) => ({
    name,
    server: createServer((phone) => {
      if (condition === 'cut') return phone.destroy();
      const emulator = connect(PORTS[name], LOOPBACK);
      relay(phone, emulator, ['good', 'deaf']);
      relay(emulator, phone, ['good']);
    }).listen(0, LOOPBACK),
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
