import { TIMINGS } from '@/constants/timings';
import type { Kind, RecordKey, Records } from '@/domain/records';
import type { Owned, Stored } from '@/domain/records/fields';
import { activityOf, fieldsWritten, isOwned, type Author, type Entry } from '@/domain/sync/changes';
import { derivationOf, type Derivation } from '@/domain/sync/derive';
import { toRecord } from '@/domain/sync/wire';
import { GUESSED } from './guesses';
import type { Replica } from './replica';
import { tableOf, type Store } from './store';
import type { Layer } from './table';

interface Effect extends RecordKey {
  apply: Layer<Stored>;
  derived?: boolean;
}

/** Shows outbox entries in the store as the server will have them: the record, its Activity and its parent. */
export function createOverlay(store: Store, replica: Replica, author: Author) {
  const shown = new Map<string, Effect[]>();
  const lingering = new Set<ReturnType<typeof setTimeout>>();

  function ownEffect(entry: Entry): Effect {
    const { kind, recordId: id, baseRev } = entry;
    const apply: Effect['apply'] = (below) => {
      // The listener can bring the write before its reply does.
      const arrived = isOwned(kind) && below && (below as Owned).rev > baseRev;
      if (arrived || (!below && baseRev > 0)) return below;
      return toRecord(kind, id, { updatedAt: 0, ...below, ...fieldsWritten(entry, author) });
    };
    return { kind, id, apply };
  }

  function furtherEffects(entry: Entry, record: Stored | undefined): Effect[] {
    const activity = activityOf(entry, author);
    const parent = record && derivationOf(entry.kind, record as Records[Kind]);
    const effects: Effect[] = [];
    if (activity) {
      effects.push({
        kind: 'activities',
        id: entry.id,
        apply: (below) => below ?? { ...activity, id: entry.id, updatedAt: 0 },
      });
    }
    if (parent) {
      const apply: Effect['apply'] = (below) =>
        below && { ...below, ...parent.patch(below as Parameters<Derivation['patch']>[0]) };
      effects.push({ kind: parent.kind, id: parent.id, apply, derived: true });
    }
    return effects;
  }

  const lift = (entryId: string, { kind, id }: Effect) => tableOf(store, kind).lay(id, entryId, null);

  function hide({ id }: Entry) {
    for (const effect of shown.get(id) ?? []) lift(id, effect);
    shown.delete(id);
  }

  return {
    hide,

    /** In a conflict the server's version is the one to show. */
    show(entry: Entry) {
      if (entry.state === 'conflict') return hide(entry);
      const sync = entry.state === 'failed' ? 'failed' : 'pending';
      const own = ownEffect(entry);
      const effects = [own, ...furtherEffects(entry, own.apply(tableOf(store, own.kind).get(own.id)))];
      shown.set(entry.id, effects);
      for (const { kind, id, apply, derived } of effects) {
        tableOf(store, kind).lay(id, entry.id, (below) => {
          const record = apply(below);
          return !record || derived || record.sync === 'failed' ? record : { ...record, sync };
        });
      }
    },

    /** Moves a delivered entry into the replica, so that nothing blinks out before the server's copy arrives. */
    settle(entry: Entry, storedId = entry.recordId) {
      for (const effect of shown.get(entry.id) ?? []) {
        const { kind, apply, derived } = effect;
        const id = effect.id === entry.recordId ? storedId : effect.id;
        const saved = tableOf(store, kind).saved.get(id);
        const settled = saved && id !== effect.id ? saved : apply(saved);
        if (settled && settled !== saved) replica.assume(kind, { ...settled, ...(derived && GUESSED), id });
        if (!derived) {
          lift(entry.id, effect);
          continue;
        }
        const timer = setTimeout(() => lingering.delete(timer) && lift(entry.id, effect), TIMINGS.derivation);
        lingering.add(timer);
      }
      shown.delete(entry.id);
    },

    close: () => lingering.forEach(clearTimeout),
  };
}

export type Overlay = ReturnType<typeof createOverlay>;
