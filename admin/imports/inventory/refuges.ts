import { refuse } from '@/admin/cli/output';
import { keyOf, plain, quoted, tidy, yesOrNo } from '@/admin/table/cells';
import type { Header } from '@/admin/table/header';
import type { Row } from '@/admin/table/table';
import { HEADINGS, type Column } from './headings';

const ABUSE = String.raw`d\.?v|ipv|vaw|battered|(domestic|family|partner|gender.based|fleeing|escaping|of)[ _-](violence|abuse)`;
const SECRET = 'confidential|undisclosed|not disclosed|withheld';
const PLACE = 'address|location';

const finder = (pattern: string) => {
  const expression = new RegExp(String.raw`(?<!\bno[nt]?[ -])\b(${pattern})\b`);
  return (text: string) => expression.test(plain(text));
};
const mentionsAbuse = finder(ABUSE);
const mentionsSecrecy = finder(SECRET);
const mentionsEither = finder(`${ABUSE}|${SECRET}|victims?`);
const hintsAtRefuge = finder(`${ABUSE}|(${SECRET}) (${PLACE}|shelter|site)|(${PLACE}).{1,12}(${SECRET})`);

const MARK = new RegExp(String.raw`^\W*(${ABUSE}|confidential)( shelter| refuge| only)?\W*$`);
const isMark = (cell: string) => MARK.test(plain(cell));
const NOTHING = /^(|0+|no?|na|none|null|nan|f|false|public)$/;
const isSet = (cell: string) => !NOTHING.test(plain(tidy(cell)).replace(/[./-]/g, ''));

const answer = yesOrNo('x, confidential, dv, domestic violence', 'public');
const OWN_HEADINGS = HEADINGS.confidential.split(',').map(keyOf);

/**
 * A mark always counts. A name only suggests a refuge, so the Confidential column can overrule it.
 * Any other hint needs that column's answer, since a wrong guess would show every worker where a refuge is.
 */
export function refugeReader({ labels, places }: Header<Column>) {
  const columns = labels.map((label, place) => {
    if (place === places.get('confidential')) return { marks: isMark, hints: isMark };
    if (OWN_HEADINGS.includes(keyOf(label))) return { marks: isSet, hints: isSet };
    if (place === places.get('address')) return { marks: mentionsSecrecy, hints: hintsAtRefuge };
    return {
      marks: /popul|serve|gender|type|categor|sector/.test(keyOf(label)) ? mentionsAbuse : isMark,
      hints: mentionsEither(label.replaceAll('_', ' ')) ? isSet : hintsAtRefuge,
    };
  });
  const hasFlags = columns.some(({ hints }) => hints === isSet);

  return (row: Row<Column>) => {
    const stated = row.read('confidential', answer);
    if (stated || !(hasFlags || mentionsEither(row.cells.join()))) return stated;
    if (row.cells.some((cell, place) => isMark(cell) || columns[place]?.marks(cell))) return true;
    if (stated === false || mentionsAbuse(row.raw('name'))) return stated ?? true;
    const hint = row.cells.findIndex((cell, place) => (columns[place]?.hints ?? hintsAtRefuge)(cell));
    if (hint < 0) return undefined;
    const column = labels[hint] ? quoted(labels[hint]) : `Column ${hint + 1}`;
    return refuse(`${column} suggests that this is a refuge. Say yes or no in a column headed Confidential`);
  };
}
