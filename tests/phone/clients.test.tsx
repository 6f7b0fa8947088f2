import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay, range } from 'es-toolkit';
import { WORDING } from '@/constants/wording';
import { LOGINS } from '@/dev/logins';
import { RIVER_COUNTY } from '@/dev/sample/environments';
import { bareRegion } from '@/dev/sample/river-county';
import { TEMPLATES } from '@/dev/sample/templates';
import { chartedMonths } from '@/domain/clients/service-use';
import { HOUR, localTime } from '@/domain/local-time';
import { Refusal } from '@/domain/refusal';
import { PAGE_SIZE } from '@/domain/sync/queries';
import { memoryDevice } from '@/tests/support/memory-device';
import { addClient } from '@/tests/support/records';
import { openApp } from './support/open-app';

const { worker, colleague } = LOGINS;
const press = async (name, role = 'button') => {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const type = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const verbs = ({ outbox }) => outbox.all().flatMap(({ activity }) => activity?.verb ?? []);

function withRosa(fill = (_region) => {}) {
  const region = bareRegion(RIVER_COUNTY);
  addClient(region, 'rosa', { by: worker.id, alias: 'Sparrow', birthYear: 1980 });
  region.put('assessmentTemplates', 'cold', TEMPLATES['cold-weather']);
  fill(region);
  return region;
}

test('New client refuses a blank name, offers a match, outlasts a full disk and saves with its encounter', async () => {
  const device = memoryDevice();
  const { workspace } = await openApp({ at: 'clients', region: withRosa(), device });
  await press('New client');
  await type('First name', '   ');
  await type('Birth year', '2999');
  await sees(/^Within /);
  await press('Save client');
  await sees('Enter a first name or an alias');
  await sees('That year is in the future');

  await type('First name', 'Roza');
  await type('Birth year', '1980');
  await sees('Already on record?');
  device.full = true;
  await press('Save client');
  await sees(WORDING.storageFull);
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Roza');
  expect(verbs(workspace)).toEqual([]);

  device.full = false;
  await press('Save client');
  await sees('Born 1980 · seen just now');
  await sees('Pending');
  expect(verbs(workspace)).toEqual(['created client', 'logged encounter']);
  expect(workspace.drafts.get('client/new')).toBeUndefined();
});

test('an edit sends only what was changed, against the version that the form opened on', async () => {
  const { workspace, region, sync } = await openApp({ at: 'client/rosa', region: withRosa() });
  await press('Edit client');
  await type('Alias', 'Wren');
  region.put('clients', 'rosa', { description: 'From another phone', rev: 2 });
  await sync();
  await press('Save client');
  expect(workspace.outbox.all().map(({ baseRev, fields }) => ({ baseRev, fields }))).toEqual([
    { baseRev: 1, fields: { alias: 'Wren' } },
  ]);
});

test.each([
  ['conflicts with a newer change to its own field', { alias: 'Robin' }, 1],
  ['goes on top of a newer change to another field', { description: 'Red hat' }, 2],
])('a restored draft of an edit %s', async (_, elsewhere, baseRev) => {
  const { workspace, region, sync } = await openApp({ at: 'client/rosa', region: withRosa() });
  await press('Edit client');
  await type('Alias', 'Wre');
  await press('Back');
  region.put('clients', 'rosa', { ...elsewhere, rev: 2 });
  await sync();
  await press('Edit client');
  await type('Alias', 'Wren');
  await press('Save client');
  expect(workspace.outbox.all()).toEqual([expect.objectContaining({ baseRev, fields: { alias: 'Wren' } })]);
});

test("a link cannot open a colleague's note for editing", async () => {
  const region = withRosa((made) =>
    made.create('notes', 'theirs', { clientId: 'rosa', body: 'Hello' }, colleague.id, 1),
  );
  await openApp({ at: 'note-form?clientId=rosa&id=theirs', region });
  await sees('This belongs to a colleague');
});

test('every tab has exactly one Place client button', async () => {
  await openApp({ at: 'client/rosa?tab=unknown', region: withRosa() });
  for (const name of ['Notes', 'Assessments', 'Services', 'Encounters', 'Placements']) {
    await press(name, 'tab');
    expect(screen.getByRole('tab', { name })).toBeSelected();
    expect(screen.getAllByRole('button', { name: 'Place client' })).toHaveLength(1);
  }
});

test('a note that is too long is kept whole, comes back as a draft, and is discarded only on request', async () => {
  await openApp({ at: 'client/rosa?tab=notes', region: withRosa() });
  await press('Add case note');
  await type('Note', 'a'.repeat(5_001));
  await press('Save note');
  await sees('Use at most 5,000 characters');
  await press('Back');
  await press(/Your note is not saved yet/);
  await sees('5,001 / 5,000');
  await press(/Your unsaved draft is back/);
  await press('Discard draft');
  await sees('0 / 5,000');
  await press('Back');
  expect(screen.queryByText(/not saved yet/)).toBeNull();
});

test('an edit that was left says so on its note, and once saved the note is marked as edited', async () => {
  const region = withRosa((made) => made.create('notes', 'mine', { clientId: 'rosa', body: 'Boots' }, worker.id, 1));
  await openApp({ at: 'client/rosa?tab=notes', region });
  await press('Edit note');
  await type('Note', 'Boots, size 7');
  await press('Back');
  expect(screen.queryByText(/edited$/)).toBeNull();
  await press(/Your edit is not saved yet/);
  await press('Save note');
  await sees(/ · edited$/);
  expect(screen.queryByText(/not saved yet/)).toBeNull();
});

test('a name that is not found starts a new client, but never replaces one who is half entered', async () => {
  await openApp({ at: 'clients', region: withRosa() });
  for (const sought of ['zebedee ', 'quill']) {
    await type('Search by name or alias', sought);
    await press('Add this person');
    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Zebedee');
    await press('Back');
  }
  await press('Clear search');
  await sees('Your new client is not saved yet');
});

test('of 1,000 notes, only the latest are drawn', async () => {
  const region = withRosa((made) =>
    range(1_000).forEach((n) => made.create('notes', `n${n}`, { clientId: 'rosa', body: `Visit ${n}` }, worker.id, n)),
  );
  await openApp({ at: 'client/rosa?tab=notes', region });
  await sees('Visit 999');
  expect(screen.getAllByText(/^Visit/).length).toBeLessThanOrEqual(PAGE_SIZE);
});

test('an assessment writes once to start, once to leave and once to complete, however much is typed', async () => {
  const device = memoryDevice();
  const { workspace, region, sync } = await openApp({ at: 'client/rosa?tab=assessments', region: withRosa(), device });
  await press(/Cold-weather check/);
  await press('Back');
  expect(verbs(workspace)).toEqual([]);

  await press(/Cold-weather check/);
  for (const yes of await screen.findAllByRole('radio', { name: 'Yes' })) await act(async () => fireEvent.press(yes));
  for (const typed of ['T', 'The', 'The library']) await type(/if it freezes/, typed);
  region.put('assessmentTemplates', 'cold', { questions: TEMPLATES['first-contact'].questions });
  await sync();
  await press('Complete');
  await sees('Not answered yet');
  await press('Back');
  await waitFor(() => expect(verbs(workspace)).toEqual(['started assessment', 'continued assessment']));

  await press(/Your draft · 3 of 4 answered/);
  await type(/hot meals/, 'none');
  await press('Complete');
  await sees('Question 3: Enter a number, such as 0 or 2.5');
  await type(/hot meals/, '0');
  device.full = true;
  await press('Complete');
  await sees(WORDING.storageFull);
  device.full = false;
  await press('Complete');
  await sees(/^Completed \d+ \w+ · /);
  expect(verbs(workspace)).toEqual(['started assessment', 'continued assessment', 'completed assessment']);
  expect(workspace.store.assessments.all()).toMatchObject([
    { answers: { dry: 'Yes', numb: 'Yes', meals: 0, plan: 'The library' } },
  ]);
  expect(workspace.drafts.get('assessment/rosa/cold')).toBeUndefined();
});

test('answers typed while another device completes the assessment are queued against the draft, not dropped', async () => {
  const draft = { clientId: 'rosa', templateId: 'cold', answers: {}, state: 'draft', completedAt: null };
  const region = withRosa((made) =>
    made.create('assessments', 'both', { ...TEMPLATES['cold-weather'], ...draft }, worker.id, 1),
  );
  const { workspace, sync } = await openApp({ at: 'assessment?clientId=rosa&id=both', region });
  await type(/if it freezes/, 'Her sister’s van');
  const answers = { dry: 'Yes', numb: 'No', meals: 1, plan: 'The library' };
  region.put('assessments', 'both', { answers, state: 'completed', completedAt: 2, rev: 2 });
  await sync();
  await sees('The library');
  expect(workspace.outbox.all()).toMatchObject([{ baseRev: 1, fields: { answers: { plan: 'Her sister’s van' } } }]);

  await act(() => workspace.outbox.markRefused(workspace.outbox.all()[0].id, new Refusal('conflict', 'Kept.')));
  await press('See yours');
  await sees(/Her sister’s van/);
  expect(screen.queryByRole('button', { name: 'Use mine' })).toBeNull();
});

test('offline, completed assessments that the phone lacks are owned up to', async () => {
  const region = withRosa((made) => made.put('clients', 'rosa', { completedAssessmentIds: ['elsewhere'] }));
  const { setOnline } = await openApp({ at: 'client/rosa?tab=assessments', region });
  await setOnline(false);
  await sees('1 completed assessment is not on this phone');
});

test('the chart adds up six months that span several pages', async () => {
  const months = chartedMonths(localTime(Date.now(), RIVER_COUNTY.timezone).date);
  const region = withRosa((made) =>
    range(120).forEach((n) =>
      made.create(
        'services',
        `s${n}`,
        { clientId: 'rosa', serviceType: 'Meal', quantity: 2, date: months[n % 6], notes: '' },
        worker.id,
        n,
      ),
    ),
  );
  await openApp({ at: 'client/rosa?tab=services', region });
  await sees('240 in all');
  await press('Log service');
  await press('Save service');
  await sees('Check the service');
  await press('Blanket', 'radio');
  await press('Save service');
  await sees('241 in all');
  await sees('41 in all');
});

test("a new encounter moves the client's pin and opens its chat", async () => {
  const { workspace } = await openApp({ at: 'client/rosa?tab=encounters', region: withRosa() });
  await press('New encounter');
  await sees(/^Within /);
  await press('Save encounter');
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  const [{ lat, lng, at }] = workspace.store.encounters.all();
  expect(workspace.store.clients.get('rosa').lastSeen).toEqual({ lat, lng, at });
});

test('a draft finished hours later keeps its own time and place, and offers here and now', async () => {
  const { workspace } = await openApp({ at: 'client/rosa?tab=encounters', region: withRosa() });
  const met = { lat: 44, lng: -123, accuracy: 9, at: Date.now() - 3 * HOUR };
  const lastSeen = () => workspace.store.clients.get('rosa').lastSeen;
  async function finishDraft(...taps) {
    act(() => workspace.drafts.set('encounter/rosa/new', { note: 'Asleep', met }));
    for (const name of ['New encounter', ...taps]) await press(name);
    await sees(/^Within /);
    await press('Save encounter');
    await press('Back');
  }

  await finishDraft();
  expect(met).toMatchObject(lastSeen());
  await finishDraft(/here and now/);
  expect(lastSeen().lat).not.toBe(met.lat);
  expect(lastSeen().at).toBeGreaterThan(met.at + HOUR);
});

test('an open profile brings its other tabs to the phone too', async () => {
  const { watch } = (await openApp({ at: 'client/rosa' })).workspace;
  const asked = () => watch.mock.calls.flatMap(([{ kind, where }]) => (where.clientId === 'rosa' ? kind : []));
  await act(() => delay(1_100));
  expect(new Set(asked())).toEqual(new Set(['reservations', 'notes', 'assessments', 'services', 'encounters']));
});
