import { LOGINS } from '@/dev/logins';
import type { MemoryRegion } from '@/dev/sample/memory-region';
import { drawScene, type Scene } from '@/dev/sample/scenes';
import { HOUR } from '@/domain/local-time';
import type { PhotoParent } from '@/domain/media/photos';
import { sightingOf } from '@/domain/places/placed';
import { renditionsOf } from '@/functions/src/media/renditions';
import { writeMedia } from '@/functions/src/media/store';
import { databaseOf } from '@/functions/src/platform/databases';

const FLOOD: Scene = { setting: 'bridge', sky: 'rain', tents: 2, flooded: true };

const CAMP_PHOTOS: [camp: string, hoursAgo: number, caption: string, Scene][] = [
  ['east-ramp', 94, 'First visit, from Main Street', { setting: 'bridge', sky: 'evening', tents: 4 }],
  ['east-ramp', 70, 'No lighting under the ramp', { setting: 'bridge', sky: 'night', tents: 3 }],
  ['east-ramp', 50, 'The lower path after rain', FLOOD],
  ['east-ramp', 5, 'Tents moved to higher ground', { setting: 'bridge', sky: 'day', tents: 3 }],
  ['alder-grove', 120, '', { setting: 'trees', sky: 'evening', tents: 2 }],
  ['alder-grove', 30, 'Behind the tennis courts', { setting: 'trees', sky: 'day', tents: 3 }],
  ['rail-yard', 27, 'Along the south fence', { setting: 'fence', sky: 'evening', tents: 4 }],
];

export async function add(region: MemoryRegion, now: number) {
  async function addPhoto(key: string, parent: PhotoParent, caption: string, scene: Scene, by: string, at: number) {
    region.create('photos', key, { ...parent, caption, removed: false }, by, at);
    await writeMedia(databaseOf(region.environment.id), key, by, await renditionsOf(await drawScene(scene)));
  }

  region.put('providers', 'public-works', {
    name: 'Public Works',
    contactChannel: `${process.env.ROOFWARD_INBOX_URL}/public-works`,
  });
  region.put('providers', 'fire-marshal', { name: 'Fire Marshal', contactChannel: 'mailto:duty@fire.test' });
  region.put('providers', 'sharps-team', { name: 'Sharps Team', contactChannel: 'mailto:pickup@sharps.test' });
  region.put('providers', 'river-patrol', { name: 'River Patrol', contactChannel: 'mailto:desk@river-patrol.test' });

  const at = now - 49 * HOUR;
  const providerIds = ['public-works', 'river-patrol'];
  const report = {
    ...sightingOf(region.get('encampments', 'east-ramp')),
    encampmentId: 'east-ramp',
    incidentId: null,
    type: 'Flooding',
    description: 'The storm drain under the ramp is blocked, and water is over the lower path.',
    photoKey: 'blocked-drain-photo',
    providerIds,
  };
  region.create('hazardReports', 'blocked-drain', report, LOGINS.worker.id, at);
  const deliveries = Object.fromEntries(providerIds.map((id) => [id, { state: 'sent', at } as const]));
  region.put('hazardReports', 'blocked-drain', { status: 'sent', deliveries });

  await Promise.all([
    addPhoto(
      report.photoKey,
      { parentKind: 'hazardReports', parentId: 'blocked-drain' },
      '',
      FLOOD,
      LOGINS.worker.id,
      at,
    ),
    ...CAMP_PHOTOS.map(([parentId, hoursAgo, caption, scene], index) => {
      const { id } = index % 2 === 0 ? LOGINS.colleague : LOGINS.worker;
      return addPhoto(
        `${parentId}-${index}`,
        { parentKind: 'encampments', parentId },
        caption,
        scene,
        id,
        now - hoursAgo * HOUR,
      );
    }),
  ]);
}
