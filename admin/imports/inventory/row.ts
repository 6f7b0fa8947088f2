import { isEqual, isUndefined, omitBy } from 'es-toolkit';
import { refuse } from '@/admin/cli/output';
import { decimal, quoted, wholeNumber } from '@/admin/table/cells';
import { daysMentioned, parseDays, parseHours } from '@/admin/table/hours';
import { labelOf, type Row, type Table } from '@/admin/table/table';
import { morningTime, timeOfDay } from '@/admin/table/times';
import { WEEKDAYS } from '@/domain/hours';
import { inventoryFields, type InventoryFields } from '@/domain/records/shelter';
import { parseOrRefuse } from '@/domain/sync/changes';
import * as facts from './facts';
import type { Column } from './headings';
import { refugeReader } from './refuges';

export interface Listing {
  row: number;
  organisation?: string;
  /** HUD lists a shelter's current and new beds on a row each. */
  stage?: string;
  /** Only what the row supplies. */
  fields: Partial<InventoryFields> & Pick<InventoryFields, 'name' | 'capacity'>;
}

const supplied = inventoryFields.partial().required({ name: true, capacity: true });

/** An empty cell leaves a stored fact alone, and "unknown" clears it. */
const fact = <T>(row: Row<Column>, column: Column, parse: (text: string) => T) =>
  row.read(column, (text) => (/^(unknown|not known|(hours )?not listed)$/i.test(text) ? null : parse(text)));

/** `headedDays` are those that a heading such as "Hours (Mon-Fri)" names. */
function hoursOf(row: Row<Column>, headedDays?: number[]) {
  const days = row.read('days', parseDays);
  const closes = row.text('closes');
  if (closes && !row.text('opens')) row.missing('opens');
  const byDay = WEEKDAYS.map((name, weekday) =>
    row.read(name.toLowerCase() as Column, (text) => parseHours(text, [weekday])),
  );
  const [hours, ...others] = [
    fact(row, 'hours', (text) => parseHours(text, days ?? headedDays)),
    fact(row, 'opens', (opens) => parseHours(closes ? `${opens}-${closes}` : opens, days)),
    byDay.some(Boolean) ? byDay.flatMap((periods) => periods ?? []) : undefined,
  ].filter((given) => given !== undefined);
  return others.every((other) => isEqual(other, hours))
    ? hours
    : refuse('Its columns give different hours. Keep one set');
}

/** Map software writes X and Y in metres or feet as often as in degrees. One value out of range shows which. */
function positionColumns({ header, rows, notes }: Table<Column>): [Column, Column] {
  const beyond = (column: Column, limit: number) =>
    rows.some((row) => Math.abs(parseFloat(row.raw(column).replace(/,(?=.*[,.])/g, ''))) > limit);
  if (header.places.has('latitude') || !header.places.has('y')) return ['latitude', 'longitude'];
  if (!beyond('x', 180) && !beyond('y', 90)) return ['y', 'x'];
  notes.add(`${labelOf(header, 'x')} and ${labelOf(header, 'y')} are not degrees, so no positions are read.`);
  return ['latitude', 'longitude'];
}

function positionOf(row: Row<Column>, [north, east]: [Column, Column]) {
  const [lat, lng] = [fact(row, north, decimal), fact(row, east, decimal)];
  // Geocoders write 0, 0 for an address that they could not find.
  if (!lat && !lng) return lat === null ? null : undefined;
  return { lat: lat ?? row.missing(north), lng: lng ?? row.missing(east) };
}

export function listingReader(table: Table<Column>) {
  const coordinates = positionColumns(table);
  const isConfidential = refugeReader(table.header);
  const headedDays = daysMentioned(labelOf(table.header, 'hours'));

  function capacityOf(row: Row<Column>) {
    const beds = row.read('capacity', wholeNumber);
    if (beds !== undefined) return beds;
    const rooms = row.read('rooms', wholeNumber) ?? row.missing('capacity');
    table.notes.add('Where a row gives rooms and no beds, each room counts as one unit.');
    return rooms;
  }

  function groupsOf(text: string) {
    const groups = facts.groupsServed(text);
    if (!groups) table.notes.add(`${quoted(text)} is not women, men or families, so who is served is not read there.`);
    return groups;
  }

  return (row: Row<Column>): Listing => {
    const name = row.text('name') ?? row.missing('name');
    const stage = row.read('stage', (text) =>
      /^(c|n|u|current|new|under development)\W*$/i.exec(text)?.[0][0]?.toUpperCase(),
    );
    const unbuilt = stage === 'U';
    const confidential = isConfidential(row);
    const ages = fact(row, 'ages', facts.ageRange);
    const fields = {
      name: unbuilt ? `${name} (under development)` : name,
      capacity: capacityOf(row),
      kind:
        row.read('kind', (text) => facts.kindNamed(text) ?? refuse('is neither “shelter bed” nor “other”')) ??
        row.read('type', facts.kindNamed) ??
        row.read('stage', facts.kindNamed),
      reservable: !unbuilt && row.read('reservable', facts.inService),
      confidential,
      hours: hoursOf(row, headedDays),
      checkOut: row.read('checkOut', morningTime),
      lastIntake: fact(row, 'lastIntake', timeOfDay),
      // A refuge's whereabouts are never read, so that not even an error message can show them.
      address: confidential ? null : fact(row, 'address', String),
      position: confidential ? null : positionOf(row, coordinates),
      phone: fact(row, 'phone', facts.phoneNumber),
      serves: fact(row, 'serves', groupsOf),
      minAge: row.text('minAge') ? fact(row, 'minAge', wholeNumber) : ages && ages.minAge,
      maxAge: row.text('maxAge') ? fact(row, 'maxAge', wholeNumber) : ages && ages.maxAge,
      pets: fact(row, 'pets', facts.allowed),
      couples: fact(row, 'couples', facts.allowed),
      stepFree: fact(row, 'stepFree', facts.accessible),
      idRequired: fact(row, 'idRequired', facts.required),
    };
    return {
      row: row.number,
      organisation: row.text('organisation'),
      stage,
      fields: parseOrRefuse(supplied, omitBy(fields, isUndefined)),
    };
  };
}
