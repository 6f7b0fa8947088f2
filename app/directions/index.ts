import type { Feature } from '@/app/feature';
import { DirectionsScreen } from './DirectionsScreen';

export const directions: Feature = {
  screens: { Directions: { path: 'directions/:kind/:id', load: () => DirectionsScreen } },
};
