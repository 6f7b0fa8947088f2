import { attempt, difference, range, sortBy, uniq } from 'es-toolkit';
import { refuse } from '@/admin/cli/output';
import { WEEKDAYS, type HoursRow } from '@/domain/hours';
import { quoted } from './cells';
import { plainTimes, readPeriod, TIME, uses24HourClock } from './times';

type Period = Omit<HoursRow, 'weekday'>;

/** Neighbouring words of one sort: D for days, P for periods, C for "closed" and X for "except". */
interface Run {
  sort: 'D' | 'P' | 'C' | 'X';
  days: number[];
  periods: Period[];
}

const WEEK = range(7);
const MIDNIGHT = '00:00';
const ALL_DAY = { open: MIDNIGHT, close: MIDNIGHT };
// A lone S or T could be either of two days.
const DAY = String.raw`(?:(?:sun|mon|tues|wednes|thurs|fri|satur)days?|sun?|mon?|tu(?:es?)?|we(?:ds?)?|th(?:u(?:rs?)?)?|fri?|sat?|[mwf])(?![a-z])\.?`;
const UNTIL = ' ?(?:-+|~|to|through|thru|until|till?) ?';
const WORD = new RegExp(
  [
    String.raw`(?<always>24 ?[/x] ?7|24[ -]?(?:hours?|hrs?|h)\b|all day|always)`,
    String.raw`(?<daily>daily|nightly|every ?(?:day|night)|(?:7|seven) (?:days|nights)(?:(?: a | per |/)week)?)`,
    '(?<weekdays>week(?:day|night)s?)',
    '(?<weekend>weekends?)',
    `(?<from>${TIME})${UNTIL}(?<to>${TIME})`,
    `(?<listed>${DAY}(?<dash> ?- ?)${DAY}(?:\\k<dash>${DAY})+)`,
    `(?<first>${DAY})(?:${UNTIL}(?<last>${DAY}))?`,
    '(?<closed>closed)',
    '(?<except>except)',
    String.raw`(?:open|from|and|on|every|only|overnight|(?:a|per|next) day)\b|[ ,;:&/|().-]`,
    '(?<strange>[^ ,;]+)',
  ].join('|'),
  'g',
);

const weekdayNamed = (name: string) =>
  WEEKDAYS.findIndex((day) => day.toLowerCase().startsWith(name.replace('.', '').slice(0, 2)));

function daysFrom(first: string, last = first) {
  const start = weekdayNamed(first);
  return range(((weekdayNamed(last) - start + 7) % 7) + 1).map((step) => (start + step) % 7);
}

function runsOf(text: string): Run[] {
  const words = [...plainTimes(text).matchAll(WORD)].map(({ groups = {} }): Partial<typeof groups> => groups);
  const strange = words.find((word) => word.strange)?.strange;
  if (strange) refuse(`cannot be read as a weekly schedule, because of ${quoted(strange)}`);
  const on24HourClock = uses24HourClock(words.flatMap(({ from, to }) => (from && to ? [from, to] : [])));

  const runs: Run[] = [];
  function add(sort: Run['sort'], days: number[] = [], periods: Period[] = []) {
    const last = runs.at(-1);
    if (last?.sort !== sort) return void runs.push({ sort, days, periods });
    // "Nightly Mon-Thu" may be four nights, and "daily and weekends" seven.
    if ((last.days === WEEK) !== (days === WEEK)) refuse('names both every day and certain days. Keep one');
    if (days !== WEEK) last.days = [...last.days, ...days];
    last.periods.push(...periods);
  }
  for (const word of words) {
    if (word.always) add('P', [], [ALL_DAY]);
    else if (word.from && word.to) add('P', [], [readPeriod(word.from, word.to, on24HourClock)]);
    else if (word.daily) add('D', WEEK);
    else if (word.weekdays) add('D', daysFrom('mon', 'fri'));
    else if (word.weekend) add('D', daysFrom('sat', 'sun'));
    // "Mon-Wed-Fri" is three days, not a range and a day.
    else if (word.listed) add('D', word.listed.split(/ ?- ?/).map(weekdayNamed));
    else if (word.first) add('D', daysFrom(word.first, word.last));
    else if (word.closed) add('C');
    else if (word.except) add('X');
  }
  return runs;
}

/** 00:00-23:59 is a whole day, and a night that runs into a whole day ends where that day begins. */
function joinWholeDays(written: HoursRow[]) {
  const rows = written.map((row) =>
    row.open === MIDNIGHT && row.close === '23:59' ? { ...row, close: MIDNIGHT } : row,
  );
  const wholeDays = rows.flatMap(({ weekday, open, close }) =>
    open === MIDNIGHT && close === MIDNIGHT ? weekday : [],
  );
  return rows.map((row) =>
    row.close < row.open && wholeDays.includes((row.weekday + 1) % 7) ? { ...row, close: MIDNIGHT } : row,
  );
}

// Days and their periods in either order, perhaps with exceptions; closed days; or periods for every day.
const CLAUSE = /DXDP|(?:DP|PD|^P)(?:XD)?|DC|CD|^C$/g;

/** Reads hours as people write them. Periods with no days named apply to each of `usualDays`. */
export function parseHours(text: string, usualDays = WEEK): HoursRow[] {
  const runs = runsOf(text);
  const shape = runs.map(({ sort }) => sort).join('');
  const clauses: string[] = shape.match(CLAUSE) ?? [];
  if (clauses.join('') !== shape || !/P|^C$/.test(shape)) refuse('does not say which hours go with which days');

  let rows: HoursRow[] = [];
  for (const clause of clauses) {
    const parts = runs.splice(0, clause.length);
    const [, excepted] = clause.includes('X') ? parts.splice(clause.indexOf('X'), 2) : [];
    const named = parts.find(({ sort }) => sort === 'D')?.days ?? usualDays;
    const days = difference(uniq(named), excepted?.days ?? []);
    const periods = parts.flatMap((part) => part.periods);
    if (difference(days, usualDays).length > 0) refuse('names a day other than its own');
    if (clause.includes('C')) rows = rows.filter(({ weekday }) => !days.includes(weekday));
    rows.push(...days.flatMap((weekday) => periods.map((period) => ({ weekday, ...period }))));
  }
  return sortBy(joinWholeDays(rows), ['weekday', 'open']);
}

/** "Mon-Fri", "weekends", "Tue, Thu". */
export function parseDays(text: string): number[] {
  const [run, ...others] = runsOf(text);
  return run?.sort === 'D' && others.length === 0 ? uniq(run.days) : refuse('is not a list of weekdays');
}

/** The days in a heading's brackets, if that is all they hold. */
export function daysMentioned(heading: string) {
  const [, aside = ''] = /[([](.*)[)\]]/.exec(heading) ?? [];
  return attempt(() => parseDays(aside))[1] ?? undefined;
}
