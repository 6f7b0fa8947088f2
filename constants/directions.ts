import type { Cue } from '@/domain/directions/guidance';
import type { IconName } from './icons';

export const TURN_ICONS: Record<Cue['turn'], IconName> = {
  head: 'compass-outline',
  straight: 'arrow-up-bold',
  left: 'arrow-left-top-bold',
  right: 'arrow-right-top-bold',
  'slight left': 'arrow-top-left-thick',
  'slight right': 'arrow-top-right-thick',
  'sharp left': 'arrow-bottom-left-thick',
  'sharp right': 'arrow-bottom-right-thick',
  uturn: 'arrow-u-down-left-bold',
  roundabout: 'rotate-left',
  leave: 'shoe-print',
  arrive: 'flag-checkered',
};

export const TRAVEL_MODES = [
  { value: 'walk', label: 'Walk' },
  { value: 'drive', label: 'Drive' },
] as const;

/** The street data's licence asks for this wherever a route is shown. */
export const STREET_CREDIT = 'Route © OpenStreetMap contributors';
