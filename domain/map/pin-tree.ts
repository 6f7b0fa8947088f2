import type { Position } from '@/domain/records/fields';
import { degreesPerPoint, type Bounds } from './viewport';

export const PIN_KINDS = ['clients', 'encampments', 'incidents'] as const;
export type PinKind = (typeof PIN_KINDS)[number];

export interface PinKey {
  kind: PinKind;
  id: string;
}
export type Pin = PinKey & Position;

/** A square of the map that knows how many pins it holds and where their middle is. It is quartered only when looked into. */
export class Patch {
  count = 0;
  latSum = 0;
  lngSum = 0;
  private unsorted: Pin[] = [];
  private quarters: Patch[] | null = null;

  constructor(
    private readonly west: number,
    private readonly south: number,
    private readonly side: number,
  ) {}

  private quarterOf({ lat, lng }: Pin) {
    const half = this.side / 2;
    return this.quarters?.[(lng < this.west + half ? 0 : 1) + (lat < this.south + half ? 0 : 2)];
  }

  /** Adds a pin, or with -1 takes away one that was added. */
  tally(pin: Pin, by: 1 | -1) {
    this.count += by;
    this.latSum += by * pin.lat;
    this.lngSum += by * pin.lng;
    if (this.quarters) this.quarterOf(pin)?.tally(pin, by);
    else if (by > 0) this.unsorted.push(pin);
    else this.unsorted.splice(this.unsorted.indexOf(pin), 1);
  }

  pins(found: Pin[] = []) {
    for (const pin of this.unsorted) found.push(pin);
    for (const quarter of this.quarters ?? []) quarter.pins(found);
    return found;
  }

  collect(bounds: Bounds, finest: number, found: Patch[]) {
    const { west, south, side, count } = this;
    if (count === 0 || west > bounds.east || south > bounds.north) return;
    if (west + side < bounds.west || south + side < bounds.south) return;
    if (count === 1 || side <= finest) {
      const lat = this.latSum / count;
      const lng = this.lngSum / count;
      if (lng >= bounds.west && lng <= bounds.east && lat >= bounds.south && lat <= bounds.north) found.push(this);
      return;
    }
    if (!this.quarters) {
      const half = side / 2;
      this.quarters = [0, 1, 2, 3].map((nth) => new Patch(west + (nth % 2) * half, south + (nth >> 1) * half, half));
      for (const pin of this.unsorted) this.quarterOf(pin)?.tally(pin, 1);
      this.unsorted = [];
    }
    for (const quarter of this.quarters) quarter.collect(bounds, finest, found);
  }
}

// Pins in a patch this many points across are too close for a marker each, so a view takes them as one.
const PATCH_POINTS = 40;
const sideAt = (zoom: number) => PATCH_POINTS * degreesPerPoint(zoom);
// The largest patches are about 10 km across, which saves quartering the whole world down to one region.
const LARGEST = sideAt(9);
const ACROSS = Math.ceil(360 / LARGEST);

/** Pins by place. A change touches only the patches that hold it, and a view only those that it shows. */
export class PinTree {
  private readonly roots = new Map<number, Patch>();

  /** Adds a pin, or with -1 takes away one that was added. */
  tally(pin: Pin, by: 1 | -1 = 1) {
    const column = Math.floor(pin.lng / LARGEST);
    const row = Math.floor(pin.lat / LARGEST);
    const key = 2 * ACROSS * row + column;
    let root = this.roots.get(key);
    if (!root) this.roots.set(key, (root = new Patch(column * LARGEST, row * LARGEST, LARGEST)));
    root.tally(pin, by);
  }

  /** Each pin in view is in one of these: alone, or with others that this zoom cannot draw apart. */
  patchesIn(bounds: Bounds, zoom: number) {
    const finest = sideAt(zoom);
    const found: Patch[] = [];
    for (const root of this.roots.values()) root.collect(bounds, finest, found);
    return found;
  }
}
