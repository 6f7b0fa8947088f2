import { bearingTo, compassPoint, metresBetween } from '@/domain/map/geo';
import type { Position } from '@/domain/records/fields';
import { CLOSE, OFF_ROAD_PACE, OFF_ROUTE, secondsLeft, type Course, type Progress } from './course';
import { crowFlight, type Turn } from './route';

/** A turn comes after `metres`. A bearing is held for `metres`. */
export type Cue = { instruction: string; metres: number } & (
  { turn: Turn | 'leave' | 'arrive' } | { turn: 'head'; bearing: number }
);

export interface Guidance {
  /** What is still to do, the next thing first. */
  cues: [Cue, ...Cue[]];
  metres: number;
  /** A straight line says nothing about time. */
  seconds: number | null;
  street: Position[];
  offRoad: Position[][];
}

function head(from: Position, to: Position, ending = ''): Cue {
  const flight = crowFlight(from, to);
  return { ...flight, turn: 'head', instruction: `Head ${compassPoint(flight.bearing)}${ending}` };
}

export const ARRIVED: Guidance = {
  cues: [{ turn: 'arrive', instruction: 'You have arrived', metres: 0 }],
  metres: 0,
  seconds: null,
  street: [],
  offRoad: [],
};

export function guideStraight(here: Position, destination: Position, ending?: string): Guidance {
  const cue = head(here, destination, ending);
  return { cues: [cue], metres: cue.metres, seconds: null, street: [], offRoad: [[here, destination]] };
}

export function guideAlong(course: Course, progress: Progress, here: Position): Guidance {
  const { pieces, first, last } = course;
  const { along, index, point } = progress;
  const endsOffRoad = last.metres > CLOSE;
  const direct = metresBetween(here, last.to);
  if (along > last.start - CLOSE / 2 || (endsOffRoad && direct <= OFF_ROUTE)) {
    return { ...guideStraight(here, last.to, endsOffRoad ? ', off the road' : ''), seconds: direct / OFF_ROAD_PACE };
  }

  const metres = last.start + last.metres - along;
  const reachingStreet = first.metres - along > CLOSE;
  const [departure, ...turns] = course.steps;
  const cues: Guidance['cues'] = [{ turn: 'arrive', instruction: 'Arrive at your destination', metres }];
  if (endsOffRoad) {
    const instruction = `Leave the road and head ${compassPoint(bearingTo(last.from, last.to))}`;
    cues.unshift({ turn: 'leave', instruction, metres: last.start - along });
  }
  const ahead = turns.filter(({ start }) => start >= along - 1);
  cues.unshift(
    ...ahead.map(({ turn, instruction, start }) => ({ turn, instruction, metres: Math.max(0, start - along) })),
  );
  // Until the traveller is under way, the next turn does not say which way to set off.
  const firstTurn = turns[0]?.start ?? last.start;
  if (departure && along < Math.min(departure.start + CLOSE, (departure.start + firstTurn) / 2)) {
    const bearing = bearingTo(first.to, departure.line[1] ?? last.to);
    const length = firstTurn - Math.max(along, departure.start);
    cues.unshift({ turn: 'head', bearing, instruction: departure.instruction, metres: length });
  }
  if (reachingStreet) cues.unshift(head(here, first.to, ' to the street'));

  return {
    cues,
    metres,
    seconds: secondsLeft(course, progress),
    street: [...(index > 0 ? [point] : []), ...pieces.slice(index, -1).map(({ to }) => to)],
    offRoad: [...(reachingStreet ? [[here, first.to]] : []), [last.from, last.to]],
  };
}

export const wholeMinutes = (seconds: number) => Math.max(1, Math.round(seconds / 60));

/** "8 min", "1 h 25 min". */
export function travelTime(seconds: number) {
  const minutes = wholeMinutes(seconds);
  const parts = [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`];
  return parts.filter(Boolean).join(' ');
}
