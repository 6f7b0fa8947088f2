import { countBy, isEqual, isUndefined, omitBy, partition } from 'es-toolkit';
import { LIMITS } from '@/domain/limits';
import type { InventoryFields, InventoryItem } from '@/domain/records/shelter';
import { hasLapsed } from '@/domain/stays';
import { toRecord } from '@/domain/sync/wire';
import { changeItem, close, isLapsed, itemOf, refuse, tonightAt } from './bookkeeping';
import type { Ledger } from './ledger';
import type { Rules } from './reservation-rules';

/** Expires an item's lapsed stays, and repairs `endsOn` if it differs from a recount. */
export function sweepItem(ledger: Ledger, id: string) {
  ledger.need([`inventory/${id}`], [`confirmed/${id}`]);
  const stays = ledger.search(`confirmed/${id}`).filter(({ state }) => state === 'confirmed');
  const [lapsed, live] = partition(stays, (stay) => isLapsed(ledger, stay));
  close(ledger, lapsed, { state: 'expired' });
  const item = itemOf(ledger, id);
  const endsOn = countBy(live, ({ endDate }) => endDate);
  const repaired = !isEqual(endsOn, item.endsOn);
  if (repaired) changeItem(ledger, item, { endsOn });
  return { expired: lapsed.length, repair: repaired ? { stored: item.endsOn, counted: endsOn } : null };
}

function prepareCheckOut(ledger: Ledger, id: string, checkOut: string) {
  // A later check-out would otherwise revive stays whose beds may have been given away.
  sweepItem(ledger, id);
  const lastNights = Object.keys(itemOf(ledger, id).endsOn);
  if (lastNights.some((endDate) => hasLapsed(endDate, checkOut, ledger.now, ledger.timezone))) {
    refuse('invalid', 'That check-out would end someone’s stay at once. Change it after today’s check-out', {
      field: 'checkOut',
    });
  }
}

function newItem(id: string, fields: Partial<InventoryFields>): InventoryItem {
  if (!fields.name || fields.capacity === undefined) refuse('invalid', 'A new item needs a name and a capacity');
  return toRecord('inventory', id, fields);
}

/** Adds an item or sets the fields given. The editor and imports both come through here. */
export function saveItem(ledger: Ledger, id: string, given: Partial<InventoryFields>) {
  const fields = omitBy(given, isUndefined);
  const stored = ledger.get('inventory', id);
  if (stored && fields.checkOut && fields.checkOut !== stored.checkOut) prepareCheckOut(ledger, id, fields.checkOut);
  if (stored && fields.confidential && !stored.confidential && ledger.search(`any/${id}`).length > 0) {
    const advice = 'Remove its address and position, retire it, and add it again as confidential';
    refuse('invalid', `Clients are on record at this shelter. ${advice}`, { field: 'confidential' });
  }
  const item = ledger.get('inventory', id) ?? newItem(id, fields);
  const { minAge, maxAge, confidential } = { ...item, ...fields };
  if (minAge !== null && maxAge !== null && minAge > maxAge) refuse('invalid', 'The youngest age is above the oldest');
  return changeItem(ledger, item, {
    ...fields,
    ...(confidential && { address: null, position: null }),
    rev: item.rev + 1,
  });
}

export const INVENTORY_RULES: Rules<'saveInventory' | 'addCapacityChange' | 'removeCapacityChange'> = {
  saveInventory(ledger, { inventoryId, rev, fields }) {
    const stored = rev === null ? ledger.get('inventory', inventoryId) : itemOf(ledger, inventoryId);
    if (stored && stored.rev !== rev) refuse('stale', 'Someone else changed this while you were editing it');
    const { reservable } = saveItem(ledger, inventoryId, fields);
    if (!stored) return { verb: 'added inventory', inventoryId };
    return { verb: stored.reservable && !reservable ? 'retired inventory' : 'edited inventory', inventoryId };
  },

  addCapacityChange(ledger, { inventoryId, change }) {
    const item = itemOf(ledger, inventoryId);
    if (change.from < tonightAt(ledger, item)) refuse('invalid', 'That night has passed. Choose tonight or later');
    const { capacityChanges } = changeItem(ledger, item, { capacityChanges: [...item.capacityChanges, change] });
    if (capacityChanges.length > LIMITS.capacityChanges) {
      refuse('invalid', `An item can have at most ${LIMITS.capacityChanges} capacity changes`);
    }
    return { verb: 'changed capacity', inventoryId };
  },

  removeCapacityChange(ledger, { inventoryId, change }) {
    const item = itemOf(ledger, inventoryId);
    const index = item.capacityChanges.findIndex((other) => isEqual(other, change));
    if (index < 0) refuse('stale', 'That capacity change was already removed');
    changeItem(ledger, item, { capacityChanges: item.capacityChanges.filter((_, other) => other !== index) });
    return { verb: 'removed capacity change', inventoryId };
  },
};
