import { onWritten } from '@/functions/src/platform/triggers';
import { removeMedia } from './store';

export { media } from './endpoint';

/** A removal cannot be undone, so even an old event is safe to act on. */
export const dropPhotoBytes = onWritten('photos/{key}', async ({ db, after }) => {
  if (after.get('removed') || after.get('deleted')) await removeMedia(db, after.id);
});
