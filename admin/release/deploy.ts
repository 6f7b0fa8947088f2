import { copyFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { columns, say } from '@/admin/cli/output';
import { readSettings, type Settings } from '@/admin/settings';
import { firebaseCli } from './firebase-cli';
import { CODEBASES } from './function-bundles';
import { buildFunctions } from './functions';
import { inspectRelease } from './inspection';
import { run } from './run';

export const DEPLOY_FOLDER = 'dist/deploy';
const RULES = 'firestore.rules';
const INDEXES = 'firestore.indexes.json';

/** `firebase deploy` creates only the first database in its config, so each has its own. Triggers need theirs to exist. */
function configsFor({ environments, databaseLocation: location }: Settings) {
  return [
    { name: 'default', config: { firestore: { database: '(default)', location, rules: RULES } } },
    ...environments.map((database) => ({
      name: `environment-${database}`,
      config: { firestore: { database, location, rules: RULES, indexes: INDEXES } },
    })),
    {
      name: 'functions',
      config: { functions: CODEBASES.map(({ name }) => ({ source: name, codebase: name, ignore: ['.env'] })) },
    },
  ];
}

function functionSettings({ pushRelayUrl, ios, mail, webhookSecret }: Settings) {
  return Object.entries({
    ROOFWARD_PUSH_RELAY_URL: pushRelayUrl,
    ROOFWARD_IOS_BUNDLE_ID: ios.bundleId,
    ROOFWARD_SMTP_URL: mail?.smtpUrl,
    ROOFWARD_MAIL_FROM: mail?.from,
    ROOFWARD_WEBHOOK_SECRET: webhookSecret,
  }).flatMap(([name, value]) => (value ? `${name}=${JSON.stringify(value)}\n` : []));
}

export async function deploy({ dryRun = false }) {
  const settings = readSettings();
  const {
    firebase: { projectId },
    environments,
  } = settings;
  say(`${dryRun ? 'Preparing for' : 'About to change'} project ${projectId}: ${environments.join(', ')}`);

  const inFolder = (name: string) => path.join(DEPLOY_FOLDER, name);
  await rm(DEPLOY_FOLDER, { recursive: true, force: true });
  await buildFunctions(DEPLOY_FOLDER, settings);
  await inspectRelease(DEPLOY_FOLDER, settings);
  await Promise.all([RULES, INDEXES].map((name) => copyFile(name, inFolder(name))));
  await writeFile(inFolder('core/.env'), functionSettings(settings), { mode: 0o600 });
  if (!settings.pushRelayUrl) say('No pushRelayUrl: nobody gets push notifications.');
  if (!settings.mail) say('No mail settings: a hazard notice to an email address fails.');
  if (!settings.webhookSecret) say('No webhookSecret: a hazard notice to a webhook fails.');

  const cli = await firebaseCli();
  const commands = [];
  for (const { name, config } of configsFor(settings)) {
    await writeFile(inFolder(`${name}.json`), JSON.stringify(config, null, 2));
    commands.push([
      ...cli,
      'deploy',
      '--project',
      projectId,
      '--config',
      `${name}.json`,
      '--only',
      Object.keys(config).join(),
    ]);
  }
  if (!dryRun) for (const command of commands) await run(command, { cwd: DEPLOY_FOLDER });
  const text = `${dryRun ? 'It would run' : 'Deployed with'}, in ${DEPLOY_FOLDER}:\n${columns(commands.map((command) => [command.join(' ')]))}`;
  return { data: { projectId, environments, commands }, text };
}
