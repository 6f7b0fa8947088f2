import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { mayRemovePhoto } from '@/domain/media/photos';
import type { Photo } from '@/domain/records/places';
import { useUpload } from '@/hooks/media/use-upload';
import { useAccount } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useStaffName } from '@/hooks/use-records';
import { CaptionSheet } from './CaptionSheet';
import { FailedUploads } from './FailedUploads';
import { RemovePhotosDialog } from './RemovePhotosDialog';

/** A photo's caption, author and date, with what this user may do to it. */
export function PhotoFacts({ photo }: { photo: Photo }) {
  const format = useFormat();
  const { user } = useAccount();
  const author = useStaffName(photo.createdBy);
  const upload = useUpload(photo.id);
  const [open, setOpen] = useState<'caption' | 'remove' | null>(null);
  const close = () => setOpen(null);
  const hasFailed = upload?.state === 'failed';

  return (
    <Stack gap="small">
      <Inline gap="none">
        <Stack fill gap="hair" style={{ alignItems: 'flex-start' }}>
          {/* In large type a long caption would leave no room for the photo. */}
          <ScrollView tabIndex={0} style={{ maxHeight: 112, alignSelf: 'stretch' }}>
            <Text variant="strong" colour={photo.caption ? 'ink' : 'muted'}>
              {photo.caption.replace(/\s+/g, ' ') || 'No caption'}
            </Text>
          </ScrollView>
          <Text variant="secondary">
            {author} · {format.moment(photo.createdAt)}
          </Text>
          {upload && !hasFailed && <Badge tone="waiting" icon="clock-outline" label={upload.label} />}
        </Stack>
        {photo.ownerId === user.id && (
          <IconButton icon="pencil-outline" label="Edit caption" colour="primary" onPress={() => setOpen('caption')} />
        )}
        {mayRemovePhoto(user, photo.ownerId) && !hasFailed && (
          <IconButton icon="trash-can-outline" label="Remove" colour="bad" onPress={() => setOpen('remove')} />
        )}
      </Inline>
      {hasFailed && <FailedUploads entries={[upload.entry]} />}
      {open === 'caption' && <CaptionSheet photo={photo} onClose={close} />}
      {open === 'remove' && <RemovePhotosDialog keys={[photo.id]} onClose={close} />}
    </Stack>
  );
}
