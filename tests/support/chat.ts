import { range } from 'es-toolkit';
import { TRAY } from '@/dev/push-tray';
import type { MemoryRegion } from '@/dev/sample/memory-region';
import { MINUTE } from '@/domain/local-time';
import { databaseOf } from '@/functions/src/platform/databases';
import { db, emptyDatabase, TEAM } from './region';

export const clearPushes = () => emptyDatabase(TRAY.database);

/** What the functions have pushed, by recipient. */
export async function pushesSent() {
  const { docs } = await databaseOf(TRAY.database).collection(TRAY.collection).orderBy('address.userId').get();
  return docs.map((doc) => doc.data()).map(({ address, ...push }) => ({ ...address, ...push }));
}

export const tokenOf = async ({ id }) => (await db.doc(`users/${id}`).get()).get('pushToken') ?? null;

/** "Message 1" up to `count`, a minute apart, from TEAM.colleague. */
export function addMessages(region: MemoryRegion, channel: string, count: number) {
  for (const number of range(1, count + 1)) {
    const [key, sentAt] = [`${channel}-${number}`, Date.now() - (count + 1 - number) * MINUTE];
    const message = { channel, key, sentAt, senderId: TEAM.colleague.id, text: `Message ${number}` };
    region.documents.set(`channels/${channel}/messages/${key}`, message);
  }
}
