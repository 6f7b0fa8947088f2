import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { LatLng } from 'react-native-maps';
import type { Position } from '@/domain/records/fields';

/** An iOS build holds Google's map only if it was given a key. */
export const hasGoogle = () => Platform.OS === 'android' || Boolean(Constants.expoConfig?.extra?.googleMapsOnIos);

export const toNative = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });
export const fromNative = ({ latitude, longitude }: LatLng): Position => ({ lat: latitude, lng: longitude });
