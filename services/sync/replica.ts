import { isEqual, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { TIMINGS } from '@/constants/timings';
import { inOrder } from '@/domain/in-order';
import type { Fields, Kind, RecordKey } from '@/domain/records';
import type { Owned, Stored } from '@/domain/records/fields';
import { isOwned } from '@/domain/sync/changes';
import { referencesOf } from '@/domain/sync/references';
import { readJson, writeJson, type Files } from '@/storage/device-storage';
import { Shards } from '@/storage/shards';
import { CACHED, MIRRORED, tableOf, type MirroredKind, type Store } from './store';

const PROGRESS = 'replica/progress';
const CACHED_PER_KIND = 4_000;
const MAX_QUERY_SYNC_TIMES = 500;

export interface Progress {
  /** The latest `updatedAt` that the replica is known to be complete to. */
  cursor: number;
  /** Where the first sync goes on from; null once it has reached the oldest record. */
  backfill: { seconds: number; nanoseconds: number; id: string } | null;
}

interface ReplicaState {
  progress: Partial<Record<MirroredKind, Progress>>;
  /** When the bed counts were last known to be current. */
  currentAt: number | null;
  /** When each query's cached results were last known to be current, by `getQueryKey`. */
  querySyncTimes: Record<string, number>;
}

const revOf = (record?: Stored) => (record as Partial<Owned> | undefined)?.rev ?? 0;

/** The server's records as this phone last saw them, in memory and on disk. */
export class Replica {
  readonly state = createStore<ReplicaState & { loaded: boolean }>(() => ({
    loaded: false,
    progress: {},
    currentAt: null,
    querySyncTimes: {},
  }));
  readonly loaded: Promise<void>;
  private readonly shards = new Map<Kind, Shards<Stored>>();
  /** Ids that this phone wrote and has not yet heard back. */
  private readonly unechoed = new Set<string>();
  /** When each record was erased. A page of the first sync can still be on its way with an older version. */
  private readonly erasedAt = new Map<string, number>();
  private readonly erasureListeners = new Set<(erased: RecordKey[]) => void>();
  private readonly inTurn = inOrder();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private closed = false;

  constructor(
    private readonly store: Store,
    private readonly files: Files,
  ) {
    this.loaded = this.load();
  }

  private async load() {
    const savedState = await readJson<ReplicaState>(this.files, PROGRESS);
    const { progress = {}, currentAt = null, querySyncTimes = {} } = savedState ?? {};
    const loadKind = async (kind: Kind, keep: number) => {
      const shards = new Shards(this.files, `replica/${kind}`);
      const { records, whole } = await shards.load(keep);
      const table = tableOf(this.store, kind);
      this.shards.set(kind, shards);
      for (const record of records) table.saved.set(record.id, record);
      table.changed(records.map(({ id }) => id));
      if (!whole) delete progress[kind as MirroredKind];
    };
    await Promise.all([
      ...MIRRORED.map((kind) => loadKind(kind, Infinity)),
      ...CACHED.map((kind) => loadKind(kind, CACHED_PER_KIND)),
    ]);
    this.state.setState({ loaded: true, progress, currentAt, querySyncTimes });
  }

  private write(kind: Kind, records: Stored[], removedIds: string[] = []) {
    const table = tableOf(this.store, kind);
    for (const record of records) table.saved.set(record.id, record);
    const ids = [...records.map(({ id }) => id), ...removedIds.filter((id) => table.saved.delete(id))];
    for (const id of ids) this.shards.get(kind)?.touch(id);
    table.changed(ids);
    if (ids.length > 0) this.saveSoon();
  }

  /** Takes records and tombstones from the server. */
  receive(kind: Kind, records: Stored[]) {
    const { saved } = tableOf(this.store, kind);
    const tombstones = records.filter(({ deleted }) => deleted);
    for (const { id, updatedAt } of tombstones) this.erasedAt.set(id, updatedAt);
    const news = records.filter((record) => {
      const held = saved.get(record.id);
      if (record.updatedAt <= (this.erasedAt.get(record.id) ?? -1)) return false;
      if (record.deleted || (this.unechoed.has(record.id) && revOf(record) < revOf(held))) return false;
      this.unechoed.delete(record.id);
      return held?.updatedAt !== record.updatedAt || !isEqual(held, record);
    });
    const goneIds = tombstones.map(({ id }) => id);
    // A template that leaves its list takes nobody's answers with it.
    if (!isOwned(kind)) return this.write(kind, news, goneIds);
    this.write(kind, news);
    // A record that is not held counts too: drafts and unsent work outlast the replica at log out.
    this.erase(goneIds.map((id) => ({ kind, id })));
  }

  /** Keeps what the server has just accepted from this phone, until its own version arrives. */
  assume(kind: Kind, record: Stored) {
    this.unechoed.add(record.id);
    this.write(kind, [record]);
  }

  /** Drops cached versions that the server has shown to be out of date. */
  evict(kind: Kind, ids: string[]) {
    this.write(
      kind,
      [],
      ids.filter((id) => !this.unechoed.has(id)),
    );
  }

  /** A tombstone takes the record's history, chats and photos with it. */
  private erase(tombstones: RecordKey[]) {
    if (tombstones.length === 0) return;
    const portraits = tombstones.flatMap(({ id }) => this.store.clients.saved.get(id)?.photoKeys ?? []);
    const erased = [...tombstones, ...portraits.map((id): RecordKey => ({ kind: 'photos', id }))];
    const gone = new Set(erased.map(({ id }) => id));
    for (const kind of CACHED) {
      for (const record of tableOf(this.store, kind).saved.values()) {
        const fields: Fields = { ...record };
        if (!referencesOf(fields).some(({ id }) => gone.has(id)) && !gone.has(String(fields.subjectId))) continue;
        erased.push({ kind, id: record.id });
        gone.add(record.id);
      }
    }
    for (const { kind, id } of erased) this.write(kind, [], [id]);
    for (const listener of this.erasureListeners) listener(erased);
  }

  onErased(listener: (erased: RecordKey[]) => void) {
    this.erasureListeners.add(listener);
  }

  progressOf = (kind: MirroredKind) => this.state.getState().progress[kind];

  advance(kind: MirroredKind, changes: Partial<Progress>) {
    const moved = { cursor: 0, backfill: null, ...this.progressOf(kind), ...changes };
    this.state.setState(({ progress }) => ({ progress: { ...progress, [kind]: moved } }));
    this.saveSoon();
  }

  markCurrent(currentAt: number) {
    this.state.setState({ currentAt });
    this.saveSoon();
  }

  /** Records `syncTime` for each of `queryKeys`, and evicts the oldest entries past MAX_QUERY_SYNC_TIMES. */
  setQuerySyncTimes(queryKeys: string[], syncTime: number) {
    const syncTimes = { ...this.state.getState().querySyncTimes };
    for (const queryKey of queryKeys) syncTimes[queryKey] = syncTime;
    const newestFirst = Object.entries(syncTimes).sort(([, left], [, right]) => right - left);
    this.state.setState({ querySyncTimes: Object.fromEntries(newestFirst.slice(0, MAX_QUERY_SYNC_TIMES)) });
    this.saveSoon();
  }

  private saveSoon() {
    // On a full disk the saved cursors stay put, so the next launch fetches the same changes again.
    if (!this.closed) this.timer ??= setTimeout(() => this.save().catch(noop), TIMINGS.replicaSave);
  }

  /** Cursors are saved last, so they never run ahead of the records on disk. */
  save() {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.inTurn(async () => {
      await this.loaded;
      const { progress, currentAt, querySyncTimes } = this.state.getState();
      for (const kind of [...CACHED, ...MIRRORED]) await this.shards.get(kind)?.save(tableOf(this.store, kind).saved);
      await writeJson(this.files, PROGRESS, { progress, currentAt, querySyncTimes });
    });
  }

  /** Resolves once nothing more will be written. */
  close() {
    this.closed = true;
    clearTimeout(this.timer);
    return this.inTurn(() => this.loaded);
  }
}
