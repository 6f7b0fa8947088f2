import { sortBy } from 'es-toolkit';
import { columns, counted, refuse, say, type Outcome } from '@/admin/cli/output';
import type { Target, TargetOptions } from '@/admin/cli/target';
import type { Layout } from '@/admin/table/header';
import { IMPORT_LIMITS } from '@/admin/table/limits';
import { readTable, type Problem, type Table, type TableOptions } from '@/admin/table/table';
import { Refusal } from '@/domain/refusal';

export type Fate = 'added' | 'updated' | 'unchanged';

export interface Importer<F extends string, Item> extends Layout<F> {
  read(table: Table<F>): Item[];
  /** An item as `--json` gives it. */
  toJson?(item: Item): object;
  toLine(item: Item): (string | number)[];
  summarise(items: Item[]): string;
  /** Writes all of the items or none. */
  store(target: Target, items: Item[]): Promise<Fate[]>;
}

const PROBLEMS_SHOWN = 100;

function explain<F extends string>({ header: { sheet, index, labels, places }, notes }: Table<F>) {
  const used = new Set(places.values());
  const unused = labels.filter((label, place) => label && !used.has(place));
  say(`Read ${sheet.description}, with the header on row ${index + 1}:`);
  say(columns([...places].map(([field, place]) => [field, '←', labels[place] ?? ''])));
  if (unused.length > 0) say(`Not used: ${unused.join(', ')}`);
  for (const note of notes) say(note);
}

export async function readItems<F extends string, Item>(
  importer: Importer<F, Item>,
  file: string,
  options?: TableOptions,
): Promise<{ items: Item[]; problems: Problem[]; table?: Table<F> }> {
  try {
    const table = await readTable(file, importer, options);
    const items = importer.read(table);
    if (items.length > IMPORT_LIMITS.items) {
      refuse(
        `One import takes at most ${counted(IMPORT_LIMITS.items, 'item')}. Split the file, or choose rows with --only`,
      );
    }
    return { items, problems: sortBy(table.problems, ['row']), table };
  } catch (error) {
    if (error instanceof Refusal) return { items: [], problems: [{ row: 1, message: error.message }] };
    throw error;
  }
}

/** Reads the whole file first, and reaches the project only if every row is good. */
export async function runImport<F extends string, Item extends object>(
  importer: Importer<F, Item>,
  file: string,
  options: TableOptions & TargetOptions,
): Promise<Outcome> {
  const { items, problems, table } = await readItems(importer, file, options);
  if (table) explain(table);
  const data = { items: items.map((item) => importer.toJson?.(item) ?? item), problems };

  if (problems.length > 0) {
    const lines = problems
      .slice(0, PROBLEMS_SHOWN)
      .map(({ row, message }) => (table ? `Row ${row}: ${message}` : message));
    const rest = problems.length > PROBLEMS_SHOWN ? ' (--json lists them all)' : '';
    return {
      data,
      failed: true,
      text: `${lines.join('\n')}\n${counted(problems.length, 'problem')}${rest}. Nothing was imported.`,
    };
  }
  if (options.dryRun)
    return { data, text: `${columns(items.map(importer.toLine))}\nFound ${importer.summarise(items)}.` };

  const { openEnvironment } = await import('@/admin/cli/target');
  const fates = await importer.store(await openEnvironment(options), items);
  const count = (fate: Fate) => fates.filter((other) => other === fate).length;
  const [added, updated, unchanged] = [count('added'), count('updated'), count('unchanged')];
  return {
    data: { ...data, added, updated, unchanged },
    text: `Imported ${importer.summarise(items)}: ${added} added, ${updated} updated, ${unchanged} unchanged.`,
  };
}
