import { Command, CommanderError } from 'commander';
import { say } from './cli/output';
import { importCommands } from './imports/commands';

function createProgram() {
  const program = new Command('npm run admin --').description('Sets up and runs Roofward’s regions.').exitOverride();
  const groups = {
    'Imports:': importCommands(),
  };
  for (const [heading, commands] of Object.entries(groups)) {
    for (const command of commands) program.addCommand(command.helpGroup(heading).exitOverride());
  }
  return program;
}

/** Runs one command line, and gives its exit code. */
export async function runAdmin(args: string[]): Promise<number> {
  try {
    await createProgram().parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // These have been printed already.
    if (error instanceof CommanderError) return error.exitCode;
    say((error as Error).message);
    return 1;
  }
}
