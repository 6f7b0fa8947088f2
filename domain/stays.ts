import { isOpen, type Hours } from './hours';
import { addDays, datesFrom, DAY, localTime, toMinutes } from './local-time';
import type { Reservation, ReservationState } from './records/shelter';

// Before this hour, "tonight" still means the night under way.
export const NIGHT_ENDS = toMinutes('06:00');

function yesterdayUntil(minutes: number, now: Date, timezone: string) {
  const local = localTime(now, timezone);
  return local.minutes < minutes ? addDays(local.date, -1) : local.date;
}

/** The night that a placement made now is for. */
export const bookingNight = (checkOut: string, now: Date, timezone: string): string =>
  yesterdayUntil(Math.min(NIGHT_ENDS, toMinutes(checkOut)), now, timezone);

/** The earliest `endDate` that still holds a unit: last night's stays do until check-out. */
export const earliestLiveNight = (checkOut: string, now: Date, timezone: string): string =>
  yesterdayUntil(toMinutes(checkOut), now, timezone);

export const hasLapsed = (endDate: string, checkOut: string, now: Date, timezone: string): boolean =>
  endDate < earliestLiveNight(checkOut, now, timezone);

/** Today within hours; tomorrow outside them, or if they are not known. */
export function extensionTarget(hours: Hours, now: Date, timezone: string): string {
  const { date } = localTime(now, timezone);
  return isOpen(hours, now, timezone) ? date : addDays(date, 1);
}

/** The state to show. Nothing waits for the sweep to write `expired`. */
export const stateNow = ({ state, endDate }: Reservation, checkOut: string, now: Date, timezone: string) =>
  state === 'confirmed' && hasLapsed(endDate, checkOut, now, timezone) ? 'expired' : state;

export const isStale = ({ state, createdAt }: Reservation, now: Date) =>
  state === 'requested' && +now - createdAt >= DAY;

export const isOpenState = (state: ReservationState) => state === 'requested' || state === 'confirmed';

/** The nights that a reservation held a unit for. A release gives up its own night and all later ones. */
export function nightsHeld(reservation: Reservation, checkOut: string, timezone: string): string[] {
  const { state, startDate, endDate, releaseReason, closedAt } = reservation;
  const nights = datesFrom(startDate, endDate);
  if (state === 'confirmed' || state === 'expired') return nights;
  if (!releaseReason || !closedAt) return [];
  const released = bookingNight(checkOut, new Date(closedAt), timezone);
  return nights.filter((night) => night < released);
}

/** The same for every reservation that was made together. */
export const partyKey = ({ id, partyIds }: Pick<Reservation, 'id' | 'partyIds'>) => partyIds[0] ?? id;
