const KEYPAD = '22233344455566677778889999';

const DIGITS = /\+?(?:\(\d+\)|\d)(?:[\s.‐-―-]{0,3}(?:\(\d+\)|\d)){2,}/;
/** As in 1-800-555-SAFE. */
const LETTERS = /(?:-(?!EXT|X\d)[A-Z][A-Z\d]+)*/;
const EXTENSION = /(?:[\s,(-]*(?:[Ee][Xx][Tt][A-Za-z]*\.?|[xX#]):?\s*(\d+))?/;
const NUMBER = new RegExp(`(${DIGITS.source}${LETTERS.source})${EXTENSION.source}`);

/** The `tel:` link for the first number in a phone field as people write one, or null if it holds none. */
export function dialLink(phone: string | null): string | null {
  const [, number, extension] = NUMBER.exec(phone ?? '') ?? [];
  if (!number) return null;
  const digits = number
    .replace('(0)', '')
    .replace(/[A-Z]/g, (letter) => KEYPAD.charAt(letter.charCodeAt(0) - 'A'.charCodeAt(0)))
    .replace(/[^\d+]/g, '');
  return `tel:${digits}${extension ? `,${extension}` : ''}`;
}
