import type { Entry } from '@/domain/sync/changes';
import { dependantsOf } from '@/domain/sync/unsent';
import { detachPhoto } from '@/services/hazards/detach-photo';
import type { Outbox } from './outbox';

/** Discards an entry and what cannot do without it. The entry goes last, since it is what holds the others back. */
export async function giveUp(outbox: Outbox, entry: Entry) {
  if (!outbox.find(entry.id)) return;
  const { lost, freed } = dependantsOf(entry, outbox.all());
  if (freed.length > 0) await detachPhoto(outbox, entry.recordId);
  for (const { id } of [entry, ...lost].reverse()) await outbox.discard(id);
}
