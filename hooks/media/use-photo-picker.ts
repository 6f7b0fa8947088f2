import { useState } from 'react';
import { useWorkspace } from '@/context/session';
import { useTask } from '@/hooks/use-task';
import { pickBatch, type Destination } from '@/services/media/intake';
import type { PhotoSource } from '@/services/media/picker';
import { useIntake } from './use-intake';

/** From "Add photos" to photos at their destination. */
export function usePhotoPicker(destination: Destination, limit: number, onEach?: () => void) {
  const workspace = useWorkspace();
  const [sheet, setSheet] = useState<{ denied?: PhotoSource } | null>(null);
  const { take, preparing } = useIntake(onEach);

  const { run: pick } = useTask(async (source: PhotoSource) => {
    const batch = await pickBatch(workspace, source, destination, limit);
    if (batch === 'denied') return setSheet({ denied: source });
    if (batch.files.length === 0) return;
    setSheet(null);
    void take(batch);
  });

  return { sheet, limit, preparing, pick, open: () => setSheet({}), close: () => setSheet(null) };
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;
