import { z } from 'zod';
import { ACTIONS, type ActionName, type Parsed } from '@/domain/placement/actions';
import { instant } from '@/domain/records/fields';
import { signedInCallable } from '@/functions/src/platform/callable';
import { perform } from './perform';

const repeatable = z.object({
  actionId: z.guid('actionId must be a UUID'),
  sendBy: instant.optional(),
  repeat: z.boolean().optional(),
});

const callable = <N extends ActionName>(action: N) =>
  signedInCallable(z.intersection(ACTIONS[action], repeatable), (input, { environment, credentials }) =>
    perform(environment, credentials, action, input as Parsed<N> & { actionId: string }),
  );

export const assignReservation = callable('assignReservation');
export const requestReservation = callable('requestReservation');
export const approveReservation = callable('approveReservation');
export const declineReservation = callable('declineReservation');
export const cancelReservation = callable('cancelReservation');
export const extendReservation = callable('extendReservation');
export const releaseReservation = callable('releaseReservation');
export const markArrival = callable('markArrival');
export const moveReservation = callable('moveReservation');
export const setLastNight = callable('setLastNight');
export const saveInventory = callable('saveInventory');
export const addCapacityChange = callable('addCapacityChange');
export const removeCapacityChange = callable('removeCapacityChange');
