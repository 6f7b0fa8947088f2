import { onWritten } from '@/functions/src/platform/triggers';
import { announceMessage, announcePlacement } from './news';
import { tidyTokens } from './tokens';

export const push = {
  messages: onWritten('channels/{channel}/messages/{id}', announceMessage),
  placements: onWritten('reservations/{id}', announcePlacement),
  tokens: onWritten('users/{id}', tidyTokens),
};
