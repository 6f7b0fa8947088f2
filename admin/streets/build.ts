import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rename, rm, stat, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { noop, sumBy } from 'es-toolkit';

/** Each stage, and the line of Valhalla's log that opens it. */
const STAGES = [
  ['Reading streets', 'Parsing files for ways'],
  ['Reading junctions', 'Parsing files for nodes'],
  ['Joining streets', 'Creating graph edges'],
  ['Working out speeds and turns', 'Enhancing local graph'],
  ['Finding main roads', '] HierarchyBuilder'],
  ['Checking the tiles', 'Validating, finishing'],
] as const;

// Valhalla has traffic keep left outside the countries that it knows, and a regional extract holds no whole country.
const RIGHT_HAND_WORLD = `<osm version="0.6">
  <node id="1" lat="-89" lon="-180"/><node id="2" lat="-89" lon="180"/>
  <node id="3" lat="89" lon="180"/><node id="4" lat="89" lon="-180"/>
  <way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/><nd ref="4"/><nd ref="1"/></way>
  <relation id="1">
    <member type="way" ref="1" role="outer"/><tag k="name" v="World"/>
    <tag k="type" v="boundary"/><tag k="boundary" v="administrative"/><tag k="admin_level" v="2"/>
  </relation>
</osm>`;

// The package's own launcher reports success when a tool aborts, so it is asked only where the tools are.
async function findTools() {
  const { stdout } = await promisify(execFile)('node_modules/.bin/valhalla', ['print_bin_path']).catch((cause) => {
    throw new Error('Valhalla runs only on Linux and on Macs with Apple silicon.', { cause });
  });
  return stdout.trim();
}

async function runTool(tool: string, config: object, input: string, onLine: (line: string) => void = noop) {
  const child = spawn(tool, ['--inline-config', JSON.stringify(config), input]);
  let empty = false;
  createInterface({ input: child.stdout }).on('line', (line) => {
    empty ||= line.includes('with 0 routable ways');
    onLine(line);
  });
  const [[code], complaint] = await Promise.all([once(child, 'close'), text(child.stderr)]);
  if (empty) throw new Error('That extract holds no streets.');
  if (code === 0) return;
  const cause = complaint.split('what():').at(-1)?.trim() || 'it stopped early, perhaps for lack of memory';
  throw new Error(`Valhalla could not use that extract. Is it a whole OpenStreetMap file? (${cause})`);
}

interface Options {
  keepLeft?: boolean;
  /** Builds the tiles, which is the only real check of an extract, and then discards them. */
  dryRun?: boolean;
  onProgress?(stage: string): void;
}

/** Builds routing tiles from an OpenStreetMap extract. What `target` held is replaced only by a finished set. */
export async function buildTiles(extract: string, target: string, { keepLeft, dryRun, onProgress }: Options = {}) {
  const ending = path.extname(extract).toLowerCase();
  if (!(await stat(extract).catch(noop))?.isFile()) throw new Error(`There is no file at ${extract}`);
  if (ending !== '.pbf' && ending !== '.osm') throw new Error('Street data comes from an .osm.pbf or .osm file.');
  const tools = await findTools();
  await mkdir(path.dirname(target), { recursive: true });
  const scratch = await mkdtemp(`${target}.building-`);
  const at = (...names: string[]) => path.resolve(scratch, ...names);
  const config = {
    mjolnir: { tile_dir: at('tiles'), admin: at('world.sqlite') },
    logging: { type: 'std_out', color: false },
  };

  function onLine(line: string) {
    const index = STAGES.findIndex(([, opening]) => line.includes(opening));
    if (index >= 0) onProgress?.(`${index + 1}/${STAGES.length} ${STAGES[index]?.[0]}…`);
  }

  try {
    if (!keepLeft) {
      await writeFile(at('world.osm'), RIGHT_HAND_WORLD);
      await runTool(path.join(tools, 'valhalla_build_admins'), config, at('world.osm'));
    }
    // The engine knows a format only by a lower-case ending.
    await symlink(path.resolve(extract), at(`extract${ending}`));
    await runTool(path.join(tools, 'valhalla_build_tiles'), config, at(`extract${ending}`), onLine);
    const names = (await readdir(at('tiles'), { recursive: true })).filter((name) => name.endsWith('.gph'));
    const sizes = await Promise.all(names.map((name) => stat(at('tiles', name))));
    if (!dryRun) {
      await rm(target, { recursive: true, force: true });
      await rename(at('tiles'), target);
    }
    return { tiles: names.length, bytes: sumBy(sizes, ({ size }) => size) };
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
