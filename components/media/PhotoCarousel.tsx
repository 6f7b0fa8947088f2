import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, tint } from '@/constants/theme';
import type { Album } from '@/hooks/media/use-photos';
import { useGo } from '@/hooks/use-go';
import { usePalette } from '@/hooks/use-palette';
import { LargePhoto } from './LargePhoto';
import { PhotoFrame } from './PhotoFrame';
import { PhotoPager } from './PhotoPager';

export function PhotoCarousel({ album }: { album: Album }) {
  const go = useGo();
  const backgroundColor = tint(usePalette().scrim, 0.7);
  return (
    <PhotoFrame>
      <PhotoPager album={album}>
        {({ id, parentId, caption }, inView) => (
          <Pressable
            role="button"
            aria-label={caption ? `Open photo: ${caption}` : 'Open photo'}
            disabled={!inView}
            onPress={() => go.to('Photos', { parentId, photoKey: id })}
            style={({ pressed }) => ({ flex: 1, opacity: pressed ? 0.85 : 1 })}
          >
            <LargePhoto photoKey={id} upTo={inView ? 'preview' : 'thumbnail'} />
          </Pressable>
        )}
      </PhotoPager>
      {album.photos.length > 1 && (
        <View style={[styles.count, { backgroundColor }]}>
          <Text variant="badge" colour="onHeader">
            {album.index + 1} / {album.photos.length}
          </Text>
        </View>
      )}
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    right: SPACE.small,
    bottom: SPACE.small,
    paddingHorizontal: 10,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
});
