import { useState } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { Photo } from '@/domain/records/places';
import type { PhotoPicker } from '@/hooks/media/use-photo-picker';
import { PHOTO_PROMPTS } from './prompts';

const DENIED = {
  camera: { title: 'Camera access is off', detail: 'To take a photo, let Roofward use the camera in Settings.' },
  library: { title: 'Photo access is off', detail: 'To choose a photo, let Roofward use your photos in Settings.' },
};

/** Camera or library. Before a client's portrait, it asks each time whether they agreed. */
export function AddPhotoSheet({ picker, parentKind }: { picker: PhotoPicker; parentKind: Photo['parentKind'] }) {
  const { sheet, limit, pick, close } = picker;
  const isPortrait = parentKind === 'clients';
  const [agreed, setAgreed] = useState(!isPortrait);
  const prompt = PHOTO_PROMPTS[parentKind];

  if (!agreed) {
    return (
      <Dialog
        icon="account-check"
        tone="client"
        title="Did they agree to a photo?"
        message={prompt.detail}
        onDismiss={close}
      >
        <Button label="Yes, they agreed" onPress={() => setAgreed(true)} />
        <Button label="No photo" variant="outlined" onPress={close} />
      </Dialog>
    );
  }
  return (
    <Sheet
      title={limit > 1 ? 'Add photos' : 'Add a photo'}
      subtitle={limit > 1 ? `Up to ${limit} at once` : undefined}
      onClose={close}
    >
      {!isPortrait && <Notice tone="primary" icon="shield-account-outline" {...prompt} />}
      {sheet?.denied && (
        <>
          <Notice tone="waiting" icon="camera-off-outline" {...DENIED[sheet.denied]} />
          <Button label="Open settings" icon="cog-outline" variant="outlined" onPress={() => Linking.openSettings()} />
        </>
      )}
      <Button label="Take a photo" icon="camera" onPress={() => pick('camera')} />
      <Button
        label="Choose from library"
        icon="image-multiple-outline"
        variant="outlined"
        onPress={() => pick('library')}
      />
    </Sheet>
  );
}
