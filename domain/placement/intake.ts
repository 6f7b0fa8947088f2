import { openSpans } from '@/domain/hours';
import { DAY_MINUTES, localTime, toMinutes, weekdayOf } from '@/domain/local-time';
import type { InventoryItem } from '@/domain/records/shelter';
import { bookingNight, NIGHT_ENDS } from '@/domain/stays';

export type Door = Pick<InventoryItem, 'hours' | 'lastIntake' | 'checkOut'>;

/** A last intake in the small hours, or before the day's first opening, falls on the morning after. */
function lastIntakeOn({ hours, lastIntake }: Door, weekday: number) {
  if (!lastIntake) return Infinity;
  const today = hours?.filter((row) => row.weekday === weekday) ?? [];
  const nextMorning =
    toMinutes(lastIntake) < NIGHT_ENDS || (today.length > 0 && today.every(({ open }) => lastIntake < open));
  return toMinutes(lastIntake) + (nextMorning ? DAY_MINUTES : 0);
}

/** When someone placed at `at` can go in. Times are minutes from the midnight that starts the booking night's date. */
export function intakeAt(item: Door, at: Date, timezone: string) {
  const night = bookingNight(item.checkOut, at, timezone);
  const weekday = weekdayOf(night);
  const local = localTime(at, timezone);
  const now = local.minutes + (local.date === night ? 0 : DAY_MINUTES);
  const spans = item.hours ? openSpans(item.hours, weekday) : [{ start: now, end: Infinity }];
  const left = spans.filter(({ start, end }) => end > now && start < DAY_MINUTES + NIGHT_ENDS);
  // The last minutes of last night's opening are no time to arrive for tonight.
  const opening = left.find(({ end }) => end > toMinutes(item.checkOut)) ?? left[0];
  const last = lastIntakeOn(item, weekday);
  const state = now >= last ? 'ended' : opening ? 'possible' : 'closed';
  return { state, night, earliest: Math.max(now, opening?.start ?? now), last } as const;
}

export type Intake = ReturnType<typeof intakeAt>;
