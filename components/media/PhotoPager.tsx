import { useEffect, useRef, type ReactElement } from 'react';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import type { Photo } from '@/domain/records/places';
import type { Album } from '@/hooks/media/use-photos';

/** Leaves upward drags to the page, and pinches to the photo. */
function sidewaysOnly(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-12, 12]).maxPointers(1);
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
  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index, animated: false });
  }, [index]);

  return (
    <Carousel
      // A photo that comes or goes shifts the others' places.
      key={photos.length}
      ref={carousel}
      data={photos}
      keyExtractor={({ id }) => id}
      defaultIndex={index}
      loop={false}
      renderWindowSize={3}
      scrollEnabled={!locked && photos.length > 1}
      onConfigurePanGesture={sidewaysOnly}
      onSnapToItem={(landed) => landed !== index && show(landed)}
      renderItem={(slide) => children(slide.item, slide.index === index)}
      style={{ flex: 1 }}
    />
  );
}
