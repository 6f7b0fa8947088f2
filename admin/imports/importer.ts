import { countBy, identity, sortBy } from 'es-toolkit';
import { columns, say, type Outcome } from '@/admin/cli/output';
import type { Target, TargetOptions } from '@/admin/cli/target';
import type { Layout } from '@/admin/table/header';
import { readTable, type Problem, type Table, type TableOptions } from '@/admin/table/table';
import { counted } from '@/domain/format';
import { Refusal } from '@/domain/refusal';

export type Fate = 'added' | 'updated' | 'unchanged';

/** Throws if `warnings` is not empty and the command was run without `--yes`. */
export type RequireConfirmation = (warnings: Problem[]) => void;

export interface Importer<F extends string, Item> extends Layout<F> {
  read(table: Table<F>): Item[];
  /** An item as `--json` gives it. */
  toJson?(item: Item): object;
  toLine(item: Item): (string | number)[];
  summarise(items: Item[]): string;
  /** Writes all of the items or none. */
  store(target: Target, items: Item[], requireConfirmation: RequireConfirmation): Promise<Fate[]>;
}

const PROBLEMS_SHOWN = 100;

function explain<F extends string>({ header: { sheet, index, labels, places }, notes }: Table<F>) {
  const used = new Set(places.values());
  const unused = labels.filter((label, place) => label && !used.has(place));
  say(`Read ${sheet.description}; the header is on row ${index + 1}:`);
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
    return { items, problems: sortBy(table.problems, ['row']), table };
  } catch (error) {
    if (error instanceof Refusal) return { items: [], problems: [{ row: 1, message: error.message }] };
    throw error;
  }
}

function stoppedBy(problems: Problem[], items: object[], byRow = true): Outcome {
  const lines = problems
    .slice(0, PROBLEMS_SHOWN)
    .map(({ row, message }) => (byRow ? `Row ${row}: ${message}` : message));
  const rest = problems.length > PROBLEMS_SHOWN ? ' (--json lists them all)' : '';
  const text = `${lines.join('\n')}\n${counted(problems.length, 'problem')}${rest}. Nothing was imported.`;
  return { data: { items, problems }, text, failed: true };
}

/** Reads the whole file first, and reaches the project only if every row is good. */
export async function runImport<F extends string, Item extends object>(
  importer: Importer<F, Item>,
  file: string,
  options: TableOptions & TargetOptions & { yes?: boolean },
): Promise<Outcome> {
  const { items, problems, table } = await readItems(importer, file, options);
  if (table) explain(table);
  const data = { items: items.map((item) => importer.toJson?.(item) ?? item), problems };
  if (problems.length > 0) return stoppedBy(problems, data.items, Boolean(table));
  const summary = importer.summarise(items);
  if (options.dryRun) return { data, text: `${columns(items.map(importer.toLine))}\nFound ${summary}.` };

  function requireConfirmation(warnings: Problem[]) {
    if (warnings.length === 0 || options.yes) return;
    throw new Refusal('confirmation-required', `${counted(warnings.length, 'warning')} without --yes`, {
      problems: warnings,
    });
  }

  try {
    const { openEnvironment } = await import('@/admin/cli/target');
    const fates = await importer.store(await openEnvironment(options), items, requireConfirmation);
    const { added = 0, updated = 0, unchanged = 0 } = countBy(fates, identity);
    const text = `Imported ${summary}: ${added} added, ${updated} updated, ${unchanged} unchanged.`;
    return { data: { ...data, added, updated, unchanged }, text };
  } catch (error) {
    // A row can also clash with what is stored.
    if (!(error instanceof Refusal) || !error.facts.problems) throw error;
    const outcome = stoppedBy(error.facts.problems as Problem[], data.items);
    if (error.reason !== 'confirmation-required') return outcome;
    return { ...outcome, text: `${outcome.text} If the file is right, add --yes.` };
  }
}
