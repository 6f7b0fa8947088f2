import { createStore } from 'zustand/vanilla';
import { likelyMatches, type Identity } from '@/domain/clients/likely-matches';
import { Latest, NameIndex, seenAt } from '@/domain/clients/name-index';
import type { Client } from '@/domain/records/people';
import { fold } from '@/domain/search-text';
import { perWorkspace } from '@/services/per-workspace';
import type { Local, Table } from '@/services/sync/table';

/** Indexing gives way to the screen after this many milliseconds. */
const SLICE = 10;

/** Keeps a name index in step with the table. `answers` changes whenever the same question may have a new answer. */
export function followClients(table: Table<Client>) {
  const index = new NameIndex<Local<Client>>();
  let waiting = table.all().map(({ id }) => id);
  let timer: ReturnType<typeof setTimeout> | undefined;

  // The whole list needs no index, so it never waits for one.
  function lastSeen(limit: number, only?: (client: Client) => boolean) {
    const latest = new Latest<Local<Client>>(limit);
    for (const client of table.all()) if (!only || only(client)) latest.offer(client, seenAt(client));
    return latest.items;
  }

  const current = () => ({
    /** `partial` is set while some names are still to be indexed. */
    find: (typed: string, limit: number, only?: (client: Client) => boolean) =>
      fold(typed)
        ? { clients: index.find(typed, limit, only), partial: waiting.length > 0 }
        : { clients: lastSeen(limit, only), partial: false },
    likelyMatches: (entered: Identity) => likelyMatches(index, entered),
  });
  const answers = createStore(current);

  function work() {
    for (const stopAt = performance.now() + SLICE; waiting.length > 0 && performance.now() < stopAt;) {
      for (const id of waiting.splice(-100)) {
        const client = table.get(id);
        if (client) index.put(client);
        else index.remove(id);
      }
    }
    timer = waiting.length > 0 ? setTimeout(carryOn) : undefined;
  }

  function carryOn() {
    work();
    if (!timer) answers.setState(current());
  }

  const unsubscribe = table.subscribe((ids) => {
    waiting = waiting.concat(ids);
    if (!timer) work();
    answers.setState(current());
  });
  work();

  return {
    answers,
    close() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}

export const clientSearchOf = perWorkspace(({ store, onClose }) => {
  const { answers, close } = followClients(store.clients);
  onClose(close);
  return answers;
});
