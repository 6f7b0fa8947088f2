import { availability } from '@/domain/inventory/capacity';
import { localTime } from '@/domain/local-time';
import { metresBetween } from '@/domain/map/geo';
import type { Position } from '@/domain/records/fields';
import type { InventoryItem } from '@/domain/records/shelter';
import { fitOf, type Person, type Reason } from './fit';
import { intakeAt, type Intake } from './intake';

/** One item as it stands for the people being placed. */
export interface Offer {
  id: string;
  item: InventoryItem;
  reasons: Reason[];
  mismatches: number;
  doubts: number;
  free: number;
  /** There is a unit for each of them. A confidential shelter's count is not kept here. */
  hasRoom: boolean;
  intake: Intake['state'];
  metres: number | null;
}

interface Situation {
  party: readonly Person[];
  from: Position | null;
  now: Date;
  timezone: string;
}

/** Lower is better, and each counts only where all before it tie. */
const PRIORITIES: ((offer: Offer) => number | boolean)[] = [
  ({ item }) => item.kind !== 'shelter_bed',
  ({ mismatches }) => mismatches,
  ({ hasRoom }) => !hasRoom,
  ({ intake }) => intake !== 'possible',
  ({ doubts }) => doubts,
  ({ metres }) => metres ?? Number.MAX_SAFE_INTEGER,
];

function betterFirst(a: Offer, b: Offer) {
  for (const priority of PRIORITIES) {
    const difference = Number(priority(a)) - Number(priority(b));
    if (difference !== 0) return difference;
  }
  return a.item.name < b.item.name ? -1 : 1;
}

export function offerOf(item: InventoryItem, { party, from, now, timezone }: Situation): Offer {
  const reasons = fitOf(item, party, Number(localTime(now, timezone).date.slice(0, 4)));
  const { free } = availability(item, now, timezone);
  return {
    id: item.id,
    item,
    reasons,
    mismatches: reasons.filter(({ verdict }) => verdict === 'no').length,
    doubts: reasons.filter(({ verdict }) => verdict === 'unknown').length,
    free,
    hasRoom: !item.confidential && free >= party.length,
    intake: intakeAt(item, now, timezone).state,
    metres: from && item.position && metresBetween(from, item.position),
  };
}

/** Every reservable item and phone referral, best first. A mismatch moves one down and never hides it. */
export const rankOffers = (items: readonly InventoryItem[], situation: Situation) =>
  items
    .filter(({ reservable }) => reservable)
    .map((item) => offerOf(item, situation))
    .sort(betterFirst);
