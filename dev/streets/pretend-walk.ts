import { computeDestinationPoint } from 'geolib';
import { DevSettings, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Course } from '@/domain/directions/course';
import { bearingTo, between } from '@/domain/map/geo';
import type { Position } from '@/domain/records/fields';

const STRIDES_A_SECOND = 2;

/** While it holds a position, that takes the place of the device's. */
export const pretended = createStore<Position | null>(() => null);

let course: Course | undefined;
let along = 0;
let timer: ReturnType<typeof setInterval> | undefined;

export function follow(latest: Course) {
  course = latest;
  along = 0;
}

const pause = () => clearInterval(timer);

function stand(aside = 0) {
  if (!course) return pause();
  const { from, to, start, metres } = course.pieces.find((piece) => along < piece.start + piece.metres) ?? course.last;
  const share = Math.min(1, (along - start) / (metres || 1));
  const { latitude, longitude } = computeDestinationPoint(between(from, to, share), aside, bearingTo(from, to) + 90);
  pretended.setState({ lat: latitude, lng: longitude }, true);
  if (share === 1 || aside !== 0) pause();
}

const controls = {
  walk(metresPerSecond = 12) {
    pause();
    timer = setInterval(() => {
      along += metresPerSecond / STRIDES_A_SECOND;
      stand();
    }, 1000 / STRIDES_A_SECOND);
  },
  stray: (metres = 70) => stand(metres),
  pause,
};

Object.assign(globalThis, { roofward: controls });
if (Platform.OS !== 'web') {
  for (const [name, control] of Object.entries(controls)) DevSettings.addMenuItem(`Route: ${name}`, () => control());
}
