import { groupBy, median, sortBy, sumBy } from 'es-toolkit';
import { localTime, MINUTE } from '@/domain/local-time';
import type { Encounter, ServiceRecord } from '@/domain/records/people';
import type { InventoryItem, Reservation } from '@/domain/records/shelter';
import { bookingNight, nightsHeld } from '@/domain/stays';

export interface Figure {
  measure: string;
  /** The shelter or service that it is for; empty for the whole environment. */
  of: string;
  value: number | null;
}

/** Each list may reach beyond the month. */
export interface MonthRecords {
  encounters: Pick<Encounter, 'clientId' | 'at'>[];
  services: Pick<ServiceRecord, 'clientId' | 'serviceType' | 'quantity' | 'date'>[];
  reservations: Reservation[];
  inventory: Pick<InventoryItem, 'id' | 'name' | 'kind' | 'checkOut'>[];
}

const figure = (measure: string, value: number | null, of = ''): Figure => ({ measure, of, value });

function brokenDown(measure: string, parts: [of: string, value: number][]) {
  const figures = parts.filter(([, value]) => value > 0).map(([of, value]) => figure(measure, value, of));
  return [
    figure(
      measure,
      sumBy(parts, ([, value]) => value),
    ),
    ...sortBy(figures, ['of']),
  ];
}

/** A stay that has since ended still began as an approved request. */
function outcomeOf({ state, decidedAt }: Reservation) {
  if (state === 'requested') return 'still waiting';
  if (state === 'declined') return state;
  return decidedAt ? 'approved' : 'cancelled';
}

function requestFigures(made: Reservation[]) {
  const requests = made.filter(({ wasRequested }) => wasRequested);
  const ended = (outcome: ReturnType<typeof outcomeOf>) => requests.filter((request) => outcomeOf(request) === outcome);
  const waits = ended('approved').map(({ createdAt, decidedAt }) => (Number(decidedAt) - createdAt) / MINUTE);
  const minutes = (statistic: (all: number[]) => number) => (waits.length > 0 ? Math.round(statistic(waits)) : null);
  const direct = made.filter((one) => !one.wasRequested && !one.movedFromId && one.releaseReason !== 'mistake');
  return [
    figure('Requests', requests.length),
    ...(['approved', 'declined', 'cancelled', 'still waiting'] as const).map((outcome) =>
      figure(`Requests ${outcome}`, ended(outcome).length),
    ),
    figure('Direct assignments', direct.length),
    figure('Median minutes from request to placement', minutes(median)),
    figure(
      'Longest minutes from request to placement',
      minutes((all) => all.reduce((a, b) => Math.max(a, b))),
    ),
  ];
}

/** `month` is `YYYY-MM` in the environment's timezone. */
export function monthFigures(month: string, records: MonthRecords, now: Date, timezone: string): Figure[] {
  const inMonth = (at: number | null) => at !== null && localTime(at, timezone).date.startsWith(month);
  const encounters = records.encounters.filter(({ at }) => inMonth(at));
  const services = records.services.filter(({ date }) => date.startsWith(month));
  const serviceTotals = new Map<string, number>();
  for (const { serviceType, quantity } of services)
    serviceTotals.set(serviceType, (serviceTotals.get(serviceType) ?? 0) + quantity);

  type Item = MonthRecords['inventory'][number];
  const stays = groupBy(records.reservations, ({ inventoryId }) => `at ${inventoryId}`);
  const byShelter = (measure: string, count: (stay: Reservation, item: Item) => number | boolean) =>
    brokenDown(
      measure,
      records.inventory.map((item) => [
        item.name,
        sumBy(stays[`at ${item.id}`] ?? [], (stay) => Number(count(stay, item))),
      ]),
    );
  function bedNights(stay: Reservation, { kind, checkOut }: Item) {
    const tonight = bookingNight(checkOut, now, timezone);
    return (
      kind === 'shelter_bed' &&
      nightsHeld(stay, checkOut, timezone).filter((night) => night.startsWith(month) && night <= tonight).length
    );
  }

  return [
    figure('People contacted', new Set([...encounters, ...services].map(({ clientId }) => clientId)).size),
    figure('Encounters', encounters.length),
    figure('Services logged', services.length),
    ...brokenDown('Service quantity', [...serviceTotals]),
    ...requestFigures(records.reservations.filter(({ createdAt }) => inMonth(createdAt))),
    ...byShelter('Arrivals', ({ arrivedAt }) => inMonth(arrivedAt)),
    ...byShelter('No-shows', ({ releaseReason, closedAt }) => releaseReason === 'no-show' && inMonth(closedAt)),
    ...byShelter('Bed-nights', bedNights),
  ];
}
