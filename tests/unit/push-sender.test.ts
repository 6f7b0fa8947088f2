import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { range } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { pushSender } from '@/adapters/push-sender';

jest.mock('firebase-functions/logger', () => ({ info: jest.fn(), error: jest.fn() }));

let received, errors, outage, address;

/** gorush's POST /api/push with `sync: true` and its other defaults, behind a proxy that asks for a password. */
const relay = createServer(async (request, response) => {
  const reply = (code, body) => response.writeHead(code, { connection: 'close' }).end(JSON.stringify(body));
  const refuse = (code, message) => reply(code, { code, message });
  const { notifications } = await json(request);
  if (outage) return outage === 'hang up' ? request.socket.destroy() : refuse(outage, 'Unavailable');
  if (request.headers.authorization !== `Basic ${btoa('relay:a@b')}`) return refuse(401, 'Unauthorized');
  if (`${request.method} ${request.url}` !== 'POST /api/push') return refuse(404, 'Not found');
  if (!notifications?.every(({ tokens, platform }) => tokens && platform))
    return refuse(400, 'Missing notifications field.');
  if (notifications.length === 0) return refuse(400, 'Notifications field is empty.');
  if (notifications.length > 100)
    return refuse(400, `Number of notifications(${notifications.length}) over limit(100)`);
  received.push(...notifications);
  const logs = notifications
    .filter(({ tokens: [token] }) => token in errors)
    .map(({ notif_id, message, platform, tokens: [token] }) => ({
      notif_id,
      message,
      type: 'failed-push',
      platform: platform === 1 ? 'ios' : 'android',
      token: '*'.repeat(token.length),
      error: errors[token],
    }));
  reply(200, { counts: notifications.length, logs, success: 'ok' });
});

const send = (tokens) =>
  pushSender.send('incidents_flood', {
    title: 'New message',
    body: 'Wren wrote.',
    environmentId: 'north',
    recipients: Object.entries(tokens).map(([userId, token]) => ({ userId, token })),
  });

beforeAll(async () => {
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  address = `127.0.0.1:${relay.address().port}/api/push`;
});
beforeEach(() => {
  [received, errors, outage] = [[], {}, null];
  jest.clearAllMocks();
  process.env.ROOFWARD_PUSH_RELAY_URL = `http://relay:a%40b@${address}`;
  process.env.ROOFWARD_IOS_BUNDLE_ID = 'org.example.roofward';
});
afterAll(() => once(relay.close(), 'close'));

test('each platform gets the request that the relay documents', async () => {
  expect(await send({ kofi: 'ios:ab12', cleo: 'android:cd:34' })).toEqual([]);
  const shared = (userId) => ({
    notif_id: userId,
    title: 'New message',
    message: 'Wren wrote.',
    priority: 'high',
    sound: 'default',
  });
  expect(received).toEqual([
    {
      ...shared('kofi'),
      platform: 1,
      data: { body: { environmentId: 'north', userId: 'kofi', channel: 'incidents_flood' } },
      tokens: ['ab12'],
      topic: 'org.example.roofward',
      push_type: 'alert',
      collapse_id: 'incidents_flood',
    },
    {
      ...shared('cleo'),
      platform: 2,
      data: { body: '{"environmentId":"north","userId":"cleo","channel":"incidents_flood"}' },
      tokens: ['cd:34'],
      android: { notification: { channel_id: 'team', tag: 'incidents_flood' } },
    },
  ]);
});

test('dead tokens are reported although the relay masks them, and a fault of the relay’s own costs no token', async () => {
  errors = {
    a: 'Unregistered',
    b: 'BadDeviceToken',
    c: 'Requested entity was not found.',
    d: 'InvalidRegistration',
    secret: 'Post https://api.push.apple.com/3/device/secret: remote error: tls: revoked certificate',
  };
  const dead = await send({
    a: 'ios:a',
    b: 'ios:b',
    c: 'android:c',
    d: 'android:d',
    e: 'ios:secret',
    f: 'ios:f',
    g: 'no platform',
  });
  expect(dead.map(({ userId }) => userId)).toEqual(['a', 'b', 'c', 'd', 'g']);
  expect(logger.error.mock.calls).toEqual([[expect.not.stringContaining('secret'), { count: 1 }]]);
});

test('250 recipients stay within the relay’s limit for one request', async () => {
  await send(Object.fromEntries(range(250).map((index) => [`user-${index}`, `ios:${index}`])));
  expect(received).toHaveLength(250);
});

test.each([503, 429, 'hang up'])('an outage (%s) throws, so that the trigger runs again', async (kind) => {
  outage = kind;
  await expect(send({ kofi: 'ios:a' })).rejects.toMatchObject({
    message: expect.stringMatching(/answered|fetch failed/),
  });
});

test('a refusal is logged and not repeated', async () => {
  process.env.ROOFWARD_PUSH_RELAY_URL = `http://${address}`;
  expect(await send({ kofi: 'ios:a' })).toEqual([]);
  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('refused'), { status: 401 });
});

test('with no relay set, the log says that nothing was sent', async () => {
  delete process.env.ROOFWARD_PUSH_RELAY_URL;
  expect(await send({ kofi: 'ios:a' })).toEqual([]);
  expect(logger.info).toHaveBeenCalledWith(expect.stringContaining('No push was sent'));
});
