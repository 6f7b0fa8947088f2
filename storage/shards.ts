import type { Stored } from '@/domain/records/fields';
import { readJson, writeJson, type Files } from './device-storage';

const SHARD_SIZE = 500;

/** One kind's records on disk, in numbered files, so that a change rewrites one small file. */
export class Shards<T extends Stored> {
  private readonly members = new Map<number, Set<string>>();
  private readonly homes = new Map<string, number>();
  private readonly dirty = new Set<number>();
  private newest = 0;

  constructor(
    private readonly files: Files,
    private readonly folder: string,
  ) {}

  /** Reads the newest files until `keep` records are in hand, and deletes the rest. */
  async load(keep: number): Promise<{ records: T[]; whole: boolean }> {
    const numbers = (await this.files.list(this.folder)).map(Number).sort((a, b) => b - a);
    const records: T[] = [];
    this.newest = numbers[0] ?? 0;
    for (const number of numbers) {
      const path = `${this.folder}/${number}`;
      const shard = records.length < keep ? await readJson<T[]>(this.files, path) : null;
      if (shard) {
        this.members.set(number, new Set(shard.map(({ id }) => id)));
        // A crash can leave a record in two files, and the newer file holds the newer version.
        const unseen = shard.filter(({ id }) => !this.homes.has(id));
        for (const { id } of unseen) this.homes.set(id, number);
        records.push(...unseen);
      } else {
        await this.files.remove(path);
      }
    }
    return { records, whole: this.members.size === this.newest + 1 };
  }

  touch(id: string) {
    if (!this.homes.has(id)) {
      if ((this.members.get(this.newest)?.size ?? 0) >= SHARD_SIZE) this.newest++;
      this.members.set(this.newest, (this.members.get(this.newest) ?? new Set<string>()).add(id));
      this.homes.set(id, this.newest);
    }
    this.dirty.add(this.homes.get(id) ?? this.newest);
  }

  async save(records: ReadonlyMap<string, T>) {
    for (const number of [...this.dirty]) {
      this.dirty.delete(number);
      const shard = [...(this.members.get(number) ?? [])].flatMap((id) => records.get(id) ?? []);
      try {
        await writeJson(this.files, `${this.folder}/${number}`, shard);
      } catch (error) {
        this.dirty.add(number);
        throw error;
      }
    }
  }
}
