import { perObject } from '@/domain/per-object';
import type { Workspace } from './workspace';

/** Makes a service that is built once for each workspace, when it is first asked for. */
export const perWorkspace = <T extends object>(build: (workspace: Workspace) => T) => perObject(build);
