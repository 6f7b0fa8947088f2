import { useMemo, useState, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '@/context/session';
import { liveStays, rosterOf, searchRoster } from '@/domain/inventory/roster';
import { clientName, type Client } from '@/domain/records/people';
import type { Query } from '@/domain/sync/queries';
import { useRowsMoved } from '@/hooks/placement/use-settling';
import { useNow } from '@/hooks/use-now';
import { useQuery } from '@/hooks/use-query';
import { useRecords } from '@/hooks/use-records';

/** The answers to a query that still hold a unit, each with its item. */
export function useStays(query: Query<'reservations'>) {
  const { now, timezone } = useNow();
  const { records, status, retry } = useQuery(query);
  const items = useRecords('inventory');
  return { stays: liveStays(records, items, now, timezone), source: { status, retry } };
}

export const nameOf = (client: Client | undefined) => (client ? clientName(client) : 'A client');

export type Roster = ReturnType<typeof useRoster>;

export function useRoster(query: Query<'reservations'>) {
  const { now, timezone } = useNow();
  const { clients } = useWorkspace().store;
  const { stays, source } = useStays(query);
  const [search, setSearch] = useState('');
  const namesNow = useShallow<void, string[]>(() =>
    stays.map(({ reservation }) => nameOf(clients.get(reservation.clientId))),
  );
  const names = useSyncExternalStore(clients.subscribe, namesNow);
  const everyone = useMemo(() => rosterOf(stays, names, now, timezone), [stays, names, now, timezone]);
  const moved = useRowsMoved(everyone);
  return { lines: searchRoster(everyone, search), total: everyone.length, moved, source, search, setSearch };
}
