import { Option, type Command } from 'commander';
import { projectCommand } from '@/admin/cli/command';

const actions = () => import('./actions');

const withDetails = (command: Command, isNew: boolean) =>
  command
    .argument('<id>', 'as listed in the settings file')
    .addOption(new Option('--name <name>', 'shown at sign-in').makeOptionMandatory(isNew))
    .addOption(new Option('--timezone <zone>', 'such as America/New_York').makeOptionMandatory(isNew))
    .addOption(new Option('--centre <lat,lng>', 'where the map opens with location off').makeOptionMandatory(isNew))
    .addOption(new Option('--support <email>', 'where Contact support writes to').makeOptionMandatory(isNew))
    .addOption(new Option('--level <level>', 'a new one is a region').choices(['region', 'state']))
    .option('--min-version <version>', 'an older app must update')
    .option('--latest-version <version>', 'an older app is offered the update')
    .option('--ios-link <url>', 'the app’s page in the App Store')
    .option('--android-link <url>', 'the app’s page in Google Play');

export const environmentCommands = () => [
  withDetails(
    projectCommand('create-environment', 'open a region or a state', async () => (await actions()).createEnvironment),
    true,
  ),
  withDetails(
    projectCommand(
      'update-environment',
      'set its details, versions or store links',
      async () => (await actions()).updateEnvironment,
    ),
    false,
  ),
  projectCommand('list-environments', 'list them, with their versions', async () => (await actions()).listEnvironments),
];
