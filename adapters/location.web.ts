import { asyncNoop } from 'es-toolkit';
import type { WatchHeading, WatchPosition } from '@/services/location';

// expo-location's browser build mixes its own watch ids with the browser's, and loses the watch once they differ.
export const watchPosition: WatchPosition = async (report, _manner, signal) => {
  const id = navigator.geolocation.watchPosition(
    ({ coords }) => report({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy }),
    (error) => error.code === error.PERMISSION_DENIED && report(null),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  signal.addEventListener('abort', () => navigator.geolocation.clearWatch(id));
};

/** A computer has no compass, so north stays up. */
export const watchHeading: WatchHeading = asyncNoop;
