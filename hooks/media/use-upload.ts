import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';
import { useOnline } from '@/hooks/use-online';
import { isNewPhoto, uploadOf } from '@/services/media/photo-courier';

/** How far a photo is on its way to the server. Null once it is there. */
export function useUpload(key: string | null | undefined) {
  const workspace = useWorkspace();
  const online = useOnline();
  const entry = useStore(workspace.outbox.entries, (all) => all.find((one) => one.recordId === key && isNewPhoto(one)));
  const share = useStore(uploadOf(workspace), (upload) => (upload.key === key ? upload.share : null));
  if (!entry) return null;
  if (entry.state !== 'waiting') return { entry, state: 'failed', label: 'Not sent' } as const;
  if (!online || share === null) return { entry, state: 'waiting', label: 'Waiting to send' } as const;
  const percent = `${Math.floor(share * 100)}%`;
  return { entry, state: 'sending', label: `Sending ${percent}`, percent } as const;
}
