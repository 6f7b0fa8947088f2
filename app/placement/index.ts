import type { Feature } from '@/app/feature';
import { PlacementNews } from '@/components/placement/PlacementNews';
import { PlaceClientScreen } from './PlaceClientScreen';
import { RequestsScreen } from './RequestsScreen';

export const placement: Feature = {
  screens: {
    PlaceClient: { path: 'place/:clientId', load: () => PlaceClientScreen },
    Requests: { path: 'requests', load: () => RequestsScreen },
  },
  Resident: PlacementNews,
};
