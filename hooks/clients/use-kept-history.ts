import { useEffect } from 'react';
import { useWorkspace } from '@/context/session';
import { QUERIES } from '@/domain/sync/queries';

const HISTORY = [QUERIES.notesOf, QUERIES.assessmentsOf, QUERIES.servicesOf, QUERIES.encountersOf];
// On a weak link, the tab that is open goes first.
const HEAD_START = 1_000;

/** Brings every tab of an open profile to the phone, so that the others open at once, and offline. */
export function useKeptHistory(clientId: string) {
  const { watch } = useWorkspace();
  useEffect(() => {
    let stops: (() => void)[] = [];
    const timer = setTimeout(() => (stops = HISTORY.map((queryOf) => watch(queryOf(clientId)))), HEAD_START);
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, [watch, clientId]);
}
