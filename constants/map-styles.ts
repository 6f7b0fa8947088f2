import type { FeatureCollection } from 'geojson';
import type { ExpressionSpecification, StyleSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import type { MapStyleElement } from 'react-native-maps';
import type { Ground } from './map';

const painted = (featureType: string, elementType: string, color: string) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

/** Names of places stay, as landmarks. Their icons go, since they look like pins. */
export const googleStyle = ({ land, street, park, water, name }: Ground): MapStyleElement[] => [
  painted('all', 'geometry', land),
  painted('all', 'labels.text.fill', name),
  painted('all', 'labels.text.stroke', land),
  painted('landscape.man_made', 'geometry.stroke', street),
  painted('road', 'geometry', street),
  painted('transit.line', 'geometry', street),
  painted('poi.park', 'geometry', park),
  painted('water', 'geometry', water),
  { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];

const IS_STREET: ExpressionSpecification = ['==', ['get', 'kind'], 'street'];
const wide = (points: number): ExpressionSpecification => ['case', ['get', 'main'], 2 * points, points];

/** With no `glyphs` address, MapLibre writes names in the browser's own font. */
export function browserStyle(ground: Ground, base: FeatureCollection, lines: FeatureCollection): StyleSpecification {
  const names = (placement: 'line' | 'point', filter: ExpressionSpecification): SymbolLayerSpecification => ({
    id: `${placement}-names`,
    type: 'symbol',
    source: 'base',
    minzoom: 13,
    filter,
    layout: {
      'symbol-placement': placement,
      'symbol-spacing': 420,
      'text-field': ['get', 'name'],
      'text-font': ['Roboto', 'Helvetica', 'Arial'],
      'text-size': 11,
      'text-padding': 14,
    },
    paint: { 'text-color': ground.name, 'text-halo-color': ground.land, 'text-halo-width': 1 },
  });
  const rounded = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return {
    version: 8,
    transition: { duration: 0 },
    sources: { base: { type: 'geojson', data: base }, lines: { type: 'geojson', data: lines } },
    layers: [
      {
        id: 'areas',
        type: 'fill',
        source: 'base',
        filter: ['==', ['geometry-type'], 'Polygon'],
        paint: { 'fill-color': ['match', ['get', 'kind'], 'water', ground.water, ground.park] },
      },
      {
        id: 'streets',
        type: 'line',
        source: 'base',
        filter: IS_STREET,
        layout: rounded,
        paint: {
          'line-color': ground.street,
          'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 10, wide(0.5), 18, wide(26)],
        },
      },
      names('line', ['==', ['geometry-type'], 'LineString']),
      names('point', ['==', ['geometry-type'], 'Point']),
      ...[false, true].map((dashed): StyleSpecification['layers'][number] => ({
        id: dashed ? 'dashed' : 'solid',
        type: 'line',
        source: 'lines',
        filter: ['==', ['get', 'dashed'], dashed],
        layout: rounded,
        paint: { 'line-color': ['get', 'colour'], 'line-width': 5, ...(dashed && { 'line-dasharray': [1, 2] }) },
      })),
    ],
  };
}
