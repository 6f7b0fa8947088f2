import { mediaStoreOf } from '@/adapters/media-store';
import { edit } from '@/domain/sync/changes';
import { detachPhoto } from '@/services/hazards/detach-photo';
import type { Workspace } from '@/services/workspace';
import { isNewPhoto, uploadOf } from './photo-courier';

/** An author's removal works offline. A coordinator's goes through the function, so it needs a connection. */
export async function removePhoto(workspace: Workspace, key: string) {
  const { outbox, replica, store, userId } = workspace;
  // A queued report could reach its providers before the removal reaches the server.
  await detachPhoto(outbox, key);
  const unsent = outbox.all().find((entry) => isNewPhoto(entry) && entry.recordId === key);
  const upload = uploadOf(workspace).getState();
  // Once the bytes are through, the record may be on the server though no reply has come.
  const mayHaveArrived = store.photos.saved.has(key) || (upload.key === key && upload.share === 1);
  if (unsent && (unsent.state === 'failed' || !mayHaveArrived)) await outbox.discard(unsent.id);

  const left = store.photos.get(key);
  if (!left) return;
  if (left.ownerId === userId) return outbox.save(edit('photos', left, { removed: true }));
  await mediaStoreOf(workspace).remove(key);
  replica.evict('photos', [key]);
}
