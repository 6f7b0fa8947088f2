import { mapValues } from 'es-toolkit';
import { setServerClock } from '@/dev/adapters/server-clock';
import { openInbox } from '@/dev/inbox';
import { sampleEnvironment } from '@/dev/sample/environments';
import { storeDocuments } from '@/dev/sample/store';
import { noticeOf, SENDING_AT_MOST } from '@/domain/hazards/notice';
import { readRecord } from '@/domain/sync/wire';
import { deliverHazard } from '@/functions/src/hazards/deliver';
import { databaseOf } from '@/functions/src/platform/databases';
import { HERE } from '@/tests/support/records';
import { emptyDatabase } from '@/tests/support/region';

jest.mock('firebase-functions/logger');

// No trigger watches this database, so each test decides how often delivery runs.
const environment = sampleEnvironment('test-hazards', 'Test Region');
const db = databaseOf(environment.id);
const deliver = (to = 'untried') => deliverHazard(environment, 'one', to);
const report = async () => readRecord('hazardReports', await db.doc('hazardReports/one').get());
const outcomes = async () => mapValues((await report()).deliveries, ({ state, reason }) => reason ?? state);
const reached = () => inbox.received.map(({ to }) => to).sort();
let inbox;

const file = (fields = {}) =>
  storeDocuments(environment.id, [
    ['providers/fire', { contactChannel: 'mailto:duty@fire.test' }],
    ['providers/works', { contactChannel: `${inbox.url}/works` }],
    ['providers/phone', { contactChannel: '555-0100' }],
    [
      'hazardReports/one',
      { ...HERE, type: 'Waste', description: '', createdAt: Date.now(), providerIds: ['fire', 'works'], ...fields },
    ],
  ]);

beforeEach(async () => {
  await emptyDatabase(environment.id);
  inbox = await openInbox('shared by both sides');
  Object.assign(process.env, inbox.settings);
});
afterEach(() => {
  inbox.close();
  setServerClock(null);
});

test('repeated and overlapping triggers send each provider one notice', async () => {
  await file({ providerIds: ['fire', 'works', 'fire'] });
  await Promise.all([deliver(), deliver()]);
  await deliver();
  await deliver('failed');
  expect(reached()).toEqual(['duty@fire.test', 'works']);
  expect(await report()).toMatchObject({ status: 'sent' });
});

test('a failure is shown for that provider, a repeated trigger leaves it, and Retry goes to them alone', async () => {
  inbox.refusing.add('duty@fire.test');
  await file();
  await deliver();
  inbox.refusing.clear();
  await deliver();
  expect(await outcomes()).toEqual({ fire: 'The mail server did not accept their address.', works: 'sent' });
  expect(await report()).toMatchObject({ status: 'failed' });

  await deliver('failed');
  expect(reached()).toEqual(['duty@fire.test', 'works']);
  expect(await report()).toMatchObject({ status: 'sent' });
});

test('markup, line breaks and formulas stay text, and add no header or recipient', async () => {
  const description = '<b>Wet</b> =1+1 ☔\n.\nMuñoz Street';
  await file({ type: 'Waste\r\nBcc: other@fire.test', description });
  await deliver();
  const { subject, text } = noticeOf(await report(), environment);
  expect(subject).toBe('Hazard report from Test Region: Waste Bcc: other@fire.test');
  expect(text).toContain(description);
  expect(reached()).toEqual(['duty@fire.test', 'works']);
  expect(inbox.received).toMatchObject([
    { subject, text },
    { subject, text },
  ]);
  expect(inbox.received.some(({ html }) => html)).toBe(false);
});

test('what is not set up, not listed or not an address says so, and is never shown as sent', async () => {
  Object.assign(process.env, { ROOFWARD_SMTP_URL: '', ROOFWARD_WEBHOOK_SECRET: '' });
  await file({ providerIds: ['fire', 'works', 'phone', 'gone'] });
  await deliver();
  expect(await outcomes()).toEqual({
    fire: expect.stringContaining('not set up'),
    works: expect.stringContaining('not set up'),
    phone: expect.stringContaining('no usable address'),
    gone: 'This provider is no longer listed.',
  });
  expect(reached()).toEqual([]);
});

test('a wrong signature, and servers that are down, are failures', async () => {
  process.env.ROOFWARD_WEBHOOK_SECRET = 'another';
  await file({ providerIds: ['works'] });
  await deliver();
  expect(await outcomes()).toEqual({ works: 'Their system did not accept it.' });

  await file();
  inbox.close();
  await deliver();
  expect(await outcomes()).toEqual({
    fire: 'The mail server could not be reached.',
    works: 'Their system did not answer.',
  });
});

test('a delivery cut short by a crash is not repeated unasked, but can be retried once it is overdue', async () => {
  await file({ providerIds: ['works'], deliveries: { works: { state: 'sending', at: Date.now() } } });
  await deliver('failed');
  setServerClock(new Date(Date.now() + SENDING_AT_MOST));
  await deliver();
  expect(reached()).toEqual([]);
  await deliver('failed');
  expect(reached()).toEqual(['works']);
});
