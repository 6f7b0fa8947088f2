import { upperFirst } from 'es-toolkit';
import { perWorkspace } from '@/services/per-workspace';

/** Carries a name that a search did not find into the New client form, since a route's params may hold no name. */
export const soughtNameOf = perWorkspace(() => {
  let sought = '';
  return {
    leave: (typed: string) => void (sought = upperFirst(typed.trim())),
    take() {
      const name = sought;
      sought = '';
      return name;
    },
  };
});
