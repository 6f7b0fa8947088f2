import type { PushAddress, PushMessage, Recipient } from '@/domain/chat/push';

export interface PushService {
  /** This phone's token, or null without permission. It asks for permission at most once a launch. */
  register(): Promise<string | null>;
  /** Stops pushes to this phone, and clears those that it still shows. */
  unregister(): Promise<unknown>;
  /** Reports taps, the one that launched the app included. Returns the function that stops it. */
  onTap(handler: (address: PushAddress) => void): () => void;
  /** Decides whether a push that arrives while the app is in front is shown. Returns the function that stops it. */
  onArrive(shouldShow: (address: PushAddress) => boolean): () => void;
  /** Resolves with the recipients whose tokens are dead. Throws if another try might work. */
  send(channel: string, message: PushMessage): Promise<Recipient[]>;
}

// The halves are bundled apart: one into the functions, and one into the app.
export type PushSender = Pick<PushService, 'send'>;
export type PushReceiver = Omit<PushService, 'send'>;
