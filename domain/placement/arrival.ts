import { addDays, DAY_MINUTES, localTime, toClockTime } from '@/domain/local-time';
import type { Reservation } from '@/domain/records/shelter';
import { intakeAt, type Door } from './intake';

export type ArrivalState = 'on-the-way' | 'overdue' | 'arrived';

/** Minutes allowed for getting there, where the shelter sets no time of its own. */
const JOURNEY = 3 * 60;

type Arriving = Pick<Reservation, 'createdAt' | 'decidedAt' | 'arrivedAt'>;

/** The shelter's last intake; failing that, three hours from when the bed was confirmed and the door open. */
export function expectedBy({ decidedAt, createdAt }: Arriving, item: Door, timezone: string) {
  const { state, night, earliest, last } = intakeAt(item, new Date(decidedAt ?? createdAt), timezone);
  const minutes = item.lastIntake && state !== 'ended' ? last : earliest + JOURNEY;
  return { date: addDays(night, Math.floor(minutes / DAY_MINUTES)), time: toClockTime(minutes) };
}

export function arrivalState(reservation: Arriving, item: Door, now: Date, timezone: string): ArrivalState {
  if (reservation.arrivedAt) return 'arrived';
  const due = expectedBy(reservation, item, timezone);
  const { date, minutes } = localTime(now, timezone);
  return `${date} ${toClockTime(minutes)}` > `${due.date} ${due.time}` ? 'overdue' : 'on-the-way';
}
