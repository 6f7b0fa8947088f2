import { spot } from '@/dev/sample/town';
import { hasArrived, hasStrayed, layCourse, locate } from '@/domain/directions/course';
import { guideAlong, travelTime } from '@/domain/directions/guidance';
import { fixAt, GROVE, ROUTE_TO_GROVE, step } from '@/tests/support/routes';

const toGrove = layCourse(spot(0, 0), ROUTE_TO_GROVE, GROVE);
const guide = (here, course = toGrove, previous = 0) => guideAlong(course, locate(course, here, previous), here);

test.each([
  [0, 0, 'Walk west on Main Street', 320, 630, 480],
  [-160, 10, 'Turn right onto Chandler Avenue', 160, 470, 360],
  [-320, 0, 'Turn right onto Chandler Avenue', 0, 310, 240],
  [-320, 125, 'Leave the road and head west', 125, 185, 150],
  [-340, 250, 'Head west, off the road', 40, 40, 40],
])('at %d, %d: %s', (east, north, instruction, toCue, left, seconds) => {
  const near = (value) => expect.closeTo(value, -1);
  const guidance = guide(spot(east, north));
  expect(guidance.cues[0]).toMatchObject({ instruction, metres: near(toCue) });
  expect(guidance).toMatchObject({ metres: near(left), seconds: near(seconds) });
});

test('the line holds only the street that is left, and the last stretch is apart from it', () => {
  const { street, offRoad } = guide(spot(-320, 100));
  expect(street.slice(1)).toEqual([spot(-320, 160), spot(-320, 250)]);
  expect(offRoad).toEqual([[spot(-320, 250), GROVE]]);
});

test('a walk that starts off the road leads to the street first', () => {
  const { cues } = guide(spot(0, -70), layCourse(spot(0, -70), ROUTE_TO_GROVE, spot(-325, 250)));
  expect(cues.map(({ instruction }) => instruction)).toEqual([
    'Head north to the street',
    'Walk west on Main Street',
    'Turn right onto Chandler Avenue',
    'Arrive at your destination',
  ]);
});

test('someone who has overshot a door on the street is pointed back to it', () => {
  const { cues } = guide(spot(-320, 290), layCourse(spot(0, 0), ROUTE_TO_GROVE, spot(-320, 250)), 550);
  expect(cues).toMatchObject([{ instruction: 'Head south', metres: expect.closeTo(40, 0) }]);
});

test('on a divided road, a fix that drifts to the far side does not skip the U-turn', () => {
  const steps = [
    step('straight', 'Drive east', 60, [0, 0], [600, 0]),
    step('uturn', 'Turn back', 60, [600, 0], [600, 20], [0, 20]),
  ];
  const course = layCourse(spot(0, 0), { steps }, spot(0, 20));
  expect(guide(spot(200, 14), course, 180).cues[0].turn).toBe('uturn');
  expect(guide(spot(200, 6), course, 1_000).cues[0].turn).toBe('arrive');
});

test.each([
  [49, 8, false],
  [51, 8, true],
  [90, 120, false],
  [130, 120, true],
])('%d m off with an accuracy of %d m: strayed is %s', (aside, accuracy, expected) => {
  const fix = fixAt(-100, -aside, accuracy);
  expect(hasStrayed(locate(toGrove, fix, 100), fix)).toBe(expected);
});

test('arrival needs a good fix, and survives drift but not a walk away', () => {
  expect(hasArrived(fixAt(-380, 230), GROVE, false)).toBe(true);
  expect(hasArrived(fixAt(-380, 230, 800), GROVE, false)).toBe(false);
  expect(hasArrived(fixAt(-380, 210), GROVE, false)).toBe(false);
  expect(hasArrived(fixAt(-380, 210), GROVE, true)).toBe(true);
  expect(hasArrived(fixAt(-380, 190), GROVE, true)).toBe(false);
});

test.each([
  [5, '1 min'],
  [3_590, '1 h'],
  [5_100, '1 h 25 min'],
])('%d seconds is %s', (seconds, words) => expect(travelTime(seconds)).toBe(words));
