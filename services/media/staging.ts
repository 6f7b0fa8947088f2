import { WORDING } from '@/constants/wording';
import { PHOTO_SIZES, requirePhotoSize, type PhotoSize } from '@/domain/media/photos';
import type { StagedPhoto } from '@/domain/media/staged-photos';
import { Refusal } from '@/domain/refusal';
import { newId } from '@/services/ids';
import { perWorkspace } from '@/services/per-workspace';
import type { Workspace } from '@/services/workspace';

const FOLDER = 'photos';
const pathOf = (key: string, size: PhotoSize) => `${FOLDER}/${key}.${size}`;

/** An open form may hold these without having saved a word about them. */
const stagedSinceLaunch = perWorkspace(() => new Set<string>());

export function refuseAsFull(cause: unknown): never {
  throw new Refusal('storage-full', WORDING.storageFull, { cause });
}

/** Seals a photo on the phone, where it stays until the server has it or the user gives it up. */
export async function stagePhoto(
  workspace: Workspace,
  jpeg: Uint8Array,
  { key = newId(), thumbnail }: { key?: string; thumbnail?: Uint8Array } = {},
): Promise<StagedPhoto> {
  requirePhotoSize(jpeg.length);
  stagedSinceLaunch(workspace).add(key);
  const { files } = workspace.unsent;
  await files.write(pathOf(key, 'whole'), jpeg).catch(refuseAsFull);
  if (thumbnail) await files.write(pathOf(key, 'thumbnail'), thumbnail).catch(refuseAsFull);
  return { key };
}

export const readStaged = ({ unsent }: Workspace, key: string, size: PhotoSize) => unsent.files.read(pathOf(key, size));

/** What cannot be deleted now goes at the next launch. */
export const unstage = ({ unsent }: Workspace, key: string) =>
  Promise.allSettled(PHOTO_SIZES.map((size) => unsent.files.remove(pathOf(key, size))));

/** Deletes staged photos that no entry, draft or other unsent work mentions. */
export async function unstageAbandoned(workspace: Workspace) {
  const { unsent, outbox } = workspace;
  await workspace.loaded;
  const keys = new Set((await unsent.files.list(FOLDER)).map((name) => name.replace(/\..*/, '')));
  for (const { recordId } of outbox.all()) keys.delete(recordId);
  if (keys.size === 0) return;
  const unsentWork = JSON.stringify(await unsent.vault.values(''));
  for (const key of keys)
    if (!unsentWork.includes(key) && !stagedSinceLaunch(workspace).has(key)) await unstage(workspace, key);
}
