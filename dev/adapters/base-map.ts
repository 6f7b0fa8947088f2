import { meanBy } from 'es-toolkit';
import type { BaseMap } from '@/adapters/base-map';
import { PARKS, RIVER, STREETS } from '@/dev/sample/town';
import type { Position } from '@/domain/records/fields';

type Feature = BaseMap['features'][number];

const path = (points: Position[]) => points.map(({ lat, lng }) => [lng, lat]);
const middle = (points: Position[]) => [meanBy(points, ({ lng }) => lng), meanBy(points, ({ lat }) => lat)];
const drawn = (properties: Feature['properties'], ...shapes: Feature['geometry'][]) =>
  shapes.map((geometry): Feature => ({ type: 'Feature', properties, geometry }));

// The outline runs up one bank and back down the other.
const midstream = RIVER.outline
  .slice(0, RIVER.outline.length / 2)
  .map((bank, step) => middle([bank, RIVER.outline.at(-1 - step) ?? bank]));

/** The sample town. */
export const BASE_MAP: BaseMap = {
  type: 'FeatureCollection',
  features: [
    ...PARKS.flatMap(({ name, outline }) =>
      drawn(
        { kind: 'park', name },
        { type: 'Polygon', coordinates: [path(outline)] },
        { type: 'Point', coordinates: middle(outline) },
      ),
    ),
    ...drawn(
      { kind: 'water', name: RIVER.name },
      { type: 'Polygon', coordinates: [path(RIVER.outline)] },
      { type: 'LineString', coordinates: midstream },
    ),
    ...STREETS.flatMap(({ points, ...street }) =>
      drawn({ kind: 'street', ...street }, { type: 'LineString', coordinates: path(points) }),
    ),
  ],
};
