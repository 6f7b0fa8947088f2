import { updateCurrentUser } from 'firebase/auth';
import { DAY } from '@/domain/local-time';
import { creation } from '@/domain/sync/changes';
import { closePhones, openPhone } from '@/tests/support/phone';
import { addClient } from '@/tests/support/records';
import { freshRegion, stored, TEAM, unlistRegion } from '@/tests/support/region';
import { until } from '@/tests/support/until';

afterEach(closePhones);
afterAll(unlistRegion);

test('a launch offline with an expired token stays signed in, and renews the token to send its queue', async () => {
  await freshRegion((region) => addClient(region, 'rosa'));
  const phone = await openPhone(TEAM.worker);
  const auth = () => phone.session.backend.auth;
  const token = () => auth().currentUser.stsTokenManager;
  await phone.synced();
  await phone.workspace.replica.save();
  await phone.setSignal('cut');
  await phone.workspace.outbox.save(creation('notes', 'boots', { clientId: 'rosa', body: 'Needs boots' }));
  // The emulator's tokens last an hour, so the saved one is aged by hand.
  token().expirationTime = Date.now() - DAY;
  await updateCurrentUser(auth(), auth().currentUser);

  await phone.restart();
  await auth().authStateReady();
  await until(() => !phone.workspace.connection.isOnline());
  expect(token().expirationTime).toBeLessThan(Date.now());
  expect(phone.workspace.store.clients.get('rosa')).toBeDefined();
  expect(phone.workspace.outbox.all()).toMatchObject([{ recordId: 'boots', state: 'waiting' }]);

  await phone.setSignal('good');
  await phone.sent();
  await phone.synced();
  expect(await stored('notes', 'boots')).toMatchObject({ authorId: TEAM.worker.id });
  expect(token().expirationTime).toBeGreaterThan(Date.now());
});
