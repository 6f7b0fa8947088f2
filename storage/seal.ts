import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const KEY_NAME = 'roofward.storage-key';
// Readable while the phone is locked in a pocket, so that a sync under way can finish. It never leaves the device.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function loadKey() {
  const saved = await SecureStore.getItemAsync(KEY_NAME, ACCESS);
  if (saved) return AESEncryptionKey.import(saved, 'hex');
  const key = await AESEncryptionKey.generate();
  await SecureStore.setItemAsync(KEY_NAME, await key.encoded('hex'), ACCESS);
  return key;
}

let loaded: ReturnType<typeof loadKey> | undefined;
const deviceKey = () => (loaded ??= loadKey());

export const seal = async (bytes: Uint8Array): Promise<Uint8Array> =>
  (await aesEncryptAsync(bytes, await deviceKey())).combined('bytes');

/** Null for bytes that this device's key did not seal, such as a backup restored from another phone. */
export async function unseal(bytes: Uint8Array): Promise<Uint8Array | null> {
  const key = await deviceKey();
  try {
    return await aesDecryptAsync(AESSealedData.fromCombined(bytes), key);
  } catch {
    return null;
  }
}
