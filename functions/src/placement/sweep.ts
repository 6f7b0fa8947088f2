import { chunk } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { sweepItem } from '@/domain/placement/inventory-rules';
import type { Ledger } from '@/domain/placement/ledger';
import { databaseOf } from '@/functions/src/platform/databases';
import { commit } from './commit';

const ITEMS_AT_ONCE = 10;

/** Writes `expired` on lapsed stays, and checks every item's count against its reservations. */
export async function sweepReservations(environment: Ledger['environment']) {
  const { docs } = await databaseOf(environment.id).collection('inventory').select().get();
  const sweepOne = async ({ id }: { id: string }) => {
    const where = { environmentId: environment.id, inventoryId: id };
    try {
      const { repair } = await commit(environment, (ledger) => sweepItem(ledger, id));
      if (repair) logger.warn('Repaired a bed count', { ...where, ...repair });
    } catch (error) {
      // One bad item must not keep the others from being swept.
      logger.error('Could not sweep an item', error, where);
    }
  };
  for (const items of chunk(docs, ITEMS_AT_ONCE)) await Promise.all(items.map(sweepOne));
}
