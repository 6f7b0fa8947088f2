import type { Format } from './format';

export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

// Distances are written to the nearest ten, and no fix is good to "0 m".
const FINEST_METRES = 5;

export const precision = (accuracy: number | null, format: Format) =>
  accuracy === null ? 'Placed by hand' : `Within ${format.distance(Math.max(accuracy, FINEST_METRES))}`;
