import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { backoff } from '@/constants/timings';
import { useWorkspace } from '@/context/session';
import type { PhotoSize } from '@/domain/media/photos';
import { picturesOf } from '@/services/media/pictures';

const RETRIES = 3;

/** One size of a photo, ready to draw. A failed download is tried a few more times, and when the connection returns. */
export function usePicture(key: string | null | undefined, size: PhotoSize) {
  const workspace = useWorkspace();
  const pictures = picturesOf(workspace);
  const epoch = useStore(workspace.connection.state, (state) => state.epoch);
  const [loaded, setLoaded] = useState<{ key: string; uri?: string }>();

  useEffect(() => {
    let current = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function load(wanted: string, failures: number) {
      const uri = await pictures.load(wanted, size).catch(() => undefined);
      if (!current) return;
      if (uri || failures === 0) setLoaded({ key: wanted, uri });
      if (!uri && failures < RETRIES) timer = setTimeout(() => load(wanted, failures + 1), backoff(failures + 2));
    }
    if (key) void load(key, 0);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [pictures, key, size, epoch]);

  // A recycled row must never show the last person's portrait.
  const answer = loaded?.key === key ? loaded : undefined;
  const uri = answer?.uri ?? (key ? pictures.peek(key, size) : undefined);
  return { uri, failed: answer !== undefined && !uri };
}
