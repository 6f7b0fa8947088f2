import type { Workspace } from './workspace';

/** Makes a service that is built once for each workspace, when it is first asked for. */
export function perWorkspace<T extends object>(build: (workspace: Workspace) => T) {
  const built = new WeakMap<Workspace, T>();
  return (workspace: Workspace): T => {
    const service = built.get(workspace) ?? build(workspace);
    built.set(workspace, service);
    return service;
  };
}
