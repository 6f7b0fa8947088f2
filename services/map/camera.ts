import { MAP, ZOOM } from '@/constants/map';
import { cameraFitting, cameraRevealing, offsetOf, type Camera, type Viewport } from '@/domain/map/viewport';
import type { Position } from '@/domain/records/fields';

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

  /** Goes close enough to draw a cluster's pins apart, and always at least one step. */
  spread: (positions: readonly Position[]) =>
    aim((from) => {
      const { centre, zoom } = cameraFitting(from, positions, MAP.clearOfButtons);
      return { centre, zoom: Math.min(Math.max(zoom, from.zoom + 1), ZOOM.closest) };
    }),

  /** Shows a position above something that is `covered` points high. If it is in view, the map moves no more than it must. */
  reveal: (position: Position, covered = 0) =>
    aim((from) => {
      const { x, y } = offsetOf(from, position);
      const inView = Math.abs(x) < from.width / 2 + MAP.margin && Math.abs(y) < from.height / 2 + 2 * MAP.margin;
      const near = inView ? from : { ...from, centre: position, zoom: Math.max(from.zoom, ZOOM.blocks) };
      return cameraRevealing(near, position, MAP.clearOfButtons, covered);
    }),
});

export type MapCamera = ReturnType<typeof cameraControls>;
