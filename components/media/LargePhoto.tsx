import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { PhotoSize } from '@/domain/media/photos';
import { usePicture } from '@/hooks/media/use-picture';
import { useOnline } from '@/hooks/use-online';
import { usePalette } from '@/hooks/use-palette';
import { Picture } from './Picture';

interface Props {
  photoKey: string;
  /** The largest size to fetch. Smaller ones show until it comes. */
  upTo: PhotoSize;
  fit?: 'cover' | 'contain';
}

export function LargePhoto({ photoKey, upTo, fit }: Props) {
  const online = useOnline();
  const { muted } = usePalette();
  const thumbnail = usePicture(photoKey, 'thumbnail');
  const preview = usePicture(upTo === 'thumbnail' ? null : photoKey, 'preview');
  const whole = usePicture(upTo === 'whole' ? photoKey : null, 'whole');
  const uri = whole.uri ?? preview.uri ?? thumbnail.uri;
  if (uri) return <Picture uri={uri} photoKey={photoKey} fit={fit} />;
  return (
    <Stack fill gap="small" style={styles.centred}>
      {thumbnail.failed ? (
        <>
          <Icon name={online ? 'image-off-outline' : 'cloud-off-outline'} size={32} colour="muted" />
          <Text variant="secondary">{online ? 'This photo did not load' : 'Connect to see this photo'}</Text>
        </>
      ) : (
        <ActivityIndicator aria-label="Loading photo" color={muted} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
