import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import type { Photo } from '@/domain/records/places';
import type { Album } from '@/hooks/media/use-photos';

export const SWIPE_START = 12;

/** Leaves upward drags to the page, and pinches to the photo. */
function sidewaysOnly(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-SWIPE_START, SWIPE_START]).maxPointers(1);
  gesture.config.touchAction = 'pan-y';
}

interface Props {
  album: Album;
  locked?: boolean;
  children(photo: Photo, inView: boolean): ReactElement;
}

/** Swipes through an album, and follows it when something else chooses the photo. */
export function PhotoPager({ album: { photos, index, show }, locked, children }: Props) {
  const carousel = useRef<CarouselRef>(null);
  // Unless it is told the height, a slide keeps the one that it first had.
  const [height, setHeight] = useState<number>();
  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index, animated: false });
  }, [index]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      <Carousel
        // A photo that comes or goes shifts the others' places.
        key={photos.length}
        ref={carousel}
        data={photos}
        keyExtractor={({ id }) => id}
        defaultIndex={index}
        loop={false}
        // Paging would spring back from a slow drag, however long.
        snapMode="nearest"
        snapMomentum={0.15}
        renderWindowSize={3}
        scrollEnabled={!locked && photos.length > 1}
        onConfigurePanGesture={sidewaysOnly}
        onSnapToItem={(landed) => landed !== index && show(landed)}
        renderItem={(slide) => children(slide.item, slide.index === index)}
        style={{ width: '100%', height: height ?? '100%' }}
      />
    </View>
  );
}
