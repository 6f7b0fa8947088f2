import { useRef } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Later } from '@/components/ui/Later';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, tint } from '@/constants/theme';
import type { Photo } from '@/domain/records/places';
import type { Album } from '@/hooks/media/use-photos';
import { useGo } from '@/hooks/use-go';
import { usePalette } from '@/hooks/use-palette';
import { LargePhoto } from './LargePhoto';
import { PhotoFrame } from './PhotoFrame';
import { PhotoPager, SWIPE_START } from './PhotoPager';

function Slide({ photo: { id, parentId, caption }, inView }: { photo: Photo; inView: boolean }) {
  const go = useGo();
  const pressedAt = useRef(NaN);
  // A browser reports a click at the end of a swipe too.
  function open({ nativeEvent: { pageX } }: GestureResponderEvent) {
    const swiped = Math.abs(pageX - pressedAt.current) > SWIPE_START;
    pressedAt.current = NaN;
    if (!swiped) go.to('Photos', { parentId, photoKey: id });
  }
  return (
    <Pressable
      role="button"
      aria-label={caption ? `Open photo: ${caption}` : 'Open photo'}
      disabled={!inView}
      onPressIn={({ nativeEvent }) => (pressedAt.current = nativeEvent.pageX)}
      onPress={open}
      style={({ pressed }) => ({ flex: 1, opacity: pressed ? 0.85 : 1 })}
    >
      <LargePhoto photoKey={id} upTo={inView ? 'preview' : 'thumbnail'} />
    </Pressable>
  );
}

export function PhotoCarousel({ album }: { album: Album }) {
  const backgroundColor = tint(usePalette().scrim, 0.7);
  return (
    <PhotoFrame>
      <Later>
        <PhotoPager album={album}>{(photo, inView) => <Slide photo={photo} inView={inView} />}</PhotoPager>
      </Later>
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
