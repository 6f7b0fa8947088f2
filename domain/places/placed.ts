import { z } from 'zod';
import { position, sighting, type Position, type Sighting } from '@/domain/records/fields';

/** A form's position. It is null until the phone or the user has given one, and cannot be saved that way. */
export const placed = sighting
  .nullable()
  .refine((value): boolean => value !== null, 'Place the pin on the map')
  .pipe(sighting);

const LOW_ACCURACY_METRES = 100;

/** A pin this far from the user is worth pointing out. */
export const NOTABLY_FAR_METRES = 100;

export const hasLowAccuracy = ({ accuracy }: Sighting) => accuracy !== null && accuracy > LOW_ACCURACY_METRES;

export const handPlaced = ({ lat, lng }: Position): Sighting => ({ lat, lng, accuracy: null });

export const sightingOf = ({ lat, lng, accuracy }: Sighting): Sighting => ({ lat, lng, accuracy });

const DEGREES = String.raw`([-+]?\d+(?:[.,]\d+)?)(?: ?°)?`;
const PAIR = new RegExp(String.raw`^\(?${DEGREES}(?: ?([NS]))?[ ,;/]+${DEGREES}(?: ?([EW]))?\)?$`);

function signed(figure: string, side: string | undefined) {
  const degrees = Number(figure.replace(',', '.'));
  return side === 'S' || side === 'W' ? -Math.abs(degrees) : degrees;
}

/** Decimal degrees as people type or paste them: "44.05, -123.08", "44,05; −123,08" or "44.05° N 123.08° W". */
export const typedPosition = z
  .string()
  .transform((typed, context) => {
    const tidy = typed.trim().toUpperCase().replace(/\s+/g, ' ').replace(/[−–]/g, '-');
    const [, lat, northOrSouth, lng, eastOrWest] = PAIR.exec(tidy) ?? [];
    // "44,05" may be half of a pair with decimal commas.
    if (lat && lng && !/^[-+]?\d+(,\d+){1,2}$/.test(tidy))
      return { lat: signed(lat, northOrSouth), lng: signed(lng, eastOrWest) };
    context.addIssue('Enter latitude, then longitude, such as 44.0521, -123.0868');
    return z.NEVER;
  })
  .pipe(position);
