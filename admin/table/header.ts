import { maxBy } from 'es-toolkit';
import { refuse } from '@/admin/cli/output';
import { keyOf, quoted, tidy } from './cells';
import { IMPORT_LIMITS } from './limits';
import type { Sheet } from './sheets';

export interface Layout<F extends string> {
  /** The headings that each field goes by, best first and separated by commas. */
  headings: Record<F, string>;
  /** A file needs one field from each of these groups. */
  required: NoInfer<F>[][];
}

export interface Header<F extends string> {
  sheet: Sheet;
  index: number;
  labels: string[];
  places: Map<F, number>;
}

/** `chosen` is `--map`: it replaces a field's usual headings, and an empty one leaves the field out. */
function wantedKeys<F extends string>({ headings }: Layout<F>, chosen: Record<string, string>) {
  const fields = Object.keys(headings) as F[];
  const fieldNamed = (name: string) =>
    fields.find((field) => keyOf(field) === keyOf(name)) ??
    refuse(`--map has no field ${quoted(name)}. Use one of ${fields.join(', ')}`);
  const mapped = new Map(Object.entries(chosen).map(([name, label]) => [fieldNamed(name), keyOf(label)]));
  const taken = new Set(mapped.values());
  const usual = (field: F) =>
    headings[field]
      .split(',')
      .map(keyOf)
      .filter((key) => !taken.has(key));
  const keys = fields.map((field) => [field, mapped.has(field) ? [mapped.get(field)] : usual(field)] as const);
  return { keys, demanded: fields.filter((field) => mapped.get(field)) };
}

const withoutAside = (label: string) => label.replace(/ ?[(（[].*/, '');

/** The row, in any sheet, that names the most fields. Whatever stands above it is a title. */
export function findHeader<F extends string>(
  sheets: Sheet[],
  layout: Layout<F>,
  chosen: Record<string, string> = {},
): Header<F> {
  const { keys, demanded } = wantedKeys(layout, chosen);
  const required = [...demanded.map((field) => [field]), ...layout.required];

  function consider(sheet: Sheet, row: string[], index: number) {
    const labels = row.slice(0, IMPORT_LIMITS.columns).map((cell) => tidy(cell.slice(0, 200)));
    const spellings = [labels.map(keyOf), labels.map(withoutAside).map(keyOf)];
    const places = new Map<F, number>();
    for (const [field, wanted] of keys) {
      const found = spellings.flatMap((spelt) => wanted.map((key) => (key ? spelt.indexOf(key) : -1)));
      const place = found.find((at) => at >= 0);
      if (place !== undefined) places.set(field, place);
    }
    const missing = required.filter((group) => !group.some((field) => places.has(field)));
    const width = labels.filter(Boolean).length;
    return { sheet, index, labels, places, missing, rank: places.size - 100 * missing.length - 1 / (width + 2) };
  }

  const candidates = sheets.flatMap((sheet) =>
    sheet.read(IMPORT_LIMITS.headerRow).rows.map((row, index) => consider(sheet, row, index)),
  );
  const best = maxBy(candidates, ({ rank }) => rank);
  if (!best?.labels.some(Boolean)) refuse('The file is empty');

  const lacking = best.missing[0]?.[0];
  if (lacking) {
    const seen = best.labels.filter(Boolean).slice(0, 50).map(quoted).join(', ');
    refuse(
      `No column gives the ${lacking}. Row ${best.index + 1} has ${seen}. Choose one with --map ${lacking}=COLUMN`,
    );
  }
  const complete = candidates.filter(({ missing }) => missing.length === 0);
  const lists = [...new Set(complete.flatMap(({ sheet }) => sheet.name ?? []))];
  if (lists.length > 1) refuse(`Several sheets hold a list: ${lists.map(quoted).join(', ')}. Choose one with --sheet`);

  for (const [field, wanted] of keys) {
    const label = best.labels[best.places.get(field) ?? -1];
    if (!label) continue;
    // "Beds (men)" and "Beds (women)" are twins too, or the second would be lost.
    const shown = wanted.includes(keyOf(label)) ? String : withoutAside;
    const twins = best.labels.filter((other) => keyOf(shown(other)) === keyOf(shown(label)));
    if (twins.length > 1) {
      refuse(`${twins.length} columns are headed ${quoted(shown(label))}. Combine them, or rename all but one`);
    }
  }
  return best;
}
