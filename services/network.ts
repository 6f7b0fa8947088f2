import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Its reachability test would call a Google address. The connection asks our own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the phone has any network: when that changes, and when the app comes to the front. */
export function watchNetwork(listener: (connected: boolean) => void) {
  let last = { type: '', connected: true };
  const stopListening = NetInfo.addEventListener(({ type, isConnected }) => {
    const connected = isConnected !== false;
    // NetInfo also reports signal strength, which is no reason to reconnect.
    const changed = connected !== last.connected || (last.type !== '' && type !== last.type);
    last = { type, connected };
    if (changed) listener(connected);
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener(last.connected));
  return () => {
    stopListening();
    appState.remove();
  };
}
