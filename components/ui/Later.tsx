import { useDeferredValue, type ReactNode } from 'react';

/** Lets a screen open first, and draws this straight after. For parts whose late arrival moves nothing in view. */
export const Later = ({ children }: { children: ReactNode }) => useDeferredValue(true, false) && children;
