import type { Position } from '@/domain/records/fields';

// Millrace is a fictional town. It is laid out in metres east and north of its centre.
export const TOWN_CENTRE: Position = { lat: 44.0521, lng: -123.0868 };

const BLOCK = 160;
const TILT = (10 * Math.PI) / 180;
const METRES_PER_DEGREE = 111_320;

/** The position of a point on the town's grid. */
export function spot(east: number, north: number): Position {
  const x = east * Math.cos(TILT) - north * Math.sin(TILT);
  const y = east * Math.sin(TILT) + north * Math.cos(TILT);
  const lng = TOWN_CENTRE.lng + x / (METRES_PER_DEGREE * Math.cos((TOWN_CENTRE.lat * Math.PI) / 180));
  return { lat: Number((TOWN_CENTRE.lat + y / METRES_PER_DEGREE).toFixed(6)), lng: Number(lng.toFixed(6)) };
}

const riverAt = (east: number) => -230 + 0.42 * east + 70 * Math.sin(east / 260);
export const isInRiver = (east: number, north: number) => Math.abs(north - riverAt(east)) < 75;

const bank = (side: number) =>
  Array.from({ length: 161 }, (_, step) => (step - 80) * 40).map((east) => spot(east, riverAt(east) + side * 50));

export const RIVER = { name: 'Millrace River', outline: [...bank(1), ...bank(-1).reverse()] };

const park = (name: string, west: number, south: number, width: number, height: number) => ({
  name,
  outline: [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ].map(([x = 0, y = 0]) => spot((west + x) * BLOCK, (south + y) * BLOCK)),
});

export const PARKS = [
  park('Alder Park', -3, 1, 2, 1),
  park('Lantern Green', 2, 3, 1, 2),
  park('Ferry Commons', 1, -5, 2, 2),
  park('Orchard Fields', -8, 4, 2, 2),
  park('Tannery Meadow', 6, -3, 2, 1),
];

// prettier-ignore
const NORTH_SOUTH = ['Quarry', 'Orchard', 'Cooper', 'Willow', 'Mason', 'Juniper', 'Alder', 'Chandler', 'Market', 'Bridge', 'Harbor', 'Lantern', 'Wharf', 'Kiln', 'Ferry', 'Tannery', 'Poplar', 'Granary', 'Boundary'];
// prettier-ignore
const EAST_WEST = ['Southgate', 'Meadow', 'Sawyer', 'Depot', 'Railway', 'Canal', 'Weir', 'Mill', 'Water', 'Main', 'Chapel', 'Foundry', 'Library', 'Garden', 'Summit', 'Beacon', 'Linden', 'Ridge', 'Northgate'];

export interface Street {
  name: string;
  /** Only main roads bridge the river. */
  main: boolean;
  /** Streets that meet share a point. */
  points: Position[];
}

function streets(names: string[], suffix: string, corner: (along: number, across: number) => [number, number]) {
  const metres = (index: number) => (index - (names.length - 1) / 2) * BLOCK;
  return names.flatMap((name, index): Street[] => {
    const main = metres(index) % (5 * BLOCK) === 0;
    const corners = names.map((_, step) => corner(metres(step), metres(index)));
    const dry = corners.filter((point) => !isInRiver(...point));
    const sides = [1, -1].map((side) => dry.filter(([east, north]) => side * (north - riverAt(east)) > 0));
    const stretches = (main ? [corners] : sides).filter(({ length }) => length > 1);
    return stretches.map((stretch) => ({
      name: `${name} ${suffix}`,
      main,
      points: stretch.map((point) => spot(...point)),
    }));
  });
}

export const STREETS: Street[] = [
  ...streets(NORTH_SOUTH, 'Avenue', (along, across) => [across, along]),
  ...streets(EAST_WEST, 'Street', (along, across) => [along, across]),
];
