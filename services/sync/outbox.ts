import { createStore } from 'zustand/vanilla';
import { WORDING } from '@/constants/wording';
import { inOrder } from '@/domain/in-order';
import type { Owned } from '@/domain/records/fields';
import { Refusal } from '@/domain/refusal';
import type { Change, Entry } from '@/domain/sync/changes';
import { newId } from '@/services/ids';
import type { Vault } from '@/storage/device-storage';
import type { Overlay } from './overlay';
import { tableOf, type Store } from './store';

const FOLDER = 'outbox/';

/** Everything saved on this phone that the server does not have yet. The dispatcher sends it. */
export class Outbox {
  /** Oldest first. */
  readonly entries = createStore<Entry[]>(() => []);
  private readonly inTurn = inOrder();

  constructor(
    private readonly vault: Vault,
    private readonly store: Store,
    private readonly overlay: Overlay,
    private readonly now: () => number,
  ) {}

  /** Edits are laid over saved records, so those come first. */
  load(replicaLoaded: Promise<void>) {
    return this.inTurn(async () => {
      const [entries] = await Promise.all([this.vault.values<Entry>(FOLDER), replicaLoaded]);
      this.show(entries.sort((a, b) => a.order - b.order));
    });
  }

  all = () => this.entries.getState();

  find = (id: string) => this.all().find((entry) => entry.id === id);

  private show(changed: Entry[]) {
    const ids = new Set(changed.map(({ id }) => id));
    for (const entry of changed) this.overlay.show(entry);
    const entries = [...this.all().filter(({ id }) => !ids.has(id)), ...changed];
    this.entries.setState(
      entries.sort((a, b) => a.order - b.order),
      true,
    );
  }

  private async keep(entries: Entry[]) {
    if (entries.length === 0) return;
    try {
      await this.vault.set(...entries.map((entry): [string, Entry] => [FOLDER + entry.id, entry]));
    } catch (cause) {
      // Part of a failed save must not come back at the next launch.
      await Promise.allSettled(
        entries.filter(({ id }) => !this.find(id)).map(({ id }) => this.vault.remove(FOLDER + id)),
      );
      throw new Refusal('storage-full', WORDING.storageFull, { cause });
    }
    this.show(entries);
  }

  private async drop(entry: Entry) {
    await this.vault.remove(FOLDER + entry.id);
    this.overlay.hide(entry);
    this.entries.setState(
      this.all().filter(({ id }) => id !== entry.id),
      true,
    );
  }

  private baseOf({ after = '', baseRev }: Change) {
    const earlier = this.find(after);
    return earlier?.state === 'conflict' ? earlier.baseRev : baseRev;
  }

  private nextOrder = () => (this.all().at(-1)?.order ?? 0) + 1;

  private laterEdits = ({ recordId, order }: Entry) =>
    this.all().filter(
      (other) => other.recordId === recordId && other.order > order && other.baseRev > 0 && other.state !== 'conflict',
    );

  private withEntry(id: string, work: (entry: Entry) => Promise<void>) {
    return this.inTurn(async () => {
      const entry = this.find(id);
      if (entry) await work(entry);
    });
  }

  /** Resolves once the changes are safe on the phone, all or none. Only then may a form close. */
  save(...changes: Change[]) {
    return this.inTurn(() => {
      const real = changes.filter(({ fields }) => Object.keys(fields).length > 0);
      const [order, at] = [this.nextOrder(), this.now()];
      return this.keep(
        real.map((change, index) => ({
          ...change,
          baseRev: this.baseOf(change),
          id: newId(),
          order: order + index,
          at: at + index,
          state: 'waiting',
        })),
      );
    });
  }

  /** Sends a failed entry again. For a conflict, this puts the user's text over the server's version. */
  retry = (id: string) =>
    this.withEntry(id, ({ reason: _, ...entry }) => {
      const current = tableOf(this.store, entry.kind).get(entry.recordId) as Owned | undefined;
      const rebased = entry.state === 'conflict' && { baseRev: current?.rev ?? entry.baseRev, order: this.nextOrder() };
      return this.keep([{ ...entry, ...rebased, state: 'waiting' }]);
    });

  /** Gives up one change. Giving up a new record also gives up its edits. */
  discard = (id: string) =>
    this.withEntry(id, async (entry) => {
      const later = entry.state === 'conflict' ? [] : this.laterEdits(entry);
      if (entry.baseRev === 0) for (const edit of later) await this.drop(edit);
      else await this.keep(later.map((edit) => ({ ...edit, baseRev: edit.baseRev - 1 })));
      await this.drop(entry);
    });

  markDelivered = (id: string, storedId?: string) =>
    this.withEntry(id, (entry) => {
      this.overlay.settle(entry, storedId);
      return this.drop(entry);
    });

  /** Later edits were made on top of a conflicting one, so they conflict too. */
  markRefused = (id: string, { reason, message }: Refusal) =>
    this.withEntry(id, async (entry) => {
      const state = reason === 'conflict' ? 'conflict' : 'failed';
      const refused = [entry, ...(state === 'conflict' ? this.laterEdits(entry) : [])];
      const marked = refused.map((other): Entry => ({ ...other, state, reason: message }));
      // If the mark cannot be saved, the entry is merely tried once more at the next launch.
      await this.keep(marked).catch(() => this.show(marked));
    });
}
