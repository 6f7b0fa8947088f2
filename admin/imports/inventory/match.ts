import { groupBy, omit } from 'es-toolkit';
import { idFrom } from '@/admin/imports/matching';
import { quoted } from '@/admin/table/cells';
import type { InventoryFields, InventoryItem } from '@/domain/records/shelter';
import { Refusal } from '@/domain/refusal';
import { isSameAddress } from './address';
import type { Shelter } from './namesakes';

/** One row's write. `stored` is the item that it updates, and is undefined for an insert. */
export interface Upsert {
  id: string;
  row: number;
  fields: Partial<InventoryFields>;
  stored?: InventoryItem;
}

const EMPTY_SEGMENT = '0';

export function refuseRow(row: number, message: string): never {
  throw new Refusal('invalid', message, { problems: [{ row, message }] });
}

/** Splits `Shelter.id` into its hashes. The id of an item that was created in the app has none. */
function parseShelterId(id: string) {
  const segments = /^(\w{16})-(\w+)-(\w+)$/.exec(id) ?? [];
  const [, nameHash = '', organisationHash = EMPTY_SEGMENT, addressHash = EMPTY_SEGMENT] = segments;
  return { nameHash, organisationHash, addressHash };
}

function areSegmentsCompatible(left: string, right: string) {
  return left === EMPTY_SEGMENT || right === EMPTY_SEGMENT || left === right;
}

function areIdsCompatible(leftId: string, rightId: string) {
  const left = parseShelterId(leftId);
  const right = parseShelterId(rightId);
  return (
    areSegmentsCompatible(left.organisationHash, right.organisationHash) &&
    areSegmentsCompatible(left.addressHash, right.addressHash)
  );
}

/** Matches each of `shelters` to one of `storedItems`: by id, then by current name, then by first imported name. */
export function matchShelters(shelters: Shelter[], storedItems: InventoryItem[]): Upsert[] {
  const itemsById = new Map(storedItems.map((item) => [item.id, item]));
  const itemsByCurrentName = groupBy(storedItems, ({ name }) => idFrom(name));
  const itemsByImportedName = groupBy(storedItems, ({ id }) => parseShelterId(id).nameHash);
  const idsInFile = new Set(shelters.map(({ id }) => id));

  function resolveId({ id, row, fields: { name, address } }: Shelter) {
    if (itemsById.has(id)) return id;
    const { nameHash } = parseShelterId(id);
    const nameMatches =
      itemsByCurrentName[idFrom(name)] ?? itemsByImportedName[nameHash] ?? itemsByCurrentName[nameHash];
    const candidates = (nameMatches ?? []).filter((item) => !idsInFile.has(item.id));
    if (candidates.length === 0) return id;

    const addressMatches = candidates.filter((item) => address && item.address && isSameAddress(address, item.address));
    const idMatches = candidates.filter((item) => areIdsCompatible(id, item.id));
    const [firstMatch, secondMatch] = addressMatches.length === 1 ? addressMatches : idMatches;
    if (secondMatch)
      refuseRow(row, `${quoted(name)} is already listed more than once. Use its name as the app shows it`);
    if (!firstMatch) {
      const advice = 'Give it a name of its own, or update that one with --map organisation=';
      refuseRow(row, `${quoted(name)} is already listed under another organisation or address. ${advice}`);
    }
    return firstMatch.id;
  }

  const rowsById = new Map<string, number>();
  return shelters.map((shelter) => {
    const { row, fields } = shelter;
    const id = resolveId(shelter);
    const stored = itemsById.get(id);
    const { name } = stored ?? fields;
    if (rowsById.has(id))
      refuseRow(row, `This row and row ${rowsById.get(id)} could both be ${quoted(name)}. Give one a name of its own`);
    rowsById.set(id, row);
    // A stored name that differs from the file's is kept, unless it contains a confidential shelter's address.
    const nameLeaksAddress = fields.confidential && parseShelterId(id).addressHash !== EMPTY_SEGMENT;
    const overwritesName = nameLeaksAddress || idFrom(name) === idFrom(fields.name);
    return { id, row, stored, fields: overwritesName ? fields : omit(fields, ['name']) };
  });
}
