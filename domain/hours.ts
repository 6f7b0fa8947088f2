import { DAY_MINUTES, localTime, toClockTime, toMinutes } from './local-time';

/** Weekday 0 is Sunday. A `close` at or before `open` runs into the next day. */
export interface HoursRow {
  weekday: number;
  open: string;
  close: string;
}

/** Null means that the hours are not known. */
export type Hours = HoursRow[] | null;

export const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'] as const;

const WEEK_MINUTES = 7 * DAY_MINUTES;

/** Minutes from some midnight; `start` is inside and `end` is not. */
export interface Span {
  start: number;
  end: number;
}

function spanOf({ weekday, open, close }: HoursRow, fromWeekday = 0): Span {
  const start = (weekday - fromWeekday) * DAY_MINUTES + toMinutes(open);
  return { start, end: start + ((toMinutes(close) - toMinutes(open) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES) };
}

/** The unbroken open stretches of the weeks around a weekday, in minutes from that day's midnight. */
export function openSpans(hours: HoursRow[], weekday: number): Span[] {
  const week = hours.map((row) => spanOf(row, weekday)).sort((a, b) => a.start - b.start);
  const spans: Span[] = [];
  for (const shift of [-WEEK_MINUTES, 0, WEEK_MINUTES]) {
    for (const { start, end } of week) {
      const last = spans.at(-1);
      if (last && start + shift <= last.end) last.end = Math.max(last.end, end + shift);
      else spans.push({ start: start + shift, end: end + shift });
    }
  }
  return spans;
}

/** The first two rows that share a minute, Saturday night's tail included. */
export function findOverlap(hours: HoursRow[]): [HoursRow, HoursRow] | null {
  const rows = hours.map((row) => ({ row, ...spanOf(row) })).sort((a, b) => a.start - b.start);
  for (const [index, { row, end }] of rows.entries()) {
    const wraps = index === rows.length - 1;
    const next = rows[wraps ? 0 : index + 1];
    if (next && end > next.start + (wraps ? WEEK_MINUTES : 0)) return [row, next.row];
  }
  return null;
}

export type HoursState =
  { state: 'unknown' | 'always' | 'closed-today' | 'closed-now' } | { state: 'open' | 'opens'; time: string };

export function hoursState(hours: Hours, now: Date, timezone: string): HoursState {
  if (!hours) return { state: 'unknown' };
  const { weekday, minutes } = localTime(now, timezone);
  const next = openSpans(hours, weekday).find(({ end }) => end > minutes);
  if (next && next.start <= minutes) {
    return next.end - minutes > DAY_MINUTES ? { state: 'always' } : { state: 'open', time: toClockTime(next.end) };
  }
  if (next && next.start < DAY_MINUTES) return { state: 'opens', time: toClockTime(next.start) };
  return { state: hours.some((row) => row.weekday === weekday) ? 'closed-now' : 'closed-today' };
}

export function isOpen(hours: Hours, now: Date, timezone: string): boolean {
  const { state } = hoursState(hours, now, timezone);
  return state === 'open' || state === 'always';
}

/** Writes `HH:mm` as the reader likes it. */
export type ClockStyle = (clockTime: string) => string;
const asStored: ClockStyle = (clockTime) => clockTime;

const WORDS = {
  unknown: 'Hours not listed',
  always: 'Open 24 hours',
  'closed-today': 'Closed today',
  'closed-now': 'Closed now',
  open: 'Open until',
  opens: 'Opens',
};

/** "Open until 07:00", "Opens 17:00", "Closed today". */
export function describeState(hours: Hours, now: Date, timezone: string, clock = asStored): string {
  const found = hoursState(hours, now, timezone);
  return 'time' in found ? `${WORDS[found.state]} ${clock(found.time)}` : WORDS[found.state];
}

/** One weekday's hours in full: "08:00–12:00, 17:00–21:00". */
export function describeDay(hours: Hours, weekday: number, clock = asStored): string {
  if (!hours) return WORDS.unknown;
  const rows = hours.filter((row) => row.weekday === weekday).sort((a, b) => toMinutes(a.open) - toMinutes(b.open));
  if (rows.length === 0) return WORDS['closed-today'];
  if (rows.some(({ open, close }) => open === '00:00' && close === '00:00')) return WORDS.always;
  return rows.map(({ open, close }) => `${clock(open)}–${clock(close)}`).join(', ');
}

/** The state now and today's hours, without saying one thing twice: "Open until 07:00 · 17:00–07:00". */
export function describeToday(hours: Hours, now: Date, timezone: string, clock = asStored): string {
  const state = describeState(hours, now, timezone, clock);
  const today = describeDay(hours, localTime(now, timezone).weekday, clock);
  return state === today ? state : `${state} · ${today}`;
}
