import { sortBy } from 'es-toolkit';
import { counted, numeral, type Format } from '@/domain/format';
import { WEEKDAYS } from '@/domain/hours';
import { LIMITS } from '@/domain/limits';
import { daysBetween, weekdayOf } from '@/domain/local-time';
import { unitOf } from '@/domain/placement/stay-words';
import { capacityChange, type CapacityChange, type InventoryItem } from '@/domain/records/shelter';
import { availability, capacityOn, freeOn, pastOccupancy, staysOn, type Stock } from './capacity';

/** Those that have not lapsed, soonest first. */
export const standingChanges = ({ capacityChanges }: Stock, tonight: string) =>
  sortBy(
    capacityChanges.filter(({ to }) => to >= tonight),
    ['from', 'to'],
  );

/** "15 more tonight", "10 fewer until Friday", "5 more from Saturday to 20 Jan". */
export function describeChange({ from, to, delta }: CapacityChange, tonight: string, format: Format) {
  const named = (night: string) => (daysBetween(tonight, night) < 7 ? WEEKDAYS[weekdayOf(night)] : format.date(night));
  const amount = `${numeral(Math.abs(delta))} ${delta > 0 ? 'more' : 'fewer'}`;
  if (from <= tonight) return to === tonight ? `${amount} tonight` : `${amount} until ${named(to)}`;
  return from === to ? `${amount} on ${named(from)}` : `${amount} from ${named(from)} to ${named(to)}`;
}

/** What is wrong with a change, by the part of it that is at fault. */
export function changeProblems(item: InventoryItem, change: CapacityChange, tonight: string) {
  const issues = capacityChange.safeParse(change).error?.issues ?? [];
  const problems: Partial<Record<keyof CapacityChange, string>> = Object.fromEntries(
    issues.map(({ path, message }) => [path[0], message]),
  );
  const open = capacityOn(item, change.from);
  if (change.from < tonight) problems.from = 'That night has passed. Choose tonight or later';
  if (-change.delta > open) problems.delta = `Only ${counted(open, unitOf(item))} can be closed`;
  if (change.delta > LIMITS.capacity) problems.delta = `Add at most ${counted(LIMITS.capacity, unitOf(item))}`;
  return problems;
}

/** How the change's first night would stand. */
export function previewChange(item: Stock, change: CapacityChange, now: Date, timezone: string) {
  const changed = { ...item, capacityChanges: [...item.capacityChanges, change] };
  const tonight = availability(changed, now, timezone);
  if (change.from === tonight.night) return tonight;
  const capacity = capacityOn(changed, change.from);
  return { capacity, free: freeOn(changed, change.from), over: Math.max(0, staysOn(changed, change.from) - capacity) };
}

/** The last 14 nights, oldest first. */
export const pastNights = (item: InventoryItem, tonight: string) =>
  Object.entries(pastOccupancy(item, tonight)).map(([night, stays]) => ({ night, stays }));
