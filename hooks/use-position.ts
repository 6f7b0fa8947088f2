import { useSyncExternalStore } from 'react';
import { watchPosition } from '@/adapters/location';
import { createTracker } from '@/services/location';

const { subscribe, current, retry } = createTracker(watchPosition);

/** Where the phone is. `retry` asks for permission again, and opens Settings if the system will not. */
export function usePosition() {
  const { status, here } = useSyncExternalStore(subscribe, current);
  return { status, here, retry };
}
