import { clamp } from 'es-toolkit';
import type { Position } from '@/domain/records/fields';
import { RADIANS } from './geo';

/** At zoom 0 the world is 256 points wide, and each step doubles that. 16 shows a few blocks. */
export interface Camera {
  centre: Position;
  zoom: number;
}

/** The part of a map that nothing covers, in points. */
export interface Viewport extends Camera {
  width: number;
  height: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const WORLD = 256;
const HIGHEST_LATITUDE = 85;

export const degreesPerPoint = (zoom: number) => 360 / (WORLD * 2 ** zoom);
export const zoomShowing = (degrees: number, points: number) => Math.log2((360 * points) / (WORLD * degrees));

// Web Mercator stretches latitude, so that a degree of the result is as long on screen as one of longitude.
const stretch = (lat: number) =>
  Math.asinh(Math.tan(clamp(lat, -HIGHEST_LATITUDE, HIGHEST_LATITUDE) * RADIANS)) / RADIANS;
const unstretch = (degrees: number) => Math.atan(Math.sinh(degrees * RADIANS)) / RADIANS;

/** How far a position is drawn to the right of the centre, and below it. */
export function offsetOf({ centre, zoom }: Camera, { lat, lng }: Position) {
  const scale = degreesPerPoint(zoom);
  return { x: (lng - centre.lng) / scale, y: (stretch(centre.lat) - stretch(lat)) / scale };
}

export function positionAt({ centre, zoom }: Camera, x: number, y: number): Position {
  const scale = degreesPerPoint(zoom);
  return { lat: unstretch(stretch(centre.lat) - y * scale), lng: centre.lng + x * scale };
}

export function boundsOf(viewport: Viewport, beside = 0, aboveAndBelow = beside): Bounds {
  const [x, y] = [viewport.width / 2 + beside, viewport.height / 2 + aboveAndBelow];
  const [low, high] = [positionAt(viewport, -x, y), positionAt(viewport, x, -y)];
  return { west: low.lng, south: low.lat, east: high.lng, north: high.lat };
}

/** The closest view of all these positions. Its zoom is infinite when they are one spot. */
export function cameraFitting({ width, height }: Viewport, positions: readonly Position[], margin: number): Camera {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of positions) {
    west = Math.min(west, lng);
    east = Math.max(east, lng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  const [low, high] = [stretch(south), stretch(north)];
  const room = (side: number) => Math.max(side - 2 * margin, margin);
  return {
    centre: { lat: unstretch((low + high) / 2), lng: (west + east) / 2 },
    zoom: Math.min(zoomShowing(east - west, room(width)), zoomShowing(high - low, room(height))),
  };
}

/** The smallest move that brings a position `margin` inside the view, and as far above something `covered` high. */
export function cameraRevealing(viewport: Viewport, position: Position, margin: number, covered: number): Camera {
  const { zoom, width, height } = viewport;
  const { x, y } = offsetOf(viewport, position);
  const side = Math.max(0, width / 2 - margin);
  const lowest = height / 2 - covered - margin / 2;
  const highest = Math.min(lowest, margin - height / 2);
  return { zoom, centre: positionAt({ centre: position, zoom }, -clamp(x, -side, side), -clamp(y, highest, lowest)) };
}
