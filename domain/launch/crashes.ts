import { z } from 'zod';

const MOST_FRAMES = 40;
// prettier-ignore
const ERROR_TYPES = ['Error', 'TypeError', 'RangeError', 'ReferenceError', 'SyntaxError', 'URIError', 'FirebaseError', 'ZodError', 'Refusal', 'Unreachable', 'Other'] as const;

/** Lines and columns in the app's bundle, innermost first. */
const frames = z.array(z.tuple([z.uint32(), z.uint32()])).max(MOST_FRAMES);

/** An error's message can hold a client's name, so a report has no field that free text would fit in. */
const crashReport = z.object({
  source: z.enum(['screen', 'fatal', 'uncaught', 'promise']),
  type: z.enum(ERROR_TYPES),
  frames,
  components: frames,
  version: z.string().regex(/^\d{1,6}\.\d{1,6}\.\d{1,6}$/),
  platform: z.enum(['ios', 'android', 'web', 'macos', 'windows']),
  at: z.int().min(0),
});
export type CrashReport = z.infer<typeof crashReport>;

/** A phone keeps, and sends at once, at most this many. */
export const MOST_CRASHES = 10;
export const crashBatch = z.object({ reports: z.array(crashReport).min(1).max(MOST_CRASHES) });

function framesOf(stack: string): CrashReport['frames'] {
  const lines = stack.split('\n', 2 * MOST_FRAMES).filter((line) => !line.includes('InternalBytecode'));
  const places = lines.map((line) => /:(\d{1,9}):(\d{1,9})\)?$/.exec(line)).filter((place) => place !== null);
  return places.slice(0, MOST_FRAMES).map(([, line, column]) => [Number(line), Number(column)]);
}

/** Where in the code something was thrown, and nothing of what it said. */
export function traceOf(thrown: unknown, componentStack = '') {
  const { name = '', message = '', stack = '' } = thrown instanceof Error ? thrown : {};
  return {
    type: ERROR_TYPES.find((known) => known === name) ?? 'Other',
    // The stack begins with the message, whose own lines could pass for frames.
    frames: framesOf(stack.replace(message, '')),
    components: framesOf(componentStack),
  };
}
