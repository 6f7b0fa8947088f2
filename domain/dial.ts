const KEYPAD = '22233344455566677778889999';

/** A number, which may end in keypad letters as 1-800-799-SAFE does, and perhaps an extension. */
const NUMBER =
  /(\+?\(?\d[\d\s().‐-―-]+\d(?:-(?!EXT|X\d)[A-Z\d]{2,})*)(?:[\s,(-]*(?:[Ee][Xx][Tt][A-Za-z]*\.?|[xX#]):?\s*(\d+))?/;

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
