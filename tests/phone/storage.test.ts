import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { readJson, writeJson } from '@/storage/device-storage';
import { files } from '@/storage/files';
import { vault } from '@/storage/vault';

// The package's own browser module does the same AES-GCM as its native one.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => require('expo-crypto/build/aes/ExpoCryptoAES.web'));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(async () => null), setItemAsync: jest.fn() }));

const NOTE = { body: 'Rosa Muñoz sleeps under the east ramp 🔥' };

test('the outbox’s values are sealed in AsyncStorage, under one key kept in the secure store', async () => {
  await vault.set(['outbox/1', NOTE], ['outbox/2', NOTE], ['other', 1]);
  const [first, second] = [await AsyncStorage.getItem('outbox/1'), await AsyncStorage.getItem('outbox/2')];
  expect(Buffer.from(first, 'base64').toString()).not.toContain('Rosa');
  expect(first).not.toBe(second);
  expect(await vault.values('outbox/')).toEqual([NOTE, NOTE]);
  expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(1);

  await vault.clear('outbox/');
  expect(await AsyncStorage.getAllKeys()).toEqual(['other']);
});

test('a value sealed on another phone reads as absent, and hides no other', async () => {
  await vault.set(['mixed/ours', NOTE]);
  await AsyncStorage.setItem('mixed/theirs', Buffer.alloc(64, 7).toString('base64'));
  expect(await vault.values('mixed/')).toEqual([NOTE]);
});

test('files are sealed, replaced whole, and cleared by folder', async () => {
  await writeJson(files, 'cache/clients/0', 'older');
  await writeJson(files, 'cache/clients/0', NOTE);
  expect(Buffer.from(await new File(Paths.document, 'cache/clients/0').bytes()).toString()).not.toContain('Rosa');
  expect([await readJson(files, 'cache/clients/0'), await files.list('cache/clients')]).toEqual([NOTE, ['0']]);

  await files.clear('cache');
  expect([await files.read('cache/clients/0'), await files.list('cache/clients')]).toEqual([null, []]);
});
