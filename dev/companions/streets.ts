import path from 'node:path';
import { copyStreets } from '@/admin/streets/bundle';
import { say } from '@/dev/launcher/processes';
import { RIVER_COUNTY } from '@/dev/sample/environments';
import { sampleTiles } from '@/dev/streets/sample-tiles';

/** Gives every environment the sample town's streets. The rest of the app does not need them. */
export async function start(folder: string) {
  try {
    await copyStreets(path.join(folder, 'streets'), [RIVER_COUNTY.id], await sampleTiles());
  } catch (error) {
    say(`Directions will be straight lines, as the routing engine cannot run here: ${(error as Error).message}`);
  }
}
