import { riverCountyShelters } from '@/dev/sample/shelters';
import { spot } from '@/dev/sample/town';

/** A good GPS fix on the town's grid. */
export const fixAt = (east: number, north: number, accuracy = 8) => ({ ...spot(east, north), accuracy });

export const step = (turn, instruction, seconds, ...corners) => ({
  turn,
  instruction,
  seconds,
  line: corners.map(([east, north]) => spot(east, north)),
});

/** 60 m west of where ROUTE_TO_GROVE leaves the street. */
export const GROVE = spot(-380, 250);

/** From the town's centre. */
export const ROUTE_TO_GROVE = {
  steps: [
    step('straight', 'Walk west on Main Street', 240, [0, 0], [-160, 0], [-320, 0]),
    step('right', 'Turn right onto Chandler Avenue', 180, [-320, 0], [-320, 160], [-320, 250]),
  ],
};

export const standAt = (page, east: number, north: number) => {
  const { lat, lng, accuracy } = fixAt(east, north);
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
};

/** A shelter whose address is not text, which makes the screen at `/directions/inventory/broken` crash. */
export const BROKEN_SHELTER = {
  ...Object.values(riverCountyShelters(0))[0],
  name: 'Broken House',
  position: GROVE,
  address: { 'Rosa Muñoz': 1 },
};
