import { differenceBy, omit } from 'es-toolkit';
import { readAll } from '@/admin/cli/batches';
import type { Target } from '@/admin/cli/target';
import type { RequireConfirmation } from '@/admin/imports/importer';
import { fateOf } from '@/admin/imports/matching';
import { saveItem } from '@/domain/placement/inventory-rules';
import type { Ledger, Search } from '@/domain/placement/ledger';
import { Refusal } from '@/domain/refusal';
import { commit } from '@/functions/src/placement/commit';
import { matchShelters, refuseRow, type Upsert } from './match';
import type { Shelter } from './namesakes';
import { printImportReport } from './report';
import { findMatchWarnings, hasAddressChanged } from './warnings';

/** What `saveItem` will look up. Asking at once spares a fresh read of the whole list for each. */
function searchesFor(ledger: Ledger, { id, fields }: Upsert): Search[] {
  const stored = ledger.get('inventory', id);
  const searches: Search[] = [];
  if (stored && fields.checkOut && fields.checkOut !== stored.checkOut) searches.push(`confirmed/${id}`);
  if (stored && fields.confidential && !stored.confidential) searches.push(`any/${id}`);
  return searches;
}

function getFieldsToWrite(ledger: Ledger, upsert: Upsert): Upsert['fields'] {
  const stored = ledger.get('inventory', upsert.id);
  const fields = hasAddressChanged(upsert) ? { position: null, ...upsert.fields } : upsert.fields;
  if (!stored || stored.reservable) return fields;
  // `saveItem` rejects `confidential` on an item with reservations. Omitting it still clears `address` and `position`.
  const skipsConfidential = fields.confidential && !stored.confidential && ledger.search(`any/${upsert.id}`).length > 0;
  return omit(fields, skipsConfidential ? ['reservable', 'confidential'] : ['reservable']);
}

function applyUpserts(ledger: Ledger, upserts: Upsert[]) {
  const searches = upserts.flatMap((upsert) => searchesFor(ledger, upsert));
  ledger.need([], searches);
  ledger.need(
    searches.flatMap((search) => ledger.search(search)).map(({ clientId }) => `openReservations/${clientId}`),
  );
  return upserts.map((upsert) => {
    const before = ledger.get('inventory', upsert.id);
    const fields = getFieldsToWrite(ledger, upsert);
    const status = fateOf(before, fields);
    try {
      if (status !== 'unchanged') saveItem(ledger, upsert.id, fields);
    } catch (error) {
      if (error instanceof Refusal) refuseRow(upsert.row, error.message);
      throw error;
    }
    return { status, before, fields };
  });
}

export async function storeInventory(
  { db, environment }: Target,
  shelters: Shelter[],
  requireConfirmation: RequireConfirmation,
) {
  const storedItems = await readAll(
    'inventory',
    db.collection('inventory').select('name', 'address', 'phone', 'reservable'),
  );
  const upserts = matchShelters(shelters, storedItems);
  const omittedItems = differenceBy(storedItems, upserts, ({ id }) => id).filter(({ reservable }) => reservable);
  requireConfirmation(findMatchWarnings(upserts, omittedItems));
  const results = await commit(
    environment,
    (ledger) => applyUpserts(ledger, upserts),
    upserts.map(({ id }) => `inventory/${id}`),
  );

  const savedItems = results.map(({ before, fields }) => ({ ...before, ...fields }));
  printImportReport({
    updates: results.flatMap(({ status, before, fields }) =>
      before && status === 'updated' ? [{ before, fields }] : [],
    ),
    retiredItems: upserts.flatMap(({ stored, fields }) =>
      stored && !stored.reservable && fields.reservable ? [stored] : [],
    ),
    omittedItems,
    noPositionCount: savedItems.filter(({ confidential, position }) => !confidential && !position).length,
  });
  return results.map(({ status }) => status);
}
