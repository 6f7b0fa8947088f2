import { keyOf } from '@/admin/table/cells';

/** "the" and compass directions, written in full or abbreviated. */
const STOP_WORD = /^(the|[ns]?[ew]?|(north|south)?(east|west)?)$/;
const PREFIX_WORD_COUNT = 2;

/** A comparison key from the first significant words of `text`: equal for "12 Adams Place" and "12 Adams Pl NE". */
export function getPrefixKey(text: string | null | undefined) {
  return (text ?? '')
    .split(' ')
    .map(keyOf)
    .filter((word) => !STOP_WORD.test(word))
    .slice(0, PREFIX_WORD_COUNT)
    .join(' ');
}
