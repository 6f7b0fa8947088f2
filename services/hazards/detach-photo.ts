import type { Outbox } from '@/services/sync/outbox';

/** Lets a queued report go without this photo. Its new entry is saved before the old one is given up. */
export async function detachPhoto(outbox: Outbox, key: string) {
  for (const report of outbox.all().filter(({ fields }) => fields.photoKey === key)) {
    await outbox.save({ ...report, fields: { ...report.fields, photoKey: null } });
    await outbox.discard(report.id);
  }
}
