import { memoize } from 'es-toolkit';

/** The one place that turns an instant into a timezone's date and time. */
export interface LocalTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** 0 is Sunday. */
  weekday: number;
  /** Since local midnight. */
  minutes: number;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const DAY_MINUTES = 24 * 60;

// Formatting is slow, and a list asks about the same minute once per row.
const zones = new Map<string, { format: Intl.DateTimeFormat; minute?: number; local?: LocalTime }>();

function zoneOf(timeZone: string) {
  const two = '2-digit';
  const parts = { year: 'numeric', month: two, day: two, hour: two, minute: two } as const;
  const zone = zones.get(timeZone) ?? {
    format: new Intl.DateTimeFormat('en-US', { timeZone, hour12: false, ...parts }),
  };
  zones.set(timeZone, zone);
  return zone;
}

export function localTime(now: Date | number, timezone: string): LocalTime {
  const zone = zoneOf(timezone);
  const minute = Math.floor(+now / MINUTE);
  if (zone.local && zone.minute === minute) return zone.local;
  // Hermes on iOS has no dependable formatToParts, so the digits are read in en-US order.
  const [month, day, year, hours, minutes] = zone.format.format(now).match(/\d+/g) ?? [];
  const date = `${year}-${month}-${day}`;
  zone.minute = minute;
  zone.local = { date, weekday: weekdayOf(date), minutes: (Number(hours) % 24) * 60 + Number(minutes) };
  return zone.local;
}

// A bare date parses as UTC, where every day is equally long. Every row of a list asks about the same few.
const midnightOf = memoize(Date.parse);
const dateAt = memoize((midnight: number) => new Date(midnight).toISOString().slice(0, 10));

export const addDays = (date: string, days: number) => dateAt(midnightOf(date) + days * DAY);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY;

export const weekdayOf = (date: string) => new Date(date).getUTCDay();

/** Both ends included; empty if `to` is before `from`. */
export const datesFrom = (from: string, to: string) =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => addDays(from, index));

export const laterOf = (a: string, b: string) => (a > b ? a : b);

export const toMinutes = memoize(
  (clockTime: string) => Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3)),
);

export const toClockTime = memoize((minutes: number) => new Date(minutes * MINUTE).toISOString().slice(11, 16));
