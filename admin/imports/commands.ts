import { InvalidArgumentError } from 'commander';
import { environmentCommand, typedPath } from '@/admin/cli/command';
import type { Importer } from './importer';

/** Gathers `a=b`, given several times or as `a=b,c=d`. */
function pairs(given: string, earlier: Record<string, string> = {}) {
  const entries = given.split(/,(?=[^,=]+=)/).map((pair) => {
    const [, name, value = ''] = /^([^=]+)=(.*)$/.exec(pair) ?? [];
    if (!name) throw new InvalidArgumentError('It needs an = sign.');
    return [name.trim(), value] as const;
  });
  return { ...earlier, ...Object.fromEntries(entries) };
}

const importCommand = <F extends string, Item extends object>(
  name: string,
  description: string,
  load: () => Promise<{ importer: Importer<F, Item> }>,
) =>
  environmentCommand(name, description, async () => {
    const [{ runImport }, { importer }] = await Promise.all([import('./importer'), load()]);
    return (file: string, options: object) => runImport(importer, file, options);
  })
    .argument('<file>', 'a CSV or xlsx file', typedPath)
    .option('--map <field=column>', 'read a field from this column, or with "field=" leave it out (repeatable)', pairs)
    .option('--only <column=value>', 'take only the rows with this value (repeatable)', pairs)
    .option('--sheet <name>', 'the sheet to read, if several hold a list')
    .option('--encoding <name>', 'such as macintosh or windows-1250, for text that is not UTF-8')
    .option('--yes', 'go ahead with the changes that a first try asked about');

export const importCommands = () => [
  importCommand('import-inventory', 'add or update shelters and other inventory', () => import('./inventory')),
  importCommand('import-staff', 'add or update staff; newcomers get a password email', () => import('./staff')),
  importCommand('import-providers', 'add or update who receives hazard notices', () => import('./providers')),
  importCommand('import-templates', 'add or update assessment templates', () => import('./templates')),
  environmentCommand(
    'webhook-keys',
    'show the key with which each provider checks its notices',
    async () => (await import('./webhook-keys')).listWebhookKeys,
  ),
  environmentCommand('remove-provider', 'stop offering a provider for hazard notices', async () =>
    (await import('./named-lists')).removeFrom('providers'),
  ).argument('<name>'),
  environmentCommand('remove-template', 'stop offering an assessment; those begun are kept', async () =>
    (await import('./named-lists')).removeFrom('assessmentTemplates'),
  ).argument('<title>'),
];
