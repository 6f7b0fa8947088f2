import fc from 'fast-check';
import { allowance } from '@/domain/allowance';
import { traceOf } from '@/domain/launch/crashes';

const HERMES = [
  '    at NoteRow (address at index.android.bundle:1:482113)',
  '    at map (native)',
  '    at tryCallOne (address at InternalBytecode.js:1:1180)',
  '    at Rosa (address at /private/Rosa/main.jsbundle:1:77)',
];
const PLACES = [
  [1, 482113],
  [1, 77],
];

const thrown = (message, name = 'TypeError', lines = HERMES) =>
  Object.assign(new Error(message), { name, stack: [`${name}: ${message}`, ...lines].join('\n') });

test('a trace holds the type and the places in the bundle, and nothing else', () => {
  expect(traceOf(thrown('No bed for Rosa'), '\n    at Card (http://localhost:8081/index.bundle?a=b:12:5)')).toEqual({
    type: 'TypeError',
    frames: PLACES,
    components: [[12, 5]],
  });
});

test('no message changes the trace, not even one that looks like a stack', () => {
  const line = fc.oneof(fc.string(), fc.constantFrom('    at the ramp (seen:19:42)', 'Seen at 19:42:07'));
  fc.assert(
    fc.property(fc.array(line, { maxLength: 200, size: 'max' }), (lines) => {
      expect(traceOf(thrown(lines.join('\n')))).toEqual({ type: 'TypeError', frames: PLACES, components: [] });
    }),
  );
});

test.each(['Rosa', { name: 'Rosa', stack: 'a:19:79' }, null, undefined])('throwing %p reveals nothing', (value) => {
  expect(traceOf(value)).toEqual({ type: 'Other', frames: [], components: [] });
});

test('an error with a name of its own, and a runaway stack, is cut down', () => {
  const { type, frames } = traceOf(thrown('', 'Rosa', Array(10_000).fill(HERMES[0])));
  expect([type, frames.length]).toEqual(['Other', 40]);
});

test('an allowance counts each key apart, and starts afresh in the next period', () => {
  const allows = allowance(2, 100);
  expect([0, 1, 99].map((now) => allows('wren', now))).toEqual([true, true, false]);
  expect([allows('kofi', 99), allows('wren', 100)]).toEqual([true, true]);
});
