import { useSyncExternalStore } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useWorkspace } from '@/context/session';

/** Someone who left a form, or whose app was closed on it, must not think that it was saved. */
export function UnsavedNotice({ noun, draftKey, onPress }: { noun: string; draftKey: string; onPress(): void }) {
  const { drafts } = useWorkspace();
  const unsaved = useSyncExternalStore(drafts.subscribe, () => drafts.get(draftKey) !== undefined);
  return (
    unsaved && (
      <Notice
        tone="waiting"
        icon="progress-pencil"
        title={`Your ${noun} is not saved yet`}
        detail="Tap to finish or discard it."
        onPress={onPress}
      />
    )
  );
}
