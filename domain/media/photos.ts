import { LIMITS } from '@/domain/limits';
import type { User } from '@/domain/records/organisation';
import type { Photo } from '@/domain/records/places';
import { Refusal } from '@/domain/refusal';

/** Smallest first. */
export const PHOTO_SIZES = ['thumbnail', 'preview', 'whole'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Each size's longest side in pixels, and its JPEG quality out of 100. */
export const RENDITIONS = {
  thumbnail: { edge: 256, quality: 65 },
  preview: { edge: 960, quality: 70 },
  whole: { edge: LIMITS.photoEdge, quality: 80 },
} as const satisfies Record<PhotoSize, object>;

/** The most that one part of an upload, or one stored chunk, holds. A Firestore document takes 1 MiB. */
export const CHUNK_BYTES = 900 * 1024;

export type PhotoParent = Pick<Photo, 'parentKind' | 'parentId'>;

/** Scales down to the edge, and never up. */
export function fitWithin({ width, height }: { width: number; height: number }, edge: number) {
  const scale = Math.min(1, edge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function requirePhotoSize(bytes: number) {
  if (bytes > LIMITS.photoBytes)
    throw new Refusal('too-large', `A photo can be at most ${LIMITS.photoBytes / 1e6} MB.`);
}

export const mayRemovePhoto = (user: Pick<User, 'id' | 'role'>, ownerId: string) =>
  user.id === ownerId || user.role === 'coordinator';
