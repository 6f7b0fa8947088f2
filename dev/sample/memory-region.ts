import { randomUUID } from 'node:crypto';
import { ACTIONS, type ActionInput, type ActionName, type Parsed } from '@/domain/placement/actions';
import { decide } from '@/domain/placement/decide';
import { Ledger, Unread, type Search } from '@/domain/placement/ledger';
import type { FieldsOf, Kind, OwnedKind, Records } from '@/domain/records';
import type { User } from '@/domain/records/organisation';
import { activityOf, creation, fieldsWritten, type Entry } from '@/domain/sync/changes';
import { derivationOf } from '@/domain/sync/derive';
import { toRecord } from '@/domain/sync/wire';

/** An environment's documents in memory, changed only by the product's own rules. Sample data and unit tests use it. */
export class MemoryRegion {
  /** By path. */
  readonly documents = new Map<string, object | null>();

  constructor(readonly environment: Ledger['environment']) {}

  get = <K extends Kind>(kind: K, id: string) => this.documents.get(`${kind}/${id}`) as Records[K];

  all = <K extends Kind>(kind: K) =>
    [...this.documents].flatMap(([path, record]) =>
      record && path.startsWith(`${kind}/`) ? (record as Records[K]) : [],
    );

  put<K extends Kind>(kind: K, id: string, fields: Partial<Records[K]>) {
    this.documents.set(`${kind}/${id}`, toRecord(kind, id, { ...this.get(kind, id), ...fields }));
    return this.get(kind, id);
  }

  /** A member's record, with its Activity and its effect on the record it belongs to. */
  create<K extends OwnedKind>(kind: K, id: string, fields: FieldsOf<K>, userId: string, at: number) {
    const author = { userId, environmentId: this.environment.id };
    const entry: Entry = { ...creation(kind, id, fields), id: randomUUID(), order: 0, at, state: 'waiting' };
    const record = this.put(kind, id, fieldsWritten(entry, author) as Partial<Records[K]>);
    this.documents.set(`activities/${entry.id}`, { ...activityOf(entry, author), id: entry.id });
    const parent = derivationOf(kind, record);
    if (parent) this.put(parent.kind, parent.id, parent.patch(this.get(parent.kind, parent.id)));
    return record;
  }

  commit<T>(now: Date, decision: (ledger: Ledger) => T): T {
    for (const found = new Map<Search, string[]>(); ;) {
      const ledger = new Ledger(this.environment, now, this.documents, found);
      try {
        const result = decision(ledger);
        for (const [path, content] of ledger.writes) this.documents.set(path, content);
        return result;
      } catch (error) {
        if (!(error instanceof Unread)) throw error;
        for (const path of error.paths) this.documents.set(path, null);
        for (const search of error.searches) {
          const hits = this.all('reservations').filter(({ state, inventoryId }) =>
            ['any', state].some((which) => search === `${which}/${inventoryId}`),
          );
          found.set(
            search,
            hits.map(({ id }) => id),
          );
        }
      }
    }
  }

  act<N extends ActionName>(
    user: Pick<User, 'id' | 'canAssign'>,
    now: Date,
    action: N,
    input: ActionInput<N>,
    actionId: string = randomUUID(),
  ) {
    const parsed = ACTIONS[action].parse(input) as Parsed<N>;
    return this.commit(now, (ledger) =>
      decide(ledger, action, parsed, { actionId, userId: user.id, canAssign: user.canAssign }),
    );
  }
}
