import { describeDay, openSpans, type ClockStyle, type HoursRow, type Span } from '@/domain/hours';
import { DAY_MINUTES, toClockTime, toMinutes } from '@/domain/local-time';

export type Period = Pick<HoursRow, 'open' | 'close'>;

/** Weekdays in the order that they are shown. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0] as const;
export type Weekday = (typeof WEEK)[number];

export const ALL_DAY: Period = { open: '00:00', close: '00:00' };
export const OVERNIGHT: Period = { open: '17:00', close: '07:00' };

export const periodsOn = (hours: HoursRow[], weekday: number): Period[] =>
  hours.filter((row) => row.weekday === weekday).map(({ open, close }) => ({ open, close }));

/** The hours with one day's periods replaced. */
export const withDay = (hours: HoursRow[], weekday: number, periods: Period[]): HoursRow[] =>
  [...hours.filter((row) => row.weekday !== weekday), ...periods.map((period) => ({ weekday, ...period }))].sort(
    (a, b) => a.weekday - b.weekday,
  );

export const everyDay = (periods: Period[]) =>
  WEEK.reduce<HoursRow[]>((hours, weekday) => withDay(hours, weekday, periods), []);

/** A first guess at a day's next period: an hour's break, then an hour open. */
export const periodAfter = ({ close }: Period): Period => ({
  open: toClockTime(toMinutes(close) + 60),
  close: toClockTime(toMinutes(close) + 120),
});

export const runsOvernight = ({ open, close }: Period) => close <= open && close !== '00:00';

/** When the doors are open between one midnight and the next, last night's tail included. */
export const spansWithin = (hours: HoursRow[], weekday: number): Span[] =>
  openSpans(hours, weekday)
    .map(({ start, end }) => ({ start: Math.max(0, start), end: Math.min(DAY_MINUTES, end) }))
    .filter(({ start, end }) => start < end);

/** A line of the week's table, where "today" would be wrong. */
export const describeWeekday = (hours: HoursRow[], weekday: number, clock?: ClockStyle) =>
  periodsOn(hours, weekday).length === 0 ? 'Closed' : describeDay(hours, weekday, clock);
