import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';
import type { PhotoSize } from '@/domain/photos';
import { picturesOf } from '@/services/media/pictures';

/** One size of a photo, ready to draw. If it cannot be had, it is asked for again when the connection returns. */
export function usePicture(key: string | null | undefined, size: PhotoSize) {
  const workspace = useWorkspace();
  const pictures = picturesOf(workspace);
  const epoch = useStore(workspace.connection.state, (state) => state.epoch);
  const [tries, setTries] = useState(0);
  const [loaded, setLoaded] = useState<{ wanted: string; uri?: string }>();
  const wanted = [key, size, tries].join();

  useEffect(() => {
    if (!key) return;
    let current = true;
    const settle = (uri?: string) => current && setLoaded({ wanted, uri });
    pictures.load(key, size).then(settle, () => settle());
    return () => {
      current = false;
    };
  }, [pictures, key, size, wanted, epoch]);

  // A recycled row must never show the last person's portrait.
  const answer = loaded?.wanted === wanted ? loaded : undefined;
  const uri = answer?.uri ?? (key ? pictures.peek(key, size) : undefined);
  return { uri, failed: answer !== undefined && !uri, retry: () => setTries(tries + 1) };
}
