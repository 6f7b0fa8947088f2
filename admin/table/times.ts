import { refuse } from '@/admin/cli/output';
import { DAY_MINUTES, toClockTime } from '@/domain/local-time';
import { plain } from './cells';

export const TIME = String.raw`\d{1,2}(?:[:.h]?\d\d(?::00)?)?(?!\d)(?: ?(?:[ap]m?|h|hrs)\b)?`;

const HALF_DAY = DAY_MINUTES / 2;

export const plainTimes = (text: string) =>
  plain(text)
    .replace(/(?<=\d ?)([ap])\.? ?m\b\.?/g, '$1m')
    .replace(/(12(:00)? ?|\b)(noon|midday)\b/g, '12pm')
    .replace(/(12(:00)? ?|\b)midnight\b/g, '12am');

function readTime(text: string) {
  const [, digits = '', past = '0', half] = /^(\d{1,2}?)(?:[:.h]?(\d\d)(?::00)?)?(?!\d) ?([ap])?/.exec(text) ?? [];
  const [hour, minute] = [Number(digits), Number(past)];
  const minutes = (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute;
  if (minute > 59 || hour * 60 + minute > DAY_MINUTES || (half === 'a' && hour > 12)) {
    refuse(`has ${text}, which is not a time of day`);
  }
  const only24Hour = !half && (hour === 0 || hour > 12);
  return { minutes, half, only24Hour, certain: Boolean(half) || only24Hour, padded: digits.startsWith('0') };
}

export const uses24HourClock = (times: string[]) => times.some((time) => readTime(time).only24Hour);

const unsure = (what: string) => refuse(`${what} morning or evening. Add am and pm, as text`);

/** `on24HourClock` says that other times in the same cell were plainly written that way. */
export function readPeriod(from: string, to: string, on24HourClock: boolean) {
  const [open, close] = [readTime(from), readTime(to)];
  if (close.half && !open.certain && !open.padded) {
    // "1-3pm" and "9-5pm" both begin within the twelve hours before they end.
    open.minutes = close.minutes + DAY_MINUTES - ((close.minutes - open.minutes + DAY_MINUTES) % HALF_DAY || HALF_DAY);
  } else if (open.half ? !close.certain : !open.certain && !close.certain) {
    const written24Hour = on24HourClock || (open.half ? close.padded : /^\d\d\D?\d\d/.test(from));
    const plausible = open.half === 'p' || open.minutes < close.minutes;
    if (!written24Hour || !plausible) unsure(`is ambiguous: ${from}-${to} does not say`);
  }
  return { open: toClockTime(open.minutes), close: toClockTime(close.minutes) };
}

const ONE_TIME = new RegExp(`^${TIME}$`);

function readAlone(text: string) {
  const time = plainTimes(text);
  return ONE_TIME.test(time) ? readTime(time) : refuse('is not a time such as 21:00 or 9pm');
}

export function timeOfDay(text: string): string {
  const { minutes, certain, padded } = readAlone(text);
  return certain || padded ? toClockTime(minutes) : unsure('could be');
}

/** For a time that is in the morning by its nature, as check-out is. */
export const morningTime = (text: string) => toClockTime(readAlone(text).minutes);
