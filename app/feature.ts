import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from '@/constants/routes';

/** What one folder of screens adds to the app. */
export interface Feature {
  /** `load` runs on the first visit, which keeps a screen's code out of the launch. */
  screens: { [Name in keyof Routes]?: { path: string; load(): ComponentType<ScreenProps<Name>> } };
  /** Mounted, whatever the screen, for as long as someone is signed in. */
  Resident?: ComponentType;
}
