import { addDays } from '@/domain/local-time';

export const ZONE = 'America/Los_Angeles';

/** A date in one winter week, by its weekday's name. */
export const dateOf = (weekday: string) =>
  addDays('2027-01-03', ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'].indexOf(weekday));

/** `at('Mon 19:00')` in that week, in ZONE. */
export const at = (when: string) => new Date(`${dateOf(when.slice(0, 3))}T${when.slice(4)}-08:00`);
