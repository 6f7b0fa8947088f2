import { TRAY, type TrayPush } from '@/dev/push-tray';
import { databaseOf } from '@/functions/src/platform/databases';
import type { PushSender } from '@/services/push/push-service';

/** Logs each push, and leaves it in the tray for the app's stand-in to show. */
export const pushSender: PushSender = {
  async send(channel, { environmentId, recipients, title, body }) {
    const db = databaseOf(TRAY.database);
    const batch = db.batch();
    for (const { userId, token } of recipients) {
      console.log(`Push to ${userId}: ${title}. ${body}`);
      const sent: TrayPush = { token, title, body, address: { environmentId, userId, channel } };
      batch.create(db.collection(TRAY.collection).doc(), sent);
    }
    await batch.commit();
    return [];
  },
};
