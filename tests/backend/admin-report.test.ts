import { admin } from '@/tests/support/admin';
import { addClient, HERE } from '@/tests/support/records';
import { freshRegion, TEAM, TEST_REGION, unlistRegion } from '@/tests/support/region';

Object.assign(process.env, { ROOFWARD_SETTINGS: 'dev/emulator.settings.json', ROOFWARD_ENVIRONMENT: TEST_REGION.id });

const { worker, coordinator } = TEAM;
const on = (time) => new Date(`${time}:00-08:00`);

afterAll(unlistRegion);

function winter(region) {
  const act = (user, time, action, input) => region.act(user, on(time), action, input).reservationId;
  const ask = (clientId, time) => act(worker, time, 'requestReservation', { clientId, inventoryId: 'quay' });
  const assign = (clientId, time) => act(coordinator, time, 'assignReservation', { clientId, inventoryId: 'quay' });
  const then = (reservationId, time, action, input) => act(coordinator, time, action, { reservationId, ...input });
  const meet = (clientId, time, at = +on(time)) =>
    region.create(
      'encounters',
      `at${at}`,
      { ...HERE, clientId, at, note: '', chatChannel: `encounters_at${at}` },
      worker.id,
      at,
    );

  for (const id of ['ada', 'ben', 'cat', 'dov', 'eve', 'fay']) addClient(region, id);
  region.put('inventory', 'quay', { name: 'Quay House', capacity: 9 });
  region.put('inventory', 'mill', { name: 'Mill Lane', capacity: 9 });
  meet('ada', '2025-12-31T23:50');
  meet('ben', '2026-01-01T00:10');
  meet('ben', '2026-01-31T23:50');
  meet('cat', '2026-02-01T00:10');

  // Two of January's nights at Quay House.
  const ada = assign('ada', '2025-12-30T18:00');
  then(ada, '2025-12-30T19:00', 'markArrival', { arrived: true });
  then(ada, '2025-12-30T19:05', 'setLastNight', { endDate: '2026-01-02' });
  // Two there, then three at Mill Lane.
  const ben = then(ask('ben', '2026-01-10T18:00'), '2026-01-10T18:20', 'approveReservation');
  then(ben, '2026-01-10T19:00', 'markArrival', { arrived: true });
  then(ben, '2026-01-10T19:05', 'setLastNight', { endDate: '2026-01-14' });
  then(ben, '2026-01-12T14:00', 'moveReservation', { inventoryId: 'mill' });
  // None.
  const cat = then(ask('cat', '2026-01-15T18:00'), '2026-01-15T19:00', 'approveReservation');
  then(cat, '2026-01-15T23:00', 'releaseReservation', { reason: 'no-show' });
  then(ask('dov', '2026-01-16T18:00'), '2026-01-16T18:05', 'declineReservation', { reason: 'Full' });
  act(worker, '2026-01-17T18:05', 'cancelReservation', { reservationId: ask('dov', '2026-01-17T18:00') });
  then(assign('dov', '2026-01-18T18:00'), '2026-01-18T18:01', 'releaseReservation', { reason: 'mistake' });
  // Asked for in January, and placed three days later.
  then(ask('eve', '2026-01-31T20:00'), '2026-02-03T20:00', 'approveReservation');
  // Assigned in February, for January's last night.
  assign('fay', '2026-02-01T01:00');
}

test('the report counts a month of real actions, up to both of its ends', async () => {
  await freshRegion(winter, { timezone: 'America/Los_Angeles' });
  const { figures } = (await admin('report', '2026-01', '--json')).json;
  expect(Object.fromEntries(figures.map(({ measure, of, value }) => [`${measure} ${of}`.trim(), value]))).toEqual({
    'People contacted': 1,
    Encounters: 2,
    'Services logged': 0,
    'Service quantity': 0,
    Requests: 5,
    'Requests approved': 3,
    'Requests declined': 1,
    'Requests cancelled': 1,
    'Requests still waiting': 0,
    'Direct assignments': 0,
    'Median minutes from request to placement': 60,
    'Longest minutes from request to placement': 3 * 24 * 60,
    Arrivals: 1,
    'Arrivals Quay House': 1,
    'No-shows': 1,
    'No-shows Quay House': 1,
    'Bed-nights': 8,
    'Bed-nights Mill Lane': 3,
    'Bed-nights Quay House': 5,
  });
});
