import type { PushAddress, PushWords } from '@/domain/chat/push';

/** Where the stand-in for the relay leaves pushes: a database of the emulator's that no environment uses. */
export const TRAY = { database: 'push-tray', collection: 'pushes' };

export interface TrayPush extends PushWords {
  token: string;
  address: PushAddress;
}
