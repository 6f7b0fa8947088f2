import { z } from 'zod';
import { findOverlap, WEEKDAYS } from '@/domain/hours';
import { LIMITS } from '@/domain/limits';
import { clockTime, day, position, requiredText, text, type Stored } from './fields';

const weeklyHours = z
  .array(z.object({ weekday: z.int().min(0).max(6), open: clockTime, close: clockTime }))
  .max(LIMITS.hoursRows, { abort: true, error: `Use at most ${LIMITS.hoursRows} opening periods a week` })
  .superRefine((hours, context) => {
    const clash = findOverlap(hours)?.map((row) => `${WEEKDAYS[row.weekday]} ${row.open}–${row.close}`);
    if (clash) context.addIssue({ code: 'custom', message: `${clash[0]} overlaps ${clash[1]}` });
  });

export const GROUPS_SERVED = ['women', 'men', 'families'] as const;
export type GroupServed = (typeof GROUPS_SERVED)[number];

const age = z.int('Enter an age in years').min(0, 'An age cannot be negative').max(120, 'Enter an age up to 120');

/** Null always means "not known". */
const shelterFacts = z.object({
  address: text(LIMITS.address).nullable(),
  position: position.nullable(),
  phone: text(LIMITS.name).nullable(),
  lastIntake: clockTime.nullable(),
  serves: z.array(z.enum(GROUPS_SERVED)).min(1).max(GROUPS_SERVED.length).nullable(),
  minAge: age.nullable(),
  maxAge: age.nullable(),
  pets: z.boolean().nullable(),
  couples: z.boolean().nullable(),
  stepFree: z.boolean().nullable(),
  idRequired: z.boolean().nullable(),
});
export type ShelterFacts = z.infer<typeof shelterFacts>;

/** What a coordinator or an import can set. */
export const inventoryFields = shelterFacts.extend({
  name: requiredText(LIMITS.caption, 'Enter a name'),
  kind: z.enum(['shelter_bed', 'other']),
  capacity: z
    .int('Enter a whole number')
    .min(0, 'Capacity cannot be negative')
    .max(LIMITS.capacity, `Capacity can be at most ${LIMITS.capacity.toLocaleString('en')}`),
  /** False retires the item: it takes nobody new. */
  reservable: z.boolean(),
  /** Phone referrals only: no address, no position and no client. */
  confidential: z.boolean(),
  hours: weeklyHours.nullable(),
  checkOut: clockTime,
});
export type InventoryFields = z.infer<typeof inventoryFields>;

export const DEFAULT_CHECK_OUT = { shelter_bed: '11:00', other: '00:00' } as const;

export const capacityChange = z
  .object({
    from: day,
    to: day,
    delta: z
      .int('Enter a whole number')
      .min(-LIMITS.capacity)
      .max(LIMITS.capacity)
      .refine((delta) => delta !== 0, 'Enter how many more or fewer'),
  })
  .refine(({ from, to }) => from <= to, { error: 'The last night is before the first', path: ['to'] });
export type CapacityChange = z.infer<typeof capacityChange>;

export interface InventoryItem extends Stored, InventoryFields {
  /** Confirmed reservations per `endDate`. */
  endsOn: Record<string, number>;
  /** Stays per night, kept for two weeks back. */
  occupancy: Record<string, number>;
  capacityChanges: CapacityChange[];
  /** Moves with edits and not with placements, so only a rival edit makes an edit stale. */
  rev: number;
}

export const RELEASE_REASONS = ['no-show', 'left', 'moved', 'mistake'] as const;
export type ReleaseReason = (typeof RELEASE_REASONS)[number];

export type ReservationState = 'requested' | 'confirmed' | 'declined' | 'cancelled' | 'expired';

export interface Reservation extends Stored {
  environmentId: string;
  clientId: string;
  inventoryId: string;
  requestedBy: string;
  state: ReservationState;
  startDate: string;
  endDate: string;
  createdAt: number;
  /** Every reservation placed together with this one, itself included; empty for one person. */
  partyIds: string[];
  /** Who assigned, approved or declined it. */
  decidedBy: string | null;
  decidedAt: number | null;
  arrivedAt: number | null;
  /** When it was declined, cancelled or expired. */
  closedAt: number | null;
  declineReason: string | null;
  releaseReason: ReleaseReason | null;
  /** Null for a move, which opens another stay. */
  releasedBy: string | null;
  /** The item that was asked for, if the request was placed elsewhere. */
  askedInventoryId: string | null;
  /** The reservation that this one replaced in a move. */
  movedFromId: string | null;
  /** False for a direct Assign. */
  wasRequested: boolean;
}
