import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { rangeRight } from 'es-toolkit';
import type { ServiceRecord } from '@/domain/records/people';

export const CHARTED_MONTHS = 6;

type Use = Pick<ServiceRecord, 'date' | 'quantity' | 'serviceType'>;

/** A month is known by its first day. */
export const monthOf = (date: string) => `${date.slice(0, 7)}-01`;

/** Oldest first, ending with this month. */
export const chartedMonths = (today: string) =>
  rangeRight(CHARTED_MONTHS).map((back) => lightFormat(subMonths(parseISO(today), back), 'yyyy-MM-01'));

function totalsBy(history: readonly Use[], keyOf: (use: Use) => string) {
  const totals = new Map<string, number>();
  for (const use of history) totals.set(keyOf(use), (totals.get(keyOf(use)) ?? 0) + use.quantity);
  return totals;
}

/**
 * Adds up a history that is loaded newest first. If `cutShort`, its last month may go on in the next page,
 * so that month and those before it have no total yet.
 */
export function serviceUse(history: readonly Use[], cutShort: boolean, today: string) {
  const cutAt = cutShort ? monthOf(history.at(-1)?.date ?? today) : '';
  const byMonth = totalsBy(history, ({ date }) => monthOf(date));
  const totalIn = (month: string) => (month > cutAt ? (byMonth.get(month) ?? 0) : null);
  const months = chartedMonths(today);
  const charted = history.filter(({ date }) => months.includes(monthOf(date)));
  const chart = {
    bars: months.map((month) => ({ month, total: byMonth.get(month) ?? 0 })),
    types: [...totalsBy(charted, ({ serviceType }) => serviceType)].sort(([, a], [, b]) => b - a),
  };
  return { totalIn, chart: months.every((month) => month > cutAt) ? chart : null };
}

export type UseChart = NonNullable<ReturnType<typeof serviceUse>['chart']>;
