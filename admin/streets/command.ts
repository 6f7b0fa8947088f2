import path from 'node:path';
import { Command } from 'commander';
import { typedPath } from '@/admin/cli/command';
import { say } from '@/admin/cli/output';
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
    const { tiles, bytes } = await buildTiles(typedPath(file), target, { keepLeft, onProgress: say });
    console.log(`Built ${counted(tiles, 'tile')} (${(bytes / 1e6).toFixed(1)} MB) in ${target}. Deploy to use them.`);
  });
