import type { IconName } from '@/constants/icons';
import type { Colour, Tone } from '@/constants/theme';
import type { Viewport } from '@/domain/map/viewport';
import type { Position } from '@/domain/records/fields';
import type { Aim } from '@/services/map/camera';

export interface MapMarker {
  id: string;
  position: Position;
  /** Read aloud. */
  label: string;
  /** A teardrop, unless this says otherwise. A cluster shows `count`. */
  shape?: 'cluster' | 'dot';
  count?: number;
  tone?: Tone;
  icon?: IconName;
  /** Larger, with a halo, and above the rest. */
  chosen?: boolean;
  onPress?(): void;
  /** Lets the pin be dragged. */
  onDrop?(position: Position): void;
}

export interface MapLine {
  id: string;
  points: readonly Position[];
  dashed?: boolean;
  colour?: Colour;
}

/** What the phone's map and the browser's both take. */
export interface SurfaceProps {
  /** Read aloud. */
  label: string;
  /** The camera moves whenever this is a new function. */
  aim: Aim;
  start: Viewport;
  /** Of the whole map, with what `insets` covers. */
  size: { width: number; height: number };
  /** What floats over the map's edges. The camera centres and fits in the rest, and the map's credit stays in view. */
  insets: { top: number; bottom: number };
  markers: readonly MapMarker[];
  lines: readonly MapLine[];
  /** A tap on the ground, never one on a marker. */
  onPress?(position: Position): void;
  onLongPress?(position: Position): void;
  /** The user began to move the map by hand. */
  onPan?(): void;
  /** The camera came to rest. */
  onSettle?(viewport: Viewport): void;
}

export const uncovered = ({ size, insets }: Pick<SurfaceProps, 'size' | 'insets'>) => ({
  width: size.width,
  height: Math.max(1, size.height - insets.top - insets.bottom),
});

export const layerOf = ({ chosen, shape }: MapMarker) => (chosen ? 3 : shape === 'dot' ? 1 : 2);
