/** Small JSON values, sealed. */
export interface Vault {
  get<T>(key: string): Promise<T | null>;
  /** Every value whose key starts with the prefix. */
  values<T>(prefix: string): Promise<T[]>;
  /** Saves all the pairs, or throws. */
  set(...pairs: [key: string, value: unknown][]): Promise<void>;
  remove(key: string): Promise<void>;
  clear(prefix: string): Promise<void>;
}

/** Larger things, sealed. A path is `folder/…/name`. */
export interface Files {
  read(path: string): Promise<Uint8Array | null>;
  /** A reader finds the old content or the new, never a part. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** The names of a folder's files. */
  list(folder: string): Promise<string[]>;
  remove(path: string): Promise<void>;
  clear(folder: string): Promise<void>;
}

export interface DeviceStorage {
  vault: Vault;
  files: Files;
}

export async function readJson<T>(files: Files, path: string): Promise<T | null> {
  const bytes = await files.read(path);
  return bytes && (JSON.parse(new TextDecoder().decode(bytes)) as T);
}

export const writeJson = (files: Files, path: string, value: unknown) =>
  files.write(path, new TextEncoder().encode(JSON.stringify(value)));

/** The same storage, with every key and path inside one folder. */
export function within({ vault, files }: DeviceStorage, folder: string): DeviceStorage & { wipe(): Promise<unknown> } {
  const at = (key: string) => `${folder}/${key}`;
  return {
    vault: {
      get: (key) => vault.get(at(key)),
      values: (prefix) => vault.values(at(prefix)),
      set: (...pairs) => vault.set(...pairs.map(([key, value]): [string, unknown] => [at(key), value])),
      remove: (key) => vault.remove(at(key)),
      clear: (prefix) => vault.clear(at(prefix)),
    },
    files: {
      read: (path) => files.read(at(path)),
      write: (path, bytes) => files.write(at(path), bytes),
      list: (path) => files.list(at(path)),
      remove: (path) => files.remove(at(path)),
      clear: (path) => files.clear(at(path)),
    },
    wipe: () => Promise.all([vault.clear(at('')), files.clear(folder)]),
  };
}
