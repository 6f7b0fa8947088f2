import { uniq } from 'es-toolkit';
import type { Stored } from '@/domain/records/fields';
import type { InventoryItem, Reservation } from '@/domain/records/shelter';

/** The documents that a placement can depend on, by collection. */
interface Books {
  inventory: InventoryItem;
  reservations: Reservation;
  clients: Stored;
  /**
   * By client id: the lock that keeps a client to one open reservation. Its item is the one first asked for, and
   * only says what to read early.
   */
  openReservations: { reservationId: string; inventoryId: string };
  /** One with no user marks an action id that was refused for good. */
  activities: { userId?: string; action?: string; result?: object };
}

/** An item's reservations: all that are confirmed, or any one at all. */
export type Search = `${'confirmed' | 'any'}/${string}`;

/** Stops a decision until these have been read too. */
export class Unread extends Error {
  constructor(
    readonly paths: string[],
    readonly searches: Search[] = [],
  ) {
    super('Not read yet');
  }
}

/** One consistent reading of the database, and the writes that a decision makes on top of it. */
export class Ledger {
  /** By path. Null deletes. */
  readonly writes = new Map<string, object | null>();

  constructor(
    readonly environment: { id: string; timezone: string },
    readonly now: Date,
    private readonly documents: ReadonlyMap<string, object | null>,
    private readonly found: ReadonlyMap<Search, string[]>,
  ) {}

  get timezone() {
    return this.environment.timezone;
  }

  /** Asking for everything at once saves a round trip for each. */
  need(paths: string[], searches: Search[] = []) {
    const unread = paths.filter((path) => !this.documents.has(path) && !this.writes.has(path));
    const unsearched = searches.filter((search) => !this.found.has(search));
    if (unread.length + unsearched.length > 0) throw new Unread(uniq(unread), unsearched);
  }

  get<B extends keyof Books>(book: B, id: string): Books[B] | null {
    const path = `${book}/${id}`;
    this.need([path]);
    return (this.writes.has(path) ? this.writes : this.documents).get(path) as Books[B] | null;
  }

  set<B extends keyof Books, T extends Books[B] | null>(book: B, id: string, value: T): T {
    this.writes.set(`${book}/${id}`, value);
    return value;
  }

  search(search: Search): Reservation[] {
    this.need([], [search]);
    return (this.found.get(search) ?? []).flatMap((id) => this.get('reservations', id) ?? []);
  }
}
