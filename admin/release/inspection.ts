import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Settings } from '@/admin/settings';
import firebaseJson from '@/firebase.json';

const PORTS = Object.values(firebaseJson.emulators).flatMap((emulator) => ('port' in emulator ? emulator.port : []));

const FORBIDDEN = {
  // `.test` is reserved, so no real address ends in it.
  'a test login': /@[\w.-]+\.test\b(?![(.])/,
  'an emulator address': new RegExp(String.raw`(localhost|127\.0\.0\.1|10\.0\.2\.2)['"]?[:,] ?(${PORTS.join('|')})\b`),
  // Firebase's own SDK carries the words "demo-project".
  'an emulator project': /['"`/]demo-(?!project\b)[a-z][\w-]+/,
};

/** An organisation may well call an environment of its own `demo-city`. */
const contraband = (text: string, where: string, { environments }: Settings) =>
  Object.entries(FORBIDDEN).flatMap(([what, pattern]) => {
    const found = text.match(new RegExp(pattern, 'g'))?.find((match) => !environments.includes(match.slice(1)));
    return found ? `${where} holds ${what}: ${found}` : [];
  });

/** A source map names every file in its bundle, from the project's root or from the map's own folder. */
const strays = (sourceMap: string, where: string) =>
  (JSON.parse(sourceMap) as { sources: string[] }).sources
    .map((source) => source.replace(/^(\.\.\/|\/)+/, ''))
    .filter((source) => /^(dev|tests)\//.test(source))
    .map((source) => `${where} was built from ${source}`);

/** Fails if anything that exists only for development is in the settings or in a bundle under `folder`. */
export async function inspectRelease(folder: string, settings: Settings) {
  const findings = contraband(JSON.stringify(settings), 'The settings file', settings);
  const bundles = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.js'));
  for (const name of bundles) {
    const read = (ending = '') => readFile(path.join(folder, name + ending), 'utf8');
    findings.push(...contraband(await read(), name, settings), ...strays(await read('.map'), name));
  }
  if (findings.length > 0) throw new Error(`This is not fit to release:\n${findings.join('\n')}`);
  return bundles;
}
