import { upperFirst } from 'es-toolkit';
import { counted, duration, type Format } from '@/domain/format';
import { planExtension } from '@/domain/inventory/capacity';
import { addDays, daysBetween } from '@/domain/local-time';
import { DEFAULT_CHECK_OUT, type InventoryItem, type ReleaseReason, type Reservation } from '@/domain/records/shelter';
import { bookingNight, extensionTarget, nightsHeld, stateNow } from '@/domain/stays';
import { expectedBy } from './arrival';

/** The moment and the reader that a stay is described for. */
export interface Reading {
  now: Date;
  timezone: string;
  format: Format;
}

export const RELEASE_WORDS: Record<ReleaseReason, string> = {
  'no-show': 'No-show',
  left: 'Left',
  moved: 'Moved',
  mistake: 'Mistake',
};

export const unitOf = ({ kind }: Pick<InventoryItem, 'kind'>) => (kind === 'shelter_bed' ? 'bed' : 'place');

/** When a stay lapses: "11:00 today", "Fri 11:00", "Fri 15 Jan 11:00", "the end of today". */
function checkOutWords(endDate: string, checkOut: string, format: Format) {
  const wholeDays = checkOut === '00:00';
  const date = wholeDays ? endDate : addDays(endDate, 1);
  const ahead = daysBetween(format.today, date);
  const day = ahead === 0 ? 'today' : ahead > 0 && ahead < 7 ? format.weekday(date) : format.fullDate(date);
  if (wholeDays) return `the end of ${day}`;
  return ahead === 0 ? `${format.clock(checkOut)} today` : `${day} ${format.clock(checkOut)}`;
}

/** "until Fri 11:00". */
export const untilWords = (endDate: string, { checkOut }: Pick<InventoryItem, 'checkOut'>, format: Format) =>
  `until ${checkOutWords(endDate, checkOut, format)}`;

/** "by 22:00", with the date once that day has passed. */
export function expectedWords(stay: Reservation, item: InventoryItem, { timezone, format }: Reading) {
  const { date, time } = expectedBy(stay, item, timezone);
  return `by ${date < format.today ? `${format.weekday(date)} ` : ''}${format.clock(time)}`;
}

function pastWords(reservation: Reservation, item: InventoryItem, { timezone, format }: Reading) {
  const { releaseReason, declineReason, closedAt, createdAt } = reservation;
  const unused = releaseReason === 'no-show' || releaseReason === 'mistake';
  const nights = unused ? [] : nightsHeld(reservation, item.checkOut, timezone);
  const [first = format.dateOf(closedAt ?? createdAt), last = first] = [nights[0], nights.at(-1)];
  return [
    first === last ? format.date(first) : `${format.date(first)} – ${format.date(last)}`,
    nights.length > 0 && counted(nights.length, item.kind === 'shelter_bed' ? 'night' : 'day'),
    releaseReason ? RELEASE_WORDS[releaseReason] : declineReason,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** One line: "Waiting 34 min", "Tonight, until Fri 11:00", "28 Dec – 30 Dec · 3 nights". */
export function describeReservation(reservation: Reservation, item: InventoryItem, reading: Reading) {
  const { now, timezone, format } = reading;
  const state = stateNow(reservation, item.checkOut, now, timezone);
  if (state === 'requested') return `Waiting ${duration(+now - reservation.createdAt)}`;
  if (state !== 'confirmed') return pastWords(reservation, item, reading);
  const until = untilWords(reservation.endDate, item, format);
  const tonightOnly = item.kind === 'shelter_bed' && reservation.endDate === bookingNight(item.checkOut, now, timezone);
  return tonightOnly ? `Tonight, ${until}` : upperFirst(until);
}

/** "Tonight, Thu 7 Jan". In the small hours that is still yesterday's date. */
export const tonightWords = ({ now, timezone, format }: Reading) =>
  `Tonight, ${format.fullDate(bookingNight(DEFAULT_CHECK_OUT.shelter_bed, now, timezone))}`;

/** What an open reservation gives its client now. */
export const standingWords = ({ state, endDate }: Reservation, item: InventoryItem, { format }: Reading) =>
  state === 'requested' ? `Waiting for ${item.name}` : `Now at ${item.name}, ${untilWords(endDate, item, format)}`;

/** What a client still has after a change was refused. */
export function keptWords(reservation: Reservation, item: InventoryItem, { now, timezone, format }: Reading) {
  const state = stateNow(reservation, item.checkOut, now, timezone);
  if (state === 'requested') return 'The request stays in the queue.';
  if (state === 'confirmed') return `Keeps the ${unitOf(item)} ${untilWords(reservation.endDate, item, format)}.`;
  return 'This stay has ended.';
}

/** What Extend would do if it were tapped now. */
export function previewExtension(stay: Reservation, item: InventoryItem, { now, timezone, format }: Reading) {
  const { outcome, endDate } = planExtension(item, stay, now, timezone);
  if (outcome === 'extended') return `Extend holds the ${unitOf(item)} ${untilWords(endDate, item, format)}.`;
  if (outcome === 'no-space') return `There is no free ${unitOf(item)} to extend into just now.`;
  const target = extensionTarget(item.hours, now, timezone);
  const [thisOne, nextOne] = item.kind === 'shelter_bed' ? ['tonight', 'tomorrow night'] : ['today', 'tomorrow'];
  return `Extend adds nothing yet: ${target === format.today ? thisOne : nextOne} is already held.`;
}
