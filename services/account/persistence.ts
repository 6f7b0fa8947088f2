import { getReactNativePersistence } from 'firebase/auth';
import { vault } from '@/storage/vault';

/** Keeps the sign-in across restarts, sealed like everything else on the phone. */
export const persistence = getReactNativePersistence({
  getItem: (key) => vault.get<string>(key),
  setItem: (key, value) => vault.set([key, value]),
  removeItem: (key) => vault.remove(key),
});
