import { deburr } from 'es-toolkit';

/** Text as a search compares it: lower-case words with no accents or punctuation. "O’Brien-Muñoz" is "obrien munoz". */
export const fold = (text: string) =>
  deburr(text.replace(/['’‘`´ʼʻ]/g, '').normalize('NFKD'))
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** The words that a search looks for. */
export const soughtWords = (typed: string) => fold(typed).split(' ').filter(Boolean);
