import type { InventoryItem } from '@/domain/records/shelter';
import { spot } from './town';

export const daily = (open: string, close: string, weekdays = [0, 1, 2, 3, 4, 5, 6]) =>
  weekdays.map((weekday) => ({ weekday, open, close }));

const at = (address: string, east: number, north: number, line: number) => ({
  address,
  position: spot(east, north),
  phone: `541-555-01${line}`,
});

type Shelters = Record<string, Partial<InventoryItem>>;

/** `today` is the weekday, so that one item is always closed. */
export const riverCountyShelters = (today: number): Shelters => ({
  'harbor-house': {
    name: 'Harbor House',
    capacity: 24,
    hours: daily('17:00', '07:00'),
    lastIntake: '23:30',
    ...at('410 Harbor Avenue', 175, 720, 10),
    serves: ['women', 'men'],
    minAge: 18,
    pets: true,
    couples: true,
    stepFree: true,
    idRequired: false,
  },
  'alder-womens': {
    name: 'Alder Women’s Shelter',
    capacity: 14,
    hours: daily('00:00', '00:00'),
    ...at('88 Alder Avenue', -495, 1050, 11),
    serves: ['women', 'families'],
    couples: false,
    stepFree: true,
    idRequired: false,
  },
  'northside-youth': {
    name: 'Northside Youth',
    capacity: 5,
    hours: daily('21:00', '08:00'),
    lastIntake: '01:00',
    ...at('12 Ridge Street', 560, 1295, 12),
    minAge: 18,
    maxAge: 24,
    pets: false,
    stepFree: false,
  },
  'foundry-mission': {
    name: 'Foundry Mission',
    capacity: 8,
    hours: daily('18:00', '06:30'),
    lastIntake: '21:00',
    ...at('230 Foundry Street', -720, 335, 13),
    serves: ['men'],
    pets: true,
    couples: false,
    idRequired: true,
  },
  'st-brigids': {
    name: 'St Brigid’s Family Rooms',
    capacity: 8,
    hours: [...daily('08:00', '12:00'), ...daily('17:00', '21:00')],
    ...at('5 Railway Street', 880, -815, 14),
    serves: ['families'],
    pets: false,
    couples: true,
    stepFree: true,
  },
  'canal-respite': {
    name: 'Canal Respite',
    capacity: 4,
    hours: daily('08:00', '20:00'),
    ...at('61 Canal Street', 400, -655, 15),
    stepFree: true,
    pets: false,
  },
  'day-lockers': {
    name: 'Day lockers',
    kind: 'other',
    capacity: 20,
    hours: daily('09:00', '16:00').filter(({ weekday }) => weekday !== today),
    ...at('19 Market Avenue', -175, 80, 16),
    stepFree: true,
  },
  'safe-harbor': {
    name: 'Juniper Refuge',
    capacity: 12,
    confidential: true,
    hours: daily('00:00', '00:00'),
    phone: '541-555-0117',
    serves: ['women', 'families'],
  },
});

export const STATE_SHELTERS: Shelters = {
  'capitol-warming': {
    name: 'Capitol Warming Centre',
    capacity: 120,
    hours: daily('19:00', '08:00'),
    ...at('1 Summit Street', 80, 815, 20),
    pets: true,
    stepFree: true,
  },
  'veterans-lodge': {
    name: 'Veterans’ Lodge',
    capacity: 40,
    hours: daily('00:00', '00:00'),
    ...at('77 Beacon Street', -880, 975, 21),
    idRequired: true,
  },
  'motel-vouchers': {
    name: 'Motel vouchers',
    kind: 'other',
    capacity: 25,
    hours: daily('08:00', '17:00', [1, 2, 3, 4, 5]),
  },
};
