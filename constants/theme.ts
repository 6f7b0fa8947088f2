const light = {
  page: '#F8F5EC',
  card: '#FFFFFF',
  line: '#E4DFD1',
  ink: '#1B2322',
  muted: '#55625F',
  primary: '#0F5C5A',
  /** Text on a fill of any tone. */
  onPrimary: '#FFFFFF',
  header: '#0F5C5A',
  onHeader: '#FFFFFF',
  /** For shapes, never for text. */
  lamp: '#F5B544',
  onLamp: '#1B2322',
  good: '#1A6B36',
  waiting: '#8A5200',
  bad: '#B3261E',
  client: '#6B3FB5',
  encampment: '#1A6B36',
  incident: '#B23A0A',
  location: '#1A73E8',
  /** Behind sheets and photos. `onHeader` reads on it. */
  scrim: '#060B0A',
  shadow: '#1B2322',
};

export type Palette = typeof light;
export type Colour = keyof Palette;
/** The colours that can be text, a wash behind that text, or a fill. */
export type Tone = Extract<
  Colour,
  'primary' | 'muted' | 'good' | 'waiting' | 'bad' | 'client' | 'encampment' | 'incident'
>;

const dark: Palette = {
  ...light,
  page: '#121817',
  card: '#1D2625',
  line: '#33403E',
  ink: '#EEF1EA',
  muted: '#A8B5B2',
  primary: '#74D3C7',
  onPrimary: '#0B2321',
  header: '#14423F',
  good: '#7FD79A',
  waiting: '#F5C26B',
  bad: '#FFA79F',
  client: '#C3A6FF',
  encampment: '#7FD79A',
  incident: '#FFA377',
  shadow: '#000000',
};

export const PALETTES = { light, dark };

/** A palette colour, see-through. */
export const tint = (colour: string, opacity = 0.12) =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const resting = ({ shadow }: Palette) => ({ boxShadow: `0 1px 4px ${tint(shadow, 0.08)}` });
export const floating = ({ shadow }: Palette) => ({ boxShadow: `0 4px 14px ${tint(shadow, 0.2)}` });

export const SPACE = { hair: 4, small: 8, medium: 12, large: 16, gutter: 20 } as const;
export const RADIUS = { control: 12, card: 16, header: 20, sheet: 28, round: 999 } as const;
export const SIZE = { touch: 48, iconSquare: 42, stripe: 4, tabBar: 64, column: 480 } as const;
export const SPRING = { damping: 24, stiffness: 280, mass: 0.8 };
export const LARGEST_TEXT = 2;

export const TYPE = {
  brand: { fontSize: 32, lineHeight: 38, fontWeight: '800' },
  figure: { fontSize: 26, lineHeight: 30, fontWeight: '800' },
  page: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  sheet: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '800' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const;
