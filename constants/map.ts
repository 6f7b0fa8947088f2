import type { Encampment } from '@/domain/records/places';
import type { Look } from './icons';

export const ZOOM = { widest: 3, streets: 15, blocks: 16, close: 17, closest: 19 } as const;

export const MAP = {
  /** With the location dot, the chosen pin and a dropped one, that makes 200 markers. */
  mostGroups: 197,
  /** Pins closer than this many points share a marker. */
  clusterRadius: 52,
  /** The room kept between the edge of the view and what the camera was asked to show. */
  margin: 64,
  clearOfButtons: 108,
  /** The rest are in milliseconds. */
  glide: 300,
  /** How long a phone's map keeps photographing a new marker, so that it catches the icon. */
  markerDrawing: 400,
  /** On iOS a tap on a pin also reaches the map, this long before or after it. */
  tapEcho: { before: 80, after: 600 },
} as const;

const light = {
  land: '#ECE8DB',
  street: '#FFFFFF',
  park: '#CFE3BF',
  water: '#B3D6E4',
  name: '#55625F',
};

const dark: typeof light = {
  land: '#0F1514',
  street: '#2A3533',
  park: '#182E21',
  water: '#16384A',
  name: '#A8B5B2',
};

/** The ground stays quiet, so that only pins have strong colour. */
export const GROUNDS = { light, dark };
export type Ground = typeof light;

export const CAMP_LOOKS: Record<Encampment['status'], Look> = {
  active: { label: 'Active', icon: 'tent', tone: 'encampment' },
  cleared: { label: 'Cleared', icon: 'map-marker-off-outline', tone: 'muted' },
};

export const DETAIL_OF = { clients: 'ClientDetail', encampments: 'Encampment', incidents: 'Incident' } as const;
