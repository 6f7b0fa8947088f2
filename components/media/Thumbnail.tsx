import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, tint } from '@/constants/theme';
import { usePicture } from '@/hooks/media/use-picture';
import { usePalette } from '@/hooks/use-palette';
import { Picture } from './Picture';

interface Props {
  photoKey: string | null | undefined;
  size: number;
  round?: boolean;
  /** Shown in its place until the photo is there, and if there is none. */
  fallback?: ReactNode;
}

export function Thumbnail({ photoKey, size, round, fallback }: Props) {
  const { uri, failed } = usePicture(photoKey, 'thumbnail');
  const backgroundColor = tint(usePalette().muted);
  if (!uri && fallback) return fallback;
  const shape = { width: size, height: size, borderRadius: round ? size / 2 : RADIUS.control, backgroundColor };
  return (
    <View aria-hidden style={[styles.frame, shape]}>
      {uri && photoKey ? (
        <Picture uri={uri} photoKey={photoKey} />
      ) : (
        <Icon name={failed ? 'image-off-outline' : 'image-outline'} colour="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
