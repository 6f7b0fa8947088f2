import { projectCommand, typedPath } from '@/admin/cli/command';

export const streetsCommand = () =>
  projectCommand(
    'build-streets',
    'build the street data for directions from an OpenStreetMap extract',
    async () => (await import('./action')).buildStreets,
  )
    .argument('<file>', 'an .osm.pbf or .osm file', typedPath)
    .option('-e, --environment <id>', 'the one that it covers (default: all that have no street data of their own)')
    .option('--keep-left', 'traffic drives on the left');
