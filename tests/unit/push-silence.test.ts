import { delay } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { silenceWhileSignedOut } from '@/services/push/silence';
import { memoryDevice } from '@/tests/support/memory-device';

function launch(workspace) {
  const session = { state: createStore(() => ({ starting: true, workspace: null })), device: memoryDevice() };
  const unregister = jest.fn(async () => {});
  silenceWhileSignedOut(session, unregister);
  session.device.announce(true);
  session.state.setState({ starting: false, workspace });
  return { ...session, unregister };
}

test('after a log out with no signal, the token is given up on the next network, and then left alone', async () => {
  const { state, device, unregister } = launch({});
  expect(unregister).not.toHaveBeenCalled();

  unregister.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  state.setState({ workspace: null });
  for (const tries of [1, 2, 2]) {
    await delay(0);
    expect(unregister).toHaveBeenCalledTimes(tries);
    device.announce(true);
  }

  state.setState({ workspace: {} });
  state.setState({ workspace: null });
  expect(unregister).toHaveBeenCalledTimes(3);
});

test('a launch with nobody signed in gives up the token too', () => {
  expect(launch(null).unregister).toHaveBeenCalledTimes(1);
});
