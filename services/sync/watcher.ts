import { collection, documentId, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import type { Fields } from '@/domain/records';
import { answer, getQueryKey, PAGE_SIZE, type Query } from '@/domain/sync/queries';
import { listen, type Freshness } from './listen';
import type { SyncParts } from './mirror';
import { tableOf } from './store';

function toFirestore(db: Firestore, { kind, where: conditions, newest }: Query, size: number) {
  const path = kind === 'messages' ? `channels/${(conditions as Fields).channel}/messages` : kind;
  const filters = Object.entries(kind === 'messages' ? {} : conditions).map(([field, value]) =>
    where(field === 'id' ? documentId() : field, '==', value),
  );
  return query(collection(db, path), ...filters, ...(newest ? [orderBy(newest, 'desc'), limit(size)] : []));
}

export interface WatchState {
  freshness: Freshness;
  /** The page came back full, so there may be older records. */
  hasMore: boolean;
}

export const UNANSWERED: WatchState = { freshness: 'loading', hasMore: false };

/**
 * Writes the results of subscribed queries to the replica. Equal queries share one listener.
 * `onLive` is called each time that a listener's freshness changes to `live`.
 */
export function createWatcher({ server, replica, store }: SyncParts, onLive: () => void) {
  const watches = new Map<string, ReturnType<typeof open>>();
  let closed = false;

  function open(querySpec: Query, size: number) {
    const { kind, newest } = querySpec;
    const watch = {
      queryKey: getQueryKey(querySpec),
      users: 0,
      ids: new Set<string>(),
      state: createStore(() => UNANSWERED),
      stop: () => {},
    };

    // A whole answer that lacks a cached match shows that the record has changed, as an answered request has.
    function evictStale() {
      const matches = answer(querySpec, [...tableOf(store, kind).saved.values()]).map(({ id }) => id);
      const current = [watch, ...watches.values()].filter(
        (other) => other === watch || other.state.getState().freshness === 'live',
      );
      replica.evict(
        kind,
        matches.filter((id) => !current.some(({ ids }) => ids.has(id))),
      );
    }

    void replica.loaded.then(() => {
      if (watch.users === 0 || closed) return;
      watch.stop = listen(kind, () => toFirestore(server.live, querySpec, size), {
        onFreshness(freshness) {
          const previousFreshness = watch.state.getState().freshness;
          watch.state.setState({ freshness });
          if (freshness === 'live' && previousFreshness !== 'live') onLive();
        },
        onRecords(records, { docs, metadata }) {
          watch.ids = new Set(docs.map(({ id }) => id));
          replica.receive(kind, records);
          if (metadata.fromCache) return;
          if (newest) watch.state.setState({ hasMore: docs.length === size });
          else evictStale();
        },
      });
    });
    return watch;
  }

  return {
    /** Returns the function that stops watching. Read the records from the store. */
    watch(querySpec: Query, size = PAGE_SIZE, onState: (state: WatchState) => void = () => {}) {
      const key = JSON.stringify([querySpec, size]);
      const watch = watches.get(key) ?? open(querySpec, size);
      watches.set(key, watch);
      watch.users++;
      onState(watch.state.getState());
      const unsubscribe = watch.state.subscribe((state) => onState(state));
      return () => {
        unsubscribe();
        if (--watch.users > 0) return;
        watches.delete(key);
        watch.stop();
      };
    },
    getLiveQueryKeys() {
      const liveWatches = [...watches.values()].filter(({ state }) => state.getState().freshness === 'live');
      return liveWatches.map(({ queryKey }) => queryKey);
    },
    close() {
      closed = true;
      for (const { stop } of watches.values()) stop();
    },
  };
}
