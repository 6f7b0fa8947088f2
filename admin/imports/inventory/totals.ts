import { plain } from '@/admin/table/cells';
import type { Table } from '@/admin/table/table';
import type { Column } from './headings';
import type { Listing } from './row';

const SURELY =
  /^(grand |sub[ -]?)total|\b(sub)?totals?\W*$|^totals? ?([(:-]|(for|of|all|number|beds)\b)|^(sum|all (shelters|sites|beds))\W*$/;
const PERHAPS = /\b(totals?|all|sum|overall|combined)\b/;

/** A total would count its beds twice. A name such as "Total Care" is one only if the rows above add up to it. */
export function withoutTotals(table: Table<Column>, listings: Listing[]) {
  let [all, section] = [0, 0];
  return listings.filter(({ row, fields: { name, capacity, address, phone, hours } }) => {
    const addsUp = capacity > 0 && [all, section].includes(capacity);
    if (!(address ?? phone ?? hours) && (SURELY.test(plain(name)) || (addsUp && PERHAPS.test(plain(name))))) {
      table.noteTotal(row);
      section = 0;
      return false;
    }
    all += capacity;
    section += capacity;
    return true;
  });
}
