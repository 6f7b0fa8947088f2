import path from 'node:path';
import { Command, CommanderError, Option } from 'commander';
import { say, type Outcome } from './output';

/** Takes the command's arguments, then its options. */
type Handler = (...input: never[]) => Promise<Outcome>;

/** A command with `--dry-run` and `--json`. Its module loads only when it runs, which keeps start-up quick. */
export function projectCommand(name: string, description: string, load: () => Promise<Handler>) {
  const command = new Command(name)
    .description(description)
    .option('--dry-run', 'check and show what would happen, but change nothing')
    .option('--json', 'print the result as JSON');
  return command.action(async (...input: unknown[]) => {
    const { json, dryRun } = command.opts<{ json?: boolean; dryRun?: boolean }>();
    const handler = await load();
    const { data, text, failed } = await handler(...(input as never[])).catch((error: Error) => {
      if (json) console.log(JSON.stringify({ error: error.message }));
      throw error;
    });
    console.log(json ? JSON.stringify(data) : text);
    if (failed) throw new CommanderError(1, 'roofward.failed', text);
    if (dryRun) say('This was a dry run: nothing was changed.');
  });
}

export const environmentCommand: typeof projectCommand = (...definition) =>
  projectCommand(...definition).addOption(
    new Option('-e, --environment <id>', 'needed if the project has several').env('ROOFWARD_ENVIRONMENT'),
  );

/** npm runs a script from the project's root, wherever it was typed. */
export const typedPath = (file: string) => path.resolve(process.env.INIT_CWD ?? '', file);
