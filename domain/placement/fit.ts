import { upperFirst } from 'es-toolkit';
import type { Client, Need } from '@/domain/records/people';
import { GROUPS_SERVED, type ShelterFacts } from '@/domain/records/shelter';

/** A `note` is worth saying at the door, and counts neither for nor against. */
export type Verdict = 'no' | 'unknown' | 'yes' | 'note';

export interface Reason {
  verdict: Verdict;
  label: string;
}

export type Person = Pick<Client, 'needs' | 'birthYear'>;

const ADULT = 18;
const WARNINGS_FIRST: Verdict[] = ['no', 'unknown', 'yes', 'note'];

function fromFact(fact: boolean | null, yes: string, no: string, topic = yes): Reason {
  if (fact === null) return { verdict: 'unknown', label: `${topic}: not known` };
  return fact ? { verdict: 'yes', label: yes } : { verdict: 'no', label: no };
}

function groupReason({ serves, minAge }: ShelterFacts, { needs }: Person, withChildren: boolean): Reason | null {
  if (withChildren) {
    const adultsOnly = (minAge ?? 0) >= ADULT;
    return fromFact(serves?.includes('families') ?? (adultsOnly ? false : null), 'Families', 'No children');
  }
  const [woman, man] = [needs.includes('woman'), needs.includes('man')];
  if (!serves) return woman || man ? fromFact(null, woman ? 'Women' : 'Men', '') : null;
  const [women, men] = [serves.includes('women'), serves.includes('men')];
  if (woman && women) return { verdict: 'yes', label: 'Women' };
  if (man && men) return { verdict: 'yes', label: 'Men' };
  if (women && men) return null;
  const label = `${upperFirst(GROUPS_SERVED.filter((group) => serves.includes(group)).join(' and '))} only`;
  return { verdict: woman || man ? 'no' : 'unknown', label };
}

function ageReason({ minAge, maxAge }: ShelterFacts, { birthYear }: Person, year: number): Reason | null {
  if (!minAge && maxAge === null) return null;
  const label = maxAge === null ? `Ages ${minAge}+` : minAge ? `Ages ${minAge}–${maxAge}` : `Ages up to ${maxAge}`;
  // "Adults" describes most shelters, so it earns a badge only when it is a problem.
  const anyAdult = maxAge === null && (minAge ?? 0) <= ADULT;
  const doubt: Reason = { verdict: 'unknown', label: `${label}: check age` };
  if (birthYear === null) return anyAdult ? null : doubt;
  // This year's birthday may or may not have passed.
  const ages = [year - birthYear, Math.max(0, year - birthYear - 1)];
  const fitting = ages.filter((age) => age >= (minAge ?? 0) && age <= (maxAge ?? Infinity)).length;
  if (fitting === ages.length) return anyAdult ? null : { verdict: 'yes', label };
  return fitting === 0 ? { verdict: 'no', label } : doubt;
}

/** How a shelter suits these people, warnings first. What either side has not recorded is never a yes. */
export function fitOf(facts: ShelterFacts, party: readonly Person[], year: number): Reason[] {
  const has = (need: Need) => party.some(({ needs }) => needs.includes(need));
  const minors = party.filter(({ birthYear }) => birthYear !== null && year - birthYear < ADULT).length;
  const withChildren = has('children') || (minors > 0 && minors < party.length);
  const { pets, couples, stepFree, idRequired } = facts;
  const reasons: (Reason | null | false)[] = [
    has('pet') && fromFact(pets, 'Pets', 'No pets'),
    has('serviceAnimal') && !pets && { verdict: 'note', label: 'Service animal: not a pet' },
    has('stepFree') && fromFact(stepFree, 'Step-free', 'Not step-free'),
    has('couple') && fromFact(couples, 'Couples', 'No couples'),
    has('noId') && fromFact(idRequired === null ? null : !idRequired, 'No ID needed', 'ID needed', 'ID'),
    ...party.map((person) => groupReason(facts, person, withChildren)),
    ...party.map((person) => ageReason(facts, person, year)),
  ];
  // Where one person fits and another does not, the warning is the one kept.
  const byLabel = new Map<string, Reason>();
  for (const verdict of WARNINGS_FIRST) {
    for (const reason of reasons) {
      if (reason && reason.verdict === verdict && !byLabel.has(reason.label)) byLabel.set(reason.label, reason);
    }
  }
  return [...byLabel.values()];
}
