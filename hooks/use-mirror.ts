import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';
import type { Freshness } from '@/services/sync/listen';
import type { MirroredKind } from '@/services/sync/store';
import { useOnline } from './use-online';

/** How far a list can be trusted, and the way to ask again. */
export interface Source {
  status: Freshness | 'offline';
  retry(): void;
}

export function useSource(freshness: Freshness, askAgain: () => unknown): Source {
  const { connection, replica } = useWorkspace();
  const loaded = useStore(replica.state, (state) => state.loaded);
  const online = useOnline();
  return {
    status: !loaded ? 'loading' : online ? freshness : 'offline',
    retry() {
      void connection.check();
      askAgain();
    },
  };
}

/** The state of a kind that is held whole. It is `loading` until the first sync has reached the oldest record. */
export function useMirror(kind: MirroredKind): Source {
  const { mirrors, replica } = useWorkspace();
  const freshness = useStore(mirrors[kind].freshness);
  const partial = useStore(replica.state, ({ progress }) => Boolean(progress[kind]?.backfill));
  return useSource(partial && freshness === 'live' ? 'loading' : freshness, mirrors[kind].resume);
}
