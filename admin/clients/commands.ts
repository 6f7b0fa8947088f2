import { environmentCommand, typedPath } from '@/admin/cli/command';

export const clientCommands = () => [
  environmentCommand('find-client', 'look up a client’s id', async () => (await import('./find')).findClient).argument(
    '<name>',
    'part of a first name or an alias',
  ),
  environmentCommand(
    'export-client',
    'save everything held about a client',
    async () => (await import('./export')).exportClient,
  )
    .argument('<id>', 'from find-client')
    .requiredOption('-o, --out <folder>', 'a new folder for the records and photos', typedPath),
  environmentCommand(
    'erase-client',
    'erase a client for good, from phones too',
    async () => (await import('./erase')).eraseClient,
  )
    .argument('<id>', 'from find-client')
    .option('--yes', 'confirm; without it, nothing is erased'),
  environmentCommand(
    'report',
    'a month’s figures as CSV, with no people’s names',
    async () => (await import('@/admin/report/report')).report,
  )
    .argument('<month>', 'such as 2027-01')
    .option('-o, --out <file>', 'save it for a spreadsheet, instead of printing it', typedPath),
];
