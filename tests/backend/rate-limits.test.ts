import { countBy, range } from 'es-toolkit';
import { HOUR, MINUTE } from '@/domain/local-time';
import { retryHazard } from '@/functions/src/hazards';
import { receivePart } from '@/functions/src/media/upload';
import { markedPhoto } from '@/tests/support/photos';
import { db, freshRegion, TEAM, TEST_REGION, unlistRegion } from '@/tests/support/region';

// The handlers run in this process, so that the emulator's own counts are left for other tests.
const outcomeOf = (call) =>
  call.then(
    () => 'accepted',
    (error) => error.reason ?? error.details.reason,
  );
const tally = async (count, call) => countBy(await Promise.all(range(count).map(() => call())), String);

function skipAhead(span) {
  const now = performance.now.bind(performance);
  jest.spyOn(performance, 'now').mockImplementation(() => now() + span);
}

beforeAll(() => freshRegion());
afterEach(() => jest.restoreAllMocks());
afterAll(unlistRegion);

test('one user may begin 2,000 uploads an hour, sound or not, which holds up nobody else', async () => {
  const bytes = await markedPhoto();
  const upload = ({ id }, length = bytes.length) =>
    outcomeOf(receivePart(db, { key: `by-${id}`, ownerId: id, bytes, offset: 0, length }));

  expect(await tally(2_000, () => upload(TEAM.worker, 1))).toEqual({ invalid: 2_000 });
  expect(await upload(TEAM.worker)).toBe('too-many');
  expect(await upload(TEAM.colleague)).toBe('accepted');
  skipAhead(HOUR);
  expect(await upload(TEAM.worker)).toBe('accepted');
});

test('one user may retry hazard notices 20 times a minute, which holds up nobody else', async () => {
  const data = { environmentId: TEST_REGION.id, reportId: 'gone' };
  const retry = ({ id }) => outcomeOf(retryHazard.run({ data, auth: { uid: id, token: {} } }));

  expect(await tally(22, () => retry(TEAM.worker))).toEqual({ 'not-found': 20, 'too-many': 2 });
  expect(await retry(TEAM.colleague)).toBe('not-found');
  skipAhead(MINUTE);
  expect(await retry(TEAM.worker)).toBe('not-found');
});
