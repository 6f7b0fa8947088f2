import { randomUUID } from 'node:crypto';
import { act, configure, render, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { inMemoryPersistence } from 'firebase/auth';
import { Linking } from 'react-native';
import { Root } from '@/app/Root';
import { openEmulatedBackend } from '@/dev/emulated-backend';
import { LOOPBACK, PORTS } from '@/dev/local';
import { LOGINS } from '@/dev/logins';
import { ENVIRONMENTS } from '@/dev/sample/environments';
import { riverCounty } from '@/dev/sample/river-county';
import { ACTIONS } from '@/domain/placement/actions';
import { toRecord } from '@/domain/sync/wire';
import { createSession } from '@/services/account/session';
import { Unreachable } from '@/services/failures';
import { openWorkspace } from '@/services/workspace';
import { memoryDevice } from '@/tests/support/memory-device';

// Rendering the whole app under CPU load exceeds the default `asyncUtilTimeout` of 1,000 ms.
configure({ asyncUtilTimeout: 30_000 });

const opened = [];
afterEach(() => act(() => Promise.all(opened.splice(0).map((workspace) => workspace.close()))));

/** A session that nobody has signed in to. Nothing it holds reaches the network unless a test makes it. */
export async function quietSession(device = memoryDevice()) {
  const session = createSession(openEmulatedBackend(LOOPBACK, PORTS, inMemoryPersistence, randomUUID()), device);
  await session.started;
  await session.backend.auth.authStateReady();
  session.refreshEnvironments = jest.fn(async () => session.state.setState({ environments: ENVIRONMENTS }));
  return session;
}

/**
 * Renders the whole app, signed in, at a link such as `clients/rosa`. `region` plays the server: placement actions run
 * on it through the real rules, and other callables are unreachable until a test mocks `workspace.server.call`.
 * What a screen saves stays in `workspace.outbox`.
 */
export async function openApp({
  at = '',
  login = LOGINS.worker,
  region = riverCounty(Date.now()),
  device = memoryDevice(),
} = {}) {
  const session = await quietSession(device);
  const account = { email: login.email, user: { ...login, active: true }, environment: region.environment };
  const workspace = await openWorkspace(session.backend, device, account, jest.fn());
  opened.push(workspace);
  await workspace.loaded;

  function deliver() {
    for (const [path, content] of region.documents) {
      const [kind, id] = path.split('/').slice(-2);
      if (content && kind in workspace.store)
        workspace.replica.receive(kind, [toRecord(kind, id, { updatedAt: 1, ...content })]);
    }
  }

  deliver();
  workspace.replica.markCurrent(Date.now());
  for (const { freshness } of Object.values(workspace.mirrors)) freshness.setState('live');
  workspace.connection.check = async () => workspace.connection.isOnline();
  workspace.watch = jest.fn((_query, _size, onState) => {
    onState?.({ freshness: 'live', hasMore: false });
    return () => {};
  });
  workspace.server.call = jest.fn(async (name, input) => {
    if (!(name in ACTIONS) || !workspace.connection.isOnline()) throw new Unreachable();
    const result = region.act(login, new Date(), name, input, input.actionId);
    deliver();
    return result;
  });

  session.state.setState({ workspace });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`roofward://${at}`);
  render(<Root session={session} />);
  await screen.findAllByRole(/tab|button/);
  // The tab navigator settles on a short timer.
  await act(() => delay(100));
  return {
    session,
    workspace,
    region,
    /** Brings what has changed in `region` to the phone. */
    sync: () => act(async () => deliver()),
    setOnline: (online: boolean) => act(async () => workspace.connection.state.setState({ online })),
  };
}
