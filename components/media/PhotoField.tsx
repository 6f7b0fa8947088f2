import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Labelled } from '@/components/ui/Labelled';
import { Inline } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, tint } from '@/constants/theme';
import { counted } from '@/domain/format';
import { LIMITS } from '@/domain/limits';
import type { Photo } from '@/domain/records/places';
import { useFormPhotos, type FormPhotos } from '@/hooks/media/use-form-photos';
import { usePalette } from '@/hooks/use-palette';
import { AddPhotoButton } from './AddPhotoButton';
import { AddPhotoSheet } from './AddPhotoSheet';
import { PHOTO_PROMPTS } from './prompts';
import { RemovePhotosDialog } from './RemovePhotosDialog';
import { Thumbnail } from './Thumbnail';

interface Props extends FormPhotos {
  parentKind: Photo['parentKind'];
  max?: number;
  label?: string;
}

/** Photos for a record that is still being written. They are never required. */
export function PhotoField({ parentKind, value, onChange, max, label }: Props) {
  const most = max ?? LIMITS.photosAtOnce;
  const { picker, remove } = useFormPhotos({ value, onChange }, most);
  const [removing, setRemoving] = useState<string[] | null>(null);
  const { scrim, primary } = usePalette();
  return (
    <Labelled label={label ?? (most > 1 ? 'Photos' : 'Photo')} aside="Optional">
      {value.length > 0 && (
        <Inline wrap>
          {value.map(({ key }, index) => (
            <View key={key}>
              <Thumbnail photoKey={key} size={111} />
              <Touchable
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => setRemoving([key])}
                style={styles.remove}
              >
                <View style={[styles.cross, { backgroundColor: tint(scrim, 0.7) }]}>
                  <Icon name="close" size={18} colour="onHeader" />
                </View>
              </Touchable>
            </View>
          ))}
        </Inline>
      )}
      {picker.limit > 0 && (
        <Inline>
          <AddPhotoButton picker={picker} prompt={PHOTO_PROMPTS[parentKind].title} />
        </Inline>
      )}
      {picker.sheet && <AddPhotoSheet picker={picker} parentKind={parentKind} />}
      {removing && <RemovePhotosDialog keys={removing} remove={remove} onClose={() => setRemoving(null)} />}
      {/* It covers the form, which must not be saved without these photos. */}
      {picker.preparing > 0 && (
        <Dialog title={`Preparing ${counted(picker.preparing, 'photo')}`}>
          <ActivityIndicator aria-hidden size="large" color={primary} />
        </Dialog>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'center', borderRadius: RADIUS.round },
  cross: { padding: SPACE.hair, borderRadius: RADIUS.round },
});
