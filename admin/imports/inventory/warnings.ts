import { keyOf, quoted } from '@/admin/table/cells';
import type { Problem } from '@/admin/table/table';
import type { InventoryItem } from '@/domain/records/shelter';
import { isSameAddress } from './address';
import type { Upsert } from './match';
import { formatNames } from './report';

/** "the" and compass directions, written in full or abbreviated. */
const STOP_WORD = /^(the|[ns]?[ew]?|(north|south)?(east|west)?)$/;
const PREFIX_WORD_COUNT = 2;

/** A comparison key from the first significant words of `text`: equal for "12 Adams Place" and "12 Adams Pl NE". */
function getPrefixKey(text: string | null | undefined) {
  return (text ?? '')
    .split(' ')
    .map(keyOf)
    .filter((word) => !STOP_WORD.test(word))
    .slice(0, PREFIX_WORD_COUNT)
    .join(' ');
}

/** The last 10 digits of `phone`, so that formatting and a country code do not affect a comparison. */
function getPhoneKey(phone: string | null | undefined) {
  return (phone ?? '').replace(/\D/g, '').slice(-10);
}

export function hasAddressChanged({ stored, fields }: Upsert) {
  if (!stored?.address || !fields.address) return false;
  return !isSameAddress(stored.address, fields.address);
}

function getSimilarityKeys({ name, address, phone }: Upsert['fields']) {
  return [getPrefixKey(name), getPrefixKey(address), getPhoneKey(phone)].filter((key) => key !== '');
}

/**
 * Finds the `upserts` that may be mismatched: an update with another address may be a different shelter, and an insert
 * may be one of `omittedItems` under a new name, which would duplicate its capacity.
 */
export function findMatchWarnings(upserts: Upsert[], omittedItems: InventoryItem[]): Problem[] {
  const omittedByKey = new Map(omittedItems.flatMap((item) => getSimilarityKeys(item).map((key) => [key, item])));
  const omittedWithoutAddress = omittedItems.filter(({ address }) => !address);
  const coversMostItems = upserts.filter(({ stored }) => stored).length > omittedItems.length;

  function findRenameCandidates(fields: Upsert['fields']) {
    const [similarItem] = getSimilarityKeys(fields).flatMap((key) => omittedByKey.get(key) ?? []);
    if (similarItem) return [similarItem];
    if (!coversMostItems) return [];
    // In a near-complete list, only two different addresses rule out a rename.
    return fields.address ? omittedWithoutAddress : omittedItems;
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
