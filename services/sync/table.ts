import type { Stored } from '@/domain/records/fields';

/** A record as screens see it. `sync` is set while the server lacks some of it. */
export type Local<T> = T & { sync?: 'pending' | 'failed' };

export type Layer<T> = (below: Local<T> | undefined) => Local<T> | undefined;

/** One kind's records: the server's versions, with this phone's unsent changes laid over them. */
export class Table<T extends Stored> {
  readonly saved = new Map<string, T>();
  private readonly layers = new Map<string, Map<string, Layer<T>>>();
  private readonly layered = new Map<string, Local<T>>();
  private readonly listeners = new Set<(changedIds: string[]) => void>();
  private listed: Local<T>[] | null = null;

  get = (id: string): Local<T> | undefined => this.layered.get(id) ?? this.saved.get(id);

  /** The same array until something changes. */
  all = (): readonly Local<T>[] => {
    if (this.listed) return this.listed;
    const saved = [...this.saved.values()];
    const untouched = this.layered.size > 0 ? saved.filter(({ id }) => !this.layered.has(id)) : saved;
    return (this.listed = untouched.concat([...this.layered.values()]));
  };

  subscribe = (listener: (changedIds: string[]) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Lays a change over one record, or lifts it with null. Layers apply in the order they were first laid. */
  lay(recordId: string, key: string, layer: Layer<T> | null) {
    const layers = this.layers.get(recordId) ?? new Map<string, Layer<T>>();
    if (layer) layers.set(key, layer);
    else layers.delete(key);
    if (layers.size > 0) this.layers.set(recordId, layers);
    else this.layers.delete(recordId);
    this.changed([recordId]);
  }

  /** Call after changing `saved`. */
  changed(ids: string[]) {
    if (ids.length === 0) return;
    for (const id of ids) {
      const layers = this.layers.get(id);
      const top =
        layers && [...layers.values()].reduce<Local<T> | undefined>((below, layer) => layer(below), this.saved.get(id));
      if (top) this.layered.set(id, top);
      else this.layered.delete(id);
    }
    this.listed = null;
    for (const listener of [...this.listeners]) listener(ids);
  }
}
