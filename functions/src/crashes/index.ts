import * as logger from 'firebase-functions/logger';
import { allowance } from '@/domain/allowance';
import { crashBatch, type CrashReport } from '@/domain/launch/crashes';
import { HOUR } from '@/domain/local-time';
import { Refusal } from '@/domain/refusal';
import { memberCallable } from '@/functions/src/platform/callable';

const allows = allowance(20, HOUR);

/** In the form that metro-symbolicate reads. */
const asStack = (frames: CrashReport['frames']) => frames.map((place) => `\n    at bundle:${place.join(':')}`).join('');

export const reportCrashes = memberCallable(
  crashBatch,
  ({ reports }, { user, environment }) => {
    if (!allows(user.id, performance.now())) throw new Refusal('too-many', 'Too many crash reports. Try in an hour.');
    for (const { frames, components, ...facts } of reports) {
      const message = `App crash: ${facts.type}${asStack(frames)}`;
      logger.write({
        ...facts,
        severity: 'ERROR',
        message,
        components: asStack(components),
        environmentId: environment.id,
      });
    }
    return { logged: reports.length };
  },
  // With one instance, the count in its memory is the whole count.
  { maxInstances: 1 },
);
