import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, tint } from '@/constants/theme';
import type { Album } from '@/hooks/media/use-photos';
import { useUpload } from '@/hooks/media/use-upload';
import { usePalette } from '@/hooks/use-palette';
import { Thumbnail } from './Thumbnail';

export const TILE = 63;
const STEP = TILE + SPACE.small;

function StripTile({
  photoKey,
  name,
  chosen,
  onPress,
}: {
  photoKey: string;
  name: string;
  chosen: boolean;
  onPress(): void;
}) {
  const { scrim, primary } = usePalette();
  const upload = useUpload(photoKey);
  return (
    <Touchable aria-label={upload ? `${name}: ${upload.label}` : name} onPress={onPress} style={styles.tile}>
      <Thumbnail photoKey={photoKey} size={TILE} />
      {upload && (
        <View style={[styles.cover, { backgroundColor: tint(scrim, 0.66) }]}>
          {upload.state === 'sending' ? (
            <Text variant="label" colour="onHeader" maxFontSizeMultiplier={1.5}>
              {upload.percent}
            </Text>
          ) : (
            <Icon name={upload.state === 'failed' ? 'alert-circle' : 'clock-outline'} size={22} colour="onHeader" />
          )}
        </View>
      )}
      {chosen && <View style={[styles.cover, { borderWidth: 2.5, borderColor: primary }]} />}
    </Touchable>
  );
}

const Gap = () => <View style={{ width: SPACE.small }} />;

/** Only the thumbnails near the screen are drawn, and so only those are fetched. */
export function PhotoStrip({ album: { photos, index, show } }: { album: Album }) {
  const list = useRef<FlatList>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: Math.max(0, (index - 1.5) * STEP) });
  }, [index]);

  return (
    <FlatList
      ref={list}
      horizontal
      data={photos}
      extraData={index}
      initialNumToRender={6}
      windowSize={3}
      getItemLayout={(_, at) => ({ index: at, length: STEP, offset: at * STEP })}
      ItemSeparatorComponent={Gap}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      renderItem={({ item, index: at }) => (
        <StripTile photoKey={item.id} name={`Photo ${at + 1}`} chosen={at === index} onPress={() => show(at)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, borderRadius: RADIUS.control },
  tile: { borderRadius: RADIUS.control },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
