import { getGreatCircleBearing } from 'geolib';
import type { Position } from '@/domain/records/fields';

export const RADIANS = Math.PI / 180;
const EARTH_RADIUS = 6_371_008.8;
export const METRES_PER_DEGREE = EARTH_RADIUS * RADIANS;

/** The haversine distance. Lists sort whole regions by it, and geolib's parses each number from text again. */
export function metresBetween(a: Position, b: Position) {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2 * Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS);
  return 2 * EARTH_RADIUS * Math.asin(Math.min(1, Math.sqrt(north + east)));
}

/** Degrees clockwise from north, from 0 up to 360. */
export const bearingTo = (from: Position, to: Position) => getGreatCircleBearing(from, to);

const COMPASS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'] as const;

export const compassPoint = (bearing: number) => COMPASS[Math.round(bearing / 45)] ?? 'north';

/** The point that lies `share` of the way along a short straight line. */
export const between = (from: Position, to: Position, share: number): Position => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: from.lng + (to.lng - from.lng) * share,
});

/** How far along a short straight line, from 0 to 1, it passes closest to a point. */
export function closestShare(point: Position, from: Position, to: Position) {
  const squeeze = Math.cos(point.lat * RADIANS) ** 2;
  const north = to.lat - from.lat;
  const east = to.lng - from.lng;
  const reach = (point.lat - from.lat) * north + (point.lng - from.lng) * east * squeeze;
  return reach > 0 ? Math.min(1, reach / (north ** 2 + east ** 2 * squeeze)) : 0;
}
