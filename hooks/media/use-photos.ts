import { orderBy } from 'es-toolkit';
import { useState } from 'react';
import { QUERIES } from '@/domain/sync/queries';
import { useQuery } from '@/hooks/use-query';

/** A record's photos, newest first, and the one in view. If that one is removed, the next takes its place. */
export function usePhotos(parentId: string, firstKey?: string) {
  const { records, ...source } = useQuery(QUERIES.photosOf(parentId));
  const photos = orderBy(records, ['createdAt', 'id'], ['desc']);
  const [chosen, setChosen] = useState({ key: firstKey, index: 0 });
  const found = photos.findIndex(({ id }) => id === chosen.key);
  return {
    source,
    photos,
    index: found >= 0 ? found : Math.max(0, Math.min(chosen.index, photos.length - 1)),
    show: (index: number) => setChosen({ key: photos[index]?.id, index }),
    followNewest: () => setChosen({ key: undefined, index: 0 }),
  };
}

export type Album = ReturnType<typeof usePhotos>;
