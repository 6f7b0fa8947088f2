import path from 'node:path';
import { memoize } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { NO_ROUTE, type NoRoute, type Route, type Step, type Trip, type Turn } from '@/domain/directions/route';
import { Refusal } from '@/domain/refusal';
import { engineConfig } from './config';
import { setFor } from './tiles';

/** The parts of Valhalla's answer, in its OSRM format, that are used. */
interface EngineStep {
  maneuver: { type: string; modifier?: Turn; instruction: string };
  duration: number;
  geometry: { coordinates: [lng: number, lat: number][] };
}
interface Answer {
  routes: [{ distance: number; legs: [{ steps: EngineStep[] }] }];
}

/** By Valhalla's error code. */
const REASONS: Record<string, NoRoute> = {
  154: 'too-far',
  170: 'outside-streets',
  171: 'outside-streets',
  442: 'no-way',
};
/** Under this many metres, both ends have snapped to the same spot. */
const SHORTEST_ROUTE = 10;

const refusal = (why: NoRoute) => new Refusal(why, NO_ROUTE[why]);

// Loaded on first use, so that a machine that the engine has no build for still gets an answer.
const engineOn = memoize(async (tiles: string) => {
  const { Actor } = await import('@valhallajs/valhallajs');
  return new Actor(engineConfig(tiles));
});

export const queryFor = ({ from, to, mode }: Trip) => ({
  locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng })),
  costing: mode === 'walk' ? 'pedestrian' : 'auto',
});

const toStep = ({ maneuver: { type, modifier, instruction }, duration, geometry }: EngineStep): Step => ({
  turn: /^(roundabout|rotary)/.test(type) ? 'roundabout' : (modifier ?? 'straight'),
  instruction: instruction.replace(/\.$/, ''),
  seconds: duration,
  line: geometry.coordinates.map(([lng, lat]) => ({ lat, lng })),
});

function refuse({ code, name }: Error & { code?: string | number }): never {
  const why = REASONS[String(code)];
  // The message stays out, as it could quote a position.
  if (!why) logger.error('The routing engine failed', { code, name });
  throw refusal(why ?? 'no-streets');
}

/** `folder` holds the sets of tiles. */
export async function routeOn(folder: string, environmentId: string, trip: Trip): Promise<Route> {
  const set = setFor(folder, environmentId);
  if (!set) throw refusal('no-streets');
  const answer = await engineOn(path.join(folder, set))
    .then((engine) => engine.route({ ...queryFor(trip), format: 'osrm', shape_format: 'geojson' }))
    .catch(refuse);
  const [{ distance, legs }] = (answer as Answer).routes;
  if (distance < SHORTEST_ROUTE) throw refusal('no-way');
  // Only the phone can tell arrival: the engine's is at the nearest street.
  return { steps: legs[0].steps.filter(({ maneuver }) => maneuver.type !== 'arrive').map(toStep) };
}
