import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { TIMINGS } from '@/constants/timings';
import { MINUTE } from '@/domain/local-time';
import type { Vault } from '@/storage/device-storage';
import { orGiveUp } from './failures';
import type { Server } from './server';

const KEY = 'clock-offset';

/** The server's time: the device's, plus a saved offset. */
export async function openClock(server: Server, vault: Vault) {
  let offset = (await vault.get<number>(KEY)) ?? 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;
  let adjusted = Promise.resolve();
  const now = () => Date.now() + offset;
  /** Moves on the minute, which is as often as hours and free units can turn over. */
  const minute = createStore(() => new Date(now()));

  function tick() {
    clearTimeout(timer);
    if (closed) return;
    minute.setState(new Date(now()), true);
    timer = setTimeout(tick, MINUTE - (now() % MINUTE));
  }

  async function measure() {
    const asked = Date.now();
    const answer = await server.call<{ now: number }>('getServerTime');
    // A reading within the round trip agrees with the offset we have, however slow the trip was.
    if (answer.now >= asked + offset && answer.now <= now()) return;
    offset = answer.now - Date.now();
    tick();
    await vault.set([KEY, offset]);
  }

  tick();
  return {
    now,
    minute,
    /** If it fails, the saved offset stands until the next contact. */
    async adjust() {
      tick();
      const measured = measure().catch(noop);
      adjusted = orGiveUp(measured, TIMINGS.probePatience).catch(noop);
      await measured;
    },
    /** The same time, unless it lies ahead of the server's: the phone's clock may have been put forward while offline. */
    notAhead: (at: number) => adjusted.then(() => Math.min(at, now())),
    close() {
      closed = true;
      tick();
    },
  };
}
