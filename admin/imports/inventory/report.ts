import { isEqual } from 'es-toolkit';
import { columns, say } from '@/admin/cli/output';
import { quoted } from '@/admin/table/cells';
import { counted } from '@/domain/format';
import type { Fields } from '@/domain/records';
import type { InventoryItem } from '@/domain/records/shelter';

const MAX_NAMES_SHOWN = 10;

export function formatNames(items: InventoryItem[]) {
  const names = items.slice(0, MAX_NAMES_SHOWN).map(({ name }) => quoted(name));
  if (items.length > MAX_NAMES_SHOWN) names.push(counted(items.length - MAX_NAMES_SHOWN, 'other'));
  return names.join(', ');
}

function formatChangedFields(before: Fields, fields: Fields) {
  return Object.entries(fields)
    .filter(([name, value]) => !isEqual(before[name], value))
    .map(([name, value]) => (name === 'capacity' ? `capacity ${before[name]} → ${value}` : name))
    .join(', ');
}

interface ImportReport {
  updates: { before: InventoryItem; fields: Fields }[];
  /** Active in the file, and left retired. */
  retiredItems: InventoryItem[];
  /** Reservable, and not in the file. */
  omittedItems: InventoryItem[];
  /** Imported items with no `position`, excluding confidential ones. */
  noPositionCount: number;
}

export function printImportReport({ updates, retiredItems, omittedItems, noPositionCount }: ImportReport) {
  const rows = updates.map(({ before, fields }) => [
    String(fields.name ?? before.name),
    formatChangedFields({ ...before }, fields),
  ]);
  if (rows.length > 0) say(`Changed:\n${columns(rows)}`);
  if (noPositionCount > 0)
    say(
      `No position, and so no directions, for ${counted(noPositionCount, 'item')}. Add latitude and longitude, or set it in the app.`,
    );
  if (retiredItems.length > 0)
    say(`Still retired: ${formatNames(retiredItems)}. A coordinator can bring any back, in the app.`);
  if (omittedItems.length > 0)
    say(
      `Still offered, though not in this file: ${formatNames(omittedItems)}. Retire any that have closed, in the app.`,
    );
}
