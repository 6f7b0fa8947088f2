import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';

const FIREBASE = ['firebase-admin', 'firebase-functions'];

/** The routing engine is large, so it deploys apart. `packages` are installed beside a bundle, not put in it. */
export const CODEBASES = [
  { name: 'core', entry: 'functions/src/index.ts', packages: [...FIREBASE, 'nodemailer', 'sharp'] },
  { name: 'streets', entry: 'functions/src/streets/index.ts', packages: [...FIREBASE, '@valhallajs/valhallajs'] },
];

export interface FunctionTarget {
  region: string;
  environmentIds: string[];
}

async function pinned(name: string) {
  const { version } = JSON.parse(await readFile(`node_modules/${name}/package.json`, 'utf8')) as { version: string };
  return [name, version];
}

/** Writes a codebase's package.json under `folder`, and returns the esbuild options that put its bundle beside it. */
export async function prepareCodebase(
  { name, entry, packages }: (typeof CODEBASES)[number],
  folder: string,
  { region, environmentIds }: FunctionTarget,
): Promise<BuildOptions> {
  const home = path.join(folder, name);
  const dependencies = Object.fromEntries(await Promise.all(packages.map(pinned)));
  const manifest = { name: `roofward-${name}`, private: true, main: 'index.js', engines: { node: '22' }, dependencies };
  await mkdir(home, { recursive: true });
  await writeFile(path.join(home, 'package.json'), JSON.stringify(manifest, null, 2));
  return {
    entryPoints: [entry],
    outfile: path.join(home, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: packages,
    define: {
      'process.env.ROOFWARD_REGION': JSON.stringify(region),
      'process.env.ROOFWARD_ENVIRONMENTS': JSON.stringify(environmentIds.join()),
    },
  };
}
