import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromByteArray, toByteArray } from 'base64-js';
import { inOrder } from '@/domain/in-order';
import type { Vault } from './device-storage';
import { seal, unseal } from './seal';

const pack = async (value: unknown) => fromByteArray(await seal(new TextEncoder().encode(JSON.stringify(value))));

async function unpack<T>(stored: string | null): Promise<T | null> {
  const bytes = stored === null ? null : await unseal(toByteArray(stored));
  return bytes && (JSON.parse(new TextDecoder().decode(bytes)) as T);
}

const keysUnder = async (prefix: string) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

// Sealing takes a moment, and a later remove must not overtake an earlier set.
const turn = inOrder();

export const vault: Vault = {
  get: (key) => turn(async () => unpack(await AsyncStorage.getItem(key))),
  values: <T>(prefix: string) =>
    turn(async () => {
      const keys = await keysUnder(prefix);
      const values = await Promise.all(keys.map(async (key) => unpack<T>(await AsyncStorage.getItem(key))));
      return values.filter((value) => value !== null);
    }),
  set: (...pairs) =>
    turn(async () =>
      AsyncStorage.multiSet(await Promise.all(pairs.map(async ([key, value]) => [key, await pack(value)] as const))),
    ),
  remove: (key) => turn(() => AsyncStorage.removeItem(key)),
  clear: (prefix) =>
    turn(async () => {
      await Promise.all((await keysUnder(prefix)).map((key) => AsyncStorage.removeItem(key)));
    }),
};
