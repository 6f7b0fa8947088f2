import { uniq } from 'es-toolkit';
import { LIMITS } from '@/domain/limits';
import type { Client } from '@/domain/records/people';
import { fold } from '@/domain/search-text';
import type { NameIndex } from './name-index';

const OFFERED = 3;
/** A birth year is often worked out from a guessed age. */
const YEARS_OUT = 2;

export type Identity = Pick<Client, 'firstName' | 'alias' | 'birthYear'>;

/** People on record who may be the one being entered, likeliest first. */
export function likelyMatches<T extends Client>(index: NameIndex<T>, { firstName, alias, birthYear }: Identity): T[] {
  const names = [firstName, alias].filter((name) => fold(name).length > 1);
  // A year that is half typed says nothing yet.
  const year = Number(birthYear) >= LIMITS.earliestBirthYear ? birthYear : null;
  const sameYear = (other: T) => year !== null && other.birthYear === year;
  const nearYear = (other: T) => !year || !other.birthYear || Math.abs(other.birthYear - year) <= YEARS_OUT;
  const both = names.length > 1 ? names.join(' ') : '';
  return uniq([
    ...[sameYear, undefined].flatMap((born) => index.find(both, OFFERED, born)),
    ...[sameYear, nearYear].flatMap((born) => names.flatMap((name) => index.find(name, OFFERED, born))),
  ]).slice(0, OFFERED);
}
