import { noop } from 'es-toolkit';
import type { InventoryItem } from '@/domain/records/shelter';
import { orGiveUp } from '@/services/failures';
import type { Workspace } from '@/services/workspace';

/** Waits for this phone to hold a revision after `rev`. On a weak link, a call's answer outruns the listener. */
export function newerCopy({ store: { inventory } }: Workspace, id: string, rev: number | null, patience: number) {
  let stop = noop;
  const arrival = new Promise<InventoryItem>((resolve) => {
    function look() {
      const item = inventory.get(id);
      if (item && item.rev !== rev) resolve(item);
    }
    stop = inventory.subscribe(look);
    look();
  });
  return orGiveUp(arrival, patience).finally(stop);
}
