import { throttle } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { TIMINGS } from '@/constants/timings';
import type { Vault } from '@/storage/device-storage';

const FOLDER = 'drafts/';

/** What was typed into forms and not yet saved. A key names its form and the ids it concerns: `note/<clientId>`. */
export async function openDrafts(vault: Vault) {
  const drafts = new Map(await vault.values<[string, unknown]>(FOLDER));
  const touched = new Set<string>();
  const changes = createStore(() => ({}));

  // On a full disk a draft lives in memory until the next flush, and saving the form is what tells the user.
  const write = (key: string) =>
    (drafts.has(key) ? vault.set([FOLDER + key, [key, drafts.get(key)]]) : vault.remove(FOLDER + key)).catch(() =>
      touched.add(key),
    );

  function flush() {
    const keys = [...touched];
    touched.clear();
    return Promise.all(keys.map(write));
  }
  const flushSoon = throttle(flush, TIMINGS.draftSave);

  function remove(key: string) {
    if (drafts.delete(key)) void write(key);
    changes.setState({});
  }

  return {
    get: <T>(key: string) => drafts.get(key) as T | undefined,
    getKeys: () => [...drafts.keys()],
    set(key: string, value: unknown) {
      drafts.set(key, value);
      touched.add(key);
      flushSoon();
      changes.setState({});
    },
    /** Writes now what `set` would write shortly. Android stops timers behind other apps, and may end the app there. */
    flush,
    subscribe: changes.subscribe,
    remove,
    removeAbout(ids: Set<string>) {
      for (const key of drafts.keys()) if (key.split('/').some((part) => ids.has(part))) remove(key);
    },
    close() {
      flushSoon.cancel();
      return flush();
    },
  };
}
