import path from 'node:path';
import { Command } from 'commander';
import { parseOrRefuse } from '@/domain/changes';
import { counted } from '@/domain/format';
import { id } from '@/domain/records/fields';
import { SHARED_SET } from '@/functions/src/streets/tiles';
import { buildTiles } from './build';
import { STREET_DATA } from './bundle';

interface Options {
  environment?: string;
  keepLeft?: boolean;
}

export const buildStreets = new Command('build-streets')
  .description('build the street data for directions from an OpenStreetMap extract')
  .argument('<file>', 'an .osm.pbf or .osm file')
  .option('-e, --environment <id>', 'the one that it covers (default: all that have no street data of their own)')
  .option('--keep-left', 'traffic drives on the left')
  .action(async (file: string, { environment = SHARED_SET, keepLeft }: Options) => {
    const target = path.join(STREET_DATA, parseOrRefuse(id, environment));
    const extract = path.resolve(process.env.INIT_CWD ?? '', file);
    const { tiles, bytes } = await buildTiles(extract, target, { keepLeft, onProgress: console.error });
    console.log(`Built ${counted(tiles, 'tile')} (${(bytes / 1e6).toFixed(1)} MB) in ${target}. Deploy to use them.`);
  });
