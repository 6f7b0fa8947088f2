import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchApp(onChange: () => void) {
  const watch = AppState.addEventListener('change', onChange);
  return () => watch.remove();
}

/** False while another screen, another app or one of Android's own prompts covers this screen. */
export function useInFront() {
  const isFocused = useIsFocused();
  const isBehind = useSyncExternalStore(watchApp, () => AppState.currentState === 'background');
  return isFocused && !isBehind;
}
