import { refuse } from '@/admin/cli/output';
import { counted } from '@/domain/format';
import { Refusal } from '@/domain/refusal';
import { looksMisread } from './accents';
import { keyOf, quoted, tidy } from './cells';
import { findHeader, type Header, type Layout } from './header';
import { IMPORT_LIMITS } from './limits';
import { readSheets } from './sheets';

export interface TableOptions {
  /** Field to heading. */
  map?: Record<string, string>;
  /** Heading to the value that a row must have there. */
  only?: Record<string, string>;
  sheet?: string;
  encoding?: string;
}

/** `row` counts as a spreadsheet does, from 1 at the top of the file. */
export interface Problem {
  row: number;
  message: string;
}

const BLANK = /^(n\/a|null|nan|tb[acd]|[\p{Pd}?]*)$/iu;
const FORMULA_ERROR = /^#(n\/a|ref!|value!|name\?|div\/0!|num!|null!|spill!|error.*|#+)$/i;
const TOTAL = /^(grand |sub-?)?totals?( beds| capacity)?:?$/i;

export class Row<F extends string> {
  constructor(
    readonly number: number,
    readonly cells: string[],
    private readonly header: Header<F>,
  ) {}

  /** As saved, line breaks included. */
  raw = (field: F) => this.cells[this.header.places.get(field) ?? -1] ?? '';

  /** Undefined for an empty cell or a missing column. A refusal from `parse` gains the heading and the value. */
  read<T>(field: F, parse: (text: string) => T): T | undefined {
    const text = this.raw(field) && tidy(this.raw(field));
    if (BLANK.test(text) || text === 'NA') return undefined;
    try {
      if (FORMULA_ERROR.test(text)) refuse('is a spreadsheet error');
      if (text.includes('\uFFFD')) refuse('has a damaged character. Retype it, or give --encoding');
      if (text.length > IMPORT_LIMITS.cellCharacters) refuse('is too long');
      const value = parse(text);
      if (this.header.sheet.encodingAssumed && looksMisread(String(value))) {
        refuse(
          'may have wrong letters, as the file does not name its encoding. Save it as xlsx or CSV UTF-8, or give --encoding (windows-1252 if this is right)',
        );
      }
      return value;
    } catch (error) {
      if (error instanceof Refusal) error.message = `${labelOf(this.header, field)} ${quoted(text)} ${error.message}`;
      throw error;
    }
  }

  text(field: F) {
    return this.read(field, String);
  }

  missing(field: F): never {
    const text = tidy(this.raw(field));
    return refuse(`${labelOf(this.header, field)} ${text ? `needs a value in place of ${quoted(text)}` : 'is empty'}`);
  }
}

export const labelOf = <F extends string>({ labels, places }: Header<F>, field: F) =>
  labels[places.get(field) ?? -1] ?? field;

export class Table<F extends string> {
  readonly rows: Row<F>[] = [];
  readonly problems: Problem[] = [];
  /** What the operator should know about how the file was read. None stops an import. */
  readonly notes = new Set<string>();

  constructor(readonly header: Header<F>) {}

  noteTotal(row: number) {
    this.notes.add(`Row ${row} is a total, and is left out.`);
  }

  /** Reads every row. One that is refused becomes a problem, so that all are named in one run. */
  collect<T>(read: (row: Row<F>) => T | undefined): T[] {
    const items: T[] = [];
    for (const row of this.rows) {
      try {
        const item = read(row);
        if (item) items.push(item);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        this.problems.push({ row: row.number, message: error.message });
      }
      if (items.length > IMPORT_LIMITS.items) {
        refuse(`One import takes at most ${counted(IMPORT_LIMITS.items, 'item')}. Split the file, or use --only`);
      }
    }
    return items;
  }
}

/** Returns a check that refuses a text which an earlier row had. */
export function onlyOnce() {
  const firstRows = new Map<string, number>();
  return (text: string, row: number, key = keyOf(text)) => {
    if (firstRows.has(key)) refuse(`${quoted(text)} is also on row ${firstRows.get(key)}. Keep one of them`);
    firstRows.set(key, row);
  };
}

function rowFilter({ labels }: Header<string>, only: Record<string, string> = {}) {
  const tests = Object.entries(only).map(([label, value]) => {
    const place = labels.findIndex((other) => keyOf(other) === keyOf(label));
    return place < 0 ? refuse(`--only names ${quoted(label)}, which is not a column`) : { place, key: keyOf(value) };
  });
  return (cells: string[]) => tests.every(({ place, key }) => keyOf(cells[place] ?? '') === key);
}

const hasWords = (cell: string) => /[\p{L}\p{N}]/u.test(cell);

/** The one reader behind every importer: CSV or xlsx, as people save them. */
export async function readTable<F extends string>(file: string, layout: Layout<F>, options: TableOptions = {}) {
  const { sheet } = options;
  const sheets = (await readSheets(file, options.encoding)).filter(
    ({ name }) => !sheet || keyOf(name ?? '') === keyOf(sheet),
  );
  if (sheet && sheets.length === 0) refuse(`There is no sheet named ${quoted(sheet)}`);

  const header = findHeader(sheets, layout, options.map);
  const { rows, brokenQuoteAt } = header.sheet.read(IMPORT_LIMITS.rows + 1);
  if (rows.length > IMPORT_LIMITS.rows) refuse(`The file has over ${counted(IMPORT_LIMITS.rows, 'row')}`);
  if (rows[header.index]?.some((cell, place) => cell && place >= IMPORT_LIMITS.columns)) {
    refuse(`The file has over ${counted(IMPORT_LIMITS.columns, 'column')}`);
  }

  const table = new Table(header);
  const isWanted = rowFilter(header, options.only);
  const headings = [...header.places.values()].map((place) => ({ place, key: keyOf(header.labels[place] ?? '') }));
  const width = header.sheet.name ? Infinity : header.labels.findLastIndex(Boolean) + 1;

  for (const [index, cells] of rows.slice(0, brokenQuoteAt).entries()) {
    const row = index + 1;
    const first = cells.find(hasWords);
    if (index <= header.index || !first) continue;
    if (headings.every(({ place, key }) => keyOf(cells[place] ?? '') === key)) continue;
    if (TOTAL.test(tidy(first))) {
      table.noteTotal(row);
    } else if (cells.slice(width).some(hasWords)) {
      table.problems.push({
        row,
        message: 'It has more cells than there are headings. Put quotes around a value that holds the separator',
      });
    } else if (isWanted(cells)) {
      table.rows.push(new Row(row, cells, header));
    }
  }
  if (brokenQuoteAt !== undefined) {
    table.problems.push({
      row: brokenQuoteAt + 1,
      message: 'A quote opens here and does not close at the end of its cell',
    });
  }
  if (table.rows.length + table.problems.length === 0) {
    refuse(options.only ? 'No row matches --only' : 'There are no rows below the header');
  }
  return table;
}
