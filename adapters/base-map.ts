import type { FeatureCollection, Geometry } from 'geojson';

/** Areas are filled, streets are drawn, and lines and points are named. */
export type BaseMap = FeatureCollection<Geometry, { kind: 'street' | 'park' | 'water'; name: string; main?: boolean }>;

/** What a browser draws under the pins. Phones have Google's map, and no tiles are fetched from anyone else. */
export const BASE_MAP: BaseMap = { type: 'FeatureCollection', features: [] };
