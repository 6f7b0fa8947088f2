import { createContext } from 'react';

/** A sheet lifts itself above the keyboard only for its own kind of text input. */
export const InSheetContext = createContext(false);
