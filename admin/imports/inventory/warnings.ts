import { quoted } from '@/admin/table/cells';
import type { Problem } from '@/admin/table/table';
import type { InventoryItem } from '@/domain/records/shelter';
import type { Upsert } from './match';
import { getPrefixKey } from './prefix-key';
import { formatNames } from './report';

export function hasAddressChanged({ stored, fields }: Upsert) {
  if (!stored?.address || !fields.address) return false;
  return getPrefixKey(stored.address) !== getPrefixKey(fields.address);
}

/**
 * Finds the `upserts` that may be mismatched: an update with another address may be a different shelter, and an insert
 * may be one of `omittedItems` under a new name, which would duplicate its capacity.
 */
export function findMatchWarnings(upserts: Upsert[], omittedItems: InventoryItem[]): Problem[] {
  const omittedByPrefix = new Map<string, InventoryItem>();
  for (const item of omittedItems) {
    omittedByPrefix.set(getPrefixKey(item.name), item);
    omittedByPrefix.set(getPrefixKey(item.address), item);
  }
  omittedByPrefix.delete('');
  const omittedWithoutAddress = omittedItems.filter(({ address }) => !address);
  const coversMostItems = upserts.filter(({ stored }) => stored).length > omittedItems.length;

  function findRenameCandidates({ name, address }: Upsert['fields']) {
    const prefixMatch = omittedByPrefix.get(getPrefixKey(name)) ?? omittedByPrefix.get(getPrefixKey(address));
    if (prefixMatch) return [prefixMatch];
    if (!coversMostItems) return [];
    // In a near-complete list, only two different addresses rule out a rename.
    return address ? omittedWithoutAddress : omittedItems;
  }

  function getWarning(upsert: Upsert) {
    const { stored, fields } = upsert;
    if (stored) {
      if (!hasAddressChanged(upsert)) return null;
      return `${quoted(stored.name)} is listed at ${stored.address}. If this is another shelter, give it a name of its own`;
    }
    const candidates = findRenameCandidates(fields);
    if (candidates.length === 0) return null;
    return `This shelter is new, and the file leaves out ${formatNames(candidates)}. If a shelter has a new name, rename it in the app first`;
  }

  return upserts.flatMap((upsert) => {
    const message = getWarning(upsert);
    return message ? [{ row: upsert.row, message }] : [];
  });
}
