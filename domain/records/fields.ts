import { z } from 'zod';

/** An emoji is one character to the person typing, though it is two UTF-16 units. */
export const countCharacters = (value: string) => [...value].length;

export const text = (max: number) =>
  z
    .string()
    .trim()
    .refine((value) => value.length <= max || countCharacters(value) <= max, {
      error: `Use at most ${max.toLocaleString('en')} characters`,
    });

export const requiredText = (max: number, error: string) => text(max).refine((value) => value !== '', { error });

export const id = z.string().regex(/^(?!__)[\w-]{1,128}$/, 'That is not a valid id');

/** Milliseconds since 1970 in code, a Timestamp in Firestore (see wire.ts). */
export const instant = z.number();

/** `YYYY-MM-DD` in the environment's timezone. */
export const day = z.iso.date('Choose a date');

export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 17:00');

export const position = z.object({
  lat: z.number().min(-90, 'Latitude must be from −90 to 90').max(90, 'Latitude must be from −90 to 90'),
  lng: z.number().min(-180, 'Longitude must be from −180 to 180').max(180, 'Longitude must be from −180 to 180'),
});
export type Position = z.infer<typeof position>;

/** `accuracy` is the GPS error in metres, or null for a pin placed by hand. */
export const sighting = position.extend({ accuracy: z.number().min(0).nullable() });
export type Sighting = z.infer<typeof sighting>;

/** What every document carries. */
export interface Stored {
  id: string;
  updatedAt: number;
  /** A tombstone: the server emptied this document so that replicas drop it. */
  deleted?: boolean;
}

/** What every document that a member writes carries. */
export interface Owned extends Stored {
  environmentId: string;
  /** Who may write it. The author stays in the record's own field when it is handed over. */
  ownerId: string;
  createdAt: number;
  rev: number;
  /** The Activity that was written with this revision. */
  actionId: string;
}
