import path from 'node:path';
import { allowance } from '@/domain/allowance';
import { trip } from '@/domain/directions/route';
import { MINUTE } from '@/domain/local-time';
import { Refusal } from '@/domain/refusal';
import { memberCallable } from '@/functions/src/platform/callable';
import { routeOn } from './engine';
import { TILES } from './tiles';

const allows = allowance(120, MINUTE);

export const findRoute = memberCallable(
  trip,
  (wanted, { user, environment }) => {
    if (!allows(user.id, performance.now())) throw new Refusal('too-many', 'Too many routes. Wait a minute.');
    return routeOn(path.join(__dirname, TILES), environment.id, wanted);
  },
  { memory: '1GiB', maxInstances: 10, timeoutSeconds: 30 },
);
