import type { MemoryRegion } from '@/dev/sample/memory-region';
import { toRecord } from '@/domain/wire';
import { addClient } from './records';

export const ZONE = 'America/Los_Angeles';

// A winter week, so that the offset holds.
export const MONDAY = '2030-01-07';
export const monday = (time: string) => new Date(`${MONDAY}T${time}:00-08:00`);
export const tuesday = (time: string) => new Date(`2030-01-08T${time}:00-08:00`);

export const anItem = (name: string, fields = {}) => toRecord('inventory', name, { name, capacity: 10, ...fields });

/** Adds a client named after the id, and assigns them through the real rules. Gives the reservation's id. */
export function addStay(region: MemoryRegion, clientId: string, inventoryId: string, at: Date, by = 'cleo') {
  addClient(region, clientId);
  return region.act({ id: by, canAssign: true }, at, 'assignReservation', { clientId, inventoryId }).reservationId;
}
