import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { inOrder } from '@/domain/in-order';
import type { PhotoParent } from '@/domain/media/photos';
import { photoChanges, type StagedPhoto } from '@/domain/media/staged-photos';
import { newId } from '@/services/ids';
import { perWorkspace } from '@/services/per-workspace';
import type { Workspace } from '@/services/workspace';
import { openPicker, pickedWhileAway, type PhotoSource } from './picker';
import { deleteTemporary, shrink } from './shrink';
import { refuseAsFull, stagePhoto } from './staging';

const OPEN_PICKER = 'open-picker';
const BATCHES = 'picked/';

/** A record, or a draft where photos wait for their form to collect them. */
export type Destination = PhotoParent | { draftKey: string };

/** Picked files that are not yet sealed. It is written down, so that the next launch can finish the job. */
export interface Batch {
  id: string;
  destination: Destination;
  files: { uri: string; key: string }[];
  /** How many were chosen beyond the limit, which not every picker enforces. */
  surplus: number;
}

/** Batches that a full phone had no room for. */
export const stalledBatches = perWorkspace(() => new Set<Batch>());

/** Counts the photos left for forms, so that an open form knows when to collect. */
export const arrivalsOf = perWorkspace(() => createStore(() => 0));

const inTurn = inOrder();

async function noteBatch({ unsent: { vault } }: Workspace, destination: Destination, uris: string[], limit: number) {
  const files = uris.slice(0, limit).map((uri) => ({ uri, key: newId() }));
  const batch: Batch = { id: newId(), destination, files, surplus: uris.length - files.length };
  // On a full disk the batch goes on from memory, and sealing it is what tells the user.
  if (files.length > 0) await vault.set([BATCHES + batch.id, batch]).catch(noop);
  await Promise.allSettled([vault.remove(OPEN_PICKER), ...uris.slice(limit).map(deleteTemporary)]);
  return batch;
}

export async function pickBatch(workspace: Workspace, source: PhotoSource, destination: Destination, limit: number) {
  await workspace.unsent.vault.set([OPEN_PICKER, { destination, limit }]).catch(noop);
  const picked = await openPicker(source, limit);
  const batch = await noteBatch(workspace, destination, picked === 'denied' ? [] : picked, limit);
  return picked === 'denied' ? picked : batch;
}

/** What the app was in the middle of when it last ended. */
export async function interruptedBatches(workspace: Workspace) {
  const { vault } = workspace.unsent;
  const batches = await vault.values<Batch>(BATCHES);
  const open = await vault.get<{ destination: Destination; limit: number }>(OPEN_PICKER);
  if (open) batches.push(await noteBatch(workspace, open.destination, await pickedWhileAway(), open.limit));
  return batches.filter(({ files }) => files.length > 0);
}

/** The photos that wait for a form, which from now on holds them itself. */
export function collectPhotos({ drafts }: Workspace, draftKey: string) {
  const waiting = drafts.get<StagedPhoto[]>(draftKey) ?? [];
  drafts.remove(draftKey);
  return waiting;
}

async function deliver(workspace: Workspace, photo: StagedPhoto, to: Destination) {
  const { outbox, drafts } = workspace;
  if ('parentId' in to) return outbox.save(...photoChanges([photo], to.parentKind, to.parentId));
  drafts.set(to.draftKey, [...(drafts.get<StagedPhoto[]>(to.draftKey) ?? []), photo]);
  // The picker's copy is deleted next, and behind other apps Android stops the timer that would write this draft.
  await drafts.flush();
  arrivalsOf(workspace).setState((count) => count + 1);
}

async function sealEach(workspace: Workspace, batch: Batch, onEach: () => void) {
  const { vault } = workspace.unsent;
  const tally = { added: 0, unreadable: 0 };
  await workspace.loaded;
  for (const { uri, key } of [...batch.files]) {
    if (!workspace.store.photos.get(key)) {
      const jpegs = await shrink(uri).catch(refuseAsFull);
      const photo = jpegs && (await stagePhoto(workspace, jpegs.whole, { key, thumbnail: jpegs.thumbnail }));
      if (photo) await deliver(workspace, photo, batch.destination);
      tally[photo ? 'added' : 'unreadable']++;
    }
    batch.files.shift();
    const noted = batch.files.length > 0 ? vault.set([BATCHES + batch.id, batch]) : vault.remove(BATCHES + batch.id);
    await Promise.allSettled([noted, deleteTemporary(uri)]);
    onEach();
  }
  return tally;
}

/**
 * Resizes, seals and delivers each file in turn, and only then deletes the picker's copy.
 * If it throws, the batch still holds what is left and can be taken in again.
 */
export const takeIn = (workspace: Workspace, batch: Batch, onEach: () => void) =>
  inTurn(() => {
    stalledBatches(workspace).delete(batch);
    return sealEach(workspace, batch, onEach).catch((error: unknown) => {
      stalledBatches(workspace).add(batch);
      throw error;
    });
  });
