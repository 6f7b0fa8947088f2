import { createContext } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Lets a screen follow the scrolling of whichever List it is showing. */
export const ListScrollContext = createContext<ScrollViewProps['onScroll']>(undefined);
