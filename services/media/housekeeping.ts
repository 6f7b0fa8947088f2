import { difference, noop } from 'es-toolkit';
import type { Entry } from '@/domain/sync/changes';
import { perWorkspace } from '@/services/per-workspace';
import { isNewPhoto } from './photo-courier';
import { picturesOf } from './pictures';
import { removePhoto } from './removal';
import { unstage, unstageAbandoned } from './staging';

const waitingKeys = (entries: Entry[]) => entries.filter(isNewPhoto).map(({ recordId }) => recordId);

/** From now on, photos leave the phone when nothing needs them. Resolves once earlier leftovers are gone. */
export const keepPhotosTidy = perWorkspace((workspace) => {
  const { outbox, replica, store } = workspace;
  const forget = (key: string) => void picturesOf(workspace).forget(key);

  outbox.entries.subscribe((entries, before) => {
    if (entries.length >= before.length) return;
    for (const key of difference(waitingKeys(before), waitingKeys(entries))) void unstage(workspace, key);
    // A hazard's photo goes ahead of its report. If it cannot be withdrawn now, the server's sweep finds it.
    for (const { recordId, fields } of difference(before, entries))
      if (typeof fields.photoKey === 'string' && !store.hazardReports.get(recordId))
        removePhoto(workspace, fields.photoKey).catch(noop);
  });
  store.photos.subscribe((keys) => keys.filter((key) => store.photos.get(key)?.removed !== false).forEach(forget));
  replica.onErased((erased) => erased.forEach(({ kind, id }) => kind === 'photos' && forget(id)));

  // If storage cannot be read now, nothing is deleted.
  return unstageAbandoned(workspace).catch(noop);
});
