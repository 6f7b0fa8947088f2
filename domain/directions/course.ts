import { minBy, sumBy, windowed } from 'es-toolkit';
import { between, closestShare, metresBetween } from '@/domain/map/geo';
import type { Position, Sighting } from '@/domain/records/fields';
import type { Route, Step } from './route';

/** In metres. */
export const OFF_ROUTE = 50;
export const CLOSE = 25;
const ROUGHEST_ARRIVAL = 100;
/** Metres a second, on foot over rough ground. */
export const OFF_ROAD_PACE = 1;

/** A straight piece of the way. `start` is the metres that come before it. */
interface Piece {
  from: Position;
  to: Position;
  start: number;
  metres: number;
  seconds: number;
}

/** A route from door to door. Its first piece reaches the street and its last leaves it, however short they are. */
export interface Course {
  pieces: Piece[];
  steps: (Step & { start: number })[];
  first: Piece;
  last: Piece;
}

export function layCourse(origin: Position, route: Route, destination: Position): Course {
  const pieces: Piece[] = [];
  let reached = { at: origin, metres: 0 };
  function extend(to: Position, secondsPerMetre = 1 / OFF_ROAD_PACE) {
    const metres = metresBetween(reached.at, to);
    const piece = { from: reached.at, to, start: reached.metres, metres, seconds: metres * secondsPerMetre };
    pieces.push(piece);
    reached = { at: to, metres: reached.metres + metres };
    return piece;
  }

  const first = extend(route.steps[0]?.line[0] ?? origin);
  const steps = route.steps.map((step) => {
    const start = reached.metres;
    const length = sumBy(windowed(step.line, 2) as [Position, Position][], (ends) => metresBetween(...ends));
    for (const point of step.line.slice(1)) extend(point, step.seconds / (length || 1));
    return { ...step, start };
  });
  return { pieces, steps, first, last: extend(destination) };
}

export interface Progress {
  /** The nearest point of the course, and the piece that it is on. */
  point: Position;
  index: number;
  /** Metres from the start of the course to that point, and from that point to the traveller. */
  along: number;
  off: number;
}

/** Where a course doubles back along a divided road, the side nearer to the `previous` progress wins. */
export function locate({ pieces, first }: Course, here: Position, previous: number): Progress {
  const candidates = pieces.map(({ from, to, start, metres }, index) => {
    const share = closestShare(here, from, to);
    const point = between(from, to, share);
    return { point, index, along: start + share * metres, off: metresBetween(here, point) };
  });
  const doubt = ({ off, along }: Progress) =>
    off + (off > OFF_ROUTE ? CLOSE : Math.min(CLOSE, Math.abs(along - previous) / 10));
  return minBy(candidates, doubt) ?? { point: first.from, index: 0, along: 0, off: 0 };
}

export const secondsLeft = ({ pieces }: Course, { index, along }: Progress) =>
  sumBy(
    pieces.slice(index),
    ({ start, metres, seconds }) => seconds * (1 - Math.max(0, along - start) / (metres || 1)),
  );

/** A fix that could itself be that far wrong proves nothing. */
export const hasStrayed = ({ off }: Progress, { accuracy }: Sighting) => off > Math.max(OFF_ROUTE, accuracy ?? 0);

/** Once there, it takes a real walk away to undo it. */
export const hasArrived = (here: Sighting, destination: Position, already: boolean) =>
  already
    ? metresBetween(here, destination) <= OFF_ROUTE
    : metresBetween(here, destination) <= CLOSE && (here.accuracy ?? 0) <= ROUGHEST_ARRIVAL;
