import { sumBy } from 'es-toolkit';
import { numeral } from '@/domain/format';
import { isOpen } from '@/domain/hours';
import { localTime } from '@/domain/local-time';
import { perObject } from '@/domain/per-object';
import type { InventoryItem } from '@/domain/records/shelter';
import { fold, soughtWords } from '@/domain/search-text';
import { availability, type Availability } from './capacity';

export interface Filters {
  openNow: boolean;
  hasSpace: boolean;
  kind: InventoryItem['kind'] | null;
  /** Lists the retired items in place of the reservable ones. */
  retired: boolean;
}

export const NO_FILTERS: Filters = { openNow: false, hasSpace: false, kind: null, retired: false };

// A changed record is a new object, so each placement folds one name again and not every name.
export const wordsOf = perObject(({ name, address }: InventoryItem) => fold(`${name} ${address ?? ''}`));

const isBed = ({ kind }: InventoryItem) => kind === 'shelter_bed';

/** Beds first, then by name. Counts play no part, so no row moves from under a thumb. */
export const inListOrder = (items: readonly InventoryItem[]) =>
  items
    .map((item) => ({ item, key: `${isBed(item) ? 0 : 1}${wordsOf(item)}` }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);

/** No stay at a confidential shelter is recorded, so nothing is known of its space. */
const unitsOnOffer = (item: InventoryItem, now: Date, timezone: string) =>
  item.reservable && !item.confidential ? availability(item, now, timezone).free : 0;

export const bedsFree = (items: readonly InventoryItem[], now: Date, timezone: string) =>
  sumBy(items.filter(isBed), (item) => unitsOnOffer(item, now, timezone));

export const filterItems = (items: readonly InventoryItem[], filters: Filters, now: Date, timezone: string) =>
  items.filter(
    (item) =>
      item.reservable !== filters.retired &&
      (!filters.kind || item.kind === filters.kind) &&
      (!filters.hasSpace || unitsOnOffer(item, now, timezone) > 0) &&
      (!filters.openNow || isOpen(item.hours, now, timezone)),
  );

/** Those whose folded text holds every word typed, in any order. */
export function withWords<T>(all: readonly T[], typed: string, foldedText: (one: T) => string) {
  const words = soughtWords(typed);
  return all.filter((one) => words.every((word) => foldedText(one).includes(word)));
}

export const searchItems = (items: readonly InventoryItem[], typed: string) => withWords(items, typed, wordsOf);

type Space = Pick<Availability, 'free' | 'capacity' | 'over'>;

/** The free count, and the words that follow it. */
export const spaceWords = ({ free, capacity, over }: Space) => [
  numeral(free),
  over > 0 ? `free, ${numeral(over)} over` : `of ${numeral(capacity)} free`,
];

/** "18 of 60 free", or "0 free, 3 over". */
export const describeSpace = (space: Space) => spaceWords(space).join(' ');

/** A night shift's evening runs on until five. */
export function greeting(now: Date, timezone: string) {
  const hour = localTime(now, timezone).minutes / 60;
  return hour < 5 || hour >= 17 ? 'Good evening' : hour < 12 ? 'Good morning' : 'Good afternoon';
}
