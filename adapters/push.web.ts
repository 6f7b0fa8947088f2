import { asyncNoop, noop } from 'es-toolkit';
import type { PushReceiver } from '@/services/push/push-service';

/** The relay reaches phones only, so a browser is as a phone that denied permission. */
export const push: PushReceiver = {
  register: async () => null,
  unregister: asyncNoop,
  onTap: () => noop,
  onArrive: () => noop,
};
