import { countBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { daily } from '@/dev/sample/shelters';
import { capacityOn } from '@/domain/inventory/capacity';
import { addDays, datesFrom, localTime, MINUTE } from '@/domain/local-time';
import { ACTIONS } from '@/domain/placement/actions';
import { sweepItem } from '@/domain/placement/inventory-rules';
import { Refusal } from '@/domain/refusal';
import { bookingNight, hasLapsed, isOpenState } from '@/domain/stays';
import { at, ZONE } from '@/tests/support/week';
import { coordinator, openDesk, worker } from './desk';

const client = fc.constantFrom(...'abcdef');
const step = fc.record({
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'assignReservation',
    'requestReservation',
    'extendReservation',
    'sweep',
  ),
  by: fc.constantFrom(coordinator, coordinator, worker),
  minutes: fc.constantFrom(0, 0, 0, 1, 59, 180, 360, 900),
  clientId: client,
  companionIds: fc.oneof(fc.constant([]), fc.array(client, { maxLength: 2 })),
  inventoryId: fc.constantFrom('home', 'other'),
  which: fc.nat(),
  days: fc.integer({ min: -1, max: 4 }),
  delta: fc.constantFrom(-2, -1, 1, 2),
  fields: fc.record(
    { capacity: fc.nat(4), checkOut: fc.constantFrom('00:00', '04:00', '11:00', '18:00') },
    { requiredKeys: [] },
  ),
});

function inputFor(region, now, { which, days, delta, ...input }) {
  const open = region.all('reservations').filter(({ state }) => isOpenState(state));
  const { rev, capacityChanges } = region.get('inventory', input.inventoryId);
  const date = addDays(localTime(now, ZONE).date, days);
  const change = (input.action === 'removeCapacityChange' && capacityChanges[0]) || {
    from: date,
    to: addDays(date, which % 3),
    delta,
  };
  return {
    ...input,
    rev,
    change,
    endDate: date,
    wholeParty: which % 2 === 0,
    reservationId: open[which % open.length]?.id ?? 'none',
  };
}

const confirmedAt = (region, { id }) =>
  region.all('reservations').filter(({ state, inventoryId }) => state === 'confirmed' && inventoryId === id);

/** Stays and capacity for right now and for each coming night, counted from the reservations themselves. */
const recount = (region, now) =>
  region.all('inventory').flatMap((item) => {
    const live = confirmedAt(region, item).filter(({ endDate }) => !hasLapsed(endDate, item.checkOut, now, ZONE));
    const tonight = bookingNight(item.checkOut, now, ZONE);
    const nights = datesFrom(tonight, addDays(tonight, 7)).map((night) => ({
      stays: live.filter(({ endDate }) => endDate >= night).length,
      capacity: capacityOn(item, night),
    }));
    return [{ stays: live.length, capacity: capacityOn(item, tonight) }, ...nights];
  });

test('random actions and clock moves never overbook, double-place or miscount', () => {
  const succeeded = new Set();
  const run = (steps) => {
    const { region } = openDesk({ capacity: 3 }, { hours: daily('17:00', '07:00') });
    let now = at('Mon 12:00');
    for (const next of steps) {
      now = new Date(+now + next.minutes * MINUTE);
      const before = recount(region, now);
      try {
        if (next.action === 'sweep')
          expect(region.commit(now, (ledger) => sweepItem(ledger, next.inventoryId)).repair).toBeNull();
        else region.act(next.by, now, next.action, inputFor(region, now, next));
        succeeded.add(next.action);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }

      const grown = recount(region, now).filter(({ stays }, index) => stays > before[index].stays);
      // A new check-out can change which night is tonight, so an edit is held only to reviving nobody.
      if (next.action === 'saveInventory') expect(recount(region, now)[0].stays).toBe(before[0].stays);
      else expect(grown.filter(({ stays, capacity }) => stays > capacity)).toEqual([]);

      const placed = region.all('reservations').flatMap(({ state, clientId }) => (isOpenState(state) ? clientId : []));
      expect(placed).toEqual(uniq(placed));
      expect(region.all('openReservations')).toHaveLength(placed.length);
      for (const item of region.all('inventory'))
        expect(item.endsOn).toEqual(countBy(confirmedAt(region, item), ({ endDate }) => endDate));
    }
  };
  fc.assert(fc.property(fc.array(step, { maxLength: 80, size: 'max' }), run), { seed: 2027, numRuns: 300 });
  expect([...succeeded].sort()).toEqual([...Object.keys(ACTIONS), 'sweep'].sort());
});
