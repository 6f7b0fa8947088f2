export const ZOOM = { widest: 3, district: 13, streets: 15, blocks: 16, close: 17, closest: 19 } as const;

export const MAP = {
  /** With the location dot, the chosen pin and a dropped one. */
  mostMarkers: 200,
  /** Pins closer than this many points share a marker. */
  clusterRadius: 52,
  /** The room kept between the edge of the view and what the camera was asked to show. */
  margin: 64,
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
  land: '#18201F',
  street: '#2F3B39',
  park: '#1D3627',
  water: '#16384A',
  name: '#A8B5B2',
};

/** The ground stays quiet, so that only pins have strong colour. */
export const GROUNDS = { light, dark };
export type Ground = typeof light;
