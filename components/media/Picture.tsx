import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent, which names it. expo-image's disk cache is not sealed, so it stays off. */
export function Picture({
  uri,
  photoKey,
  fit = 'cover',
}: {
  uri: string;
  photoKey: string;
  fit?: 'cover' | 'contain';
}) {
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={photoKey}
      cachePolicy="memory"
      contentFit={fit}
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
