import { sortBy } from 'es-toolkit';
import { arrivalState, type ArrivalState } from '@/domain/placement/arrival';
import type { InventoryItem, Reservation } from '@/domain/records/shelter';
import { fold } from '@/domain/search-text';
import { stateNow } from '@/domain/stays';
import { withWords } from './overview';

export interface Stay {
  id: string;
  reservation: Reservation;
  item: InventoryItem;
}

/** The reservations that hold a unit now. A lapsed stay drops out before the sweep has written `expired`. */
export function liveStays(
  reservations: readonly Reservation[],
  items: readonly InventoryItem[],
  now: Date,
  timezone: string,
): Stay[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return reservations.flatMap((reservation) => {
    const item = itemsById.get(reservation.inventoryId);
    const live = item && stateNow(reservation, item.checkOut, now, timezone) === 'confirmed';
    return live ? { id: reservation.id, reservation, item } : [];
  });
}

export const endingFirst = (stays: Stay[]) =>
  sortBy(stays, [({ reservation, item }) => reservation.endDate + item.checkOut, 'id']);

export interface RosterLine extends Stay {
  arrival: ArrivalState;
  name: string;
  foldedName: string;
}

const URGENCY = { overdue: 0, 'on-the-way': 1, arrived: 2 };

/** Overdue first and arrived last, each by shelter and name. `names` are the clients' names, in the order of `stays`. */
export function rosterOf(stays: Stay[], names: string[], now: Date, timezone: string): RosterLine[] {
  const lines = stays.map((stay, index) => ({
    ...stay,
    arrival: arrivalState(stay.reservation, stay.item, now, timezone),
    name: names[index] ?? '',
    foldedName: fold(names[index] ?? ''),
  }));
  return sortBy(lines, [({ arrival }) => URGENCY[arrival], ({ item }) => item.name, 'foldedName', 'id']);
}

export const searchRoster = (lines: RosterLine[], typed: string) =>
  withWords(lines, typed, ({ foldedName }) => foldedName);
