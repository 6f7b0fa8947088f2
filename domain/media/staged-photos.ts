import { z } from 'zod';
import { LIMITS } from '@/domain/limits';
import { id } from '@/domain/records/fields';
import type { Photo } from '@/domain/records/places';
import { creation, type Change } from '@/domain/sync/changes';

/** Photos that are safe on the phone and belong to no record yet. Plain JSON, so a draft can hold them. */
export const stagedPhotos = z
  .array(z.object({ key: id }))
  .max(LIMITS.photosAtOnce, `Add at most ${LIMITS.photosAtOnce} photos at once`);
export type StagedPhoto = z.infer<typeof stagedPhotos>[number];

/** Save these with their parent: after it, or before it if it is a hazard report. */
export const photoChanges = (staged: StagedPhoto[], parentKind: Photo['parentKind'], parentId: string): Change[] =>
  staged.map(({ key }) => creation('photos', key, { parentKind, parentId, caption: '', removed: false }));
