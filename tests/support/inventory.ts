import type { MemoryRegion } from '@/dev/sample/memory-region';
import { toRecord } from '@/domain/sync/wire';
import { addClient } from './records';

export const anItem = (name: string, fields = {}) => toRecord('inventory', name, { name, capacity: 10, ...fields });

/** Adds a client named after the id, and assigns them through the real rules. Gives the reservation's id. */
export function addStay(region: MemoryRegion, clientId: string, inventoryId: string, at: Date, by = 'cleo') {
  addClient(region, clientId);
  return region.act({ id: by, canAssign: true }, at, 'assignReservation', { clientId, inventoryId }).reservationId;
}
