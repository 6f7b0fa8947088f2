import { useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';
import { useMirror, type Source } from '@/hooks/use-mirror';
import { clientSearchOf } from '@/services/search/client-search';

export const useClientAnswers = () => useStore(clientSearchOf(useWorkspace()));

/** The clients that match what is typed, a page at a time. With nothing typed, everyone, by last seen. */
export function useClientSearch(pageSize: number, excludeIds?: readonly string[]) {
  const mirror = useMirror('clients');
  const [asked, ask] = useState({ typed: '', size: pageSize });
  // The letter shows before the rows are drawn again.
  const { typed, size } = useDeferredValue(asked);
  const { clients, partial } = useClientAnswers().find(
    typed,
    size + 1,
    excludeIds && (({ id }) => !excludeIds.includes(id)),
  );
  const hasMore = clients.length > size;
  const searching = typed.trim() !== '';
  // Offline, a search of what the phone holds is still a real answer.
  const status = partial ? 'loading' : searching && mirror.status === 'offline' ? 'live' : mirror.status;
  return {
    typed: asked.typed,
    type: (text: string) => ask({ typed: text, size: pageSize }),
    searching,
    clients: clients.slice(0, size),
    source: { ...mirror, status } satisfies Source,
    hasMore,
    loadMore: () => void (hasMore && ask((now) => (now.typed === typed ? { typed, size: size * 2 } : now))),
  };
}
