import { minBy, pull, range, sumBy, uniq } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';
import { LIMITS } from '@/domain/limits';
import type { Client } from '@/domain/records/people';
import { fold } from '@/domain/search-text';

interface Entry<T> {
  client: T;
  seenAt: number;
  words: string[];
}

/** Everyone who has one word in their name. None was seen after `latest`, so a search can often skip them all. */
interface Bearers<T> {
  entries: Entry<T>[];
  latest: number;
}

/** Closes an indexed word, so that a whole word is one more beginning. */
const END = ' ';
/** With fewer letters than these, nearly every name is one typo away. */
const TYPO_FROM = { wholeWord: 3, beginning: 5 };

export const seenAt = ({ lastSeen, createdAt }: Client) => lastSeen?.at ?? createdAt;

/** Keeps the latest few of whatever it is offered, which costs far less than sorting it all. */
export class Latest<T> {
  readonly items: T[] = [];
  private readonly times: number[] = [];
  /** Only a later time than this can still get in. */
  bar = -Infinity;

  constructor(private readonly limit: number) {}

  offer(item: T, time: number) {
    if (time <= this.bar) return;
    const { items, times, limit } = this;
    let place = Math.min(items.length, limit - 1);
    for (; place > 0 && times[place - 1]! < time; place--) {
      items[place] = items[place - 1]!;
      times[place] = times[place - 1]!;
    }
    items[place] = item;
    times[place] = time;
    this.bar = times[limit - 1] ?? -Infinity;
  }
}

/** Chinese and Japanese names are written with no spaces, so each of their characters starts a word. */
const WORD_BREAK = / |(?=[\u3400-\u9fff])/;

/** "Mary-Jane" reads as two words and as one. */
function readingsOf(text: string) {
  const words = text ? fold(text).split(WORD_BREAK) : [''];
  return words.length > 1 ? [words, [words.join('')]] : words[0] ? [words] : [];
}

// The library counts two swapped letters as two edits; to a thumb they are one.
const swapsOf = (word: string) =>
  range(word.length - 1).map((at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2));

/** Finds clients by first name or alias: whole words first, then beginnings, then one typo; each by last seen. */
export class NameIndex<T extends Client = Client> {
  private readonly entries = new Map<string, Entry<T>>();
  private readonly bearers = new Map<string, Bearers<T>>();
  /** From each beginning to the bearers of every word that begins so. */
  private readonly beginnings = new SearchableMap<Bearers<T>[]>();

  private bearersOf(word: string) {
    const known = this.bearers.get(word);
    if (known) return known;
    const bearers: Bearers<T> = { entries: [], latest: -Infinity };
    this.bearers.set(word, bearers);
    for (let end = 1; end <= word.length; end++) this.beginnings.fetch(word.slice(0, end), () => []).push(bearers);
    return bearers;
  }

  private add(client: T) {
    this.remove(client.id);
    const words = uniq([client.firstName, client.alias].flatMap(readingsOf).flat()).map((word) => word + END);
    const entry = { client, seenAt: seenAt(client), words };
    this.entries.set(client.id, entry);
    for (const word of words) this.bearersOf(word).entries.push(entry);
    return entry;
  }

  put(client: T) {
    const held = this.entries.get(client.id);
    const entry =
      held?.client.firstName === client.firstName && held.client.alias === client.alias ? held : this.add(client);
    entry.client = client;
    entry.seenAt = seenAt(client);
    for (const word of entry.words) {
      const bearers = this.bearersOf(word);
      bearers.latest = Math.max(bearers.latest, entry.seenAt);
    }
  }

  remove(id: string) {
    const entry = this.entries.get(id);
    if (entry) for (const word of entry.words) pull(this.bearersOf(word).entries, [entry]);
    this.entries.delete(id);
  }

  private near = (word: string) => {
    if (word.length < TYPO_FROM.wholeWord) return [word];
    const ending = word.length < TYPO_FROM.beginning ? END : '';
    const edits = [...this.beginnings.fuzzyGet(word + ending, 1).keys()].filter((key) => key.endsWith(ending));
    const keys = uniq([word, ...edits, ...swapsOf(word).map((swapped) => swapped + ending)]);
    return keys.filter((key) => !keys.some((shorter) => shorter !== key && key.startsWith(shorter)));
  };

  /** `wanted` lists, for each word typed, the beginnings that may stand for it. */
  private collect(wanted: string[][], best: Latest<T>, accepts: (client: T) => boolean) {
    const candidates = wanted.map((keys) => keys.map((key) => this.beginnings.get(key) ?? []));
    const fewest = minBy(candidates, (groups) => sumBy(groups, ({ length }) => length)) ?? [];
    const hasAll = (words: string[]) =>
      wanted.every((keys) => keys.some((key) => words.some((w) => w.startsWith(key))));
    for (const group of fewest)
      for (const { entries, latest } of group) {
        if (latest <= best.bar) continue;
        for (const { client, seenAt, words } of entries) {
          if (seenAt > best.bar && (wanted.length === 1 || hasAll(words)) && accepts(client))
            best.offer(client, seenAt);
        }
      }
  }

  find(typed: string, limit: number, only: (client: T) => boolean = () => true): T[] {
    const readings = readingsOf(typed.slice(0, 2 * LIMITS.name));
    const offered = new Set<T>();
    const accepts = (client: T) => only(client) && !offered.has(client) && Boolean(offered.add(client));
    let found: T[] = [];
    for (const keysOf of [(word: string) => [word + END], (word: string) => [word], this.near]) {
      if (found.length >= limit) break;
      const best = new Latest<T>(limit - found.length);
      for (const words of readings) this.collect(words.map(keysOf), best, accepts);
      found = found.concat(best.items);
    }
    return found;
  }
}
