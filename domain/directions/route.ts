import { z } from 'zod';
import { bearingTo, metresBetween } from '@/domain/map/geo';
import { position, type Position } from '@/domain/records/fields';

export const trip = z.object({ from: position, to: position, mode: z.enum(['walk', 'drive'], 'Choose walk or drive') });
export type Trip = z.infer<typeof trip>;
export type TravelMode = Trip['mode'];

export type Turn = 'straight' | `${'' | 'slight ' | 'sharp '}${'left' | 'right'}` | 'uturn' | 'roundabout';

/** A manoeuvre, and the stretch of street that follows it. */
export interface Step {
  turn: Turn;
  instruction: string;
  seconds: number;
  line: Position[];
}

/** The steps begin at the street nearest to the trip's start, and end at the one nearest to its end. */
export interface Route {
  steps: Step[];
}

export const NO_ROUTE = {
  offline: 'You are offline',
  unreachable: 'The route did not load',
  'no-streets': 'Street routes are not available here',
  'outside-streets': 'This trip lies outside the street data',
  'too-far': 'This trip is too long for a street route',
  'no-way': 'No street leads any closer',
} as const;
export type NoRoute = keyof typeof NO_ROUTE;

export interface StraightLine {
  why: NoRoute;
  bearing: number;
  metres: number;
}

export const crowFlight = (from: Position, to: Position) => ({
  bearing: bearingTo(from, to),
  metres: metresBetween(from, to),
});
