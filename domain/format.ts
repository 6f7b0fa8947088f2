import { format as formatDate } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memoize, once } from 'es-toolkit';
import { DAY, daysBetween, HOUR, localTime, MINUTE, toClockTime, toMinutes } from './local-time';
import type { Position } from './records/fields';

/** The reader's habits, from the device. The timezone is always the environment's. */
export interface Habits {
  timezone: string;
  clock24: boolean;
  miles: boolean;
  monthFirst: boolean;
}

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

// Rows ask for the same few dates, and on Hermes every `toLocaleString` builds a formatter.
const writerOf = memoize((pattern: string) => memoize((date: string) => formatDate(parseISO(date), pattern)));
const written = (date: string, pattern: string) => writerOf(pattern)(date);
const numbers = once(() => new Intl.NumberFormat('en'));

/** "1,200". */
export const numeral = (count: number) => numbers().format(count);

/** "1 night", "1,200 nights". */
export const counted = (count: number, one: string, many = `${one}s`) =>
  `${numeral(count)} ${count === 1 ? one : many}`;

export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

export const coordinates = ({ lat, lng }: Position) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** "8 min", "2 h", "3 days". */
export function duration(span: number) {
  if (span < HOUR) return `${Math.max(1, Math.floor(span / MINUTE))} min`;
  return span < 2 * DAY ? `${Math.floor(span / HOUR)} h` : counted(Math.floor(span / DAY), 'day');
}

function distance(metres: number, miles: boolean) {
  const far = metres / (miles ? METRES_PER_MILE : 1000);
  if (far >= (miles ? 0.1 : 0.995))
    return `${far < 100 ? far.toFixed(1) : numeral(Math.round(far))} ${miles ? 'mi' : 'km'}`;
  return `${Math.round((miles ? metres / METRES_PER_FOOT : metres) / 10) * 10} ${miles ? 'ft' : 'm'}`;
}

export type Format = ReturnType<typeof formatFor>;

/** `date` is `YYYY-MM-DD`, `at` an instant, and `clockTime` is `HH:mm`. */
export function formatFor({ timezone, clock24, miles, monthFirst }: Habits, now: Date) {
  const today = localTime(now, timezone).date;
  const dateOf = (at: number) => localTime(at, timezone).date;
  const weekday = (date: string) => written(date, 'EEE');
  const time = (at: number) => clock(toClockTime(localTime(at, timezone).minutes));

  function clock(clockTime: string) {
    if (clock24) return clockTime;
    const hour = Math.floor(toMinutes(clockTime) / 60);
    return `${hour % 12 || 12}${clockTime.slice(2).replace(':00', '')}\u00A0${hour < 12 ? 'AM' : 'PM'}`;
  }

  function date(value: string) {
    const [dayAndMonth, year] = monthFirst ? ['MMM d', ', y'] : ['d MMM', ' y'];
    return written(value, value.startsWith(today.slice(0, 4)) ? dayAndMonth : dayAndMonth + year);
  }

  const day = (value: string) => ['Yesterday', 'Today', 'Tomorrow'][daysBetween(today, value) + 1] ?? date(value);

  return {
    today,
    dateOf,
    /** "17:00" or "5 PM". */
    clock,
    /** The same, of an instant. */
    time,
    /** "7 Jan", with the year if it is another. */
    date,
    /** "Thu". */
    weekday,
    /** "Thu 7 Jan". */
    fullDate: (value: string) => `${weekday(value)} ${date(value)}`,
    /** "January 2027". */
    month: (value: string) => written(value, 'MMMM y'),
    /** "Today", "Yesterday", "5 Jan". */
    day,
    /** "Today 16:40". */
    moment: (at: number) => `${day(dateOf(at))} ${time(at)}`,
    /** "just now", "20 min ago", "5 Jan". */
    ago(at: number) {
      const span = +now - at;
      return span < MINUTE ? 'just now' : span < 7 * DAY ? `${duration(span)} ago` : date(dateOf(at));
    },
    distance: (metres: number) => distance(metres, miles),
  };
}
