import { waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { BackgroundTaskResult, registered } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { LOGINS } from '@/dev/logins';
import { RIVER_COUNTY } from '@/dev/sample/environments';
import { Refusal } from '@/domain/refusal';
import { creation } from '@/domain/sync/changes';
import { sendInBackground } from '@/services/sync/background';
import { openWorkspace } from '@/services/workspace';
import { clientNamed } from '@/tests/support/records';
import { become } from './support/app-state';
import { quietSession } from './support/open-app';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => {
  const names = new Set();
  return {
    registered: names,
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: async (name) => names.add(name),
    unregisterTaskAsync: async (name) => names.delete(name),
  };
});

let workspace;
const wake = () => defineTask.mock.lastCall[1]();
const expectWakes = (count) => delay(20).then(() => waitFor(() => expect(registered.size).toBe(count)));

beforeEach(async () => {
  registered.clear();
  AppState.addEventListener.mockClear();
  const session = await quietSession();
  const account = { user: LOGINS.worker, environment: RIVER_COUNTY };
  workspace = await openWorkspace(session.backend, session.device, account, jest.fn());
  workspace.connection.check = jest.fn();
  session.state.setState({ workspace });
  sendInBackground(session);
  await workspace.outbox.save(
    creation('clients', 'lee', clientNamed('Lee')),
    creation('notes', 'cold', { clientId: 'lee', body: 'Cold' }),
  );
  await become('background');
  await expectWakes(1);
});
afterEach(() => workspace.close());

test('a pocketed phone stays awake until its work is sent, and then asks for no more wakes', async () => {
  const run = wake();
  for (const { id } of workspace.outbox.all()) {
    expect(await Promise.race([run, delay(700).then(() => 'awake')])).toBe('awake');
    await workspace.outbox.markDelivered(id);
  }
  expect(await run).toBe(BackgroundTaskResult.Success);
  await expectWakes(0);
});

test('a wake that finds no signal ends, and asks for another', async () => {
  workspace.connection.check.mockImplementation(() => workspace.connection.state.setState({ online: false }));
  expect(await wake()).toBe(BackgroundTaskResult.Failed);
  await expectWakes(1);
});

test('work that only its author can free does not wake the phone', async () => {
  await workspace.outbox.markRefused(workspace.outbox.all()[0].id, new Refusal('invalid', 'No'));
  await become('background');
  await expectWakes(0);
});
