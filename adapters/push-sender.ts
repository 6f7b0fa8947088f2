import { chunk, partition } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { ANDROID_CHANNEL, type PushAddress, type PushMessage, type Recipient } from '@/domain/chat/push';
import type { PushSender } from '@/services/push/push-service';

/** gorush's default `max_notification`. */
const PER_REQUEST = 100;
const TIMEOUT = 20_000;
const TOKEN = /^(ios|android):(.+)$/;
// Apple's reasons, then Google's.
const DEAD_TOKEN =
  /^(Unregistered|ExpiredToken|BadDeviceToken)$|NotRegistered|InvalidRegistration|Requested entity was not found|not a valid FCM registration token/;

const relayAnswer = z.object({
  logs: z.array(z.object({ type: z.string(), notif_id: z.string().optional(), error: z.string().default('') })),
});

/** One for each recipient: the relay masks tokens in its answer, so only `notif_id` can say whose failed. */
function notificationFor({ userId, token }: Recipient, channel: string, { environmentId, title, body }: PushMessage) {
  const [, platform, deviceToken] = TOKEN.exec(token) ?? [];
  const address: PushAddress = { environmentId, userId, channel };
  // A later push on a channel replaces the earlier one. Apple allows this id 64 bytes.
  const tag = channel.slice(-64);
  return {
    notif_id: userId,
    tokens: [deviceToken],
    title,
    message: body,
    priority: 'high',
    sound: 'default',
    // expo-notifications hands the app what it finds under `body`. Google carries only strings, and not every gorush
    // turns an object into JSON.
    data: { body: platform === 'ios' ? address : JSON.stringify(address) },
    // On Android a `topic` would mean a broadcast.
    ...(platform === 'ios'
      ? { platform: 1, topic: process.env.ROOFWARD_IOS_BUNDLE_ID, push_type: 'alert', collapse_id: tag }
      : { platform: 2, android: { notification: { channel_id: ANDROID_CHANNEL, tag } } }),
  };
}

/** Resolves with the ids of the notifications whose tokens are dead. */
async function post(relay: string, notifications: object[]) {
  const { origin, pathname, search, username, password } = new URL(relay);
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const response = await fetch(origin + pathname + search, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(username && { authorization: `Basic ${credentials}` }) },
    body: JSON.stringify({ notifications }),
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT),
  });
  const { ok, status } = response;
  if (status >= 500 || status === 429) throw new Error(`The push relay answered ${status}`);
  if (!ok) {
    logger.error('The push relay refused a request. Check its address and credentials.', { status });
    return [];
  }
  const failures = relayAnswer.parse(await response.json()).logs.filter(({ type }) => type === 'failed-push');
  const [dead, others] = partition(failures, ({ error }) => DEAD_TOKEN.test(error));
  // The relay's words can hold a token, so they stay in its own log.
  if (others.length > 0) logger.error('The push relay could not deliver. Its log says why.', { count: others.length });
  return dead.map(({ notif_id }) => notif_id);
}

/** Posts to the organisation's own relay, in gorush's format. */
export const pushSender: PushSender = {
  async send(channel, message) {
    const relay = process.env.ROOFWARD_PUSH_RELAY_URL;
    if (!relay) {
      logger.info('No push was sent, because ROOFWARD_PUSH_RELAY_URL is not set.');
      return [];
    }
    const notifications = message.recipients
      .filter(({ token }) => TOKEN.test(token))
      .map((recipient) => notificationFor(recipient, channel, message));
    const answers = await Promise.all(chunk(notifications, PER_REQUEST).map((part) => post(relay, part)));
    const dead = new Set(answers.flat());
    return message.recipients.filter(({ userId, token }) => dead.has(userId) || !TOKEN.test(token));
  },
};
