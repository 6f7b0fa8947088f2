import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, tint } from '@/constants/theme';
import { counted } from '@/domain/format';
import type { PhotoPicker } from '@/hooks/media/use-photo-picker';
import { usePalette } from '@/hooks/use-palette';
import { TILE } from './PhotoStrip';

/** A square at the end of a strip or, with a prompt, a whole row that stands in for the strip. */
export function AddPhotoButton({
  picker: { open, limit, preparing },
  prompt,
}: {
  picker: PhotoPicker;
  prompt?: string;
}) {
  const { primary } = usePalette();
  const busy = preparing > 0;
  const label = busy ? `Preparing ${counted(preparing, 'photo')}` : limit > 1 ? 'Add photos' : 'Add photo';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={open}
      style={[styles.button, prompt ? styles.row : styles.square, { backgroundColor: tint(primary) }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={primary} />
      ) : (
        <Icon name="camera-plus" size={26} colour="primary" />
      )}
      {prompt ? (
        <Stack fill gap="none">
          <Text variant="strong" colour="primary">
            {label}
          </Text>
          <Text variant="secondary" colour="primary">
            {prompt}
          </Text>
        </Stack>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TILE, alignItems: 'center', borderRadius: RADIUS.control },
  square: { width: TILE },
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.large,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.medium,
  },
});
