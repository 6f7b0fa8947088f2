import { isSubset } from 'es-toolkit';
import { keyOf } from '@/admin/table/cells';

const ABBREVIATIONS = new Map(
  Object.entries({
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
    northeast: 'ne',
    northwest: 'nw',
    southeast: 'se',
    southwest: 'sw',
    avenue: 'ave',
    boulevard: 'blvd',
    court: 'ct',
    drive: 'dr',
    highway: 'hwy',
    lane: 'ln',
    place: 'pl',
    road: 'rd',
    street: 'st',
  }),
);

function tokenizeAddress(address: string) {
  const words = address
    .split(/[\s,]+/)
    .map(keyOf)
    .filter(Boolean);
  return words.map((word) => ABBREVIATIONS.get(word) ?? word);
}

/** True if one address contains every token of the other, as with "6 Elm Street" and "6 Elm St NE". */
export function isSameAddress(left: string, right: string) {
  const leftTokens = tokenizeAddress(left);
  const rightTokens = tokenizeAddress(right);
  return isSubset(leftTokens, rightTokens) || isSubset(rightTokens, leftTokens);
}
