import { MAP, ZOOM } from '@/constants/map';
import type { Position } from '@/domain/records/fields';
import { cameraFitting, cameraRevealing, type Camera, type Viewport } from '@/domain/viewport';

/** Where the camera should go from where it is. A map works this out when it is ready, and knows its size. */
export type Aim = (from: Viewport) => Camera;

export const cameraControls = (aim: (next: Aim) => void) => ({
  /** Keeps the zoom unless given one. */
  moveTo: (centre: Position, zoom?: number) => aim((from) => ({ centre, zoom: zoom ?? from.zoom })),

  fit(positions: readonly Position[]) {
    if (positions.length === 0) return;
    aim((from) => {
      const { centre, zoom } = cameraFitting(from, positions, MAP.margin);
      return { centre, zoom: Math.min(zoom, ZOOM.close) };
    });
  },

  /** Moves only as far as it takes to show a position above something that is `covered` points high. */
  reveal: (position: Position, covered = 0) =>
    aim((from) => cameraRevealing(from, position, 1.5 * MAP.margin, covered)),
});

export type MapCamera = ReturnType<typeof cameraControls>;
