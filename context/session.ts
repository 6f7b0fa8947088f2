import { invariant } from 'es-toolkit';
import { createContext, useContext, type Context } from 'react';
import type { Session } from '@/services/account/session';
import type { Workspace } from '@/services/workspace';

export const SessionContext = createContext<Session | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

function useProvided<T>(context: Context<T | null>) {
  const value = useContext(context);
  invariant(value, 'Used outside its provider');
  return value;
}

export const useSession = () => useProvided(SessionContext);

/** Only while someone is signed in. */
export const useWorkspace = () => useProvided(WorkspaceContext);
