import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DEPLOY_FOLDER } from '@/admin/release/deploy';
import { inspectRelease } from '@/admin/release/inspection';
import { run } from '@/admin/release/run';
import { readSettings } from '@/admin/settings';
import emulated from '@/dev/emulator.settings.json';
import { LOGINS } from '@/dev/logins';
import { PROJECT_ID } from '@/dev/project';
import { townExtract } from '@/dev/streets/town-extract';
import example from '@/roofward.settings.example.json';
import { admin } from '@/tests/support/admin';
import { clearScratch, fileOf, scratchPath } from '@/tests/support/tables';

// No test may reach a real project.
jest.mock('@/admin/release/run', () => ({ run: jest.fn() }));

const settingsWith = (changes) => fileOf(JSON.stringify({ ...example, ...changes }), '.json');
const SECRET = 'kept-out-of-sight-'.repeat(2);
const LONGEST_ID = 'state-level'.padEnd(28, 'x');
const FULL = {
  region: 'europe-west2',
  environments: ['demo-city', LONGEST_ID],
  pushRelayUrl: 'https://push.example.org/api/push',
  mail: { smtpUrl: `smtps://notices:${SECRET}@mail.example.org`, from: '"Outreach #1" <notices@example.org>' },
  webhookSecret: SECRET,
};

afterAll(() => {
  clearScratch();
  rmSync(DEPLOY_FOLDER, { recursive: true, force: true });
});

test('settings: every mistake is named, and no value is repeated', () => {
  const file = settingsWith({
    environments: ['Harbour City'],
    pushRelayUrl: `http://${SECRET}`,
    webhooksecret: SECRET,
  });
  expect(() => readSettings(file)).toThrow(
    /webhooksecret[^]*https:\/\/[^]*pushRelayUrl[^]*lower-case[^]*environments\[0\]/,
  );
  for (const wrong of [file, fileOf(`{ "webhookSecret": ${SECRET} }`)])
    expect(() => readSettings(wrong)).toThrow(/^(?![^]*kept-out)/);
  expect(() => readSettings(scratchPath())).toThrow('Copy roofward.settings.example.json');
});

test('settings: a real project cannot keep the example’s keys, or an id too long for its functions', () => {
  const firebase = { projectId: 'harbour-outreach', apiKey: 'abc' };
  expect(() => readSettings(settingsWith({ firebase }))).toThrow(/example’s key\n.*ios\.mapsKey/);
  expect(() => readSettings(settingsWith({ environments: [`${LONGEST_ID}x`] }))).toThrow('4 to 28');
});

test('deploy: a dry run prepares every database and the functions, and runs nothing', async () => {
  process.env.ROOFWARD_SETTINGS = settingsWith(FULL);
  const { json, out, err } = await admin('deploy', '--dry-run', '--json');
  const built = (name) => readFileSync(`${DEPLOY_FOLDER}/${name}`, 'utf8');
  const guarded = { location: 'us-central1', rules: 'firestore.rules' };

  expect(err).toMatch('project your-project-id');
  expect(json.commands.map((command) => JSON.parse(built(command[command.indexOf('--config') + 1])))).toMatchObject([
    { firestore: { ...guarded, database: '(default)' } },
    { firestore: { ...guarded, database: 'demo-city', indexes: 'firestore.indexes.json' } },
    { firestore: { ...guarded, database: LONGEST_ID, indexes: 'firestore.indexes.json' } },
    { functions: [{ source: 'core' }, { source: 'streets' }] },
  ]);
  expect(built('firestore.rules')).toBe(readFileSync('firestore.rules', 'utf8'));
  expect(built('core/.env')).toContain('ROOFWARD_MAIL_FROM="\\"Outreach #1\\" <notices@example.org>"\n');
  expect(out + err).not.toContain(SECRET);
  expect(run).not.toHaveBeenCalled();

  // The Firebase CLI lists a codebase's functions with this program.
  const manifest = scratchPath('.json');
  execFileSync(process.execPath, [path.resolve('node_modules/.bin/firebase-functions')], {
    cwd: `${DEPLOY_FOLDER}/core`,
    env: { GCLOUD_PROJECT: PROJECT_ID, METADATA_SERVER_DETECTION: 'none', FUNCTIONS_MANIFEST_OUTPUT_PATH: manifest },
  });
  const { endpoints } = JSON.parse(readFileSync(manifest, 'utf8'));
  expect(Object.keys(endpoints).filter((name) => !/^[a-z][\w-]{0,48}$/.test(name))).toEqual([]);
  expect(new Set(Object.values(endpoints).flatMap(({ region }) => region))).toEqual(new Set([FULL.region]));
  for (const database of FULL.environments) {
    const { eventTrigger } = endpoints[`derive-encounters-${database.replace('-', '_')}`];
    expect(eventTrigger.eventFilters).toMatchObject({ database });
  }
});

