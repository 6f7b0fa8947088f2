import { z } from 'zod';
import { serverNow } from '@/adapters/server-clock';
import { memberCallable } from './platform/callable';

/** Lets a phone with a wrong clock show the same hours and nights as everyone else. */
export const getServerTime = memberCallable(z.object({}), () => ({ now: +serverNow() }));
