/** For the emulators only. */
export const PASSWORD = 'lantern-2027';

export const login = (id: string, displayName: string, environmentId: string, role: 'worker' | 'coordinator') => ({
  id,
  displayName,
  environmentId,
  role,
  canAssign: role === 'coordinator',
  email: `${id}@roofward.test`,
});

export const LOGINS = {
  worker: login('sam', 'Sam Okafor', 'river-county', 'worker'),
  colleague: login('priya', 'Priya Nair', 'river-county', 'worker'),
  coordinator: login('dana', 'Dana Whitfield', 'river-county', 'coordinator'),
  stateWorker: login('noor', 'Noor Haddad', 'state', 'worker'),
  stateCoordinator: login('ellis', 'Ellis Grant', 'state', 'coordinator'),
};
export type Login = ReturnType<typeof login>;
