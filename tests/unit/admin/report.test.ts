import Papa from 'papaparse';
import { toCsv } from '@/admin/report/csv';
import { monthFigures } from '@/admin/report/figures';
import { toRecord } from '@/domain/sync/wire';

const at = (time: string) => Date.parse(`${time}:00-08:00`);
const stay = (fields) =>
  toRecord('reservations', 'any', {
    inventoryId: 'quay',
    state: 'expired',
    startDate: '2026-01-10',
    endDate: '2026-01-10',
    createdAt: at('2026-01-10T19:00'),
    ...fields,
  });
const request = (fields) => stay({ wasRequested: true, ...fields });

function january(records, now = '2026-03-01T12:00') {
  const inventory = [
    { id: 'quay', name: 'Quay House', kind: 'shelter_bed', checkOut: '11:00' },
    { id: 'lockers', name: 'Lockers', kind: 'other', checkOut: '00:00' },
  ];
  const all = { encounters: [], services: [], reservations: [], inventory, ...records };
  const figures = monthFigures('2026-01', all, new Date(at(now)), 'America/Los_Angeles');
  return Object.fromEntries(figures.map(({ measure, of, value }) => [of ? `${measure}: ${of}` : measure, value]));
}

test('the month is the environment’s, and a person counts once', () => {
  const encounters = [
    ['a', '2025-12-31T23:59'],
    ['b', '2026-01-01T00:00'],
    ['b', '2026-01-31T23:59'],
    ['c', '2026-02-01T00:00'],
  ];
  const services = [
    ['b', 2, '2026-01-05'],
    ['d', 3, '2026-01-31'],
    ['e', 9, '2026-02-01'],
  ];
  expect(
    january({
      encounters: encounters.map(([clientId, time]) => ({ clientId, at: at(time) })),
      services: services.map(([clientId, quantity, date]) => ({ clientId, quantity, date, serviceType: 'Meal' })),
    }),
  ).toMatchObject({
    'People contacted': 2,
    Encounters: 2,
    'Services logged': 2,
    'Service quantity: Meal': 5,
    'Median minutes from request to placement': null,
  });
});

test('requests count by how they were answered, whatever became of the stay', () => {
  const reservations = [
    request({ decidedAt: at('2026-01-10T19:10') }),
    request({
      decidedAt: at('2026-01-10T19:50'),
      state: 'cancelled',
      releaseReason: 'no-show',
      closedAt: at('2026-01-10T23:00'),
    }),
    request({ decidedAt: at('2026-01-10T23:00'), state: 'declined' }),
    request({ state: 'cancelled' }),
    request({ state: 'requested' }),
    stay({}),
    stay({ movedFromId: 'earlier' }),
    stay({ state: 'cancelled', releaseReason: 'mistake', closedAt: at('2026-01-10T19:01') }),
  ];
  expect(january({ reservations })).toMatchObject({
    Requests: 5,
    'Requests approved': 2,
    'Requests declined': 1,
    'Requests cancelled': 1,
    'Requests still waiting': 1,
    'Direct assignments': 1,
    'Median minutes from request to placement': 30,
    'Longest minutes from request to placement': 50,
    'No-shows: Quay House': 1,
    'Bed-nights': 3,
  });
});

test('bed-nights are the nights held within the month, so far', () => {
  const reservations = [
    stay({ startDate: '2025-12-30', endDate: '2026-01-02', arrivedAt: at('2025-12-30T20:00') }),
    stay({
      endDate: '2026-01-20',
      state: 'cancelled',
      releaseReason: 'left',
      closedAt: at('2026-01-13T09:00'),
      arrivedAt: at('2026-01-10T21:00'),
    }),
    stay({ startDate: '2026-01-28', endDate: '2026-02-10', state: 'confirmed' }),
    stay({ inventoryId: 'lockers' }),
  ];
  expect(january({ reservations })).toMatchObject({
    'Bed-nights': 9,
    'Bed-nights: Quay House': 2 + 3 + 4,
    Arrivals: 1,
  });
  expect(january({ reservations }, '2026-01-29T02:00')['Bed-nights']).toBe(2 + 3 + 1);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nB', ' =1'])('a shelter named %j stays text in a spreadsheet', (of) => {
  const [, row] = Papa.parse(toCsv('2026-01', [{ measure: 'Arrivals', of, value: 1 }])).data;
  expect(row).toEqual(['2026-01', 'Arrivals', `'${of}`, '1']);
});
