import { refuse } from '@/admin/cli/output';
import { plain, yesOrNo } from '@/admin/table/cells';
import { GROUPS_SERVED, type GroupServed, type InventoryFields } from '@/domain/records/shelter';

export const allowed = yesOrNo('allowed, accepted, welcome, ok', 'not allowed, none');
export const accessible = yesOrNo('accessible, step-free', 'not accessible');
export const required = yesOrNo('required, needed', 'not required, not needed, none');
export const inService = yesOrNo(
  'active, open, operating, operational, confirmed, submitted, available, full',
  'inactive, closed, temporarily closed, permanently closed, retired, suspended',
);

export function kindNamed(text: string): InventoryFields['kind'] | undefined {
  const words = plain(text);
  if (/shelter|\b(bed|mat|cot|bunk)s?\b/.test(words)) return 'shelter_bed';
  return /^other\W*$|voucher|locker|storage|shower|laundry|parking|day cent|drop-in/.test(words) ? 'other' : undefined;
}

// The short words are HUD's codes: single males, single females, households with children.
const GROUP_WORDS: Record<GroupServed, RegExp> = {
  women: /^(wom[ae]ns?|females?|sf|smf|sfhc)$/,
  men: /^(m[ae]ns?|males?|sm|smf|smhc)$/,
  families: /^(family|families|hc|sfhc|smhc)$/,
};
const ANY_ADULT = /^(adults?|mixed|coed|singles?|individuals?|genders?)$/;
const FILLER = /^(and|or|with|only|all|any|s)$/;

/** Undefined unless every word is understood: "no men" must not read as "men". */
export function groupsServed(text: string): GroupServed[] | undefined {
  const phrase = plain(text)
    .replace('co-ed', 'coed')
    .replace(/(and|with|&) (their )?children/, 'families');
  if (/^(all|any|anyone|everyone)\W*$/.test(phrase)) return [...GROUPS_SERVED];
  const words = (phrase.match(/[\p{L}\p{N}]+/gu) ?? []).filter((word) => !FILLER.test(word));
  const groupsOf = (word: string) => GROUPS_SERVED.filter((group) => GROUP_WORDS[group].test(word));
  if (words.length === 0 || words.some((word) => groupsOf(word).length === 0 && !ANY_ADULT.test(word)))
    return undefined;
  const named = new Set(words.flatMap(groupsOf));
  const anyAdult = !named.has('women') && !named.has('men') && words.some((word) => ANY_ADULT.test(word));
  return GROUPS_SERVED.filter((group) => named.has(group) || (anyAdult && group !== 'families'));
}

export function ageRange(text: string): Pick<InventoryFields, 'minAge' | 'maxAge'> {
  const words = plain(text).replace(/age[sd]?|years?( old)?|yrs|\.$| /g, '');
  const [, from, to] =
    /^(\d+)(?:-|to)(\d+)$/.exec(words) ?? /^(\d+)(?:\+|(?:and|or|&)(?:over|older|up|above))$/.exec(words) ?? [];
  if (Number(from) > Number(to)) refuse('starts above where it ends');
  if (from) return { minAge: Number(from), maxAge: to ? Number(to) : null };
  const [, below, upTo] = /^(?:under|<)(\d+)$|^(\d+)(?:and|or|&)(?:under|younger)$/.exec(words) ?? [];
  if (below ?? upTo) return { minAge: null, maxAge: below ? Number(below) - 1 : Number(upTo) };
  if (/^adults?(only)?$/.test(words)) return { minAge: 18, maxAge: null };
  return /^(all|any)$/.test(words) ? { minAge: 0, maxAge: null } : refuse('is not an age range such as 18+ or 18-24');
}

/** A spreadsheet that takes a phone number for a quantity adds ".0", or rounds it to 2.07E+09. */
export const phoneNumber = (text: string) =>
  /^[\d.,]+e\+?\d+$/i.test(text)
    ? refuse('was turned into a number. Format the column as text')
    : text.replace(/^(\d+)\.0$/, '$1');
