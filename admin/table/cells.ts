import { z } from 'zod';
import { refuse } from '@/admin/cli/output';
import { countCharacters } from '@/domain/records/fields';

/** Text on one line, without the invisible characters that copying leaves in it. */
export const tidy = (cell: string) =>
  cell
    .replace(/\u001B\[[\d;]*m|[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize()
    .trim();

/** Lower case, with one spelling for each digit and dash. */
export const plain = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{Pd}−]/gu, '-');

/** Equal for texts that differ only in letter case, accents, spacing or punctuation. */
export const keyOf = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]|[^\p{L}\p{M}\p{N}]/gu, '');

export const quoted = (text: string) => `“${text.length > 80 ? `${text.slice(0, 80)}…` : text}”`;

/** A reader for a closed set of answers, each with its spellings separated by commas. */
export function oneOf<const T>(answers: [T, string][], advice: string) {
  const known = new Map(answers.flatMap(([answer, words]) => words.split(',').map((word) => [keyOf(word), answer])));
  return (text: string): T => known.get(keyOf(text)) ?? refuse(advice);
}

export function yesOrNo(alsoYes = 'yes', alsoNo = 'no') {
  const read = oneOf(
    [
      [true, `yes, y, true, t, 1, 1.0, ${alsoYes}`],
      [false, `no, n, false, f, 0, 0.0, ${alsoNo}`],
    ],
    'is neither yes nor no',
  );
  return (text: string) => read(text.replace(/[✓✔☑✅]\uFE0F?/u, 'yes').replace(/[✗✘☐❌]/u, 'no'));
}

const DECIMAL = /^[+-]?\d+([.,]\d*)?(e[+-]?\d+)?$/;

export function decimal(text: string): number {
  const digits = plain(text).replace(/ ?°$/, '');
  return DECIMAL.test(digits) ? Number(digits.replace(',', '.')) : refuse('is not a number');
}

/** Takes 48, 48.0, 48,0, 1,200, 1 200 and "48 beds". */
export function wholeNumber(text: string): number {
  const digits = plain(text).replace(/ ?(bed|unit|space|room|mat|cot|year)s?$/, '');
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(digits)) {
    refuse(`could be ${Number(digits)} or ${digits.replace('.', '')}. Write it without the point`);
  }
  const [, grouped] = /^([1-9]\d{0,2}([,. '’])\d{3}(?:\2\d{3})*)(?:[.,]00?)?$/.exec(digits) ?? [];
  const value = grouped ? Number(grouped.replace(/\D/g, '')) : decimal(digits);
  if (value < 0) refuse('cannot be negative');
  return Number.isInteger(value) ? value : refuse('is not a whole number');
}

const email = z.email().max(254);

/** Also as a mail program copies it: `Ana Ruiz <ana@example.org>`. */
export function emailAddress(text: string): string {
  const address = plain(text)
    .replace(/^[^<@]*<([^>]*)>$/, '$1')
    .replace(/^mailto:|[.,;]$/g, '')
    .replace('’', "'");
  return email.safeParse(address).success ? address : refuse('is not one email address');
}

export const upTo = (max: number) => (text: string) =>
  countCharacters(text) <= max ? text : refuse(`runs past ${max.toLocaleString('en')} characters`);
