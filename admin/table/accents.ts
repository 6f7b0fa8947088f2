/** Accents and punctuation in the places where Western European spelling has them. */
const EXPECTED = new RegExp(
  [
    // The same bytes in the Central European and Turkish code pages.
    '[áâäçéëíîóôöúüßÁÂÄÇÉËÍÎÓÔÖÚÜ]',
    '[ñÑ](?=[aeiouáéíóAEIOUÁÉÍÓ])|[ãõÃÕ](?=[eoEO])|[èêÈÊ](?=[a-zA-Z]{1,2}[eE]|[stST]\\b)|[àÀ](?!\\p{L})',
    // On a Mac or in DOS these bytes are letters, which would put them inside a word.
    '’(?=(?:[stdmSTDM]|re|ve|ll)\\b)|(?<=[sS])’(?!\\p{L})|(?<=\\b[ODL])’(?=\\p{Lu})|(?<=\\b[odl])’',
    '(?<!\\p{L})[‘“–—£€°•]|[”…](?!\\p{L})|[–—](?=[\\p{Lu}\\d])',
  ].join('|'),
  'gu',
);

/** Whether text read as Windows-1252 shows signs of having been saved in another encoding. */
export const looksMisread = (text: string) => /[^\0-~]/.test(text.replace(EXPECTED, ''));
