import type { Device } from '@/services/workspace';

/** A phone's storage and radio, in memory. Hand it to a second session to "restart the app". */
export function memoryDevice() {
  const values = new Map<string, string>();
  const bytes = new Map<string, Uint8Array>();
  const listeners = new Set<(connected: boolean) => void>();
  const under = (map, prefix): string[] => [...map.keys()].filter((key) => key.startsWith(prefix));
  const requireRoom = () => {
    if (device.full) throw new Error('No space left on device');
  };

  const device: Device & { full: boolean; keys(): string[]; announce(connected: boolean): void } = {
    full: false,
    keys: () => [...values.keys(), ...bytes.keys()],
    announce: (connected) => listeners.forEach((listener) => listener(connected)),
    watchNetwork(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    vault: {
      get: async (key) => JSON.parse(values.get(key) ?? 'null'),
      values: async (prefix) => under(values, prefix).map((key) => JSON.parse(values.get(key))),
      async set(...pairs) {
        requireRoom();
        for (const [key, value] of pairs) values.set(key, JSON.stringify(value));
      },
      remove: async (key) => void values.delete(key),
      clear: async (prefix) => under(values, prefix).forEach((key) => values.delete(key)),
    },
    files: {
      read: async (path) => bytes.get(path) ?? null,
      async write(path, content) {
        requireRoom();
        bytes.set(path, content);
      },
      list: async (folder) => under(bytes, `${folder}/`).map((path) => path.slice(folder.length + 1)),
      remove: async (path) => void bytes.delete(path),
      clear: async (folder) => under(bytes, `${folder}/`).forEach((path) => bytes.delete(path)),
    },
  };
  return device;
}
