import { watchPosition as watchDevice } from '@/adapters/location';
import { spot, TOWN_CENTRE } from '@/dev/sample/town';
import { metresBetween } from '@/domain/geo';
import type { Sighting } from '@/domain/records/fields';
import type { WatchPosition } from '@/services/location';

const NEAR_TOWN = 25_000;
const DOORSTEP: Sighting = { ...spot(-160, 80), accuracy: 8 };

const inTown = (fix: Sighting) => (metresBetween(fix, TOWN_CENTRE) < NEAR_TOWN ? fix : DOORSTEP);

/** The device's own position, except that someone far from the sample town stands in it. */
export const watchPosition: WatchPosition = (report, manner, signal) =>
  watchDevice((fix) => report(fix && inTown(fix)), manner, signal);
