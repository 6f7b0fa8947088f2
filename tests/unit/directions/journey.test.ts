import { createStore } from 'zustand/vanilla';
import { createRouter } from '@/adapters/router';
import { spot } from '@/dev/sample/town';
import { Refusal } from '@/domain/refusal';
import { createJourney } from '@/services/directions/journey';
import { Unreachable } from '@/services/failures';
import { fixAt, GROVE, ROUTE_TO_GROVE } from '@/tests/support/routes';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function setOut(answer = async () => ROUTE_TO_GROVE) {
  const network = createStore(() => ({ online: true }));
  const call = jest.fn(answer);
  const router = createRouter({ server: { call }, connection: { isOnline: () => network.getState().online } });
  const journey = createJourney(router, network, { to: GROVE, mode: 'walk' });
  const stop = journey.start();
  async function stand(east, north, seconds = 1) {
    journey.moveTo(fixAt(east, north));
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    return journey.state.getState().stage;
  }
  await stand(0, 0);
  return { network, call, router, stand, stop, now: journey.state.getState };
}

test('40 m off never reroutes, and 60 m off does, from there', async () => {
  const { call, stand } = await setOut();
  expect(await stand(-80, -40, 60)).toBe('following');
  expect(call).toHaveBeenCalledTimes(1);
  expect(await stand(-80, -60, 2)).toBe('rerouting');
  expect(await stand(-80, -60, 2)).toBe('following');
  expect(call).toHaveBeenLastCalledWith('findRoute', { from: spot(-80, -60), to: GROVE, mode: 'walk' });
});

test('GPS that jumps off the route and back asks for nothing', async () => {
  const { call, stand } = await setOut();
  for (let second = 0; second < 120; second++) await stand(-80, second % 2 === 0 ? -90 : 0);
  expect(call).toHaveBeenCalledTimes(1);
});

test('GPS that stays wild asks once in ten seconds', async () => {
  const { call, stand } = await setOut();
  for (let second = 1; second < 59; second++) await stand(-80, -90 * second);
  expect(call).toHaveBeenCalledTimes(6);
});

test('offline it gives the bearing, and takes up the same route when contact is back', async () => {
  const { call, network, now, router, stand } = await setOut();
  network.setState({ online: false });
  expect(await stand(-160, 0, 60)).toBe('offline');
  expect(now().guidance).toMatchObject({ cues: [{ instruction: 'Head north-west' }], street: [], seconds: null });
  expect(await router.plan({ from: spot(-380, 0), to: GROVE, mode: 'walk' })).toEqual({
    why: 'offline',
    bearing: expect.closeTo(350, 0),
    metres: expect.closeTo(250, 0),
  });

  network.setState({ online: true });
  expect(now().guidance.cues[0].instruction).toBe('Turn right onto Chandler Avenue');
  expect(call).toHaveBeenCalledTimes(1);
});

test('a request that hangs leaves the bearing on show, and is not doubled', async () => {
  const { call, now, stand } = await setOut(() => new Promise(() => {}));
  expect(await stand(-20, 0, 15)).toBe('finding');
  expect(now().guidance.cues[0].turn).toBe('head');
  expect(call).toHaveBeenCalledTimes(1);
});

test('a route that failed to load is asked for again, until the screen closes', async () => {
  const { call, stand, stop } = await setOut(() => Promise.reject(new Unreachable()));
  expect(await stand(0, 0, 10)).toBe('unreachable');
  expect(call).toHaveBeenCalledTimes(2);
  stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(call).toHaveBeenCalledTimes(2);
});

test('outside the street data it asks again only after some travel', async () => {
  const { call, stand } = await setOut(() => Promise.reject(new Refusal('outside-streets', '')));
  call.mockResolvedValue(ROUTE_TO_GROVE);
  expect(await stand(-100, 0, 600)).toBe('outside-streets');
  expect(await stand(-300, 0)).toBe('following');
  expect(call).toHaveBeenCalledTimes(2);
});
