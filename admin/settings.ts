import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

// Xcode and Gradle read the app's config from folders of their own.
const fromRoot = (file: string) => path.resolve(__dirname, '..', file);

const EXAMPLE_SETTINGS = 'roofward.settings.example.json';

export const settingsFile = () => fromRoot(process.env.ROOFWARD_SETTINGS ?? 'roofward.settings.json');

export const hasSettings = () => Boolean(process.env.ROOFWARD_SETTINGS) || existsSync(settingsFile());

/** A build changes no project, so a checkout with no settings of its own builds with the example's. */
export const buildSettingsFile = () => (hasSettings() ? settingsFile() : fromRoot(EXAMPLE_SETTINGS));

const matching = (pattern: RegExp, advice: string) => z.string().regex(pattern, advice);
const key = matching(/^[\w-]+$/, 'Paste the key, with no spaces');
const location = matching(/^[a-z]+(-[a-z]+)?\d+$/, 'Use a Google Cloud location, such as us-central1');

// It names a database and, after the trigger's own name, a Cloud Run service, which has at most 49 characters.
const environmentId = matching(
  /^[a-z][a-z\d-]{2,26}[a-z\d]$/,
  'Use 4 to 28 lower-case letters, digits and dashes, starting with a letter',
);

const fields = z.strictObject({
  firebase: z.object({
    projectId: matching(/^[a-z][a-z\d-]{4,28}[a-z\d]$/, 'Use the project’s id, not its name'),
    apiKey: key,
  }),
  region: location,
  databaseLocation: location,
  environments: z
    .array(environmentId)
    .min(1)
    .refine((ids) => new Set(ids).size === ids.length, 'List each environment once'),
  buildNumber: z.int().min(1).default(1),
  ios: z.strictObject({
    bundleId: matching(/^[a-z][a-z\d-]*(\.[a-z\d-]+)+$/i, 'Use an identifier such as org.example.roofward'),
    mapsKey: key.optional(),
  }),
  android: z.strictObject({
    package: matching(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'Use an identifier such as org.example.roofward'),
    mapsKey: key,
    googleServicesFile: z
      .string()
      .refine((file) => existsSync(fromRoot(file)), 'There is no such file')
      .optional(),
  }),
  pushRelayUrl: z.url({ protocol: /^https$/, error: 'Use an https:// address' }).optional(),
  mail: z
    .strictObject({
      smtpUrl: z.url({ protocol: /^smtps?$/, error: 'Use an smtps:// or smtp:// address' }),
      from: matching(/^.*\S@\S.*$/, 'Use an email address'),
    })
    .optional(),
  webhookSecret: matching(/^\S{32,}$/, 'Use at least 32 characters, with no spaces').optional(),
});

const isPlaceholder = (value = '') => value.startsWith('your-');

// A key left as in the example would build without complaint, and give a blank map or no sign-in.
const schema = fields.superRefine(({ firebase, ios, android }, context) => {
  if (isPlaceholder(firebase.projectId)) return;
  const keys = { 'firebase.apiKey': firebase.apiKey, 'ios.mapsKey': ios.mapsKey, 'android.mapsKey': android.mapsKey };
  for (const [name, value] of Object.entries(keys)) {
    if (isPlaceholder(value))
      context.addIssue({ code: 'custom', path: name.split('.'), message: 'This is still the example’s key' });
  }
});

export type Settings = z.infer<typeof schema>;

function parseJson(file: string): unknown {
  const text = new TextDecoder().decode(readFileSync(file));
  try {
    return JSON.parse(text);
  } catch (error) {
    // The parser's own message can quote the file, which holds secrets.
    throw new Error(`${file} is not valid JSON${/ at position \d+/.exec(String(error))?.[0] ?? ''}.`);
  }
}

export function readSettings(file = settingsFile()): Settings {
  if (!existsSync(file)) throw new Error(`There is no ${file}. Copy ${EXAMPLE_SETTINGS} to that name, and fill it in.`);
  const parsed = schema.safeParse(parseJson(file));
  if (parsed.success) return parsed.data;
  throw new Error(`${file} needs correcting:\n${z.prettifyError(parsed.error)}`);
}
