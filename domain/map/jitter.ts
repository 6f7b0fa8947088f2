import { clamp } from 'es-toolkit';
import type { Sighting } from '@/domain/records/fields';
import { metresBetween } from './geo';

const SMALLEST_MOVE = 3;
const CERTAIN_MOVE = 15;
/** In metres. 100 is where forms begin to warn of low accuracy. */
const ACCURACY_BANDS = [25, 50, 100, 500];

const bandOf = ({ accuracy }: Sighting) => ACCURACY_BANDS.findIndex((most) => (accuracy ?? 0) <= most);

/** Whether a fix says nothing new: a phone that lies still reports a slightly different position every second. */
export const isJitter = (last: Sighting, next: Sighting) =>
  bandOf(last) === bandOf(next) &&
  metresBetween(last, next) < clamp((next.accuracy ?? 0) / 2, SMALLEST_MOVE, CERTAIN_MOVE);
