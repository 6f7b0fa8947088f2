import { noop, pickBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { ANSWER_LIFETIME, type Told } from '@/domain/placement/answers';
import { perWorkspace } from '@/services/per-workspace';

const KEY = 'answers-told';

/** Which answers this user has seen. It outlasts log out, so that signing in again neither repeats nor skips one. */
export const toldOf = perWorkspace(({ clock, unsent: { vault } }) => {
  const state = createStore<Told | null>(() => null);

  function keep(told: Told) {
    state.setState(told, true);
    // On a full disk an answer is merely shown once more at the next launch.
    return vault.set([KEY, told]).catch(noop);
  }

  void vault.get<Told>(KEY).then((saved) => (saved ? state.setState(saved) : keep({ since: clock.now(), seen: {} })));

  return {
    state,
    async markSeen(id: string) {
      const told = state.getState();
      if (!told) return;
      const now = clock.now();
      const recent = pickBy(told.seen, (at) => now - at <= ANSWER_LIFETIME) as Told['seen'];
      await keep({ ...told, seen: { ...recent, [id]: now } });
    },
  };
});
