import { mapValues } from 'es-toolkit';
import { LOGINS } from '@/dev/logins';
import { addDays, DAY, HOUR, MINUTE, weekdayOf } from '@/domain/local-time';
import { sweepItem } from '@/domain/placement/inventory-rules';
import type { MemoryRegion } from './memory-region';

const { worker, colleague, coordinator } = LOGINS;

const TONIGHT = {
  'harbor-house': 'marcus lee captain imani denise hassan morgan gail felix',
  'alder-womens': 'katherine lucia mei yolanda tasha',
  'northside-youth': 'casey sky ash',
  'foundry-mission': 'andre victor ray jonah curtis luis dmitri calvin',
  'st-brigids': 'fatima alma',
  'canal-respite': 'amos hattie',
  'day-lockers': 'gus quinn',
};

const REQUESTS = [
  { clientId: 'terrence', inventoryId: 'foundry-mission', by: colleague, waited: 26 * HOUR },
  { clientId: 'hector', inventoryId: 'foundry-mission', by: worker, waited: 95 * MINUTE },
  { clientId: 'otis', inventoryId: 'harbor-house', by: colleague, waited: 34 * MINUTE },
  { clientId: 'noelle', inventoryId: 'alder-womens', by: worker, waited: 8 * MINUTE },
];

function addHistory(region: MemoryRegion, ago: (time: number) => Date) {
  const { reservationId = '' } = region.act(worker, ago(19 * DAY), 'requestReservation', {
    clientId: 'rosa',
    inventoryId: 'canal-respite',
  });
  region.act(coordinator, ago(19 * DAY - HOUR), 'declineReservation', { reservationId, reason: 'No pets tonight' });
  for (const clientId of ['rosa', 'walter', 'marcus']) {
    const stay = region.act(coordinator, ago(10 * DAY), 'assignReservation', { clientId, inventoryId: 'harbor-house' });
    const longer = { reservationId: stay.reservationId ?? '', endDate: addDays(stay.endDate ?? '', 2) };
    region.act(coordinator, ago(10 * DAY), 'setLastNight', longer);
  }
  region.commit(ago(DAY), (ledger) => sweepItem(ledger, 'harbor-house'));
}

export function addPlacements(region: MemoryRegion, now: number) {
  const ago = (time: number) => new Date(now - time);
  addHistory(region, ago);

  let minutes = 0;
  for (const [inventoryId, names] of Object.entries(TONIGHT)) {
    for (const [index, clientId] of names.split(' ').entries()) {
      // Everyone that a worker asked for has arrived, so no answer is waiting at their first sign-in.
      if (index % 3 === 0) {
        region.act(coordinator, ago(0), 'assignReservation', { clientId, inventoryId });
        continue;
      }
      const by = index % 3 === 1 && index < 5 ? worker : colleague;
      const asked = ago((minutes += 2) * MINUTE);
      const { reservationId = '' } = region.act(by, asked, 'requestReservation', { clientId, inventoryId });
      const { endDate = '' } = region.act(coordinator, ago(0), 'approveReservation', { reservationId });
      region.act(coordinator, ago(0), 'setLastNight', { reservationId, endDate: addDays(endDate, minutes % 5) });
      region.act(coordinator, ago(0), 'markArrival', { reservationId });
    }
  }
  for (const { by, waited, ...request } of REQUESTS) region.act(by, ago(waited), 'requestReservation', request);

  // Past nights are drawn, not replayed: fuller towards the weekend.
  for (const { id, capacity, occupancy } of region.all('inventory')) {
    const filled = (night: string) =>
      Math.round(capacity * (0.6 + weekdayOf(night) * 0.05 + (Number(night.slice(-1)) % 3) * 0.05));
    region.put('inventory', id, { occupancy: mapValues(occupancy, (_, night) => filled(night)) });
  }
}
