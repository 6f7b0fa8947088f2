import { watchHeading, watchPosition as watchDevice } from '@/adapters/location';
import { spot, TOWN_CENTRE } from '@/dev/sample/town';
import { pretended } from '@/dev/streets/pretend-walk';
import { metresBetween } from '@/domain/map/geo';
import type { Sighting } from '@/domain/records/fields';
import type { WatchPosition } from '@/services/location';

const NEAR_TOWN = 25_000;
const DOORSTEP: Sighting = { ...spot(-160, 80), accuracy: 8 };

const inTown = (fix: Sighting) => (metresBetween(fix, TOWN_CENTRE) < NEAR_TOWN ? fix : DOORSTEP);

export { watchHeading };

/** The device's own position, except during a pretend walk, and that someone far from the sample town stands in it. */
export const watchPosition: WatchPosition = (report, manner, signal) => {
  let device: Sighting | null = null;
  const tell = () => report(device && { ...inTown(device), ...pretended.getState() });
  const unsubscribe = pretended.subscribe(() => device && tell());
  signal.addEventListener('abort', unsubscribe);

  function onFix(fix: Sighting | null) {
    device = fix;
    tell();
  }
  return watchDevice(onFix, manner, signal);
};
