import { QUERIES } from '@/domain/sync/queries';
import { openSitting } from '@/services/casework/sitting';
import { closePhones, openPhone } from '@/tests/support/phone';
import { addClient } from '@/tests/support/records';
import { freshRegion, stored, TEAM, unlistRegion } from '@/tests/support/region';
import { until } from '@/tests/support/until';

afterEach(closePhones);
afterAll(unlistRegion);

test('an answer typed while another device completes the assessment is kept as a conflict', async () => {
  await freshRegion((region) => addClient(region, 'rosa'));
  const questions = [{ id: 'plan', text: 'Where will you go?', kind: 'text' }];
  const paper = { id: 'both', clientId: 'rosa', templateId: 'cold', title: 'Cold', questions };
  const [mobile, tablet] = await Promise.all([openPhone(TEAM.worker), openPhone(TEAM.worker)]);
  await Promise.all([mobile.synced(), tablet.synced()]);
  mobile.workspace.watch(QUERIES.assessmentsOf('rosa'));
  const seenAs = (state) => until(() => mobile.workspace.store.assessments.get('both')?.state === state);
  const [onMobile, onTablet] = [mobile, tablet].map(({ workspace }) => openSitting(workspace, paper));

  onTablet.enter('plan', 'The library');
  await seenAs('draft');
  onMobile.enter('plan', 'Her sister’s van');
  await onTablet.complete();
  await seenAs('completed');
  await onMobile.file();
  await mobile.sent();

  expect(await stored('assessments', 'both')).toMatchObject({ state: 'completed', answers: { plan: 'The library' } });
  expect(mobile.workspace.outbox.all()).toMatchObject([
    { state: 'conflict', fields: { answers: { plan: 'Her sister’s van' } } },
  ]);
});
