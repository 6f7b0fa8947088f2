import { upperFirst } from 'es-toolkit';
import { coordinates } from '@/domain/format';
import { WEEKDAYS, type ClockStyle } from '@/domain/hours';
import type { InventoryFields, ShelterFacts } from '@/domain/records/shelter';
import { describeWeekday, WEEK } from './week';

export type FieldName = keyof InventoryFields;

export const NOT_KNOWN = 'Not known';

/** In the editor's order. */
export const FIELD_LABELS: Record<FieldName, string> = {
  name: 'Name',
  kind: 'Kind',
  capacity: 'Capacity',
  checkOut: 'Check-out',
  confidential: 'Referrals',
  hours: 'Weekly hours',
  lastIntake: 'Last intake',
  phone: 'Phone',
  address: 'Address',
  position: 'Position',
  serves: 'Serves',
  minAge: 'Youngest age',
  maxAge: 'Oldest age',
  pets: 'Takes pets',
  couples: 'Takes couples',
  stepFree: 'Step-free access',
  idRequired: 'ID needed',
  reservable: 'Reservable',
};

/** One field's value in words. What is not known never reads as a yes or a no. */
export function describeField(item: InventoryFields, name: FieldName, clock: ClockStyle): string {
  const { [name]: value, hours, serves, position } = item;
  if (value === null || value === '') return NOT_KNOWN;
  if (name === 'confidential') return value ? 'Confidential' : 'In the app';
  if (name === 'kind') return value === 'other' ? 'Other' : 'Shelter beds';
  if (name === 'checkOut' || name === 'lastIntake') return clock(String(value));
  if (name === 'serves' && serves) return upperFirst(serves.join(', '));
  if (name === 'position' && position) return coordinates(position);
  if (name === 'hours' && hours) {
    return WEEK.map((weekday) => `${WEEKDAYS[weekday]} ${describeWeekday(hours, weekday, clock)}`).join('; ');
  }
  return typeof value === 'boolean' ? (value ? 'Yes' : 'No') : String(value);
}

export function describeAges({ minAge, maxAge }: Pick<ShelterFacts, 'minAge' | 'maxAge'>) {
  if (maxAge === null) return minAge === null ? NOT_KNOWN : `${minAge} and over`;
  return minAge === null ? `Up to ${maxAge}` : `${minAge}–${maxAge}`;
}
