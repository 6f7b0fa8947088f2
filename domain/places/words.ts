import type { Format } from '@/domain/format';
import { metresBetween } from '@/domain/map/geo';
import type { Position } from '@/domain/records/fields';

// Distances are written to the nearest ten, and no fix is good to "0 m".
const FINEST_METRES = 5;

export const precision = (accuracy: number | null, format: Format) =>
  accuracy === null ? 'Placed by hand' : `Within ${format.distance(Math.max(accuracy, FINEST_METRES))}`;

export const away = (from: Position | null | undefined, to: Position | null, format: Format) =>
  from && to && format.distance(Math.max(metresBetween(from, to), FINEST_METRES));
