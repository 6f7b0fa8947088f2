import { Argument } from 'commander';
import { environmentCommand } from '@/admin/cli/command';
import { ROLES } from '@/domain/records/organisation';

const access = () => import('./access');

export const staffCommands = () => [
  environmentCommand('list-staff', 'list who has access', async () => (await access()).listStaff),
  environmentCommand('set-role', 'make someone a worker or a coordinator', async () => (await access()).setRole)
    .argument('<email>')
    .addArgument(new Argument('<role>').choices(ROLES))
    .option('--assign', 'let them assign beds (the default for a coordinator)')
    .option('--no-assign', 'let them only request beds (the default for a worker)'),
  environmentCommand('disable', 'lock someone out at once', async () => (await access()).disable).argument('<email>'),
  environmentCommand('enable', 'let a disabled worker back in', async () => (await access()).enable).argument(
    '<email>',
  ),
  environmentCommand('sign-out', 'cut off a lost phone', async () => (await access()).signOut).argument('<email>'),
  environmentCommand(
    'hand-over',
    'give a leaver’s records to a colleague',
    async () => (await import('./hand-over')).handOver,
  )
    .argument('<from>', 'the leaver’s email address')
    .argument('<to>', 'the colleague’s email address'),
];
