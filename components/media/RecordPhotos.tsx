import { Inline, Stack } from '@/components/ui/Layout';
import { LIMITS } from '@/domain/limits';
import { usePhotoPicker } from '@/hooks/media/use-photo-picker';
import { usePhotos } from '@/hooks/media/use-photos';
import { useOutbox } from '@/hooks/use-outbox';
import { useRecord } from '@/hooks/use-records';
import { isNewPhoto } from '@/services/media/photo-courier';
import { AddPhotoButton } from './AddPhotoButton';
import { AddPhotoSheet } from './AddPhotoSheet';
import { FailedUploads } from './FailedUploads';
import { LargePhoto } from './LargePhoto';
import { PhotoCarousel } from './PhotoCarousel';
import { PhotoFrame } from './PhotoFrame';
import { PhotoStrip } from './PhotoStrip';
import { PHOTO_PROMPTS } from './prompts';

interface Props {
  parentKind: 'clients' | 'encampments' | 'incidents';
  parentId: string;
}

/** A record's carousel and thumbnails. Any member can add to them. */
export function RecordPhotos({ parentKind, parentId }: Props) {
  const album = usePhotos(parentId);
  const picker = usePhotoPicker({ parentKind, parentId }, LIMITS.photosAtOnce, album.followNewest);
  const failed = useOutbox().filter(
    (entry) => isNewPhoto(entry) && entry.state === 'failed' && entry.fields.parentId === parentId,
  );
  const hasPhotos = album.photos.length > 0;
  // The record names its photos before their details have come, so the page need not jump.
  const parent = useRecord(parentKind, parentId);
  const newestKey = parent && ('photoKeys' in parent ? parent.photoKeys : parent.mediaKeys).at(-1);

  return (
    <Stack>
      {hasPhotos && <PhotoCarousel album={album} />}
      {!hasPhotos && newestKey && album.source.status !== 'live' ? (
        <PhotoFrame>
          <LargePhoto photoKey={newestKey} upTo="thumbnail" />
        </PhotoFrame>
      ) : null}
      <Inline>
        {hasPhotos && <PhotoStrip album={album} />}
        <AddPhotoButton picker={picker} prompt={hasPhotos ? undefined : PHOTO_PROMPTS[parentKind].title} />
      </Inline>
      <FailedUploads entries={failed} />
      {picker.sheet && <AddPhotoSheet picker={picker} parentKind={parentKind} />}
    </Stack>
  );
}
