import { addDays, datesFrom, laterOf } from '@/domain/local-time';
import type { InventoryItem, Reservation } from '@/domain/records/shelter';
import { bookingNight, earliestLiveNight, extensionTarget, hasLapsed } from '@/domain/stays';

export type Stock = Pick<InventoryItem, 'capacity' | 'capacityChanges' | 'endsOn' | 'checkOut'>;

export function capacityOn({ capacity, capacityChanges }: Stock, night: string): number {
  let total = capacity;
  for (const { from, to, delta } of capacityChanges) if (from <= night && night <= to) total += delta;
  return Math.max(0, total);
}

/** Nothing starts in the future, so every stay that ends on or after a night covers it. */
export function staysOn({ endsOn }: Stock, night: string): number {
  let total = 0;
  for (const [endDate, count] of Object.entries(endsOn)) if (endDate >= night) total += count;
  return total;
}

export const freeOn = (item: Stock, night: string) => Math.max(0, capacityOn(item, night) - staysOn(item, night));

export interface Availability {
  /** The booking night. */
  night: string;
  capacity: number;
  /** Units in use now, last night's sleepers included until check-out. */
  taken: number;
  free: number;
  /** Stays beyond the booking night's capacity, after it was lowered. */
  over: number;
}

export function availability(item: Stock, now: Date, timezone: string): Availability {
  const night = bookingNight(item.checkOut, now, timezone);
  const capacity = capacityOn(item, night);
  const taken = staysOn(item, earliestLiveNight(item.checkOut, now, timezone));
  const over = Math.max(0, staysOn(item, night) - capacity);
  return { night, capacity, taken, free: Math.max(0, capacity - taken), over };
}

const HISTORY_NIGHTS = 14;

/** Stays on each of the 14 nights before `tonight`, oldest first. A night not yet written down is as `endsOn` left it. */
export function pastOccupancy(item: Stock & Pick<InventoryItem, 'occupancy'>, tonight: string): Record<string, number> {
  const nights = datesFrom(addDays(tonight, -HISTORY_NIGHTS), addDays(tonight, -1));
  return Object.fromEntries(nights.map((night) => [night, item.occupancy[night] ?? staysOn(item, night)]));
}

type Stay = Pick<Reservation, 'endDate'>;

/** The first night that stops a stay from running on to `endDate`, if any. */
export function firstFullNight(item: Stock, stay: Stay, endDate: string, now: Date, timezone: string) {
  const { night, free } = availability(item, now, timezone);
  if (hasLapsed(stay.endDate, item.checkOut, now, timezone) && free === 0) return night;
  return datesFrom(laterOf(addDays(stay.endDate, 1), night), endDate).find((added) => freeOn(item, added) === 0);
}

export interface Extension {
  outcome: 'extended' | 'already-held' | 'no-space';
  /** The stay's last night afterwards. */
  endDate: string;
}

/** What Extend does now. The server decides with it, and screens preview with it. */
export function planExtension(
  item: Stock & Pick<InventoryItem, 'hours'>,
  stay: Stay,
  now: Date,
  timezone: string,
): Extension {
  const target = extensionTarget(item.hours, now, timezone);
  if (freeOn(item, target) === 0 || firstFullNight(item, stay, target, now, timezone)) {
    return { outcome: 'no-space', endDate: stay.endDate };
  }
  return { outcome: target > stay.endDate ? 'extended' : 'already-held', endDate: laterOf(stay.endDate, target) };
}
