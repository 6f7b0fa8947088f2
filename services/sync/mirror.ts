import { collection, query, where } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { createStore } from 'zustand/vanilla';
import { backoff, TIMINGS } from '@/constants/timings';
import { MINUTE } from '@/domain/local-time';
import { readRecord } from '@/domain/sync/wire';
import type { Connection } from '@/services/connection';
import type { Server } from '@/services/server';
import { listen, type Freshness } from './listen';
import type { Replica } from './replica';
import { tableOf, type MirroredKind, type Store } from './store';

// `updatedAt` is the time of the request, so a slow write can commit after a later one.
const OVERLAP = 5 * MINUTE;
// Pages start small, so that a weak link shows something soon, and grow while they come quickly.
const PAGE = { first: 250, largest: 8_000 };

export interface SyncParts {
  server: Server;
  connection: Connection;
  replica: Replica;
  store: Store;
}

/** Keeps one whole collection in the replica: a paged first sync, newest first, and a listener for what changes. */
export function createMirror(kind: MirroredKind, { server, connection, replica, store }: SyncParts) {
  const freshness = createStore<Freshness>(() => 'loading');
  let stopListening: (() => void) | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let running = false;
  let closed = false;

  async function fetchPage(size: number) {
    const progress = replica.progressOf(kind);
    const from = progress?.backfill;
    const newestFirst = [lite.orderBy('updatedAt', 'desc'), lite.orderBy(lite.documentId(), 'desc')];
    const after = from ? [lite.startAfter(new lite.Timestamp(from.seconds, from.nanoseconds), from.id)] : [];
    const page = lite.query(lite.collection(server.direct, kind), ...newestFirst, ...after, lite.limit(size));
    const { docs } = await connection.attempt(lite.getDocs(page), 3 * TIMINGS.request);
    const records = docs.map((doc) => readRecord(kind, doc));
    // The listener may have brought a later version while this page was on its way.
    const { saved } = tableOf(store, kind);
    replica.receive(
      kind,
      records.filter(({ id, updatedAt }) => updatedAt > (saved.get(id)?.updatedAt ?? -1)),
    );

    const last = docs[size - 1];
    const time: lite.Timestamp | undefined = last?.get('updatedAt');
    const backfill = last && time ? { seconds: time.seconds, nanoseconds: time.nanoseconds, id: last.id } : null;
    replica.advance(kind, progress ? { backfill } : { backfill, cursor: records[0]?.updatedAt ?? 0 });
  }

  function followChanges() {
    const cursor = () => replica.progressOf(kind)?.cursor ?? 0;
    // Any kind's cursor is a time that has passed, so a list that never changes is not fetched at every launch.
    let reached = Math.max(...Object.values(replica.state.getState().progress).map((other) => other.cursor));
    const changes = () => query(collection(server.live, kind), where('updatedAt', '>', new Date(cursor() - OVERLAP)));
    return listen(kind, changes, {
      onFreshness: (value) => freshness.setState(value),
      onRecords(records, { metadata }) {
        replica.receive(kind, records);
        for (const { updatedAt } of records) reached = Math.max(reached, updatedAt);
        if (!metadata.fromCache && reached > cursor()) replica.advance(kind, { cursor: reached });
      },
    });
  }

  async function resume() {
    if (running || closed) return;
    running = true;
    clearTimeout(retry);
    try {
      await replica.loaded;
      if (!replica.progressOf(kind)) await fetchPage(PAGE.first);
      if (!closed) stopListening ??= followChanges();
      for (let size = PAGE.first; !closed && replica.progressOf(kind)?.backfill;) {
        const asked = Date.now();
        await fetchPage(size);
        if (Date.now() - asked < TIMINGS.slowRequest) size = Math.min(PAGE.largest, size * 4);
      }
    } catch {
      if (!stopListening) freshness.setState('failed');
      if (!closed) retry = setTimeout(() => connection.isOnline() && resume(), backoff(++failures));
    } finally {
      running = false;
    }
  }

  return {
    freshness,
    /** Starts the mirror, or goes on with a first sync that was cut short. */
    resume,
    close() {
      closed = true;
      clearTimeout(retry);
      stopListening?.();
    },
  };
}

export type Mirror = ReturnType<typeof createMirror>;
