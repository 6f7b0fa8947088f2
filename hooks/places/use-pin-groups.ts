import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { useWorkspace } from '@/context/session';
import type { PinKind } from '@/domain/map/pin-tree';
import type { Viewport } from '@/domain/map/viewport';
import { pinIndexOf } from '@/services/map/pin-index';

const ignore = () => noop;

/** What the map should draw. While another screen is in front, changes wait. */
export function usePinGroups(viewport: Viewport | undefined, kinds: readonly PinKind[]) {
  const { subscribe, getState } = pinIndexOf(useWorkspace());
  const index = useSyncExternalStore(useIsFocused() ? subscribe : ignore, getState);
  return viewport ? index.shownIn(viewport, kinds) : [];
}
