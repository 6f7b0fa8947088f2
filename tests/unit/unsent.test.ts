import { dependantsOf, heldUpIn, wordsOf } from '@/domain/sync/unsent';

const entry = (recordId, fields = {}, baseRev = 0) => ({ id: `${recordId}@${baseRev}`, recordId, fields, baseRev });
const ids = (entries) => entries.map(({ id }) => id);

test.each([
  [{ clientId: 'rosa', body: 'Line one\nLine two' }, undefined, 'Line one\nLine two'],
  [
    { firstName: 'Lee', alias: '', birthYear: null, description: 'Red hat' },
    {},
    'First name: Lee\nDescription: Red hat',
  ],
  [{ lat: 44.5 }, { lat: 1, lng: -123 }, 'Position: 44.50000, -123.00000'],
  [{ incidentId: 'flood', targetId: 'rosa', linked: true }, {}, ''],
  [
    { answers: { nights: 0, place: 'Car' } },
    {
      questions: [
        { id: 'nights', text: 'Nights outside?' },
        { id: 'pets', text: 'Pets?' },
        { id: 'place', text: 'Sleeps in' },
      ],
    },
    'Nights outside? 0\nSleeps in: Car',
  ],
])('the user’s own words in %j, and no ids', (fields, record, words) => {
  expect(wordsOf(fields, record)).toBe(words);
});

test('a new client takes their edits, encounter and its messages with them, and nobody else’s', () => {
  const entries = [
    entry('lee'),
    entry('met', { clientId: 'lee' }),
    entry('lee', { alias: 'Moth' }, 1),
    entry('note', { clientId: 'rosa' }),
    entry('hello', { channel: 'encounters_met' }),
    entry('met', { note: 'Cold' }, 1),
  ];
  expect(ids(dependantsOf(entries[0], entries).lost)).toEqual(['met@0', 'lee@1', 'hello@0', 'met@1']);
  expect(dependantsOf(entries[2], entries).lost).toEqual([]);
});

test('a hazard report outlives its photo, but the photo does not outlive the report', () => {
  const photo = entry('photo', { parentKind: 'hazardReports', parentId: 'fire' });
  const report = entry('fire', { photoKey: 'photo' });
  expect(dependantsOf(photo, [photo, report])).toEqual({ lost: [], freed: [report] });
  expect(dependantsOf(report, [photo, report])).toEqual({ lost: [photo], freed: [] });
});

test('a failure holds up what depends on it and its later edits, and nothing else', () => {
  const entries = [
    { ...entry('lee'), state: 'failed' },
    entry('boots', { clientId: 'lee' }),
    { ...entry('rosa', { alias: 'Wren' }, 1), state: 'failed' },
    entry('rosa', { alias: 'Moth' }, 2),
    entry('socks', { clientId: 'rosa' }),
  ].map((one, order) => ({ state: 'waiting', order, ...one }));
  expect(ids([...heldUpIn(entries)])).toEqual(['boots@0', 'rosa@2']);
});
