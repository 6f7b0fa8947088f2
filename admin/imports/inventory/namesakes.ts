import { groupBy, isEqual, omit, uniq } from 'es-toolkit';
import { idFrom } from '@/admin/imports/matching';
import { keyOf, quoted, tidy } from '@/admin/table/cells';
import { labelOf, type Table } from '@/admin/table/table';
import { LIMITS } from '@/domain/limits';
import type { Column } from './headings';
import type { Listing } from './row';

export interface Shelter extends Listing {
  /** Made of its name, its organisation and, if that is what sets it apart, its address. */
  id: string;
}

const groupsOf = <T>(items: T[], textOf: (item: T) => string | null | undefined) =>
  Object.values(groupBy(items, (item) => `:${keyOf(textOf(item) ?? '')}`));

/** A file with a row for each shelter on each date would multiply its beds. */
export function describeSeries({ rows, header }: Table<Column>): string | null {
  if (!header.places.has('date')) return null;
  const datesIn = (some: typeof rows) => uniq(some.map((row) => tidy(row.raw('date'))));
  const shelters = groupsOf(rows, (row) => row.raw('name') + row.raw('organisation') + row.raw('address'));
  if (shelters.every((listed) => datesIn(listed).length === 1)) return null;
  const [label, dates] = [labelOf(header, 'date'), datesIn(rows)];
  return `This is a series, not a list: shelters repeat over ${dates.length} dates in ${label}. Choose one, as in --only "${label}=${dates.at(-1)}"`;
}

const factsOf = ({ fields }: Listing) => omit(fields, ['name', 'capacity']);

/** Adds up a shelter's current and new beds. Any other repeat could be a correction or a copy, so it is a problem. */
function merge(table: Table<Column>, listings: Listing[]): Listing {
  return listings.reduce((whole, part, index) => {
    const { name, capacity } = part.fields;
    const isFurtherStage = part.stage && listings.slice(0, index).every(({ stage }) => stage && stage !== part.stage);
    if (isFurtherStage && isEqual(factsOf(whole), factsOf(part))) {
      table.notes.add(
        `Rows ${whole.row} and ${part.row} are the current and new beds of ${quoted(name)}, and are added up.`,
      );
      return { ...whole, fields: { ...whole.fields, capacity: whole.fields.capacity + capacity } };
    }
    const message = `${quoted(name)} is also on row ${whole.row}. Put its beds on one row, or give each its own name`;
    table.problems.push({ row: part.row, message });
    return whole;
  });
}

/** Rows that share a name are told apart by organisation, then by address, which joins the name in brackets. */
export function tellApart(table: Table<Column>, listings: Listing[]): Shelter[] {
  const shelters = groupsOf(listings, ({ fields }) => fields.name).flatMap((namesakes) =>
    groupsOf(namesakes, ({ organisation }) => organisation).flatMap((run, _, organisations) =>
      groupsOf(run, ({ fields }) => fields.address).map((rows, _, sites) => {
        const listing = merge(table, rows);
        const { organisation, fields, row } = listing;
        const site = sites.length > 1 && fields.address;
        const aside = [organisations.length > 1 && organisation, site].filter(Boolean).join(', ');
        const name = aside ? `${fields.name} (${aside})` : fields.name;
        if (aside && name.length > LIMITS.caption)
          table.problems.push({ row, message: `${quoted(name)} needs a shorter name of its own` });
        const id = [fields.name, organisation, site].map((part) => (part ? idFrom(part) : '0')).join('-');
        return { ...listing, id, fields: { ...fields, name } };
      }),
    ),
  );
  return shelters.sort((a, b) => a.row - b.row);
}
