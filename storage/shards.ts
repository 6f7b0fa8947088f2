import { chunk } from 'es-toolkit';
import type { Stored } from '@/domain/records/fields';
import { readJson, writeJson, type Files } from './device-storage';

const SHARD_SIZE = 500;
// Reading and unsealing happen off the main thread, so they overlap with parsing.
const READS_AT_ONCE = 32;

/** One kind's records on disk, in numbered files, so that a change rewrites one small file. */
export class Shards<T extends Stored> {
  private readonly members = new Map<number, string[]>();
  private readonly homes = new Map<string, number>();
  private readonly dirty = new Set<number>();
  private newest = 0;

  constructor(
    private readonly files: Files,
    private readonly folder: string,
  ) {}

  private pathOf = (number: number) => `${this.folder}/${number}`;

  /** Returns the records that live in this file. A crash can leave one in two, and the newer file has the last word. */
  private adopt(number: number, shard: T[]) {
    const ids = shard.map(({ id }) => id);
    const unseen = shard.filter(({ id }) => !this.homes.has(id));
    this.members.set(number, ids);
    for (const { id } of unseen) this.homes.set(id, number);
    return unseen;
  }

  /** Reads the newest files until `keep` records are in hand, and deletes the rest. */
  async load(keep: number): Promise<{ records: T[]; whole: boolean }> {
    const numbers = (await this.files.list(this.folder)).map(Number).sort((a, b) => b - a);
    const records: T[] = [];
    this.newest = numbers[0] ?? 0;
    for (const batch of chunk(numbers, READS_AT_ONCE)) {
      const wanted = records.length < keep ? batch : [];
      const shards = await Promise.all(wanted.map((number) => readJson<T[]>(this.files, this.pathOf(number))));
      for (const [place, number] of batch.entries()) {
        const shard = records.length < keep && shards[place];
        if (shard) records.push(...this.adopt(number, shard));
        else await this.files.remove(this.pathOf(number));
      }
    }
    return { records, whole: this.members.size === this.newest + 1 };
  }

  touch(id: string) {
    if (!this.homes.has(id)) {
      if ((this.members.get(this.newest)?.length ?? 0) >= SHARD_SIZE) this.newest++;
      const ids = this.members.get(this.newest) ?? [];
      ids.push(id);
      this.members.set(this.newest, ids);
      this.homes.set(id, this.newest);
    }
    this.dirty.add(this.homes.get(id) ?? this.newest);
  }

  async save(records: ReadonlyMap<string, T>) {
    for (const number of [...this.dirty]) {
      this.dirty.delete(number);
      const shard = [...(this.members.get(number) ?? [])].flatMap((id) => records.get(id) ?? []);
      try {
        await writeJson(this.files, this.pathOf(number), shard);
      } catch (error) {
        this.dirty.add(number);
        throw error;
      }
    }
  }
}
