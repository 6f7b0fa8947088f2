import { z } from 'zod';
import { LIMITS } from '@/domain/limits';
import { day, id, text } from '@/domain/records/fields';
import { capacityChange, inventoryFields, RELEASE_REASONS, type Reservation } from '@/domain/records/shelter';

const placing = z.object({
  clientId: id,
  inventoryId: id,
  /** Others placed with the client, all or none. */
  companionIds: z
    .array(id)
    .max(LIMITS.partySize - 1, `Place at most ${LIMITS.partySize} people together`)
    .default([]),
});
const onReservation = z.object({ reservationId: id });
const partyActionInput = onReservation.extend({ wholeParty: z.boolean().default(false) });
const onCapacity = z.object({ inventoryId: id, change: capacityChange });

/** Each is a callable of this name, which also takes `environmentId` and `actionId`. */
export const ACTIONS = {
  assignReservation: placing,
  requestReservation: placing,
  /** With `inventoryId`, the request is placed there instead. Answers everyone requested together. */
  approveReservation: onReservation.extend({ inventoryId: id.nullish() }),
  declineReservation: onReservation.extend({ reason: text(LIMITS.reason).default('') }),
  cancelReservation: onReservation,
  extendReservation: onReservation,
  releaseReservation: partyActionInput.extend({ reason: z.enum(RELEASE_REASONS).default('left') }),
  markArrival: onReservation.extend({ arrived: z.boolean().default(true) }),
  moveReservation: partyActionInput.extend({ inventoryId: id }),
  setLastNight: partyActionInput.extend({ endDate: day }),
  /** `rev` is the revision that the editor opened, or null to add an item under a new id. */
  saveInventory: z.object({ inventoryId: id, rev: z.int().nullable(), fields: inventoryFields.partial() }),
  addCapacityChange: onCapacity,
  removeCapacityChange: onCapacity,
};

export type ActionName = keyof typeof ACTIONS;
export type ActionInput<N extends ActionName> = z.input<(typeof ACTIONS)[N]>;
export type Parsed<N extends ActionName> = z.output<(typeof ACTIONS)[N]>;

/** Open to every active member. All others need `canAssign`. */
export const MEMBER_ACTIONS: readonly ActionName[] = [
  'requestReservation',
  'cancelReservation',
  'extendReservation',
  'releaseReservation',
  'markArrival',
];

export const NO_SPACE = 'No space available';

/** `details.reason` of a refused action. */
export type RefusalReason =
  | 'no-space'
  | 'already-open'
  | 'not-reservable'
  | 'confidential'
  | 'wrong-state'
  | 'not-allowed'
  | 'not-found'
  | 'stale'
  | 'too-late'
  | 'invalid';

/** What an action answers, the first time and on every repeat. Inventory actions give only `inventoryId`. */
export interface ActionResult extends Partial<Pick<Reservation, 'state' | 'startDate' | 'endDate'>> {
  inventoryId: string;
  reservationId?: string;
  /** Extend found the target night held already. */
  alreadyHeld?: boolean;
}
