import { noop } from 'es-toolkit';
import { createConnection } from '@/services/connection';
import { memoryDevice } from '@/tests/support/memory-device';

jest.useFakeTimers();

test('a network change starts a probe immediately, even while an earlier probe is pending', async () => {
  const device = memoryDevice();
  const probe = jest.fn(() => new Promise(noop));
  const connection = createConnection(device.watchNetwork, probe);
  void connection.check();
  await jest.advanceTimersByTimeAsync(90_000);
  void connection.check();
  expect(connection.isOnline()).toBe(false);

  probe.mockResolvedValue(true);
  device.announce(true);
  await jest.advanceTimersByTimeAsync(10);
  expect(connection.isOnline()).toBe(true);
  connection.close();
});
