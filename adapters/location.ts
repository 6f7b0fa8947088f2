import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';
import type { Manner, WatchHeading, WatchPosition } from '@/services/location';

const RECENT = 10_000;

const WATCH: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 1_000,
  // With a distance here, a phone that stands still would never hear that its first rough fix has improved.
  distanceInterval: 0,
  // Declining Google's network location would otherwise refuse GPS too.
  mayShowUserSettingsDialog: false,
};

async function isAllowed(manner: Manner) {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (granted || manner === 'quiet') return granted;
  if (canAskAgain) return (await Location.requestForegroundPermissionsAsync()).granted;
  if (manner === 'insist') await Linking.openSettings();
  return false;
}

const openLocationSwitch = () =>
  Platform.OS === 'android' ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS') : Linking.openSettings();

function endOn(signal: AbortSignal, watch: Location.LocationSubscription) {
  if (signal.aborted) watch.remove();
  else signal.addEventListener('abort', () => watch.remove());
}

export const watchPosition: WatchPosition = async (report, manner, signal) => {
  if (!(await isAllowed(manner))) return report(null);
  const onFix = ({ coords }: Location.LocationObject) =>
    report({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy });

  if (await Location.hasServicesEnabledAsync()) {
    const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT });
    if (recent) onFix(recent);
  } else {
    // The watch still starts: on Android it comes to life when the switch is turned on.
    report(null);
    if (manner === 'insist') await openLocationSwitch();
  }

  // Android's watch just falls silent when the switch is turned off in the shade. `focus` is the shade closing.
  if (Platform.OS === 'android') {
    const checkSwitch = async () => (await Location.hasServicesEnabledAsync()) || report(null);
    endOn(signal, AppState.addEventListener('focus', checkSwitch));
  }

  if (!signal.aborted) endOn(signal, await Location.watchPositionAsync(WATCH, onFix, () => report(null)));
};

export const watchHeading: WatchHeading = async (report, signal) => {
  // Accuracy 0 is a compass that is not calibrated, and a true heading of −1 is one that is not known.
  const onReading = ({ accuracy, trueHeading, magHeading }: Location.LocationHeadingObject) =>
    accuracy > 0 && report(trueHeading < 0 ? magHeading : trueHeading);
  endOn(signal, await Location.watchHeadingAsync(onReading));
};