test('build-streets: a dry run tries the extract and keeps no tiles', async () => {
  process.env.ROOFWARD_SETTINGS = settingsWith(FULL);
  const build = (id) => admin('build-streets', fileOf(townExtract(), '.osm'), '-e', id, '--dry-run', '--json');
  const { json } = await build('demo-city');
  expect(json.tiles).toBeGreaterThan(0);
  expect(existsSync(json.folder)).toBe(false);
  expect(await build('demo-ctiy')).toMatchObject({ code: 1, json: { error: expect.stringMatching('not one of') } });
}, 120_000);

test('deploy: it stops at the first step that fails', async () => {
  process.env.ROOFWARD_SETTINGS = settingsWith({});
  run.mockResolvedValueOnce().mockRejectedValueOnce(new Error('No permission'));
  expect(await admin('deploy')).toMatchObject({
    code: 1,
    err: expect.stringMatching(/^About to change project your-project-id[^]*No permission$/),
  });
  expect(run).toHaveBeenCalledTimes(2);
});

test.each([
  ['a test login', `signIn("${LOGINS.worker.email}")`, '/index.ts', example],
  ['an emulator address', 'connect("http://127.0.0.1:9099")', '/index.ts', example],
  ['an emulator address', 'connect(db,"localhost",8080)', '/index.ts', example],
  ['was built from dev/logins.ts', '', '/dev/logins.ts', example],
  ['was built from dev/local.ts', '', '../../../../dev/local.ts', example],
  [`an emulator project: "${PROJECT_ID}`, '', '/index.ts', emulated],
])('a release fails with %s', async (message, code, source, settings) => {
  const folder = scratchPath();
  mkdirSync(folder);
  writeFileSync(`${folder}/index.js`, `id || 'demo-project'; ${code}`);
  writeFileSync(`${folder}/index.js.map`, JSON.stringify({ sources: ['/node_modules/a/dev/b.js', source] }));
  await expect(inspectRelease(folder, settings)).rejects.toThrow(new RegExp(`^.*\n.*${message}.*$`));
});

test('the native projects get their identifiers and keys, and only the permissions that are used', () => {
  const ROOFWARD_SETTINGS = settingsWith({
    ...FULL,
    android: { ...example.android, googleServicesFile: fileOf('{}', '.json') },
  });
  const printed = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, ROOFWARD_SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  const config = JSON.parse(printed);
  const { android, ios } = config._internal.modResults;
  const {
    application: [application],
    'uses-permission': permissions,
  } = android.manifest.manifest;

  expect(printed).not.toContain(SECRET);
  expect(config).toMatchObject({
    extra: { firebase: example.firebase, region: 'europe-west2', googleMapsOnIos: true },
    ios: { bundleIdentifier: example.ios.bundleId },
    android: { package: example.android.package, googleServicesFile: expect.stringMatching(/json$/) },
  });
  expect(application.$).toMatchObject({ 'android:allowBackup': 'false', 'android:usesCleartextTraffic': 'false' });
  expect(application['meta-data'].map(({ $ }) => $['android:value'])).toContain(example.android.mapsKey);
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
  expect(
    permissions
      .filter(({ $ }) => !$['tools:node'])
      .map(({ $ }) => $['android:name'])
      .join(),
  ).not.toMatch(/AUDIO|BACKGROUND|ALERT_WINDOW/);
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription']);
});
