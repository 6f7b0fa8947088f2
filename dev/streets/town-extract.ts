import { escape, uniq } from 'es-toolkit';
import { STREETS, type Street } from '@/dev/sample/town';
import type { Position } from '@/domain/records/fields';

const place = ({ lat, lng }: Position) => `lat="${lat}" lon="${lng}"`;

/** Streets as an OpenStreetMap XML file. */
export function townExtract(streets: Street[] = STREETS) {
  const nodes = new Map(uniq(streets.flatMap(({ points }) => points.map(place))).map((at, index) => [at, index + 1]));
  const way = ({ name, main, points }: Street, index: number) => [
    `<way id="${index + 1}">`,
    ...points.map((point) => `<nd ref="${nodes.get(place(point))}"/>`),
    `<tag k="name" v="${escape(name)}"/><tag k="highway" v="${main ? 'secondary' : 'residential'}"/></way>`,
  ];
  const points = [...nodes].map(([at, id]) => `<node id="${id}" ${at}/>`);
  return ['<osm version="0.6">', ...points, ...streets.flatMap(way), '</osm>'].join('\n');
}
