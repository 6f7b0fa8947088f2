import { delay, noop } from 'es-toolkit';
import { backoff } from '@/constants/timings';
import type { Kind } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import type { Entry } from '@/domain/sync/changes';
import { referencesOf } from '@/domain/sync/references';
import { followCourier, messageCourier } from '@/services/chat/couriers';
import { photoCourier } from '@/services/media/photo-courier';
import type { Workspace } from '@/services/workspace';
import type { Courier } from './courier';
import { recordCourier } from './record-courier';

const LANES = ['records', 'chat', 'photos'] as const;
const COURIERS: Partial<Record<Kind, Courier>> = {
  photos: photoCourier,
  messages: messageCourier,
  chatFollows: followCourier,
};
const courierOf = ({ kind }: Entry) => COURIERS[kind] ?? recordCourier;

/** The oldest entry in a lane that waits for nothing: no earlier change to its record, and no unsent parent. */
function nextIn(lane: Courier['lane'], entries: Entry[]) {
  const busy = new Set<string>();
  const unborn = new Set<string>();
  for (const entry of entries) {
    if (entry.state === 'conflict') continue;
    const isDue = entry.state === 'waiting' && courierOf(entry).lane === lane && !busy.has(entry.recordId);
    if (isDue && !referencesOf(entry.fields).some(({ id }) => unborn.has(id))) return entry;
    busy.add(entry.recordId);
    if (entry.baseRev === 0) unborn.add(entry.recordId);
  }
  return undefined;
}

export const canSendAny = (entries: Entry[]) => LANES.some((lane) => nextIn(lane, entries));

/** Sends the outbox whenever there is a connection. Returns the function that stops it. */
export function startDispatcher(workspace: Workspace) {
  const { outbox, connection } = workspace;
  const underWay = new Map<Courier['lane'], { id: string; stop: AbortController }>();
  const failures = new Map<string, number>();
  let resting = new AbortController();
  let stopped = false;

  async function deliver(entry: Entry, signal: AbortSignal) {
    const { send, maxRetries = Infinity } = courierOf(entry);
    const { epoch } = connection.state.getState();
    try {
      await outbox.markDelivered(entry.id, (await send(workspace, entry, signal)) ?? undefined);
    } catch (error) {
      // Time offline uses up no retries, and a refusal counts only from a server that still knows this user.
      const reachable = !signal.aborted && (await connection.check());
      if (!reachable || signal.aborted) return;
      const isRefused = error instanceof Refusal;
      const count = (failures.get(entry.id) ?? 0) + (epoch === connection.state.getState().epoch ? 1 : 0);
      if (!isRefused && count <= maxRetries) {
        failures.set(entry.id, count);
        return delay(backoff(count - 1), resting).catch(noop);
      }
      await outbox.markRefused(
        entry.id,
        isRefused ? error : new Refusal('gave-up', 'This could not be sent after several tries.'),
      );
    }
    failures.delete(entry.id);
  }

  function pump() {
    for (const lane of LANES) {
      const current = underWay.get(lane);
      if (current && (stopped || !outbox.find(current.id))) current.stop.abort();
      const entry = !current && !stopped && connection.isOnline() && nextIn(lane, outbox.all());
      if (!entry) continue;
      const stop = new AbortController();
      underWay.set(lane, { id: entry.id, stop });
      void deliver(entry, stop.signal).finally(() => {
        underWay.delete(lane);
        pump();
      });
    }
  }

  function wake() {
    resting.abort();
    resting = new AbortController();
    pump();
  }

  outbox.entries.subscribe(pump);
  connection.onContact(wake);
  pump();
  return () => {
    stopped = true;
    wake();
  };
}
