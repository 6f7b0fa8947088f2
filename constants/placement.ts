import type { Availability } from '@/domain/inventory/capacity';
import { MINUTE } from '@/domain/local-time';
import type { ArrivalState } from '@/domain/placement/arrival';
import type { Verdict } from '@/domain/placement/fit';
import type { Need } from '@/domain/records/people';
import type { InventoryItem, ReleaseReason, ReservationState } from '@/domain/records/shelter';
import type { Look } from './icons';
import type { Tone } from './theme';

export const STATE_LOOKS: Record<ReservationState, Look> = {
  requested: { label: 'Requested', icon: 'clock-outline', tone: 'waiting' },
  confirmed: { label: 'Confirmed', icon: 'check', tone: 'good' },
  declined: { label: 'Declined', icon: 'close', tone: 'bad' },
  cancelled: { label: 'Cancelled', icon: 'cancel', tone: 'muted' },
  expired: { label: 'Expired', icon: 'history', tone: 'muted' },
};

const MOVED_LOOK: Look = { label: 'Moved', icon: 'swap-horizontal', tone: 'muted' };

/** A moved stay is stored as `cancelled` with `releaseReason` "moved". */
export function getStateLook(state: ReservationState, releaseReason: ReleaseReason | null) {
  return releaseReason === 'moved' ? MOVED_LOOK : STATE_LOOKS[state];
}

export const STALE_LOOK: Look = { label: 'Stale', icon: 'clock-alert-outline', tone: 'waiting' };

export const ARRIVAL_LOOKS: Record<ArrivalState, Look> = {
  'on-the-way': { label: 'On the way', icon: 'walk', tone: 'waiting' },
  overdue: { label: 'Overdue', icon: 'clock-alert-outline', tone: 'bad' },
  arrived: { label: 'Arrived', icon: 'door-open', tone: 'good' },
};

export const NEED_LOOKS: Record<Need, Look> = {
  woman: { label: 'Woman', icon: 'human-female', tone: 'primary' },
  man: { label: 'Man', icon: 'human-male', tone: 'primary' },
  children: { label: 'With children', icon: 'human-male-child', tone: 'primary' },
  couple: { label: 'With a partner', icon: 'account-multiple', tone: 'primary' },
  pet: { label: 'Has a pet', icon: 'paw', tone: 'primary' },
  serviceAnimal: { label: 'Service animal', icon: 'dog-service', tone: 'primary' },
  stepFree: { label: 'Step-free', icon: 'wheelchair-accessibility', tone: 'primary' },
  noId: { label: 'No ID', icon: 'card-off-outline', tone: 'primary' },
};

export const ITEM_LOOKS: Record<InventoryItem['kind'], Look> = {
  shelter_bed: { label: 'Shelter beds', icon: 'bed', tone: 'primary' },
  other: { label: 'Other', icon: 'locker', tone: 'primary' },
};

export const VERDICT_LOOKS: Record<Verdict, Look> = {
  yes: { label: 'Fits', icon: 'check', tone: 'good' },
  no: { label: 'Does not fit', icon: 'close', tone: 'bad' },
  unknown: { label: 'Ask', icon: 'help', tone: 'waiting' },
  note: { label: 'Note', icon: 'information-outline', tone: 'primary' },
};

const NEARLY_FULL = 3;

export const freeTone = ({ free }: Pick<Availability, 'free'>): Tone =>
  free === 0 ? 'bad' : free <= NEARLY_FULL ? 'waiting' : 'good';

/** How long after its tap an action may still take effect. Later, the worker and the client may have parted. */
export const ACTION_LIFETIME = 5 * MINUTE;

/** A longer list of shelters gets a search box. */
export const SHORT_LIST = 8;
