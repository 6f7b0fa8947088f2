import { createContext } from 'react';

/** The system's choice, listened to once instead of by every piece of text. */
export const SchemeContext = createContext<'light' | 'dark'>('light');
