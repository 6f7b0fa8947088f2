import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';

/** Counted from 0, both ends included. */
interface Merge {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

const tags = (xml: Uint8Array | undefined, name: string) =>
  strFromU8(xml ?? new Uint8Array()).match(new RegExp(`<(\\w+:)?${name} [^<>]*`, 'g')) ?? [];
const attribute = (tag: string | undefined, name: string) =>
  new RegExp(`[ :]${name}="([^"]*)"`).exec(tag ?? '')?.[1] ?? '';
const columnOf = (letters: string) => [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;

function mergeOf(tag: string): Merge {
  const [left = '', top, right = '', bottom] = attribute(tag, 'ref').match(/[A-Z]+|\d+/g) ?? [];
  return { top: Number(top) - 1, left: columnOf(left), bottom: Number(bottom) - 1, right: columnOf(right) };
}

/** Each sheet's merged cells, in the workbook's order. read-excel-file does not report them. */
export function mergesIn(workbook: Uint8Array): Merge[][] {
  const parts = unzipSync(workbook, { filter: ({ name }) => /workbook|worksheets/.test(name) });
  const links = tags(parts['xl/_rels/workbook.xml.rels'], 'Relationship');
  return tags(parts['xl/workbook.xml'], 'sheet').map((sheet) => {
    const link = links.find((tag) => attribute(tag, 'Id') === attribute(sheet, 'id'));
    return tags(parts[path.posix.resolve('/xl', attribute(link, 'Target')).slice(1)], 'mergeCell').map(mergeOf);
  });
}

/** Gives every cell that a merge covers its text, as a person reads it. */
export function spreadMerges(rows: string[][], merges: Merge[] = []) {
  for (const { top, left, bottom, right } of merges) {
    const text = rows[top]?.[left];
    const isTitle = rows[top]?.filter(Boolean).length === 1;
    if (!text || isTitle) continue;
    // Beds merged down two rows could be each one's or their sum, so the lower rows get a value that is refused.
    const below = /^[\d., ]{1,7}$/.test(text) ? `merged with row ${top + 1}` : text;
    rows.slice(top, bottom + 1).forEach((row, down) => row.fill(down > 0 ? below : text, left, right + 1));
  }
  return rows;
}
