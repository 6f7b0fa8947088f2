import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Capsule } from '@/components/ui/Capsule';
import { IconButton } from '@/components/ui/IconButton';
import { SPACE } from '@/constants/theme';
import type { Album } from '@/hooks/media/use-photos';
import { usePalette } from '@/hooks/use-palette';
import { LargePhoto } from './LargePhoto';
import { PhotoPager } from './PhotoPager';
import { Zoomable } from './Zoomable';

/** Photos at full size. Every gesture has a button too. */
export function Lightbox({ album }: { album: Album }) {
  const { photos, index, show } = album;
  const backgroundColor = usePalette().scrim;
  const [zoomedKey, setZoomedKey] = useState<string>();
  const key = photos[index]?.id;
  const zoomed = zoomedKey === key;
  const zoom = (wanted: boolean) => setZoomedKey(wanted ? key : undefined);
  function turnTo(next: number) {
    zoom(false);
    show(next);
  }

  return (
    <View style={{ flex: 1, backgroundColor }}>
      <PhotoPager album={album} locked={zoomed}>
        {({ id }, inView) => (
          <Zoomable zoomed={inView && zoomed} onZoom={zoom}>
            <LargePhoto photoKey={id} upTo={inView ? (zoomed ? 'whole' : 'preview') : 'thumbnail'} fit="contain" />
          </Zoomable>
        )}
      </PhotoPager>
      <Capsule style={styles.controls}>
        {photos.length > 1 && (
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
        )}
        <IconButton
          icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={zoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => zoom(!zoomed)}
        />
        {photos.length > 1 && (
          <IconButton
            icon="chevron-right"
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => turnTo(index + 1)}
          />
        )}
      </Capsule>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', bottom: SPACE.large, alignSelf: 'center', gap: SPACE.small, padding: SPACE.hair },
});
