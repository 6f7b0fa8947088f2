import { Command, CommanderError } from 'commander';
import { projectCommand } from './cli/command';
import { say } from './cli/output';
import { clientCommands } from './clients/commands';
import { environmentCommands } from './environments/commands';
import { importCommands } from './imports/commands';
import { staffCommands } from './staff/commands';
import { streetsCommand } from './streets/command';

function createProgram() {
  const program = new Command('npm run admin --').description('Sets up and runs Roofward’s regions.').exitOverride();
  const groups = {
    'Setting up:': [
      projectCommand(
        'deploy',
        'deploy databases, rules, indexes and functions',
        async () => (await import('./release/deploy')).deploy,
      ),
      ...environmentCommands(),
      streetsCommand(),
    ],
    'Lists:': importCommands(),
    'Staff:': staffCommands(),
    'Clients and reports:': clientCommands(),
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
