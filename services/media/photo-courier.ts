import { createStore } from 'zustand/vanilla';
import { mediaStoreOf } from '@/adapters/media-store';
import { Refusal } from '@/domain/refusal';
import type { Entry } from '@/domain/sync/changes';
import { perWorkspace } from '@/services/per-workspace';
import type { Courier } from '@/services/sync/courier';
import { recordCourier } from '@/services/sync/record-courier';
import type { Workspace } from '@/services/workspace';
import { photoCacheOf } from './photo-cache';
import { readStaged } from './staging';

/** The photo that is on its way, and the share of it that has arrived. Photos go one at a time. */
export const uploadOf = perWorkspace(() => createStore<{ key?: string; share: number }>(() => ({ share: 0 })));

export const isNewPhoto = ({ kind, baseRev }: Entry) => kind === 'photos' && baseRev === 0;

async function sendNew(workspace: Workspace, entry: Entry, signal: AbortSignal) {
  const key = entry.recordId;
  const whole = await readStaged(workspace, key, 'whole');
  if (!whole) {
    // If an earlier try got the bytes through, the record is still accepted.
    return recordCourier.send(workspace, entry, signal).catch((error: unknown) => {
      throw error instanceof Refusal ? new Refusal('file-gone', 'This photo is no longer on the phone.') : error;
    });
  }
  const upload = uploadOf(workspace);
  if (upload.getState().key !== key) upload.setState({ key, share: 0 });
  await mediaStoreOf(workspace).upload(whole, key, { signal, onProgress: (share) => upload.setState({ share }) });
  await recordCourier.send(workspace, entry, signal);

  // The staged files outlive their entry, in case the app ends before the entry is marked delivered.
  const thumbnail = await readStaged(workspace, key, 'thumbnail');
  if (workspace.store.photos.get(key)?.removed !== false) return;
  await photoCacheOf(workspace).keep(key, 'whole', whole);
  if (thumbnail) await photoCacheOf(workspace).keep(key, 'thumbnail', thumbnail);
}

async function sendEdit(workspace: Workspace, entry: Entry, signal: AbortSignal) {
  try {
    await recordCourier.send(workspace, entry, signal);
  } catch (error) {
    if (!(error instanceof Refusal && entry.fields.removed)) throw error;
    // A removal still stands if the caption changed meanwhile, or a coordinator got there first.
    await mediaStoreOf(workspace).remove(entry.recordId);
  }
}

/** Bytes first and then the record, so that colleagues never see a photo that they cannot open. */
export const photoCourier: Courier = {
  lane: 'photos',
  maxRetries: 3,
  send: (workspace, entry, signal) => (isNewPhoto(entry) ? sendNew : sendEdit)(workspace, entry, signal),
};
