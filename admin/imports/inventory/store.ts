import { differenceBy, groupBy, omit } from 'es-toolkit';
import { readAll } from '@/admin/cli/batches';
import { say } from '@/admin/cli/output';
import type { Target } from '@/admin/cli/target';
import { fateOf, idFrom } from '@/admin/imports/matching';
import { keyOf, quoted } from '@/admin/table/cells';
import { counted } from '@/domain/format';
import { saveItem } from '@/domain/placement/inventory-rules';
import type { Ledger, Search } from '@/domain/placement/ledger';
import type { InventoryFields, InventoryItem } from '@/domain/records/shelter';
import { Refusal } from '@/domain/refusal';
import { commit } from '@/functions/src/placement/commit';
import type { Shelter } from './namesakes';

interface Save {
  id: string;
  row: number;
  fields: Partial<InventoryFields>;
}

const ABSENT_SHOWN = 10;

function refuseRow(row: number, message: string): never {
  throw new Refusal('invalid', message, { row });
}

function partsOf(id: string) {
  const [, name = '', organisation = '0', site = '0'] = /^(\w{16})-(\w+)-(\w+)$/.exec(id) ?? [];
  return { name, details: [organisation, site] };
}

/** A part that either side leaves out does not count against a match. */
function couldBeSame(id: string, otherId: string) {
  const others = partsOf(otherId).details;
  return partsOf(id).details.every((part, at) => part === '0' || others[at] === '0' || part === others[at]);
}

/** Finds each shelter among those stored: by the id it was imported under, else by its name now or as first imported. */
function match(shelters: Shelter[], stored: InventoryItem[]): Save[] {
  const names = new Map(stored.map(({ id, name }) => [id, name]));
  const byName = groupBy(stored, ({ name }) => idFrom(name));
  const byFirstName = groupBy(stored, ({ id }) => partsOf(id).name);
  const claimed = new Set(shelters.map(({ id }) => id));

  function storedIdOf({ id, row, fields: { name } }: Shelter) {
    if (names.has(id)) return id;
    const plainName = partsOf(id).name;
    const alike = byName[idFrom(name)] ?? byFirstName[plainName] ?? byName[plainName] ?? [];
    const unclaimed = alike.filter((item) => !claimed.has(item.id));
    if (unclaimed.length === 0) return id;
    const [found, rival] = unclaimed.filter((item) => couldBeSame(id, item.id));
    if (found && !rival) return found.id;
    const listed = rival ? 'more than once' : 'under another organisation or address';
    const advice = rival
      ? 'Use its name as the app shows it'
      : 'Give it a name of its own, or update that one with --map organisation=';
    return refuseRow(row, `${quoted(name)} is already listed ${listed}. ${advice}`);
  }

  const rows = new Map<string, number>();
  return shelters.map((shelter) => {
    const { row, fields } = shelter;
    const id = storedIdOf(shelter);
    const name = names.get(id) ?? fields.name;
    if (rows.has(id))
      refuseRow(row, `This row and row ${rows.get(id)} could both be ${quoted(name)}. Give one a name of its own`);
    rows.set(id, row);
    // A name that a coordinator has changed, or that tells namesakes apart, stays, unless it holds a refuge's address.
    const givesAway = fields.confidential && partsOf(id).details[1] !== '0';
    return { id, row, fields: givesAway || idFrom(name) === idFrom(fields.name) ? fields : omit(fields, ['name']) };
  });
}

/**
 * A shelter that was renamed in the file would come in as a second one, and its beds would be offered twice.
 * In a fresh copy of the whole list, only a different address shows that a new name is not an old shelter.
 */
function checkForRenames(added: Save[], absent: InventoryItem[], isWholeList: boolean) {
  if (added.length === 0 || absent.length === 0) return;
  const byAddress = new Map(absent.map((item) => [keyOf(item.address ?? ''), item]));
  for (const { row, fields } of added) {
    const neighbour = fields.address && byAddress.get(keyOf(fields.address));
    const former = neighbour || (isWholeList && (fields.address ? byAddress.get('') : absent[0]));
    if (!former) continue;
    const advice = 'If they are one shelter, rename it in the app first. If not, list both or retire the old one';
    refuseRow(row, `This could be a new name for ${quoted(former.name)}, which the file leaves out. ${advice}`);
  }
  const names = absent.slice(0, ABSENT_SHOWN).map(({ name }) => quoted(name));
  if (absent.length > ABSENT_SHOWN) names.push(counted(absent.length - ABSENT_SHOWN, 'other'));
  say(`Still offered, though not in this file: ${names.join(', ')}. Retire any that it replaces, in the app.`);
}

/** What `saveItem` will look up. Asking at once spares a fresh read of the whole list for each. */
function searchesFor(ledger: Ledger, { id, fields }: Save): Search[] {
  const stored = ledger.get('inventory', id);
  const searches: Search[] = [];
  if (stored && fields.checkOut && fields.checkOut !== stored.checkOut) searches.push(`confirmed/${id}`);
  if (stored && fields.confidential && !stored.confidential) searches.push(`any/${id}`);
  return searches;
}

function saveAll(ledger: Ledger, saves: Save[]) {
  const searches = saves.flatMap((save) => searchesFor(ledger, save));
  ledger.need([], searches);
  ledger.need(
    searches.flatMap((search) => ledger.search(search)).map(({ clientId }) => `openReservations/${clientId}`),
  );
  return saves.map(({ id, row, fields }) => {
    const fate = fateOf(ledger.get('inventory', id), fields);
    try {
      if (fate !== 'unchanged') saveItem(ledger, id, fields);
    } catch (error) {
      if (error instanceof Refusal) refuseRow(row, error.message);
      throw error;
    }
    return fate;
  });
}

export async function storeInventory({ db, environment }: Target, shelters: Shelter[]) {
  const stored = await readAll('inventory', db.collection('inventory').select('name', 'address', 'reservable'));
  const saves = match(shelters, stored);
  const added = differenceBy(saves, stored, ({ id }) => id);
  const absent = differenceBy(stored, saves, ({ id }) => id).filter(({ reservable }) => reservable);
  checkForRenames(added, absent, saves.length - added.length > absent.length);
  return commit(
    environment,
    (ledger) => saveAll(ledger, saves),
    saves.map(({ id }) => `inventory/${id}`),
  );
}
